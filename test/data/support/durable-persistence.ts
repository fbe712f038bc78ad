import { existsSync, readFileSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import type { KeyValueStore } from '../../../src/ports/persistence';
import { createSqlitePersistence } from '../../support/sqlite-persistence';

function createFileKeyValueStore(filePath: string): KeyValueStore {
  const readValues = () => (existsSync(filePath) ? JSON.parse(readFileSync(filePath, 'utf8')) : {});
  function writeValues(values: object) {
    // A rename is atomic, as a write to the phone's key-value database is.
    writeFileSync(`${filePath}.tmp`, JSON.stringify(values, null, 2));
    renameSync(`${filePath}.tmp`, filePath);
  }
  return {
    getItem: (key) => readValues()[key] ?? null,
    setItem: (key, value) => writeValues({ ...readValues(), [key]: value }),
    removeItem: (key) => writeValues({ ...readValues(), [key]: undefined }),
    clear: () => writeValues({}),
  };
}

/** SQLite persistence in `directory` whose device values also outlive the process. */
export function createDurablePersistence(directory: string) {
  const persistence = createSqlitePersistence(directory);
  // This build of SQLite locks with a directory, which a killed process leaves behind, unlike a system file lock.
  rmSync(`${persistence.filePath}.lock`, { recursive: true, force: true });
  return { ...persistence, keyValueStore: createFileKeyValueStore(join(directory, 'device-values.json')) };
}
