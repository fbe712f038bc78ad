import { useEffect, useMemo, type ReactElement, type ReactNode } from 'react';
import { AppState } from 'react-native';
import { useDatabase, useDeviceStore, useServices } from '../../data/hooks/app-context';
import { SyncEngine } from '../../data/sync/sync-engine';
import { SyncEngineContext } from '../../data/sync/sync-hooks';
import { startSyncScheduler } from '../../data/sync/sync-scheduler';

/** Includes leaving the foreground, which is the last chance to send a save before the phone suspends the app. */
function subscribeToAppState(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', (appState) => {
    if (appState === 'active' || appState === 'background') listener();
  });
  return () => subscription.remove();
}

export function SyncProvider({ children }: { children: ReactNode }): ReactElement {
  const { server, persistence, device } = useServices();
  const database = useDatabase();
  const deviceStore = useDeviceStore();
  const engine = useMemo(
    () => server && new SyncEngine({ database, deviceStore, persistence, server }),
    [database, deviceStore, persistence, server],
  );

  useEffect(() => {
    if (!engine) return;
    return startSyncScheduler(engine, [
      subscribeToAppState,
      (listener) => device.subscribeToReconnect(listener),
    ]);
  }, [engine, device]);

  return <SyncEngineContext value={engine}>{children}</SyncEngineContext>;
}
