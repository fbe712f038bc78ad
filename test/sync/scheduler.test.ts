import { filter, firstValueFrom } from 'rxjs';
import { afterEach, beforeEach, expect, it, onTestFinished, vi } from 'vitest';
import { ERROR_LOG } from '../../src/data/error-log';
import { UNFINISHED_IMPORT_ID } from '../../src/data/sync-hold';
import { POLL_INTERVAL_MS, SAVE_DELAY_MS, startSyncScheduler } from '../../src/data/sync/sync-scheduler';
import { buildPage } from '../support/record-builders';
import { signInClients } from '../support/server/signed-in-device';
import { createFakeClients } from '../support/stand-ins/fake-clients';
import { createFakeDevice } from '../support/stand-ins/fake-device';
import { launchDevice } from './test-device';

beforeEach(() => void vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] }));
afterEach(() => {
  vi.useRealTimers();
  vi.restoreAllMocks();
});

async function launchScheduledDevice() {
  const clients = createFakeClients();
  const { email } = await signInClients(clients, clients.server);
  const account = clients.server.getOrCreateAccount(email);
  const phone = await launchDevice(clients);
  const { subscribeToReconnect, emitReconnect } = createFakeDevice();
  const stopScheduler = startSyncScheduler(phone.engine, [subscribeToReconnect]);
  onTestFinished(stopScheduler);
  await firstValueFrom(phone.engine.status.pipe(filter(({ phase }) => phase === 'synced')));
  const listServerPages = () => account.pullRecords('pages').records;
  const pull = vi.spyOn(clients.syncClient, 'pull');
  return { phone, clients, account, pull, listServerPages, emitReconnect, stopScheduler };
}

it('syncs after a save', async () => {
  const { phone, listServerPages } = await launchScheduledDevice();
  const page = await phone.createPage();
  await vi.advanceTimersByTimeAsync(SAVE_DELAY_MS);
  expect(listServerPages()).toEqual([page]);
});

it('polls for changes while idle', async () => {
  const { phone, account } = await launchScheduledDevice();
  const page = buildPage();
  account.pushRecords('pages', [page]);
  await vi.advanceTimersByTimeAsync(POLL_INTERVAL_MS);
  expect(await phone.readRecord('pages', page.id)).toEqual(page);
});

it('retries with doubling delays while the server is unreachable', async () => {
  const { clients, pull } = await launchScheduledDevice();
  vi.spyOn(Math, 'random').mockReturnValue(0);
  clients.setOnline(false);
  await vi.advanceTimersByTimeAsync(POLL_INTERVAL_MS + 1000 + 2000 + 4000);
  expect(pull).toHaveBeenCalledTimes(4);
});

it('syncs on reconnecting without waiting for the backoff', async () => {
  const { phone, clients, listServerPages, emitReconnect } = await launchScheduledDevice();
  clients.setOnline(false);
  const page = await phone.createPage();
  await vi.advanceTimersByTimeAsync(SAVE_DELAY_MS);
  clients.setOnline(true);
  emitReconnect();
  await vi.advanceTimersByTimeAsync(0);
  expect(listServerPages()).toEqual([page]);
});

it('syncs after a save without waiting for the backoff', async () => {
  const { phone, pull, listServerPages } = await launchScheduledDevice();
  pull.mockResolvedValueOnce({ kind: 'timeout' });
  await phone.runSync('unreachable');
  const page = await phone.createPage();
  await vi.advanceTimersByTimeAsync(SAVE_DELAY_MS);
  expect(listServerPages()).toEqual([page]);
});

it('sends nothing during an import, and resumes when it ends', async () => {
  const { phone, listServerPages } = await launchScheduledDevice();
  phone.deviceStore.set(UNFINISHED_IMPORT_ID, 'import-1');
  const page = await phone.createPage();
  await vi.advanceTimersByTimeAsync(POLL_INTERVAL_MS);
  expect(listServerPages()).toEqual([]);
  phone.deviceStore.remove(UNFINISHED_IMPORT_ID);
  await vi.advanceTimersByTimeAsync(0);
  expect(listServerPages()).toEqual([page]);
});

it.each([
  ['it is stopped', ({ stopScheduler }) => stopScheduler()],
  ['the database closes', ({ phone }) => phone.database.pages.collection.database.close()],
  ['the collector signs out', ({ clients }) => clients.authClient.signOut()],
])('sends nothing more and logs no error when %s during a request', async (_, interruptSync) => {
  const device = await launchScheduledDevice();
  await device.phone.createPage();
  device.pull.mockImplementationOnce(async () => {
    await interruptSync(device);
    return { kind: 'ok', value: device.account.pullRecords('profile') };
  });
  await vi.advanceTimersByTimeAsync(3 * POLL_INTERVAL_MS);
  expect(device.pull).toHaveResolvedTimes(1);
  expect([device.listServerPages(), device.phone.deviceStore.get(ERROR_LOG)]).toEqual([[], []]);
});
