import { useCallback, type ReactElement, type ReactNode } from 'react';
import type { DatabaseLifecycle } from '../data/database-lifecycle';
import { DatabaseContext, EraseDeviceContext, useServices } from '../data/hooks/app-context';
import { useSubject } from '../data/hooks/use-subject';
import { NewerStorageFormatError } from '../ports/row-store';
import { FailureScreen } from './failure-screen';

const NEWER_FORMAT_MESSAGE =
  'It was last saved by a newer version of this app, and has been left untouched. Update the app to open it.';
const UNAVAILABLE_MESSAGE =
  'This device’s storage is full or blocked. Nothing has been changed. Free some space, or allow this site to store data if you are in a browser.';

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
      <FailureScreen
        title="Your journal could not be opened"
        message={state.error instanceof NewerStorageFormatError ? NEWER_FORMAT_MESSAGE : UNAVAILABLE_MESSAGE}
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
