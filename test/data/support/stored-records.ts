import { getUntypedTable, type Database } from '../../../src/data/database';
import { compareText } from '../../../src/domain/lists';
import { COLLECTION_NAMES, type CollectionName } from '../../../src/domain/records/collections';
import type { Stored } from '../../../src/domain/records/record';

export type StoredRecords = Partial<Record<CollectionName, Stored[]>>;

/** Lists every collection, each in order of id, for comparison. */
export function sortRecords(records: StoredRecords) {
  const entries = COLLECTION_NAMES.map((collection) => [
    collection,
    (records[collection] ?? []).toSorted((left, right) => compareText(left.id, right.id)),
  ]);
  return Object.fromEntries(entries) as Required<StoredRecords>;
}

export async function storeRecords(database: Database, records: StoredRecords) {
  for (const collection of COLLECTION_NAMES) {
    await getUntypedTable(database, collection).merge(records[collection] ?? []);
  }
}

/** Reads from storage, not from the cache. */
export async function readStoredRecords(database: Database) {
  const records: StoredRecords = {};
  for (const collection of COLLECTION_NAMES) records[collection] = await database[collection].readAll();
  return sortRecords(records);
}
