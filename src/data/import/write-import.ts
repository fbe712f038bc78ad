import { toCalendarDate } from '../../domain/dates/calendar-date';
import { buildImportRecords, type ImportRecords } from '../../domain/import/build-records';
import type { Draft } from '../../domain/import/drafts';
import { IMPORTED_COLLECTIONS, type ImportedCollection } from '../../domain/import/import-context';
import { splitIntoChunks } from '../../domain/lists';
import type { CachedTables } from '../database';
import { UNFINISHED_IMPORT_ID } from '../sync-hold';
import { type FinishedImport, IMPORT_HEARTBEAT, MAX_RECENT_IMPORT_COUNT, RECENT_IMPORTS } from './import-log';
import { IMPORT_BATCH_SIZE, type ImportStorage, undoImport, undoInterruptedImport } from './undo-import';

interface ImportJob extends Pick<FinishedImport, 'sourceName' | 'summary'> {
  drafts: Draft[];
  signal: AbortSignal;
  onProgress: (writtenCount: number) => void;
}

async function writeBatches(
  { database, deviceStore }: ImportStorage,
  records: ImportRecords,
  job: ImportJob,
): Promise<void> {
  const tables: CachedTables = database;
  let writtenCount = 0;

  async function writeCollection<C extends ImportedCollection>(collection: C): Promise<void> {
    for (const batch of splitIntoChunks(records[collection], IMPORT_BATCH_SIZE)) {
      if (job.signal.aborted) return;
      await tables[collection].merge(batch);
      deviceStore.set(IMPORT_HEARTBEAT, Date.now());
      writtenCount += batch.length;
      job.onProgress(writtenCount);
    }
  }

  for (const collection of IMPORTED_COLLECTIONS) await writeCollection(collection);
}

/**
 * Writes all of `job.drafts` or none; resolves to null when it was cancelled. RxDB has no transaction across
 * collections, so the import's id is noted first, which holds sync and lets the next launch undo it.
 */
export async function writeImport(storage: ImportStorage, job: ImportJob): Promise<FinishedImport | null> {
  const { deviceStore, persistence } = storage;
  await undoInterruptedImport(storage);
  const importId = persistence.createId();
  const records = buildImportRecords(job.drafts, {
    importId,
    createId: persistence.createId,
    now: Date.now(),
  });
  try {
    deviceStore.set(IMPORT_HEARTBEAT, Date.now());
    deviceStore.set(UNFINISHED_IMPORT_ID, importId);
    await writeBatches(storage, records, job);
  } catch (error) {
    await undoImport(storage, importId);
    throw error;
  }

  // The note is gone if this tab stalled for so long that another one undid the import.
  if (job.signal.aborted || deviceStore.get(UNFINISHED_IMPORT_ID) !== importId) {
    await undoImport(storage, importId);
    return null;
  }
  const entry = {
    importId,
    sourceName: job.sourceName,
    summary: job.summary,
    importedOn: toCalendarDate(new Date()),
  };
  deviceStore.set(
    RECENT_IMPORTS,
    [entry, ...deviceStore.get(RECENT_IMPORTS)].slice(0, MAX_RECENT_IMPORT_COUNT),
  );
  deviceStore.remove(UNFINISHED_IMPORT_ID);
  return entry;
}
