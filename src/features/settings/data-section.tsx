import { useState, type ReactElement } from 'react';
import { ListRow } from '../../ui/primitives/list-row';
import { EraseDeviceSheet } from '../../widgets/erase-device-sheet';
import { useAppNavigation } from '../../widgets/navigation/use-app-navigation';
import { BackupRow } from './backup-row';
import { SettingsSection } from './settings-section';

export function DataSection(): ReactElement {
  const navigation = useAppNavigation();
  const [isErasing, setIsErasing] = useState(false);
  return (
    <SettingsSection title="Your data">
      <ListRow label="Import" onPress={() => navigation.navigate('Import')} />
      <ListRow label="Export" onPress={() => navigation.navigate('Export')} />
      <BackupRow />
      <ListRow label="Recently deleted" onPress={() => navigation.navigate('RecentlyDeleted')} />
      <ListRow isDestructive label="Delete all data on this device" onPress={() => setIsErasing(true)} />
      {isErasing && <EraseDeviceSheet onCancel={() => setIsErasing(false)} />}
    </SettingsSection>
  );
}
