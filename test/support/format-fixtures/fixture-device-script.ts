// Runs in Node, and in the browser as a bundle.
import { createPersistence } from '../../../src/adapters/storage/persistence.web';
import { openDatabase } from '../../../src/data/database';
import type { SyncState } from '../../../src/data/sync/sync-state';
import type { Persistence } from '../../../src/ports/persistence';
import { COMPLETE_JOURNAL } from '../../data/support/complete-journal';
import { dumpIndexedDb } from '../../data/support/indexeddb-dump';
import { storeRecords } from '../../data/support/stored-records';

export async function openFixtureDatabase(persistence: Persistence) {
  const database = await openDatabase(persistence);
  await storeRecords(database, COMPLETE_JOURNAL);
  return database;
}

export async function createIndexedDbDump(syncState: SyncState) {
  const persistence = createPersistence('journal');
  const database = await openFixtureDatabase(persistence);
  await database.syncState.write(syncState);
  await database.close();
  return dumpIndexedDb(persistence.databaseName);
}
