import { describe, expect, it, vi } from 'vitest';
import { undoImport } from '../../src/data/import/undo-import';
import { purgeRecords, purgeUnusedPhotos } from '../../src/data/purge-records';
import { createTombstone } from '../../src/domain/records/record';
import { getText, listOtherVersions } from '../../src/domain/records/versioned-text';
import { buildRecordByCollection, startSharedBackend } from '../server/helpers';
import { buildPageInput, buildPipeInput } from '../support/record-builders';
import { DAY_MS, launchSyncedDevices, runAtTime, syncDevices } from './test-device';

const backend = await startSharedBackend();

describe('edits', () => {
  it('reach the other device in every collection', async () => {
    const { phone, tablet } = await launchSyncedDevices(backend);
    const records = Object.entries(buildRecordByCollection());
    for (const [collection, record] of records) await phone.database[collection].merge([record]);
    await syncDevices(phone, tablet);
    for (const [collection, record] of records)
      expect(await tablet.readRecord(collection, record.id)).toEqual(record);
  });

  it('to the notes on one device and the rating on the other both survive', async () => {
    const { phone, tablet, page } = await launchSyncedDevices(backend);
    await phone.editPage(page.id, { notes: 'Tar and fig' });
    await tablet.editPage(page.id, { rating: 5 });
    await syncDevices(phone, tablet);
    for (const device of [phone, tablet]) {
      const merged = await device.readRecord('pages', page.id);
      expect([getText(merged, 'notes'), merged.rating]).toEqual(['Tar and fig', 5]);
    }
  });

  it('to the same notes on both show the newer and offer the other', async () => {
    const { phone, tablet, page } = await launchSyncedDevices(backend);
    await runAtTime(Date.now() - 1000, () => tablet.editPage(page.id, { notes: 'Older' }));
    await phone.editPage(page.id, { notes: 'Newer' });
    await syncDevices(phone, tablet);
    for (const device of [phone, tablet]) {
      const merged = await device.readRecord('pages', page.id);
      expect(getText(merged, 'notes')).toBe('Newer');
      expect(listOtherVersions(merged, 'notes')).toMatchObject([{ text: 'Older' }]);
    }
  });

  it('on a phone offline for a month upload its one page and roll nothing back', async () => {
    const { phone, tablet, page } = await launchSyncedDevices(backend);
    const offlinePage = await runAtTime(Date.now() - 30 * DAY_MS, () => phone.createPage());
    await tablet.editPage(page.id, { rating: 5 });
    await tablet.runSync();
    const push = vi.spyOn(phone.server.syncClient, 'push');

    await syncDevices(phone, tablet);

    expect(push.mock.calls.flatMap(([request]) => request.records)).toEqual([offlinePage]);
    expect(await tablet.readRecord('pages', offlinePage.id)).toEqual(offlinePage);
    for (const device of [phone, tablet]) expect((await device.readRecord('pages', page.id)).rating).toBe(5);
  });

  it.each([
    ['beat an earlier delete', -1000, false],
    ['are kept in Recently deleted after a later delete', DAY_MS, true],
  ])('%s', async (_, deletionOffsetMs, isDeleted) => {
    const { phone, tablet, page } = await launchSyncedDevices(backend);
    await runAtTime(Date.now() + deletionOffsetMs, () => tablet.database.pages.setDeleted([page.id], true));
    await phone.editPage(page.id, { rating: 5 });
    await syncDevices(phone, tablet);
    for (const device of [phone, tablet]) {
      expect(await device.readRecord('pages', page.id)).toMatchObject({ isDeleted, rating: 5 });
    }
  });

  it('made with the clock set back a year replace the value that they saw', async () => {
    const { phone, tablet, page } = await launchSyncedDevices(backend);
    await tablet.editPage(page.id, { rating: 5 });
    await syncDevices(tablet, phone);
    await runAtTime(Date.now() - 365 * DAY_MS, () => phone.editPage(page.id, { rating: 1 }));
    await syncDevices(phone, tablet);
    expect((await tablet.readRecord('pages', page.id)).rating).toBe(1);
  });

  it('that restore a page spare it from a pending Delete forever', async () => {
    const { phone, tablet, page } = await launchSyncedDevices(backend);
    await runAtTime(Date.now() - 1000, () => phone.database.pages.setDeleted([page.id], true));
    await tablet.editPage(page.id, { notes: 'Still needed' });
    await syncDevices(tablet, phone);
    await purgeRecords(phone.database, 'pages', [createTombstone(page.id, page.stampCode)]);
    expect(getText(await phone.readRecord('pages', page.id), 'notes')).toBe('Still needed');
  });

  it('made offline survive the undoing of their record’s import', async () => {
    const { phone, tablet } = await launchSyncedDevices(backend);
    const page = await phone.database.pages.create(
      buildPageInput({ importSource: { importId: 'import-1', rowKey: 'row' } }),
    );
    await syncDevices(phone, tablet);
    await tablet.editPage(page.id, { notes: 'Written offline' });
    await undoImport(phone, 'import-1');
    await syncDevices(phone, tablet);
    const merged = await phone.readRecord('pages', page.id);
    expect([merged.isDeleted, getText(merged, 'notes')]).toEqual([false, 'Written offline']);
  });

  it('do not bring back a page that was deleted forever', async () => {
    const { phone, tablet, page } = await launchSyncedDevices(backend);
    const tombstone = createTombstone(page.id, page.stampCode);
    await phone.database.pages.setDeleted([page.id], true);
    await purgeRecords(phone.database, 'pages', [tombstone]);
    await tablet.editPage(page.id, { notes: 'Too late' });
    await syncDevices(phone, tablet);
    expect(await tablet.readRecord('pages', page.id)).toEqual(tombstone);
  });

  it("saved between a pull's read and its write survive", async () => {
    const { phone, tablet, page } = await launchSyncedDevices(backend);
    await tablet.editPage(page.id, { rating: 5 });
    await tablet.runSync();
    const { storageInstance } = phone.database.pages.collection;
    // A pull reads the stored record from the conflict that its first write returns.
    vi.spyOn(storageInstance, 'bulkWrite').mockImplementationOnce(async (writes, context) => {
      const conflictResponse = await storageInstance.bulkWrite(writes, context);
      await phone.editPage(page.id, { strength: 1 });
      return conflictResponse;
    });
    await syncDevices(phone, tablet);
    for (const device of [phone, tablet]) {
      expect(await device.readRecord('pages', page.id)).toMatchObject({ rating: 5, strength: 1 });
    }
  });

  it('saved just after a pull stored the page are pushed', async () => {
    const { phone, tablet } = await launchSyncedDevices(backend);
    const page = await tablet.createPage();
    await tablet.runSync();
    const { storageInstance } = phone.database.pages.collection;
    vi.spyOn(storageInstance, 'bulkWrite').mockImplementationOnce(async (writes, context) => {
      const response = await storageInstance.bulkWrite(writes, context);
      await phone.editPage(page.id, { strength: 1 });
      return response;
    });
    await syncDevices(phone, tablet);
    expect(await tablet.readRecord('pages', page.id)).toMatchObject({ strength: 1 });
  });

  it('saved while another page downloads are pushed', async () => {
    const { phone, tablet, page } = await launchSyncedDevices(backend);
    await tablet.createPage();
    await tablet.runSync();
    const { pull } = phone.server.syncClient;
    vi.spyOn(phone.server.syncClient, 'pull').mockImplementation(async (request) => {
      if (request.collection === 'pages') await phone.editPage(page.id, { strength: 1 });
      return pull(request);
    });
    await phone.runSync();
    await tablet.runSync();
    expect(await tablet.readRecord('pages', page.id)).toMatchObject({ strength: 1 });
  });
});

describe('a photo', () => {
  async function replacePhoto({ database }, pipe) {
    const photo = await database.photos.create({ base64: 'AAAA' });
    await database.pipes.update(pipe, { photoId: photo.id });
    await purgeUnusedPhotos(database, [pipe.photoId]);
    return photo;
  }

  async function launchDevicesWithPipe() {
    const devices = await launchSyncedDevices(backend);
    const pipe = await devices.phone.database.pipes.create(buildPipeInput());
    await syncDevices(devices.phone, devices.tablet);
    return { ...devices, pipe };
  }

  it("is purged when the other device's later photo wins the merge", async () => {
    const { phone, tablet, pipe, account } = await launchDevicesWithPipe();
    const earlierPhoto = await runAtTime(Date.now() - 1000, () => replacePhoto(phone, pipe));
    const laterPhoto = await replacePhoto(tablet, pipe);
    await syncDevices(phone, tablet);
    expect(await account.pullAllRecords('photos')).toEqual([
      laterPhoto,
      createTombstone(earlierPhoto.id, ''),
    ]);
  });

  it('is purged when the other device deleted its pipe forever', async () => {
    const { phone, tablet, pipe, account } = await launchDevicesWithPipe();
    const photo = await replacePhoto(phone, pipe);
    await tablet.database.pipes.setDeleted([pipe.id], true);
    await purgeRecords(tablet.database, 'pipes', [createTombstone(pipe.id, 'Stanwell')]);
    await syncDevices(phone, tablet);
    expect(await account.pullAllRecords('photos')).toEqual([createTombstone(photo.id, '')]);
  });

  it('is kept when it arrives before its pipe', async () => {
    const { phone, tablet, account } = await launchSyncedDevices(backend);
    const photo = await phone.database.photos.create({ base64: 'AAAA' });
    await syncDevices(phone, tablet);
    await tablet.runSync();
    expect(await account.pullAllRecords('photos')).toEqual([photo]);
  });
});
