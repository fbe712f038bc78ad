import { type NavigationAction, usePreventRemove } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { ConfirmSheet } from '../../../ui/overlays/confirm-sheet';
import { useAppNavigation } from '../../../widgets/navigation/use-app-navigation';
import { useUnloadWarning } from '../../../widgets/navigation/use-unload-warning';

interface BackGuardProps {
  hasAnswers: boolean;
  onBack: () => void;
}

/** The Back button, Android's Back and the iOS swipe. */
const BACK_ACTION_TYPES = ['GO_BACK', 'POP'];

/** Asks before answers are discarded, and turns going back into `onBack`, since the preview is not a route. */
export function BackGuard({ hasAnswers, onBack }: BackGuardProps): ReactElement | null {
  const navigation = useAppNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  function leavePreview(action: NavigationAction): void {
    setBlockedAction(null);
    if (BACK_ACTION_TYPES.includes(action.type)) onBack();
    else navigation.dispatch(action);
  }

  usePreventRemove(true, ({ data }) =>
    hasAnswers ? setBlockedAction(data.action) : leavePreview(data.action),
  );
  useUnloadWarning(hasAnswers);
  if (!blockedAction) return null;
  return (
    <ConfirmSheet
      isDestructive
      title="Discard your answers?"
      message="Nothing has been imported yet."
      confirmLabel="Discard"
      cancelLabel="Keep going"
      onConfirm={() => leavePreview(blockedAction)}
      onCancel={() => setBlockedAction(null)}
    />
  );
}
