import type { JournalRecords } from '../../domain/import/import-context';
import type { BaseRecord, Stored } from '../../domain/records/record';
import type { CachedTable, Database } from '../database';

async function loadRecords<T extends BaseRecord>(table: CachedTable<T>): Promise<Stored<T>[]> {
  return [...(await table.load()).byId.values()];
}

export async function loadJournal(database: Database): Promise<JournalRecords> {
  return {
    customBlends: await loadRecords(database.customBlends),
    pipes: await loadRecords(database.pipes),
    cellarItems: await loadRecords(database.cellarItems),
    pages: await loadRecords(database.pages),
  };
}
