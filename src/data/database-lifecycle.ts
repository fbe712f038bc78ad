import pLimit from 'p-limit';
import { BehaviorSubject } from 'rxjs';
import type { Persistence } from '../ports/persistence';
import { openDatabase, type Database } from './database';
import type { DeviceStore } from './device-store';
import { logError } from './error-log';

const FIRST_SCREEN_PAGE_COUNT = 30;

export type DatabaseState =
  { status: 'closed' } | { status: 'open'; database: Database } | { status: 'failed'; error: unknown };

/** The operations run one at a time and never reject: a failure becomes the state. */
export interface DatabaseLifecycle {
  state: BehaviorSubject<DatabaseState>;
  /** Opens or reopens the database, reading just enough for the first screen. */
  open(): Promise<void>;
  loadRemainingRecords(): Promise<void>;
  /** Deletes the database and every device value, then opens an empty database. */
  erase(): Promise<void>;
  close(): Promise<void>;
}

export function createDatabaseLifecycle(
  persistence: Persistence,
  deviceStore: DeviceStore,
): DatabaseLifecycle {
  const state = new BehaviorSubject<DatabaseState>({ status: 'closed' });
  const enqueue = pLimit(1);
  let database: Database | null = null;

  function runOperation(operation: () => Promise<unknown>): Promise<void> {
    return enqueue(async () => {
      try {
        await operation();
      } catch (error) {
        logError(deviceStore, 'Database', error);
        state.next({ status: 'failed', error });
      }
    });
  }

  async function closeDatabase(): Promise<void> {
    const closingDatabase = database;
    database = null;
    state.next({ status: 'closed' });
    await closingDatabase?.close();
  }

  async function reopenDatabase(): Promise<void> {
    await closeDatabase();
    database = await openDatabase(persistence, () => void runOperation(reopenDatabase));
    await Promise.all([
      database.profile.load(),
      database.customBlends.load(),
      database.pages.loadNewest(FIRST_SCREEN_PAGE_COUNT),
    ]);
    state.next({ status: 'open', database });
  }

  async function loadRemainingRecords(): Promise<void> {
    await database?.pages.load();
    await database?.cellarItems.load();
    await database?.pipes.load();
  }

  async function eraseDatabase(): Promise<void> {
    await closeDatabase();
    await persistence.deleteRowStore();
    deviceStore.clear();
    await reopenDatabase();
  }

  return {
    state,
    open: () => runOperation(reopenDatabase),
    loadRemainingRecords: () => runOperation(loadRemainingRecords),
    erase: () => runOperation(eraseDatabase),
    close: () => runOperation(closeDatabase),
  };
}
