import { openDB } from 'idb';

type IndexedDbDump = Awaited<ReturnType<typeof dumpIndexedDb>>;

/** The version, schema and content of a database, read without the app's code. */
export async function dumpIndexedDb(databaseName: string) {
  const database = await openDB(databaseName);
  const stores = [];
  for (const name of database.objectStoreNames) {
    const { store } = database.transaction(name);
    const indexes = [...store.indexNames].map((indexName) => ({
      name: indexName,
      keyPath: store.index(indexName).keyPath,
    }));
    stores.push({
      name,
      keyPath: store.keyPath,
      indexes,
      keys: await store.getAllKeys(),
      values: await store.getAll(),
    });
  }
  database.close();
  return { version: database.version, stores };
}

export async function loadIndexedDbDump(databaseName: string, { version, stores }: IndexedDbDump) {
  const database = await openDB(databaseName, version, {
    upgrade(newDatabase) {
      for (const { name, keyPath, indexes, keys, values } of stores) {
        const store = newDatabase.createObjectStore(name, { keyPath });
        for (const index of indexes) store.createIndex(index.name, index.keyPath);
        values.forEach((value, index) => store.put(value, keyPath ? undefined : keys[index]));
      }
    },
  });
  database.close();
}
