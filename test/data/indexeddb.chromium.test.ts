import { openDB } from 'idb';
import { describe, expect, it, onTestFinished } from 'vitest';
import { createPersistence } from '../../src/adapters/storage/persistence.web';
import { NewerStorageFormatError, STORAGE_FORMAT_VERSION } from '../../src/ports/row-store';
import { describeStorageContract } from './contract/storage-contract';
import { COMPLETE_JOURNAL } from './support/complete-journal';
import { dumpIndexedDb } from './support/indexeddb-dump';
import { storeRecords } from './support/stored-records';
import { openTestDevice, openTestLifecycle } from './support/test-device';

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
