import { deleteDB } from 'idb';
import { nativeSha256 } from 'rxdb/plugins/core';
import type { KeyValueStore, Persistence } from '../../ports/persistence';
import { openIndexedDbRowStore } from './indexeddb-row-store';

function createKeyValueStore(keyPrefix: string): KeyValueStore {
  return {
    getItem: (key) => localStorage.getItem(keyPrefix + key),
    setItem: (key, value) => localStorage.setItem(keyPrefix + key, value),
    removeItem: (key) => localStorage.removeItem(keyPrefix + key),
    clear() {
      for (const key of Object.keys(localStorage)) {
        if (key.startsWith(keyPrefix)) localStorage.removeItem(key);
      }
    },
    subscribe(listener) {
      window.addEventListener('storage', listener);
      return () => window.removeEventListener('storage', listener);
    },
  };
}

export function createPersistence(databaseName: string): Persistence {
  return {
    databaseName,
    keyValueStore: createKeyValueStore(`${databaseName}/`),
    isMultiInstance: true,
    async openRowStore(onForcedClose) {
      // Asks the browser not to evict the journal. Not awaited, because Firefox shows a prompt.
      void navigator.storage.persist();
      return openIndexedDbRowStore(databaseName, onForcedClose);
    },
    deleteRowStore: () => deleteDB(databaseName),
    createId: () => crypto.randomUUID(),
    hashText: nativeSha256,
  };
}
