import { createContext, use, useEffect, useState } from 'react';
import { merge, switchMap } from 'rxjs';
import { logError } from '../error-log';
import { useDatabase, useDeviceStore } from '../hooks/app-context';
import { countUnsyncedRecords, observeLocalChanges } from './local-changes';
import type { SyncEngine } from './sync-engine';

export const SyncEngineContext = createContext<SyncEngine | null>(null);

/** Null in a build that has no server. */
export function useSyncEngine(): SyncEngine | null {
  return use(SyncEngineContext);
}

/** How many records have not reached the account. Null while counting, and for a journal that has no account. */
export function useUnsyncedCount(): number | null {
  const database = useDatabase();
  const deviceStore = useDeviceStore();
  const engine = useSyncEngine();
  const [recordCount, setRecordCount] = useState<number | null>(null);

  useEffect(() => {
    if (!engine) return;
    const subscription = merge(engine.status, observeLocalChanges(database))
      .pipe(switchMap(() => countUnsyncedRecords(database)))
      .subscribe({
        next: setRecordCount,
        error: (error) => logError(deviceStore, 'Count unsynced records', error),
      });
    return () => subscription.unsubscribe();
  }, [database, deviceStore, engine]);

  return recordCount;
}
