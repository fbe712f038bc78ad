import { createHash, randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import sqlite from 'node-sqlite3-wasm';
import { openSqliteRowStore, type SqliteConnection } from '../../src/adapters/storage/sqlite-row-store';
import type { KeyValueStore, Persistence } from '../../src/ports/persistence';

/** A real SQLite file behind the same methods as expo-sqlite. */
export function openSqliteConnection(filePath: string): SqliteConnection {
  const database = new sqlite.Database(filePath);
  // This build has no shared memory, and SQLite then supports WAL only under an exclusive lock.
  database.exec('PRAGMA locking_mode = EXCLUSIVE');
  return {
    execAsync: async (sql) => database.exec(sql),
    runAsync: async (sql, parameters) => database.run(sql, parameters),
    getAllAsync: async <T>(sql: string, parameters: (string | number | null)[]) =>
      database.all(sql, parameters) as T[],
    isInTransactionAsync: async () => database.inTransaction,
    closeAsync: async () => database.close(),
  };
}

export function createMemoryKeyValueStore(): KeyValueStore {
  const values = new Map<string, string>();
  return {
    getItem: (key) => values.get(key) ?? null,
    setItem: (key, value) => values.set(key, value),
    removeItem: (key) => values.delete(key),
    clear: () => values.clear(),
  };
}

interface SqlitePersistence extends Persistence {
  filePath: string;
  removeFiles(): void;
  /** While true, SQLite refuses to grow the file, with the same error as on a full disk. */
  setStorageFull(isFull: boolean): Promise<void>;
}

const UNLIMITED_PAGE_COUNT = 1_000_000_000;

/** Persistence on a SQLite file in `directory`. Call `removeFiles` once the database is closed. */
export function createSqlitePersistence(
  directory = mkdtempSync(join(tmpdir(), 'tasting-journal-')),
): SqlitePersistence {
  const filePath = join(directory, 'journal.db');
  let connection: SqliteConnection | null = null;
  let isStorageFull = false;

  async function applyPageLimit() {
    // SQLite raises a limit below the current size to that size.
    await connection?.execAsync(`PRAGMA max_page_count = ${isStorageFull ? 1 : UNLIMITED_PAGE_COUNT}`);
  }

  async function openRowStore() {
    const newConnection = openSqliteConnection(filePath);
    const rowStore = await openSqliteRowStore(newConnection);
    connection = newConnection;
    await applyPageLimit();
    return { ...rowStore, close: () => rowStore.close().finally(() => (connection = null)) };
  }

  return {
    filePath,
    removeFiles: () => rmSync(directory, { recursive: true, force: true }),
    setStorageFull(isFull) {
      isStorageFull = isFull;
      return applyPageLimit();
    },
    // RxDB allows one open database of a name in a process.
    databaseName: `journal-${randomUUID()}`,
    keyValueStore: createMemoryKeyValueStore(),
    isMultiInstance: false,
    openRowStore,
    deleteRowStore: async () => rmSync(filePath),
    createId: randomUUID,
    hashText: async (text) => createHash('sha256').update(text).digest('hex'),
  };
}
