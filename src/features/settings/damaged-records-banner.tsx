import { useState, type ReactElement } from 'react';
import { useDatabase } from '../../data/hooks/app-context';
import { useSubject } from '../../data/hooks/use-subject';
import { formatCount } from '../../domain/text/format-text';
import { Banner } from '../../widgets/navigation/banner';

export function DamagedRecordsBanner(): ReactElement | null {
  const damagedCount = useSubject(useDatabase().damagedRecordCount);
  const [dismissedCount, setDismissedCount] = useState(0);
  if (damagedCount <= dismissedCount) return null;
  return (
    <Banner
      isError
      message={`${formatCount(damagedCount, 'record')} on this device could not be read. Everything else is intact. Syncing or restoring a backup can repair it.`}
      action={{ label: 'Dismiss', onPress: () => setDismissedCount(damagedCount) }}
    />
  );
}
