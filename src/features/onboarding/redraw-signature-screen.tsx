import { useEffect, type ReactElement } from 'react';
import { HeaderBar } from '../../ui/layout/header-bar';
import { Screen } from '../../ui/layout/screen';
import { BackButton } from '../../widgets/navigation/back-button';
import { useAppNavigation } from '../../widgets/navigation/use-app-navigation';
import { SignatureForm } from './signature-form';

export function RedrawSignatureScreen(): ReactElement {
  const navigation = useAppNavigation();
  // On iOS, a stroke to the right would otherwise swipe the screen away.
  useEffect(() => navigation.setOptions({ gestureEnabled: false }), [navigation]);
  return (
    <Screen>
      <HeaderBar title="Your signature" left={<BackButton />} />
      <SignatureForm onSaved={() => navigation.goBack()} />
    </Screen>
  );
}
