import { openDB } from 'idb';
import { describe, expect, it, onTestFinished } from 'vitest';
import { createPersistence } from '../../src/adapters/storage/persistence.web';
import { NewerStorageFormatError, STORAGE_FORMAT_VERSION } from '../../src/ports/row-store';
import { describeStorageContract } from './contract/storage-contract';
import { COMPLETE_JOURNAL } from './support/complete-journal';
import { dumpIndexedDb, loadIndexedDbDump } from './support/indexeddb-dump';
import { readStoredRecords, storeRecords } from './support/stored-records';
import { openTestDevice, openTestLifecycle } from './support/test-device';

const FIXTURE_FILES = import.meta.glob('../fixtures/format-*/*.json', { eager: true, import: 'default' });
const NEWER_FORMAT_STATE = { status: 'failed', error: new NewerStorageFormatError() };

function createTemporaryPersistence() {
  const persistence = createPersistence(`journal-${crypto.randomUUID()}`);
  onTestFinished(async () => {
    persistence.keyValueStore.clear();
    await persistence.deleteRowStore();
  });
  return persistence;
}

async function raiseVersion(databaseName: string) {
  (await openDB(databaseName, STORAGE_FORMAT_VERSION + 1)).close();
}

describeStorageContract(createTemporaryPersistence);

describe('a database of a newer version', () => {
  it('is refused and left untouched', async () => {
    const { persistence, database, close } = await openTestDevice(createTemporaryPersistence());
    await storeRecords(database, COMPLETE_JOURNAL);
    await close();
    await raiseVersion(persistence.databaseName);
    const expectedDump = await dumpIndexedDb(persistence.databaseName);
    const { lifecycle } = await openTestLifecycle(persistence);
    expect(lifecycle.state.getValue()).toEqual(NEWER_FORMAT_STATE);
    expect(await dumpIndexedDb(persistence.databaseName)).toEqual(expectedDump);
  });

  it('closes the journal in an older tab that had it open', async () => {
    const persistence = createTemporaryPersistence();
    const { lifecycle } = await openTestLifecycle(persistence);
    await raiseVersion(persistence.databaseName);
    await expect.poll(() => lifecycle.state.getValue(), { timeout: 20_000 }).toEqual(NEWER_FORMAT_STATE);
  });
});

describe('the database of each format version', () => {
  const dumpPaths = Object.keys(FIXTURE_FILES).filter((path) => path.endsWith('indexeddb.json'));

  it.each(dumpPaths)('opens whole: %s', async (dumpPath) => {
    const expected = FIXTURE_FILES[dumpPath.replace('indexeddb.json', 'expected.json')];
    const persistence = createTemporaryPersistence();
    await loadIndexedDbDump(persistence.databaseName, FIXTURE_FILES[dumpPath]);
    const { database } = await openTestDevice(persistence);
    expect(await readStoredRecords(database)).toEqual(expected.records);
    expect(await database.syncState.read()).toMatchObject(expected.syncState);
  });
});
