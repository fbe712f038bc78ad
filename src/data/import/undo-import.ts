import { IMPORTED_COLLECTIONS } from '../../domain/import/import-context';
import { planUndo } from '../../domain/import/plan-undo';
import { splitIntoChunks } from '../../domain/lists';
import { applyChanges } from '../../domain/records/edit';
import { isTombstone, type Stored } from '../../domain/records/record';
import type { Persistence } from '../../ports/persistence';
import { getUntypedTable, type Database } from '../database';
import type { DeviceStore } from '../device-store';
import { UNFINISHED_IMPORT_ID } from '../sync-hold';
import { IMPORT_HEARTBEAT, RECENT_IMPORTS, WAS_IMPORT_INTERRUPTED } from './import-log';
import { loadJournal } from './load-journal';

export interface ImportStorage {
  database: Database;
  deviceStore: DeviceStore;
  persistence: Pick<Persistence, 'createId' | 'isMultiInstance'>;
}

export const IMPORT_BATCH_SIZE = 500;
export const HEARTBEAT_TIMEOUT_MS = 10_000;
const HEARTBEAT_POLL_INTERVAL_MS = 500;

/** Deletes at the earliest possible time, so that an edit which another device has yet to sync restores the record. */
function markAsUndone(record: Stored | undefined): Stored | undefined {
  return record && !isTombstone(record)
    ? applyChanges(record, { isDeleted: true, isImportUndone: true }, 0)
    : undefined;
}

/**
 * Deletes an import's records, except those edited or linked since: forever, unless another device may hold them.
 * Resolves to how many it spared.
 */
export async function undoImport(
  { database, deviceStore }: ImportStorage,
  importId: string,
): Promise<number> {
  const { tombstones, sparedCount } = planUndo(await loadJournal(database), importId);
  const isUnfinished = deviceStore.get(UNFINISHED_IMPORT_ID) === importId;
  const mayHaveSynced = !isUnfinished && (await database.syncState.read()) !== null;
  // In reverse order of writing, so that stopping halfway leaves no record naming a missing one.
  for (const collection of [...IMPORTED_COLLECTIONS].reverse()) {
    const table = getUntypedTable(database, collection);
    for (const batch of splitIntoChunks(tombstones[collection], IMPORT_BATCH_SIZE)) {
      if (mayHaveSynced)
        await table.modify(
          batch.map(({ id }) => id),
          markAsUndone,
        );
      else await table.merge(batch);
    }
  }
  if (isUnfinished) deviceStore.remove(UNFINISHED_IMPORT_ID);
  deviceStore.set(
    RECENT_IMPORTS,
    deviceStore.get(RECENT_IMPORTS).filter((entry) => entry.importId !== importId),
  );
  return sparedCount;
}

function isRunningInOtherTab({ deviceStore, persistence }: ImportStorage): boolean {
  const isHeartbeatRecent = Math.abs(Date.now() - deviceStore.get(IMPORT_HEARTBEAT)) < HEARTBEAT_TIMEOUT_MS;
  return persistence.isMultiInstance && isHeartbeatRecent && deviceStore.get(UNFINISHED_IMPORT_ID) !== null;
}

/** Undoes an import that was cut off, such as by closing the app. Waits for one that another tab is running. */
export async function undoInterruptedImport(storage: ImportStorage): Promise<void> {
  while (isRunningInOtherTab(storage)) {
    await new Promise((resolve) => setTimeout(resolve, HEARTBEAT_POLL_INTERVAL_MS));
  }
  const importId = storage.deviceStore.get(UNFINISHED_IMPORT_ID);
  if (importId === null) return;
  await undoImport(storage, importId);
  storage.deviceStore.set(WAS_IMPORT_INTERRUPTED, true);
}
