import { useState, type ReactElement } from 'react';
import { LAST_BACKUP_DATE } from '../../data/backup/backup-status';
import { createBackup } from '../../data/backup/create-backup';
import { useDeviceStore, useServices } from '../../data/hooks/app-context';
import { useAction } from '../../data/hooks/use-action';
import { useDeviceValue } from '../../data/hooks/use-device-value';
import { usePreferences } from '../../data/hooks/use-preferences';
import { BACKUP_FILE_EXTENSION } from '../../domain/backup/backup-format';
import { toCalendarDate, type CalendarDate } from '../../domain/dates/calendar-date';
import { formatDate } from '../../domain/dates/format-date';
import { Stack } from '../../ui/layout/stack';
import { Button } from '../../ui/primitives/button';
import { Fact } from '../../ui/primitives/fact';
import { Intro } from '../../ui/primitives/intro';
import { Notice } from '../../ui/primitives/notice';
import { ProgressBar } from '../../ui/primitives/progress-bar';
import { Rule } from '../../ui/primitives/rule';
import { JOURNAL_TOO_LARGE_MESSAGE } from './backup-messages';
import { useBackupTask } from './use-backup-task';

export function BackupSection(): ReactElement {
  const { files } = useServices();
  const { locale } = usePreferences();
  const lastBackupDate = useDeviceValue(LAST_BACKUP_DATE);
  const deviceStore = useDeviceStore();
  const [unconfirmedDate, setUnconfirmedDate] = useState<CalendarDate | null>(null);
  const [downloadedName, setDownloadedName] = useState<string | null>(null);

  const recordBackup = useAction('Record backup', (date: CalendarDate) => {
    setUnconfirmedDate(null);
    deviceStore.set(LAST_BACKUP_DATE, date);
  });
  const backup = useBackupTask('Make backup', async (context, onProgress) => {
    onProgress(0);
    setDownloadedName(null);
    const today = toCalendarDate(new Date());
    const name = `tasting-journal-${today}.${BACKUP_FILE_EXTENSION}`;
    const result = await files.shareFile({
      name,
      // Not application/zip, which Safari unpacks after the download.
      mimeType: 'application/octet-stream',
      bytes: await createBackup(context, onProgress),
    });
    if (result.kind === 'downloaded') {
      setDownloadedName(name);
      recordBackup.run(today);
    }
    // A phone's share sheet does not say whether the file was saved or the sheet dismissed.
    setUnconfirmedDate(result.kind === 'shared' ? today : null);
  });

  return (
    <Stack>
      <Intro title="Keep a copy">
        One file with every page, tin, pipe and photo, and your signature. Keep it somewhere other than this
        device. Anyone who has the file can read it.
      </Intro>
      <Rule variant="double" />
      <Fact
        label="Last backup"
        value={lastBackupDate ? formatDate(lastBackupDate, locale) : 'None made on this device'}
      />
      {backup.progress === null ? (
        <Button label="Make a backup" onPress={() => backup.run()} />
      ) : (
        <ProgressBar label="Making your backup…" fraction={backup.progress} />
      )}
      {unconfirmedDate !== null && (
        <Notice
          message="Did you save or send the file?"
          action={{ label: 'Yes, I did', onPress: () => recordBackup.run(unconfirmedDate) }}
        />
      )}
      <Notice message={downloadedName && `Saved to your downloads as ${downloadedName}`} />
      <Notice isError message={backup.refusalReason ? JOURNAL_TOO_LARGE_MESSAGE : backup.error} />
    </Stack>
  );
}
