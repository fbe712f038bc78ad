import { onTestFinished } from 'vitest';
import { openDatabase } from '../../../src/data/database';
import { createDatabaseLifecycle } from '../../../src/data/database-lifecycle';
import { createDeviceStore } from '../../../src/data/device-store';
import type { Persistence } from '../../../src/ports/persistence';

/**
 * Opens the database and device store of `persistence` until `close` or the end of the test. RxDB limits the open
 * collections of a process, which allows two devices at a time.
 */
export async function openTestDevice(persistence: Persistence) {
  const database = await openDatabase(persistence);
  let closing: Promise<void> | undefined;
  const close = () => (closing ??= database.close());
  onTestFinished(close);
  const deviceStore = createDeviceStore(persistence.keyValueStore);
  return { persistence, database, deviceStore, hasher: persistence, close };
}

/** Opens `persistence` as the app does at launch, until the test ends. A failure becomes the lifecycle's state. */
export async function openTestLifecycle(persistence: Persistence) {
  const deviceStore = createDeviceStore(persistence.keyValueStore);
  const lifecycle = createDatabaseLifecycle(persistence, deviceStore);
  onTestFinished(() => lifecycle.close());
  await lifecycle.open();

  function getDatabase() {
    const state = lifecycle.state.getValue();
    if (state.status !== 'open') throw new Error(`The database status is ${state.status}`, { cause: state });
    return state.database;
  }
  return { lifecycle, deviceStore, getDatabase };
}
