import Archive from 'lucide-react-native/icons/archive';
import type { ReactElement } from 'react';
import { LAST_BACKUP_DATE } from '../../data/backup/backup-status';
import { useDeviceValue } from '../../data/hooks/use-device-value';
import { usePreferences } from '../../data/hooks/use-preferences';
import { formatDate } from '../../domain/dates/format-date';
import { ListRow } from '../../ui/primitives/list-row';
import { useAppNavigation } from '../../widgets/navigation/use-app-navigation';

export function BackupRow(): ReactElement {
  const navigation = useAppNavigation();
  const { locale } = usePreferences();
  const lastBackupDate = useDeviceValue(LAST_BACKUP_DATE);
  return (
    <ListRow
      icon={Archive}
      label="Backup and restore"
      hint={lastBackupDate ? `Last made ${formatDate(lastBackupDate, locale)}` : 'No backup yet'}
      onPress={() => navigation.navigate('Backup')}
    />
  );
}
