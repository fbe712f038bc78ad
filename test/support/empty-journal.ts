import { onTestFinished } from 'vitest';
import { openDatabase } from '../../src/data/database';
import { createDeviceStore } from '../../src/data/device-store';
import { createSqlitePersistence } from './sqlite-persistence';

/** An empty journal on a real SQLite file, with its profile loaded. It is removed when the test ends. */
export async function openEmptyJournal() {
  const persistence = createSqlitePersistence();
  const database = await openDatabase(persistence);
  await database.profile.load();
  onTestFinished(async () => {
    await database.close();
    persistence.removeFiles();
  });
  return { persistence, database, deviceStore: createDeviceStore(persistence.keyValueStore) };
}
