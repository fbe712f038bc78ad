import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';
import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';
import { SQLiteStorage } from 'expo-sqlite/kv-store';
import type { Persistence } from '../../ports/persistence';
import { openSqliteRowStore } from './sqlite-row-store';

export function createPersistence(databaseName: string): Persistence {
  const fileName = `${databaseName}.db`;
  const storage = new SQLiteStorage(`${databaseName}-device.db`);
  return {
    databaseName,
    keyValueStore: {
      getItem: (key) => storage.getItemSync(key),
      setItem: (key, value) => storage.setItemSync(key, value),
      removeItem: (key) => storage.removeItemSync(key),
      clear: () => storage.clearSync(),
    },
    isMultiInstance: false,
    openRowStore: async () => openSqliteRowStore(await openDatabaseAsync(fileName)),
    deleteRowStore: () => deleteDatabaseAsync(fileName),
    createId: randomUUID,
    hashText: (text) => digestStringAsync(CryptoDigestAlgorithm.SHA256, text),
  };
}
