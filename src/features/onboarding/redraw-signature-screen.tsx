import { useEffect, type ReactElement } from 'react';
import { HeaderBar } from '../../ui/layout/header-bar';
import { Screen } from '../../ui/layout/screen';
import { BackButton } from '../../widgets/navigation/back-button';
import { DiscardGuard } from '../../widgets/navigation/discard-guard';
import { useAppNavigation } from '../../widgets/navigation/use-app-navigation';
import { useCloseAfterSave } from '../../widgets/navigation/use-close-after-save';
import { SignatureForm } from './signature-form';

export function RedrawSignatureScreen(): ReactElement {
  const navigation = useAppNavigation();
  const { isSaved, markSaved } = useCloseAfterSave();
  // On iOS, a stroke to the right would otherwise swipe the screen away.
  useEffect(() => navigation.setOptions({ gestureEnabled: false }), [navigation]);
  return (
    <Screen>
      <HeaderBar title="Your signature" left={<BackButton />} />
      <SignatureForm
        description="The new signature replaces the old one on every page."
        onSaved={markSaved}
        renderGuard={(hasChanges) => <DiscardGuard hasChanges={hasChanges && !isSaved} />}
      />
    </Screen>
  );
}
