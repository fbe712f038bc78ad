import { usePreventRemove } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { UNFINISHED_RESTORE_TIME } from '../../data/backup/backup-status';
import { planRestore } from '../../data/backup/plan-restore';
import { restoreBackup } from '../../data/backup/restore-backup';
import { validateBackup } from '../../data/backup/validate-backup';
import { useDeviceStore, useServices } from '../../data/hooks/app-context';
import { useAction } from '../../data/hooks/use-action';
import { useDeviceValue } from '../../data/hooks/use-device-value';
import { BackupRefusedError, MAX_BACKUP_FILE_BYTES } from '../../domain/backup/backup-format';
import { Stack } from '../../ui/layout/stack';
import { Button } from '../../ui/primitives/button';
import { Notice } from '../../ui/primitives/notice';
import { ProgressBar } from '../../ui/primitives/progress-bar';
import { SectionHeading } from '../../ui/primitives/section-heading';
import { Text } from '../../ui/primitives/text';
import { useUnloadWarning } from '../../widgets/navigation/use-unload-warning';
import { REFUSAL_MESSAGES } from './backup-messages';
import { RestoreSheet, type RestorePreview } from './restore-sheet';
import { useBackupTask } from './use-backup-task';

function UnfinishedRestoreNotice(): ReactElement | null {
  const deviceStore = useDeviceStore();
  const dismiss = useAction('Dismiss unfinished restore', () => deviceStore.remove(UNFINISHED_RESTORE_TIME));
  if (useDeviceValue(UNFINISHED_RESTORE_TIME) === null) return null;
  return (
    <Notice
      message="The last restore did not finish. Choose the same file again to add the rest."
      action={{ label: 'Dismiss', onPress: dismiss.run }}
    />
  );
}

/** Keeps the screen open, so that the collector sees how the restore ends. */
function RestoreProgress({ fraction }: { fraction: number }): ReactElement {
  usePreventRemove(true, () => {});
  useUnloadWarning(true);
  return <ProgressBar label="Restoring. Keep this screen open…" fraction={fraction} />;
}

export function RestoreSection(): ReactElement {
  const { files } = useServices();
  const [preview, setPreview] = useState<RestorePreview | null>(null);
  const [isRestored, setIsRestored] = useState(false);

  const validation = useBackupTask('Read backup', async (context, onProgress) => {
    setIsRestored(false);
    const file = await files.pickFile({ maxBytes: MAX_BACKUP_FILE_BYTES });
    if (file.kind === 'cancelled') return;
    if (file.kind === 'too-large') throw new BackupRefusedError('too-large');
    onProgress(0);
    const backup = await validateBackup(file.bytes, context.hasher, onProgress);
    setPreview({ backup, plan: await planRestore(context, backup) });
  });

  const restore = useBackupTask('Restore backup', async (context, onProgress, shouldUndelete: boolean) => {
    if (!preview) return;
    setPreview(null);
    onProgress(0);
    await restoreBackup(context, preview.backup, { shouldUndelete, onProgress });
    setIsRestored(true);
  });

  const refusalMessage = validation.refusalReason && REFUSAL_MESSAGES[validation.refusalReason];
  return (
    <Stack>
      <SectionHeading title="Restore" />
      <Text color="ink2">
        A backup is added to this journal, and never erases newer work. You see what it holds first.
      </Text>
      {validation.progress !== null && (
        <ProgressBar label="Checking the file…" fraction={validation.progress} />
      )}
      {restore.progress !== null && <RestoreProgress fraction={restore.progress} />}
      {validation.progress === null && restore.progress === null && (
        <>
          <UnfinishedRestoreNotice />
          <Notice isError message={refusalMessage ?? validation.error ?? restore.error} />
          <Notice message={isRestored ? 'Your backup was restored.' : null} />
          <Button variant="outline" label="Choose a backup file" onPress={() => validation.run()} />
        </>
      )}
      {preview && <RestoreSheet {...preview} onConfirm={restore.run} onCancel={() => setPreview(null)} />}
    </Stack>
  );
}
