import { CommonActions, usePreventRemove, useRoute, type NavigationAction } from '@react-navigation/native';
import { use, useState, type ReactElement, type ReactNode } from 'react';
import { Sheet } from '../ui/overlays/sheet';
import { DISCARD_SHEET_LABELS, DiscardPrompt } from './discard-prompt';
import { IsScreenGuardedContext } from './navigation/discard-guard';
import { useAppNavigation } from './navigation/use-app-navigation';
import { useUnloadWarning } from './navigation/use-unload-warning';

interface FormSheetProps {
  title: string;
  hasChanges: boolean;
  onClose: () => void;
  /** Unmounted while the prompt shows, so the caller must hold their values. */
  children: ReactNode;
}

/** A sheet with Cancel that, while `hasChanges`, asks before it closes or its screen is left. */
export function FormSheet({ title, hasChanges, onClose, children }: FormSheetProps): ReactElement {
  const navigation = useAppNavigation();
  const route = useRoute();
  const isScreenGuarded = use(IsScreenGuardedContext);
  const [prompt, setPrompt] = useState<{ blockedAction?: NavigationAction } | null>(null);
  usePreventRemove(hasChanges && !isScreenGuarded, ({ data }) => setPrompt({ blockedAction: data.action }));
  useUnloadWarning(hasChanges);
  const requestClose = hasChanges ? () => setPrompt({}) : onClose;

  function keepEditing(): void {
    setPrompt(null);
    // A change of tab removes no screen, so `usePreventRemove` cannot block it. It is reverted instead.
    if (!navigation.isFocused())
      navigation.dispatch(CommonActions.navigate(route.name, route.params, { pop: true }));
  }

  function discardChanges(): void {
    onClose();
    if (prompt?.blockedAction) navigation.dispatch(prompt.blockedAction);
  }

  // The same `Sheet` element either way: iOS cannot dismiss two stacked modals at once.
  if (prompt) {
    return (
      <Sheet {...DISCARD_SHEET_LABELS} onClose={keepEditing} onScreenBlur={requestClose}>
        <DiscardPrompt onDiscard={discardChanges} />
      </Sheet>
    );
  }
  return (
    <Sheet title={title} closeLabel="Cancel" onClose={requestClose}>
      {children}
    </Sheet>
  );
}
