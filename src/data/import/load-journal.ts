import type { ImportedRecord, JournalRecords } from '../../domain/import/import-context';
import { isTombstone, type Stored } from '../../domain/records/record';
import type { CachedTable, Database } from '../database';

/** Leaves out the records of an undone import, so that its file can be imported afresh. */
async function loadRecords<T extends ImportedRecord>(table: CachedTable<T>): Promise<Stored<T>[]> {
  const { byId } = await table.load();
  return [...byId.values()].filter(
    (record) => isTombstone(record) || !(record.isDeleted && record.isImportUndone),
  );
}

export async function loadJournal(database: Database): Promise<JournalRecords> {
  return {
    customBlends: await loadRecords(database.customBlends),
    pipes: await loadRecords(database.pipes),
    cellarItems: await loadRecords(database.cellarItems),
    pages: await loadRecords(database.pages),
  };
}
