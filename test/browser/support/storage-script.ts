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

/** Resolves to JSON, which leaves the page much faster than objects do. */
export async function readRecordsJson() {
  const database = await openDatabase(persistence);
  return JSON.stringify(await readStoredRecords(database).finally(() => database.close()));
}

export function truncateStoredPage(id: string) {
  return damageStoredPage(persistence, id, (json) => json.slice(0, -20));
}

/** Writes random text, which does not compress, beside the journal. Resolves to the name of the error, if any. */
export async function writeFiller(byteCount: number) {
  const json = Array.from({ length: byteCount / 16 }, () => crypto.randomUUID()).join();
  const rowStore = await persistence.openRowStore(() => {});
  return rowStore
    .writeRows('filler', [], () => [{ id: 'filler', sortKey: null, json }])
    .catch((error: Error) => error.name)
    .finally(() => rowStore.close());
}
