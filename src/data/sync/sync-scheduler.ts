import { Subscription } from 'rxjs';
import { getRetryDelay } from '../../domain/sync/retry-policy';
import { UNFINISHED_IMPORT_ID } from '../sync-hold';
import { observeLocalChanges } from './local-changes';
import type { SyncEngine } from './sync-engine';
import { isFailurePhase, type SyncPhase } from './sync-status';

/** Lets the writes of one save, such as a photo and its pipe, share a run. */
export const SAVE_DELAY_MS = 500;
export const POLL_INTERVAL_MS = 120_000;

/** Subscribes to an event that warrants a sync at once, even during backoff. Returns the unsubscribe function. */
type SyncTrigger = (listener: () => void) => () => void;

/** Keeps `engine` syncing until the returned function is called or the database closes. */
export function startSyncScheduler(engine: SyncEngine, triggers: SyncTrigger[]): () => void {
  const { database, deviceStore, server } = engine.dependencies;
  const subscriptions = new Subscription();
  let timer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;

  const getPhase = (): SyncPhase => engine.status.getValue().phase;
  const requestSync = (): void => void engine.requestSync();

  function scheduleSync(delayMs: number): void {
    clearTimeout(timer);
    timer = setTimeout(requestSync, delayMs);
  }

  function handlePhase(phase: SyncPhase): void {
    clearTimeout(timer);
    if (phase === 'synced') {
      failureCount = 0;
      scheduleSync(POLL_INTERVAL_MS);
    } else if (isFailurePhase(phase)) {
      failureCount += 1;
      scheduleSync(getRetryDelay(failureCount, Math.random()));
    } else {
      resumeAfterImport();
    }
  }

  /**
   * A save does not wait for the backoff, since only a photo may have failed. In any phase not named here, whatever
   * ends that phase also sends the change.
   */
  function handleLocalChange(): void {
    const phase = getPhase();
    if (phase === 'synced' || isFailurePhase(phase)) scheduleSync(SAVE_DELAY_MS);
    else if (phase === 'syncing') requestSync();
  }

  function resumeAfterImport(): void {
    if (getPhase() === 'heldByImport' && deviceStore.get(UNFINISHED_IMPORT_ID) === null) requestSync();
  }

  function stopScheduler(): void {
    subscriptions.unsubscribe();
    clearTimeout(timer);
    engine.cancelRuns();
  }

  subscriptions.add(engine.status.subscribe(({ phase }) => handlePhase(phase)));
  subscriptions.add(
    observeLocalChanges(database).subscribe({ next: handleLocalChange, complete: stopScheduler }),
  );
  subscriptions.add(deviceStore.subscribe(resumeAfterImport));
  subscriptions.add(server.authClient.onAuthStateChange(() => void engine.reloadSession()));
  for (const subscribe of triggers) subscriptions.add(subscribe(requestSync));
  void engine.reloadSession();
  return stopScheduler;
}
