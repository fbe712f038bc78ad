import { openDB, unwrap, type DBSchema, type IDBPDatabase, type IDBPTransaction } from 'idb';
import {
  NewerStorageFormatError,
  STORAGE_FORMAT_VERSION,
  type Row,
  type RowStore,
  type SequencedRow,
} from '../../ports/row-store';

type StoredRow = Row & SequencedRow & { table: string };

interface Schema extends DBSchema {
  documents: {
    // Keyed by sequence, because reading a whole table through an index takes half as long again.
    key: [table: string, sequence: number];
    value: StoredRow;
    indexes: { id: [string, string]; sortKey: [string, string, string] };
  };
  counters: { key: 'sequence'; value: number };
}

type WriteTransaction = IDBPTransaction<Schema, ['documents', 'counters'], 'readwrite'>;

/** An array sorts after every string and number, so `[table, []]` is above every key of `table`. */
function getTableRange(table: string, afterSequence: number = 0): IDBKeyRange {
  return IDBKeyRange.bound([table, afterSequence], [table, []], true);
}

async function findRows(
  idIndex: { get(key: [string, string]): Promise<StoredRow | undefined> },
  table: string,
  ids: string[],
): Promise<StoredRow[]> {
  const rows = await Promise.all(ids.map((id) => idIndex.get([table, id])));
  return rows.filter((row) => row !== undefined);
}

function listJson(rows: StoredRow[]): string[] {
  return rows.map((row) => row.json);
}

async function openDatabase(name: string, onForcedClose: () => void): Promise<IDBPDatabase<Schema>> {
  try {
    const database = await openDB<Schema>(name, STORAGE_FORMAT_VERSION, {
      upgrade(newDatabase) {
        const documents = newDatabase.createObjectStore('documents', { keyPath: ['table', 'sequence'] });
        documents.createIndex('id', ['table', 'id']);
        documents.createIndex('sortKey', ['table', 'sortKey', 'id']);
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
        const [lastSequence = 0, existingRows] = await Promise.all([
          counters.get('sequence'),
          findRows(documents.index('id'), table, ids),
        ]);
        const rows = buildRows(listJson(existingRows));
        // Opening the database makes such empty writes, which must succeed even when storage is full.
        if (rows.length === 0) return;
        // Unwrapped to avoid a promise per row: a failed put aborts the transaction.
        const sequenceById = new Map(existingRows.map((row) => [row.id, row.sequence]));
        rows.forEach((row, index) => {
          const [previousSequence, sequence] = [sequenceById.get(row.id), lastSequence + index + 1];
          if (previousSequence) unwrap(documents).delete([table, previousSequence]);
          unwrap(documents).put({ ...row, table, sequence });
          sequenceById.set(row.id, sequence);
        });
        unwrap(counters).put(lastSequence + rows.length, 'sequence');
      }),
    readByIds: async (table, ids) =>
      listJson(await findRows(database.transaction('documents').store.index('id'), table, ids)),
    readAll: async (table) => listJson(await database.getAll('documents', getTableRange(table))),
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
      database.getAll('documents', getTableRange(table, sequence), limit),
    readLastSequence: async () => (await database.get('counters', 'sequence')) ?? 0,
    deleteRows: (table, shouldDelete) =>
      runTransaction(async (transaction) => {
        const documents = transaction.objectStore('documents');
        const rows = await documents.getAll(getTableRange(table));
        await Promise.all(
          rows.filter((row) => shouldDelete(row.json)).map((row) => documents.delete([table, row.sequence])),
        );
      }),
    close: () => Promise.resolve(database.close()),
  };
}
