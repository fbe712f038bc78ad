import { useCallback, type ReactElement, type ReactNode } from 'react';
import type { DatabaseLifecycle } from '../data/database-lifecycle';
import { getOpenFailureMessage } from '../data/failure-message';
import { DatabaseContext, EraseDeviceContext, useServices } from '../data/hooks/app-context';
import { useSubject } from '../data/hooks/use-subject';
import { MessageScreen } from './message-screen';

export function DatabaseProvider({
  lifecycle,
  children,
}: {
  lifecycle: DatabaseLifecycle;
  children: ReactNode;
}): ReactElement | null {
  const { server, reminders } = useServices();
  const state = useSubject(lifecycle.state);

  const eraseDevice = useCallback(async () => {
    const result = await server?.authClient.signOut();
    if (result && result.kind !== 'ok') throw new Error(`Sign-out failed with result ${result.kind}`);
    await reminders.cancelReminder();
    await lifecycle.erase();
  }, [server, reminders, lifecycle]);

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
  return (
    <DatabaseContext value={state.database}>
      <EraseDeviceContext value={eraseDevice}>{children}</EraseDeviceContext>
    </DatabaseContext>
  );
}
