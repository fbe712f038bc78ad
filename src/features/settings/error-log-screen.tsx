import ScrollText from 'lucide-react-native/icons/scroll-text';
import type { ReactElement } from 'react';
import { ERROR_LOG, MAX_ERROR_LOG_ENTRIES } from '../../data/error-log';
import { useDeviceStore } from '../../data/hooks/app-context';
import { useDeviceValue } from '../../data/hooks/use-device-value';
import { usePreferences } from '../../data/hooks/use-preferences';
import { toWallClockTime } from '../../domain/dates/calendar-date';
import { formatDateTime } from '../../domain/dates/format-date';
import { Button } from '../../ui/primitives/button';
import { Card } from '../../ui/primitives/card';
import { EmptyState } from '../../ui/primitives/empty-state';
import { Text } from '../../ui/primitives/text';
import { DetailScreen } from '../../widgets/navigation/detail-screen';

const EXPLANATION = `The last ${MAX_ERROR_LOG_ENTRIES} errors are kept on this device and never sent anywhere.`;

export function ErrorLogScreen(): ReactElement {
  const deviceStore = useDeviceStore();
  const entries = useDeviceValue(ERROR_LOG);
  const { locale } = usePreferences();
  if (entries.length === 0) {
    return (
      <DetailScreen title="Error log">
        <EmptyState icon={ScrollText} title="No errors" message={EXPLANATION} />
      </DetailScreen>
    );
  }
  return (
    <DetailScreen title="Error log">
      <Text color="ink2">{EXPLANATION}</Text>
      {entries.map(({ loggedAt, source, detail }, index) => (
        <Card key={index}>
          <Text variant="metaStrong">
            {source} · {formatDateTime(toWallClockTime(new Date(loggedAt)), locale)}
          </Text>
          <Text selectable variant="mono" color="ink2">
            {detail}
          </Text>
        </Card>
      ))}
      <Button variant="outline" label="Clear the log" onPress={() => deviceStore.remove(ERROR_LOG)} />
    </DetailScreen>
  );
}
