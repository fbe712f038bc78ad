import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { SyncEngine } from '../../data/sync/sync-engine';
import { useUnsyncedCount } from '../../data/sync/sync-hooks';
import { isStoppedPhase, type SyncPhase, type SyncStatus } from '../../data/sync/sync-status';
import { usePreferences } from '../../data/hooks/use-preferences';
import { toWallClockTime } from '../../domain/dates/calendar-date';
import { formatDateTime } from '../../domain/dates/format-date';
import { formatCount } from '../../domain/text/format-text';
import { Fill, Row, Stack } from '../../ui/layout/stack';
import { Button } from '../../ui/primitives/button';
import { Notice } from '../../ui/primitives/notice';
import { Text } from '../../ui/primitives/text';
import { useSyncAlert } from '../../widgets/use-sync-alert';

const MESSAGE_BY_PHASE: Partial<Record<SyncPhase, string>> = {
  unreachable:
    'The sync server cannot be reached. Your changes are safe on this device, and will be sent once it answers.',
  serverError:
    'The sync server is having trouble. Your changes are safe on this device, and will be sent when it recovers.',
  deviceError:
    'Sync could not use this device’s storage. Check that it has free space. The error log has the details.',
  heldByImport: 'Sync continues when the import is finished.',
};

function WaitingChanges({ refusedCount }: { refusedCount: number }): ReactElement | null {
  const waitingCount = (useUnsyncedCount() ?? 0) - refusedCount;
  if (waitingCount <= 0) return null;
  return <Text variant="metaStrong">{formatCount(waitingCount, 'change')} waiting</Text>;
}

/** Who is signed in, when the journal was last synced, and what is in the way. */
export function SyncSummary({ engine, status }: { engine: SyncEngine; status: SyncStatus }): ReactElement {
  const { phase, session, lastSyncedAt, refusedRecords } = status;
  const { locale } = usePreferences();
  const alert = useSyncAlert(status);
  const isSyncing = phase === 'syncing';
  const lastSync =
    lastSyncedAt === null || phase === 'differentAccount'
      ? 'Not synced yet'
      : `Last synced ${formatDateTime(toWallClockTime(new Date(lastSyncedAt)), locale)}`;
  return (
    <Stack>
      <View>
        <Text variant="prose">{session?.email}</Text>
        <Row gap="md">
          <Fill>
            <Text variant="meta" color="ink2">
              {isSyncing ? 'Syncing…' : lastSync}
            </Text>
            {!isSyncing && <WaitingChanges refusedCount={refusedRecords.length} />}
          </Fill>
          {!isStoppedPhase(phase) && (
            <Button variant="plain" label="Sync now" onPress={() => void engine.requestFullSync()} />
          )}
        </Row>
      </View>
      <Notice message={MESSAGE_BY_PHASE[phase]} />
      {alert && <Notice {...alert} />}
    </Stack>
  );
}
