import { useState, type ReactElement } from 'react';
import { UNFINISHED_RESTORE_TIME } from '../../data/backup/backup-status';
import { useDeviceValue } from '../../data/hooks/use-device-value';
import { Banner } from '../../widgets/navigation/banner';
import { useAppNavigation } from '../../widgets/navigation/use-app-navigation';

export function UnfinishedRestoreBanner(): ReactElement | null {
  const navigation = useAppNavigation();
  const restoreTime = useDeviceValue(UNFINISHED_RESTORE_TIME);
  // A restore that began after launch is still running, here or in another tab, or has shown its own error.
  const [restoreTimeAtLaunch] = useState(restoreTime);
  if (restoreTime === null || restoreTime !== restoreTimeAtLaunch) return null;
  return (
    <Banner
      message="A restore did not finish. Nothing was lost."
      action={{ label: 'Finish it', onPress: () => navigation.navigate('Backup') }}
    />
  );
}
