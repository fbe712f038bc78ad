import { createRxDatabase } from 'rxdb/plugins/core';
import type { BehaviorSubject } from 'rxjs';
import { compareText, type Comparator } from '../domain/lists';
import { COLLECTION_NAMES, type CollectionName, type RecordOf } from '../domain/records/collections';
import type { BaseRecord } from '../domain/records/record';
import { DEFAULT_PROFILE, type Page } from '../domain/records/schemas';
import type { Persistence } from '../ports/persistence';
import type { RowStore } from '../ports/row-store';
import { createRecordCache, type RecordCache } from './record-cache';
import { createDocumentSchema, isValidDocument, type RecordCollection } from './record-document';
import { createRecordReader, type RecordReader } from './record-reader';
import { createRecordWriter, type RecordWriter } from './record-writer';
import { DamagedRows } from './storage/damaged-rows';
import { createRowStorage } from './storage/row-storage';
import { createSyncStateStore, type SyncStateStore } from './sync/sync-state';

export type Table<T extends BaseRecord> = RecordReader<T> &
  RecordWriter<T> & { collection: RecordCollection<T> };
export type CachedTable<T extends BaseRecord> = Table<T> & RecordCache<T>;

/** Photos are too large to hold in memory, so they are read by id. */
export type CachedCollectionName = Exclude<CollectionName, 'photos'>;
export type CachedTables = { [C in CachedCollectionName]: CachedTable<RecordOf<C>> };

export interface Database extends CachedTables {
  photos: Table<RecordOf<'photos'>>;
  /** How many stored records could not be read so far. They stay in storage until a good copy replaces them. */
  damagedRecordCount: BehaviorSubject<number>;
  countDamagedRecords(collection: CollectionName): number;
  syncState: SyncStateStore;
  readLastSequence: RowStore['readLastSequence'];
  close(): Promise<void>;
}

/** The table of `collection` without its record type. It still validates every record that it writes. */
export function getUntypedTable(database: Database, collection: CollectionName): Table<BaseRecord> {
  return database[collection] as unknown as Table<BaseRecord>;
}

type Collections = { [C in CollectionName]: RecordCollection<RecordOf<C>> };

const compareByCreation: Comparator<BaseRecord> = (left, right) =>
  compareText(right.createdAt, left.createdAt) || compareText(right.id, left.id);

const comparePages: Comparator<Page> = (left, right) =>
  compareText(right.tastedAt, left.tastedAt) || compareByCreation(left, right);

async function createDatabase(persistence: Persistence, rowStore: RowStore): Promise<Database> {
  const damagedRows = new DamagedRows();

  function createTable<T extends BaseRecord>(collection: RecordCollection<T>, defaultRecord?: T): Table<T> {
    const writer = createRecordWriter(collection, persistence.createId, defaultRecord);
    return { collection, ...createRecordReader(collection), ...writer };
  }

  function addCache<T extends BaseRecord>(
    table: Table<T>,
    compare: Comparator<T> = compareByCreation,
  ): CachedTable<T> {
    return { ...table, ...createRecordCache(table.collection, table, compare) };
  }

  const rxDatabase = await createRxDatabase<Collections>({
    name: persistence.databaseName,
    storage: createRowStorage(rowStore, { isValidDocument, damagedRows }),
    multiInstance: persistence.isMultiInstance,
    hashFunction: (input) => persistence.hashText(input as string),
    // An attempt that failed halfway, such as on a full disk, must not block the next one.
    closeDuplicates: true,
  });
  await rxDatabase.addCollections(
    Object.fromEntries(COLLECTION_NAMES.map((name) => [name, { schema: createDocumentSchema(name) }])),
  );

  return {
    profile: addCache(createTable(rxDatabase.profile, DEFAULT_PROFILE)),
    customBlends: addCache(createTable(rxDatabase.customBlends)),
    pipes: addCache(createTable(rxDatabase.pipes)),
    cellarItems: addCache(createTable(rxDatabase.cellarItems)),
    pages: addCache(createTable(rxDatabase.pages), comparePages),
    photos: createTable(rxDatabase.photos),
    damagedRecordCount: damagedRows.count,
    countDamagedRecords: (collection) => damagedRows.countInCollection(collection),
    syncState: createSyncStateStore(rowStore, persistence.createId),
    readLastSequence: rowStore.readLastSequence,
    async close() {
      await rxDatabase.close();
      await rowStore.close();
    },
  };
}

/** Opens the collections without reading their records. See `Persistence.openRowStore` for `onForcedClose`. */
export async function openDatabase(
  persistence: Persistence,
  onForcedClose: () => void = () => {},
): Promise<Database> {
  const rowStore = await persistence.openRowStore(onForcedClose);
  try {
    return await createDatabase(persistence, rowStore);
  } catch (error) {
    // Left open, the row store would block reopening or deleting the database.
    await rowStore.close();
    throw error;
  }
}
