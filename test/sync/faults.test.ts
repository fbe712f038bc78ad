import { describe, expect, it, vi } from 'vitest';
import { purgeUnusedPhotos } from '../../src/data/purge-records';
import { SyncEngine } from '../../src/data/sync/sync-engine';
import { PROFILE_ID } from '../../src/domain/records/schemas';
import { MAX_ROW_BYTES } from '../../src/domain/sync/limits';
import { damageStoredPage } from '../data/support/damage-row';
import { startBlockedPush, startChildServer } from '../server/child-server';
import { buildList, buildPhoto, startSecondServer, startSharedBackend } from '../server/helpers';
import { startProxy } from '../server/http-proxy';
import { buildPage } from '../support/record-builders';
import { createClients, launchDevice } from './test-device';

const backend = await startSharedBackend();

async function launchSignedInDevice(server = backend) {
  const phone = await launchDevice(createClients(server));
  return { phone, account: await phone.signIn(server) };
}

/** Rewrites an account's stored rows, as a newer release could have written them. */
function replaceStoredText(table: string, { userId }, oldText: string, newText: string) {
  const statement = `UPDATE ${table} SET row_json = replace(row_json, $2, $3) WHERE user_id = $1`;
  return backend.database.query(statement, [userId, oldText, newText]);
}

it('reports a waiting change and loses nothing when the server is killed mid-push', async () => {
  const server = await startChildServer(backend);
  const proxyTarget = { ...server };
  const { phone, account } = await launchSignedInDevice(await startProxy(proxyTarget));
  const acknowledgedPage = await phone.createPage();
  await phone.runSync();
  const interruptedPage = await phone.createPage();
  const push = await startBlockedPush(backend.database, () => phone.engine.requestSync());

  await server.stop('SIGKILL');
  await Promise.all([push.releaseLock(), push.result]);

  expect([phone.getStatus().phase, await phone.countUnsyncedRecords()]).toEqual(['unreachable', 1]);
  proxyTarget.url = backend.url;
  await phone.runSync();
  expect(await account.pullAllRecords('pages')).toEqual([acknowledgedPage, interruptedPage]);
});

it('pulls a record again after the device failed to store it', async () => {
  const { phone, account } = await launchSignedInDevice();
  const page = buildPage();
  await account.pushRecords('pages', [page]);
  const { storageInstance } = phone.database.pages.collection;
  vi.spyOn(storageInstance, 'bulkWrite').mockRejectedValueOnce(new Error('database or disk is full'));
  await phone.runSync('deviceError');
  await phone.runSync();
  expect(await phone.readRecord('pages', page.id)).toEqual(page);
});

describe('requests', () => {
  it('carry smaller batches after a timeout', async () => {
    const { phone } = await launchSignedInDevice();
    await phone.database.photos.merge(buildList(7, () => buildPhoto()));
    const push = vi.spyOn(phone.server.syncClient, 'push').mockResolvedValueOnce({ kind: 'timeout' });
    await phone.runSync('unreachable');
    await phone.runSync();
    expect(push.mock.calls.map(([request]) => request.records.length)).toEqual([7, 3, 3, 1]);
  });

  it('get more time once timeouts have reduced them to one photo', async () => {
    const { phone } = await launchSignedInDevice();
    await phone.database.photos.merge([buildPhoto()]);
    const push = vi.spyOn(phone.server.syncClient, 'push');
    push.mockResolvedValueOnce({ kind: 'timeout' }).mockResolvedValueOnce({ kind: 'timeout' });
    await phone.runSync('unreachable');
    await phone.runSync('unreachable');
    await phone.runSync();
    expect(push.mock.calls.map(([request]) => request.timeoutMs)).toEqual([10_000, 10_000, 60_000]);
  });

  it('carry a page that is saved during an upload before the remaining photos', async () => {
    const { phone } = await launchSignedInDevice();
    await phone.database.photos.merge(buildList(30, () => buildPhoto()));
    const { push } = phone.server.syncClient;
    const pushSpy = vi.spyOn(phone.server.syncClient, 'push').mockImplementationOnce(async (request) => {
      await phone.createPage();
      void phone.engine.requestSync();
      return push(request);
    });
    await phone.engine.requestSync();
    await phone.runSync();
    expect(pushSpy.mock.calls.map(([request]) => request.collection)).toEqual([
      'photos',
      'pages',
      'photos',
      'photos',
    ]);
  });

  it('never overlap, even from two engines on one database', async () => {
    const proxy = await startProxy(backend);
    const { phone, account } = await launchSignedInDevice(proxy);
    await account.pushRecords(
      'photos',
      buildList(30, () => buildPhoto()),
    );
    await phone.createPage();
    const inFlightCounts = [0];
    proxy.handleRequest = ({ response, forwardRequest }) => {
      inFlightCounts.push(inFlightCounts.at(-1) + 1);
      response.on('finish', () => inFlightCounts.push(inFlightCounts.at(-1) - 1));
      forwardRequest();
    };
    await Promise.all([phone.runSync(), new SyncEngine(phone.engine.dependencies).requestSync()]);
    expect(Math.max(...inFlightCounts)).toBe(1);
  });

  it('resume a first download where a restart interrupted it', async () => {
    const { phone, account } = await launchSignedInDevice();
    const photos = buildList(30, () => buildPhoto());
    await account.pushRecords('photos', photos);
    const { pull } = phone.server.syncClient;
    const pullSpy = vi.spyOn(phone.server.syncClient, 'pull');
    pullSpy.mockImplementation(async (request) =>
      request.since > 0 ? { kind: 'unreachable' } : pull(request),
    );
    await phone.runSync('unreachable');
    pullSpy.mockReset();
    await phone.launchApp();
    await phone.runSync();
    expect(pullSpy.mock.settledResults.flatMap((result) => result.value.value.records)).toEqual(
      photos.slice(12),
    );
    expect(await phone.database.photos.readAll()).toEqual(photos);
  });

  it('do not download a first upload again', async () => {
    const { phone } = await launchSignedInDevice();
    await phone.database.photos.merge(buildList(15, () => buildPhoto(100_000)));
    const pull = vi.spyOn(phone.server.syncClient, 'pull');
    await phone.runSync();
    await phone.runSync();
    expect(pull.mock.settledResults.flatMap((result) => result.value.value.records)).toHaveLength(0);
  });

  it('number one when nothing changed', async () => {
    const { phone } = await launchSignedInDevice();
    const pull = vi.spyOn(phone.server.syncClient, 'pull');
    await phone.runSync();
    expect(pull).toHaveBeenCalledOnce();
  });
});

describe('a page that is damaged on the device', () => {
  async function relaunchWithDamage(phone, pageId: string) {
    await phone.closeApp();
    await damageStoredPage(phone.persistence, pageId, (json) => json.slice(0, -20));
    await phone.launchApp();
  }

  it("is repaired from the account's copy", async () => {
    const { phone } = await launchSignedInDevice();
    const page = await phone.createPage();
    await phone.runSync();
    await relaunchWithDamage(phone, page.id);
    await phone.runSync();
    expect(await phone.readRecord('pages', page.id)).toEqual(page);
    expect(phone.database.damagedRecordCount.getValue()).toBe(0);
  });

  it('causes one full pull, and no more, when the account has no copy', async () => {
    const { phone } = await launchSignedInDevice();
    await relaunchWithDamage(phone, (await phone.createPage()).id);
    const pull = vi.spyOn(phone.server.syncClient, 'pull');
    await phone.runSync();
    await phone.runSync();
    expect(pull.mock.calls.filter(([request]) => request.collection === 'pages')).toHaveLength(1);
  });
});

describe('a refused record', () => {
  async function syncOversizedPage() {
    const { phone, account } = await launchSignedInDevice();
    const oversizedPage = { ...buildPage(), futureField: 'x'.repeat(MAX_ROW_BYTES) };
    await phone.database.pages.merge([oversizedPage]);
    const laterPage = await phone.createPage();
    await phone.runSync();
    return { phone, account, oversizedPage, laterPage };
  }

  async function fillAccount() {
    const proxyTarget = await startSecondServer(backend, { ACCOUNT_STORAGE_MB: '1' });
    const { phone, account } = await launchSignedInDevice(await startProxy(proxyTarget));
    const [storedPhoto, refusedPhoto] = buildList(2, () => buildPhoto(600_000));
    await phone.database.photos.merge([storedPhoto, refusedPhoto]);
    await phone.runSync();
    expect(phone.getStatus().refusedRecords).toMatchObject([{ id: refusedPhoto.id, reason: 'storageFull' }]);
    return { phone, account, proxyTarget, storedPhoto, refusedPhoto };
  }

  it('does not block later records', async () => {
    const { account, laterPage } = await syncOversizedPage();
    expect(await account.pullAllRecords('pages')).toEqual([laterPage]);
  });

  it('is still kept, listed and counted as unsynced after a restart', async () => {
    const { phone, oversizedPage } = await syncOversizedPage();
    await phone.launchApp();
    await phone.runSync();
    expect(await phone.readRecord('pages', oversizedPage.id)).toEqual(oversizedPage);
    expect(phone.getStatus().refusedRecords).toMatchObject([{ id: oversizedPage.id, reason: 'tooLarge' }]);
    expect(await phone.countUnsyncedRecords()).toBe(1);
  });

  it('is sent once a deletion frees storage', async () => {
    const { phone, account, storedPhoto, refusedPhoto } = await fillAccount();
    await purgeUnusedPhotos(phone.database, [storedPhoto.id]);
    await phone.runSync();
    expect(await account.pullAllRecords('photos')).toContainEqual(refusedPhoto);
  });

  it('is accepted on request after the storage limit is raised', async () => {
    const { phone, proxyTarget } = await fillAccount();
    proxyTarget.url = backend.url;
    await phone.engine.requestFullSync();
    expect(phone.getStatus()).toMatchObject({ phase: 'synced', refusedRecords: [] });
  });
});

describe('a pulled record that this release cannot validate', () => {
  async function syncUnreadablePage() {
    const { phone, account } = await launchSignedInDevice();
    const page = await phone.createPage({ cut: 'ribbon' });
    await phone.runSync();
    const laterPage = buildPage({ cut: null });
    await account.pushRecords('pages', [page, laterPage]);
    await replaceStoredText('entries', account, 'ribbon', 'future cut');
    await phone.runSync();
    return { phone, account, page, laterPage };
  }

  it('is counted and skipped, while the rest arrive', async () => {
    const { phone, page, laterPage } = await syncUnreadablePage();
    expect(phone.getStatus().unreadableCount).toBe(1);
    expect([...phone.database.pages.getSnapshot().byId.values()]).toEqual([page, laterPage]);
  });

  it("keeps its content on the server when the device's older copy is edited", async () => {
    const { phone, account, page } = await syncUnreadablePage();
    await replaceStoredText('entries', account, '"edit_times":{}', '"edit_times":{"cut":1}');
    await phone.editPage(page.id, { rating: 1 });
    await phone.runSync();
    expect((await account.pullAllRecords('pages')).at(-1)).toMatchObject({ cut: 'future cut', rating: 1 });
  });

  it('is pulled again at the next launch', async () => {
    const { phone, account } = await syncUnreadablePage();
    await replaceStoredText('entries', account, 'future cut', 'ribbon');
    await phone.launchApp();
    await phone.runSync();
    expect(phone.getStatus().unreadableCount).toBe(0);
  });

  it("is not overwritten by a new device's profile", async () => {
    const { phone, account } = await launchSignedInDevice();
    await phone.database.profile.setFields([PROFILE_ID], { signature: { kind: 'typed', name: 'Account' } });
    await phone.runSync();
    await replaceStoredText('profile', account, 'typed', 'future kind');
    const tablet = await launchDevice(createClients(backend));
    await tablet.database.profile.setFields([PROFILE_ID], { signature: { kind: 'typed', name: 'New' } });
    await tablet.signIn(backend, account.email);
    expect(await account.pullAllRecords('profile')).toMatchObject([{ signature: { name: 'Account' } }]);
  });
});
