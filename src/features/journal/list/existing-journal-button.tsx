import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useServices } from '../../../data/hooks/app-context';
import { Sheet } from '../../../ui/overlays/sheet';
import { Button } from '../../../ui/primitives/button';
import { ListRow } from '../../../ui/primitives/list-row';
import { useAppNavigation } from '../../../widgets/navigation/use-app-navigation';

/** Leads a collector on a new device to their account or their backup. */
export function ExistingJournalButton(): ReactElement {
  const navigation = useAppNavigation();
  const { server } = useServices();
  const [isOpen, setIsOpen] = useState(false);

  function openScreen(name: 'SignIn' | 'Backup'): void {
    setIsOpen(false);
    navigation.navigate(name);
  }

  return (
    <>
      <Button variant="plain" label="I already have a journal" onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Sheet title="Bring it here" closeLabel="Cancel" onClose={() => setIsOpen(false)}>
          <View>
            {server && <ListRow label="Sign in" onPress={() => openScreen('SignIn')} />}
            <ListRow label="Restore a backup" onPress={() => openScreen('Backup')} />
          </View>
        </Sheet>
      )}
    </>
  );
}
