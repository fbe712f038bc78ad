import { onTestFinished } from 'vitest';
import { openDatabase } from '../../../src/data/database';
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
