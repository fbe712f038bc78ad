import type { ImportedRecord, JournalRecords } from '../../domain/import/import-context';
import { isTombstone, type Stored } from '../../domain/records/record';
import type { CachedTable, Database } from '../database';

function isUndone(record: Stored<ImportedRecord>): boolean {
  return !isTombstone(record) && record.isDeleted && record.isImportUndone === true;
}

/**
 * Leaves out the records of an undone import, so that its file can be imported afresh. An export sets
 * `shouldIncludeUndone`, because a tin or page that was restored since may still name one.
 */
export async function loadJournal(
  database: Database,
  { shouldIncludeUndone = false } = {},
): Promise<JournalRecords> {
  async function loadRecords<T extends ImportedRecord>(table: CachedTable<T>): Promise<Stored<T>[]> {
    const { byId } = await table.load();
    return [...byId.values()].filter((record) => shouldIncludeUndone || !isUndone(record));
  }

  return {
    customBlends: await loadRecords(database.customBlends),
    pipes: await loadRecords(database.pipes),
    cellarItems: await loadRecords(database.cellarItems),
    pages: await loadRecords(database.pages),
  };
}
