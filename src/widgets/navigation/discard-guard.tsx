import { usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { createContext, useState, type ReactElement } from 'react';
import { Sheet } from '../../ui/overlays/sheet';
import { DISCARD_SHEET_LABELS, DiscardPrompt } from '../discard-prompt';
import { useAppNavigation } from './use-app-navigation';
import { useUnloadWarning } from './use-unload-warning';

/** True inside a screen whose `DiscardGuard` is on, so that a sheet in it does not ask a second time. */
export const IsScreenGuardedContext = createContext(false);

/** While `hasChanges`, asks before the screen is left in any way. */
export function DiscardGuard({ hasChanges }: { hasChanges: boolean }): ReactElement | null {
  const navigation = useAppNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(hasChanges, ({ data }) => setBlockedAction(data.action));
  useUnloadWarning(hasChanges);

  if (!blockedAction) return null;
  return (
    <Sheet {...DISCARD_SHEET_LABELS} onClose={() => setBlockedAction(null)}>
      <DiscardPrompt
        onDiscard={() => {
          setBlockedAction(null);
          navigation.dispatch(blockedAction);
        }}
      />
    </Sheet>
  );
}
