import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';
import { deleteDatabaseAsync, openDatabaseAsync, openDatabaseSync } from 'expo-sqlite';
import { SQLiteStorage } from 'expo-sqlite/kv-store';
import type { KeyValueStore, Persistence } from '../../ports/persistence';
import { openSqliteRowStore } from './sqlite-row-store';

function createKeyValueStore(fileName: string): KeyValueStore {
  // expo-sqlite shares one connection per file, so these settings also hold for the storage. WAL spares each
  // keystroke of a draft a wait for the disk, and secure_delete leaves no erased draft in the file.
  const connection = openDatabaseSync(fileName);
  connection.execSync('PRAGMA journal_mode = WAL; PRAGMA synchronous = NORMAL; PRAGMA secure_delete = ON');
  const storage = new SQLiteStorage(fileName);
  return {
    getItem: (key) => storage.getItemSync(key),
    setItem: (key, value) => storage.setItemSync(key, value),
    removeItem: (key) => storage.removeItemSync(key),
    clear() {
      storage.clearSync();
      connection.execSync('PRAGMA wal_checkpoint(TRUNCATE)');
    },
  };
}

export function createPersistence(databaseName: string): Persistence {
  const fileName = `${databaseName}.db`;

  return {
    databaseName,
    keyValueStore: createKeyValueStore(`${databaseName}-device.db`),
    isMultiInstance: false,
    openRowStore: async () => openSqliteRowStore(await openDatabaseAsync(fileName)),
    deleteRowStore: () => deleteDatabaseAsync(fileName),
    createId: randomUUID,
    hashText: (text) => digestStringAsync(CryptoDigestAlgorithm.SHA256, text),
  };
}
