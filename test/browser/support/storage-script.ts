// Runs in the browser; storage-tab.ts bundles it.
import { createPersistence } from '../../../src/adapters/storage/persistence.web';
import { openDatabase } from '../../../src/data/database';
import { damageStoredPage } from '../../data/support/damage-row';
import { readStoredRecords } from '../../data/support/stored-records';
import { runWorkload, type WorkloadName } from '../../data/support/workloads';

const persistence = createPersistence('journal');

/** Logs each acknowledged step to the console. */
export function startWorkload(name: WorkloadName) {
  void runWorkload(name, persistence, console.log);
}

export async function readRecords() {
  const database = await openDatabase(persistence);
  return readStoredRecords(database).finally(() => database.close());
}

export function truncateStoredPage(id: string) {
  return damageStoredPage(persistence, id, (json) => json.slice(0, -20));
}
