import type { ReactElement } from 'react';
import { LAST_BACKUP_DATE } from '../../data/backup/backup-status';
import { createBackup } from '../../data/backup/create-backup';
import { useServices } from '../../data/hooks/app-context';
import { useDeviceValue } from '../../data/hooks/use-device-value';
import { usePreferences } from '../../data/hooks/use-preferences';
import { BACKUP_FILE_EXTENSION } from '../../domain/backup/backup-format';
import { toCalendarDate } from '../../domain/dates/calendar-date';
import { formatDate } from '../../domain/dates/format-date';
import { Stack } from '../../ui/layout/stack';
import { Button } from '../../ui/primitives/button';
import { Fact } from '../../ui/primitives/fact';
import { Notice } from '../../ui/primitives/notice';
import { SectionHeading } from '../../ui/primitives/section-heading';
import { Text } from '../../ui/primitives/text';
import { JOURNAL_TOO_LARGE_MESSAGE } from './backup-messages';
import { ProgressBar } from './progress-bar';
import { useBackupTask } from './use-backup-task';

export function BackupSection(): ReactElement {
  const { files } = useServices();
  const { locale } = usePreferences();
  const lastBackupDate = useDeviceValue(LAST_BACKUP_DATE);

  const backup = useBackupTask('Make backup', async (context, onProgress) => {
    onProgress(0);
    const today = toCalendarDate(new Date());
    const result = await files.shareFile({
      name: `tasting-journal-${today}.${BACKUP_FILE_EXTENSION}`,
      // Not application/zip, which Safari unpacks after the download.
      mimeType: 'application/octet-stream',
      bytes: await createBackup(context, onProgress),
    });
    if (result.kind !== 'cancelled') context.deviceStore.set(LAST_BACKUP_DATE, today);
  });

  return (
    <Stack>
      <SectionHeading title="Keep a copy" />
      <Text color="ink2">
        One file with every page, tin, pipe and photo, and your signature. Keep it somewhere other than this
        device. Anyone who has the file can read it.
      </Text>
      <Fact
        label="Last backup"
        value={lastBackupDate ? formatDate(lastBackupDate, locale) : 'None made on this device'}
      />
      {backup.progress === null ? (
        <Button label="Make a backup" onPress={() => backup.run()} />
      ) : (
        <ProgressBar label="Making your backup…" fraction={backup.progress} />
      )}
      <Notice isError message={backup.refusalReason ? JOURNAL_TOO_LARGE_MESSAGE : backup.error} />
    </Stack>
  );
}
