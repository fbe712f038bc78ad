import { openDB, unwrap, type DBSchema, type IDBPDatabase, type IDBPTransaction } from 'idb';
import {
  NewerStorageFormatError,
  STORAGE_FORMAT_VERSION,
  type Row,
  type RowStore,
  type SequencedRow,
} from '../../ports/row-store';

type StoredRow = Row & SequencedRow & { table: string };
type RowKey = [table: string, id: string];

interface Schema extends DBSchema {
  documents: {
    key: RowKey;
    value: StoredRow;
    indexes: { sequence: [string, number]; sortKey: [string, string] };
  };
  counters: { key: 'sequence'; value: number };
}

type WriteTransaction = IDBPTransaction<Schema, ['documents', 'counters'], 'readwrite'>;

/** An array sorts after every string and number, so `[table, []]` is above every key of `table`. */
function getTableRange(table: string, afterSequence: number = 0): IDBKeyRange {
  return IDBKeyRange.bound([table, afterSequence], [table, []], true);
}

async function readJsonByIds(
  documents: { get(key: RowKey): Promise<StoredRow | undefined> },
  table: string,
  ids: string[],
): Promise<string[]> {
  const rows = await Promise.all(ids.map((id) => documents.get([table, id])));
  return rows.flatMap((row) => row?.json ?? []);
}

async function openDatabase(name: string, onForcedClose: () => void): Promise<IDBPDatabase<Schema>> {
  try {
    const database = await openDB<Schema>(name, STORAGE_FORMAT_VERSION, {
      upgrade(newDatabase) {
        const documents = newDatabase.createObjectStore('documents', { keyPath: ['table', 'id'] });
        documents.createIndex('sequence', ['table', 'sequence']);
        documents.createIndex('sortKey', ['table', 'sortKey']);
        newDatabase.createObjectStore('counters');
      },
      blocking() {
        database.close();
        onForcedClose();
      },
      terminated: onForcedClose,
    });
    return database;
  } catch (error) {
    throw error instanceof DOMException && error.name === 'VersionError'
      ? new NewerStorageFormatError()
      : error;
  }
}

export async function openIndexedDbRowStore(name: string, onForcedClose: () => void): Promise<RowStore> {
  const database = await openDatabase(name, onForcedClose);

  async function runTransaction(operation: (transaction: WriteTransaction) => Promise<void>): Promise<void> {
    const storeNames: ['documents', 'counters'] = ['documents', 'counters'];
    // Without strict durability, the browser reports success before the write reaches the disk.
    const transaction = database.transaction(storeNames, 'readwrite', { durability: 'strict' });
    const pendingOperation = operation(transaction).catch((error: unknown) => {
      // A failed request aborts the transaction, but after a thrown error the earlier writes would commit.
      if (!transaction.error) transaction.abort();
      throw transaction.error ?? error;
    });
    await Promise.all([transaction.done, pendingOperation]);
  }

  return {
    writeRows: (table, ids, buildRows) =>
      runTransaction(async (transaction) => {
        const documents = transaction.objectStore('documents');
        const counters = transaction.objectStore('counters');
        const [lastSequence = 0, existingJson] = await Promise.all([
          counters.get('sequence'),
          readJsonByIds(documents, table, ids),
        ]);
        const rows = buildRows(existingJson);
        // Opening the database makes such empty writes, which must succeed even when storage is full.
        if (rows.length === 0) return;
        // Unwrapped to avoid a promise per row: a failed put aborts the transaction.
        rows.forEach((row, index) =>
          unwrap(documents).put({ ...row, table, sequence: lastSequence + index + 1 }),
        );
        unwrap(counters).put(lastSequence + rows.length, 'sequence');
      }),
    readByIds: async (table, ids) => readJsonByIds(database.transaction('documents').store, table, ids),
    readAll: async (table) =>
      (await database.getAll('documents', getTableRange(table))).map((row) => row.json),
    async readHighestSorted(table, limit) {
      const jsonRows: string[] = [];
      const sortIndex = database.transaction('documents').store.index('sortKey');
      let cursor = await sortIndex.openCursor(getTableRange(table), 'prev');
      while (cursor && jsonRows.length < limit) {
        jsonRows.push(cursor.value.json);
        cursor = await cursor.continue();
      }
      return jsonRows;
    },
    readChangedSince: (table, sequence, limit) =>
      database.getAllFromIndex('documents', 'sequence', getTableRange(table, sequence), limit),
    deleteRows: (table, shouldDelete) =>
      runTransaction(async (transaction) => {
        const documents = transaction.objectStore('documents');
        const rows = await documents.getAll(getTableRange(table));
        await Promise.all(
          rows.filter((row) => shouldDelete(row.json)).map((row) => documents.delete([table, row.id])),
        );
      }),
    close: () => Promise.resolve(database.close()),
  };
}
