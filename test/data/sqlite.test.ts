import { readFileSync, writeFileSync } from 'node:fs';
import { describe, expect, it } from 'vitest';
import { getFailureMessage, getOpenFailureMessage } from '../../src/data/failure-message';
import { STORAGE_FORMAT_VERSION } from '../../src/ports/row-store';
import { buildPage, buildPageInput } from '../support/record-builders';
import { openSqliteConnection } from '../support/sqlite-persistence';
import { describeStorageContract } from './contract/storage-contract';
import { createTemporaryPersistence } from './support/sqlite-device';
import { openTestDevice, openTestLifecycle } from './support/test-device';

const PAGE = buildPage();
const LONG_PAGE = buildPageInput({ notes: 'x'.repeat(4000) });

async function createPersistenceWithPage() {
  const persistence = createTemporaryPersistence();
  const { database, close } = await openTestDevice(persistence);
  await database.pages.merge([PAGE]);
  await close();
  return persistence;
}

describeStorageContract(createTemporaryPersistence);

describe('a full database', () => {
  async function openFullDatabase() {
    const persistence = await createPersistenceWithPage();
    await persistence.setStorageFull(true);
    return { persistence, pages: (await openTestDevice(persistence)).database.pages };
  }

  it('refuses a save with the reason, and keeps what it held', async () => {
    const { pages } = await openFullDatabase();
    expect(await pages.create(LONG_PAGE).catch(getFailureMessage)).toMatch('out of storage');
    expect((await pages.load()).active).toEqual([PAGE]);
  });

  it('accepts the save once there is space', async () => {
    const { persistence, pages } = await openFullDatabase();
    await expect(pages.create(LONG_PAGE)).rejects.toThrow();
    await persistence.setStorageFull(false);
    const page = await pages.create(LONG_PAGE);
    expect(await pages.readAll()).toEqual([PAGE, page]);
  });
});

describe('a database that cannot be opened', () => {
  async function raiseVersion(filePath: string) {
    const connection = openSqliteConnection(filePath);
    await connection.execAsync(`PRAGMA user_version = ${STORAGE_FORMAT_VERSION + 1}`);
    await connection.closeAsync();
  }

  function overwriteHeader(filePath: string) {
    writeFileSync(filePath, readFileSync(filePath).fill(0, 0, 16));
  }

  it.each([
    ['newer version', raiseVersion],
    ['damaged', overwriteHeader],
  ])('is left untouched, byte for byte, with the reason: %s', async (expectedReason, changeFile) => {
    const persistence = await createPersistenceWithPage();
    await changeFile(persistence.filePath);
    const expectedBytes = readFileSync(persistence.filePath);
    const { lifecycle } = await openTestLifecycle(persistence);
    expect(getOpenFailureMessage(lifecycle.state.getValue().error)).toMatch(expectedReason);
    expect(readFileSync(persistence.filePath).equals(expectedBytes)).toBe(true);
  });
});
