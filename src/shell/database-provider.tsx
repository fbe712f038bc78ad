import { useCallback, useState, type ReactElement, type ReactNode } from 'react';
import type { DatabaseLifecycle } from '../data/database-lifecycle';
import { getOpenFailureMessage } from '../data/failure-message';
import {
  DatabaseContext,
  EraseDeviceContext,
  useServices,
  type EraseConfirmation,
} from '../data/hooks/app-context';
import { useSignOut } from '../data/hooks/use-sign-out';
import { useSubject } from '../data/hooks/use-subject';
import { MessageScreen } from './message-screen';

/** `children` learn of an erase, so that they do not reopen the screen on which it was requested. */
export function DatabaseProvider({
  lifecycle,
  children,
}: {
  lifecycle: DatabaseLifecycle;
  children: (wasErased: boolean) => ReactNode;
}): ReactElement | null {
  const { files, reminders } = useServices();
  const signOut = useSignOut();
  const state = useSubject(lifecycle.state);
  const [wasErased, setWasErased] = useState(false);
  const [confirmation, setConfirmation] = useState<EraseConfirmation>();

  const eraseDevice = useCallback(
    async (nextConfirmation?: EraseConfirmation) => {
      await signOut();
      await reminders.cancelReminder();
      files.deleteSharedFiles();
      setConfirmation(nextConfirmation);
      await lifecycle.erase();
      setWasErased(true);
      if (lifecycle.state.getValue().status === 'failed') setConfirmation(undefined);
    },
    [signOut, files, reminders, lifecycle],
  );

  if (state.status === 'closed') return null;
  if (state.status === 'failed') {
    return (
      <MessageScreen
        title="Your journal could not be opened"
        message={getOpenFailureMessage(state.error)}
        actionLabel="Try again"
        onAction={() => void lifecycle.open()}
      />
    );
  }
  if (confirmation) {
    return <MessageScreen {...confirmation} actionLabel="Done" onAction={() => setConfirmation(undefined)} />;
  }
  return (
    <DatabaseContext value={state.database}>
      <EraseDeviceContext value={eraseDevice}>{children(wasErased)}</EraseDeviceContext>
    </DatabaseContext>
  );
}
