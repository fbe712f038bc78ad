import type { ReactElement } from 'react';
import { Column, Screen } from '../../ui/layout/screen';
import { TabHeader } from '../../ui/layout/tab-header';
import { Button } from '../../ui/primitives/button';
import { useAppNavigation } from '../../widgets/navigation/use-app-navigation';

export function PassportScreen(): ReactElement {
  const navigation = useAppNavigation();
  return (
    <Screen isTab>
      <Column>
        <TabHeader title="Passport">
          <Button variant="plain" label="Settings" onPress={() => navigation.navigate('Settings')} />
        </TabHeader>
      </Column>
    </Screen>
  );
}
