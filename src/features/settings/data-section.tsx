import Eraser from 'lucide-react-native/icons/eraser';
import FileInput from 'lucide-react-native/icons/file-input';
import FileOutput from 'lucide-react-native/icons/file-output';
import Trash from 'lucide-react-native/icons/trash';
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
      <ListRow icon={FileInput} label="Import" onPress={() => navigation.navigate('Import')} />
      <ListRow icon={FileOutput} label="Export" onPress={() => navigation.navigate('Export')} />
      <BackupRow />
      <ListRow icon={Trash} label="Recently deleted" onPress={() => navigation.navigate('RecentlyDeleted')} />
      <ListRow
        isDestructive
        icon={Eraser}
        label="Delete all data on this device"
        onPress={() => setIsErasing(true)}
      />
      {isErasing && <EraseDeviceSheet onCancel={() => setIsErasing(false)} />}
    </SettingsSection>
  );
}
