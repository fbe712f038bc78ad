import { onTestFinished } from 'vitest';
import { createSqlitePersistence } from '../../support/sqlite-persistence';
import { storeRecords, type StoredRecords } from './stored-records';
import { openTestDevice } from './test-device';

/** Its files are removed when the test ends. */
export function createTemporaryPersistence() {
  const persistence = createSqlitePersistence();
  onTestFinished(() => persistence.removeFiles());
  return persistence;
}

export async function openSqliteDevice(records: StoredRecords = {}) {
  const device = await openTestDevice(createTemporaryPersistence());
  await storeRecords(device.database, records);
  return device;
}
