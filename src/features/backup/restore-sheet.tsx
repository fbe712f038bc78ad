import { useState, type ReactElement } from 'react';
import type { RestorePlan } from '../../data/backup/plan-restore';
import type { ValidBackup } from '../../data/backup/validate-backup';
import { usePreferences } from '../../data/hooks/use-preferences';
import { mapContentCollections } from '../../domain/backup/restore-record';
import { toWallClockTime } from '../../domain/dates/calendar-date';
import { formatDateTime } from '../../domain/dates/format-date';
import { SwitchRow } from '../../ui/fields/switch-row';
import { Sheet } from '../../ui/overlays/sheet';
import { Button } from '../../ui/primitives/button';
import { Card } from '../../ui/primitives/card';
import { Fact } from '../../ui/primitives/fact';
import { Text } from '../../ui/primitives/text';
import { formatContentCounts } from './backup-messages';

const ADOPT_MESSAGE = 'Your journal is empty, so it also takes this backup’s signature and settings.';
const MERGE_MESSAGE = 'It is merged into your journal. Whatever you wrote or changed since stays as it is.';

export interface RestorePreview {
  backup: ValidBackup;
  plan: RestorePlan;
}

interface RestoreSheetProps extends RestorePreview {
  onConfirm: (shouldUndelete: boolean) => void;
  onCancel: () => void;
}

export function RestoreSheet({ backup, plan, onConfirm, onCancel }: RestoreSheetProps): ReactElement {
  const { locale } = usePreferences();
  const [shouldUndelete, setShouldUndelete] = useState(false);
  const activeCounts = mapContentCollections((collection) => backup.activeIds[collection].size);
  const deletedText = formatContentCounts(plan.deletedCounts);
  return (
    <Sheet title="Restore this backup?" closeLabel="Cancel" onClose={onCancel}>
      <Card>
        <Fact label="Made" value={formatDateTime(toWallClockTime(new Date(backup.createdAt)), locale)} />
        <Fact label="Holds" value={formatContentCounts(activeCounts) || 'No pages, tins or pipes'} />
        {!plan.isJournalEmpty && (
          <Fact
            label="New to this journal"
            value={formatContentCounts(plan.missingCounts) || 'No pages, tins or pipes'}
          />
        )}
      </Card>
      <Text color="ink2">{plan.isJournalEmpty ? ADOPT_MESSAGE : MERGE_MESSAGE}</Text>
      {deletedText !== '' && (
        <SwitchRow
          label="Bring back what was deleted since"
          description={deletedText}
          isOn={shouldUndelete}
          onChange={setShouldUndelete}
        />
      )}
      <Button label="Restore" onPress={() => onConfirm(shouldUndelete)} />
    </Sheet>
  );
}
