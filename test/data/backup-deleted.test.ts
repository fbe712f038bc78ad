import { describe, expect, it } from 'vitest';
import { createBackup } from '../../src/data/backup/create-backup';
import { planRestore } from '../../src/data/backup/plan-restore';
import { validateBackup } from '../../src/data/backup/validate-backup';
import type { Database } from '../../src/data/database';
import { purgeRecords } from '../../src/data/purge-records';
import { CONTENT_COLLECTIONS, type ContentCollection } from '../../src/domain/backup/restore-record';
import { createTombstone } from '../../src/domain/records/record';
import { buildPageInput } from '../support/record-builders';
import { restoreFile } from './support/backup-helpers';
import { COMPLETE_JOURNAL } from './support/complete-journal';
import { openSqliteDevice } from './support/sqlite-device';
import { readStoredRecords } from './support/stored-records';

async function openBackedUpDevice() {
  const device = await openSqliteDevice(COMPLETE_JOURNAL);
  const file = await createBackup(device);
  return {
    database: device.database,
    restore: (shouldUndelete: boolean) => restoreFile(device, file, { shouldUndelete }),
    getDeletedCounts: async () =>
      (await planRestore(device, await validateBackup(file, device.hasher))).deletedCounts,
  };
}

async function purgeActiveRecords(database: Database, ...collections: ContentCollection[]) {
  for (const collection of collections) {
    const { active } = await database[collection].load();
    await database[collection].setDeleted(
      active.map(({ id }) => id),
      true,
    );
    await purgeRecords(
      database,
      collection,
      active.map(({ id }) => createTombstone(id, '')),
    );
  }
}

describe('a record deleted since the backup', () => {
  it('is offered, whether or not it was deleted forever', async () => {
    const { database, getDeletedCounts } = await openBackedUpDevice();
    await database.pages.setDeleted(['page-1'], true);
    await purgeActiveRecords(database, 'pipes');
    expect(await getDeletedCounts()).toEqual({ pages: 1, pipes: 1, cellarItems: 0, customBlends: 0 });
  });

  it('stays deleted when the offer is declined', async () => {
    const { database, restore } = await openBackedUpDevice();
    await database.pages.setDeleted(['page-1'], true);
    await purgeActiveRecords(database, 'pipes');
    const expected = await readStoredRecords(database);
    await restore(false);
    expect(await readStoredRecords(database)).toEqual(expected);
  });

  it('leaves Recently deleted when the offer is accepted, unlike one deleted before', async () => {
    const { database, restore } = await openBackedUpDevice();
    await database.pages.setDeleted(['page-1'], true);
    await restore(true);
    expect(database.pages.getSnapshot().active).toMatchObject([{ id: 'page-1' }]);
  });
});

describe('a record deleted forever since the backup', () => {
  it('comes back whole under a new id', async () => {
    const { database, restore } = await openBackedUpDevice();
    await purgeActiveRecords(database, 'pages');
    await restore(true);
    expect(database.pages.getSnapshot().active).toEqual([
      { ...COMPLETE_JOURNAL.pages[0], id: expect.not.stringMatching('page-1') },
    ]);
  });

  it('keeps its links to other copies, and its photo', async () => {
    const { database, restore } = await openBackedUpDevice();
    await purgeActiveRecords(database, ...CONTENT_COLLECTIONS);
    await restore(true);
    const [page, item, pipe, blend] = CONTENT_COLLECTIONS.map(
      (name) => database[name].getSnapshot().active[0],
    );
    expect(page).toMatchObject({ pipeId: pipe.id, cellarItemId: item.id, blendId: blend.id });
    expect(item).toMatchObject({ blendId: blend.id });
    expect(await database.photos.readByIds([pipe.photoId])).toMatchObject([{ base64: '/9j/2Q==' }]);
  });

  it('is linked again from a page written after the backup', async () => {
    const { database, restore } = await openBackedUpDevice();
    const page = await database.pages.create(buildPageInput({ pipeId: 'pipe-1' }));
    await purgeActiveRecords(database, 'pipes');
    await restore(true);
    const [pipe] = database.pipes.getSnapshot().active;
    expect(await database.pages.readByIds([page.id])).toMatchObject([{ pipeId: pipe.id }]);
  });

  it('is copied once, however often the file is restored', async () => {
    const { database, restore } = await openBackedUpDevice();
    await purgeActiveRecords(database, ...CONTENT_COLLECTIONS);
    await restore(true);
    const expected = await readStoredRecords(database);
    await restore(true);
    expect(await readStoredRecords(database)).toEqual(expected);
  });

  it('is not offered again once it is back', async () => {
    const { database, restore, getDeletedCounts } = await openBackedUpDevice();
    await purgeActiveRecords(database, 'pages');
    await restore(true);
    expect(await getDeletedCounts()).toMatchObject({ pages: 0 });
  });

  it('can come back after its copy was deleted forever too', async () => {
    const { database, restore } = await openBackedUpDevice();
    await purgeActiveRecords(database, 'pipes');
    await restore(true);
    await purgeActiveRecords(database, 'pipes');
    await restore(true);
    const [page] = database.pages.getSnapshot().active;
    expect(database.pipes.getSnapshot().active).toMatchObject([{ id: page.pipeId, name: 'Evening' }]);
  });
});
