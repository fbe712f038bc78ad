import { afterEach, expect, onTestFinished, test, vi } from 'vitest';
import { enqueueWheel, MAX_QUEUED_WHEELS, WHEEL_QUEUE } from '../../src/data/community/wheel-queue';
import { startWheelSender } from '../../src/data/community/wheel-sender';
import { getProfile } from '../../src/data/current-profile';
import { createDeviceStore } from '../../src/data/device-store';
import { applyChanges } from '../../src/domain/records/edit';
import { PROFILE_ID } from '../../src/domain/records/schemas';
import { openEmptyJournal } from '../support/empty-journal';
import { buildPage } from '../support/record-builders';
import { signInClients } from '../support/server/signed-in-device';
import { createFakeClients } from '../support/stand-ins/fake-clients';

afterEach(() => {
  vi.useRealTimers();
  vi.restoreAllMocks();
});

/** A device that has opted in. */
async function createDevice() {
  const { persistence, database, deviceStore } = await openEmptyJournal();
  const clients = createFakeClients();
  const setOptIn = (communityOptIn) => database.profile.setFields([PROFILE_ID], { communityOptIn });
  await setOptIn(true);
  return {
    persistence,
    database,
    clients,
    setOptIn,
    receivedWheels: clients.server.receivedWheels,
    submitWheel: vi.spyOn(clients.communityClient, 'submitWheel'),
    getQueue: () => deviceStore.get(WHEEL_QUEUE),
    waitForEmptyQueue: () => vi.waitFor(() => expect(deviceStore.get(WHEEL_QUEUE)).toEqual([])),
    enqueuePage(overrides = {}, server = clients) {
      const page = buildPage({ flavors: { 'smoky.tar': 2 }, ...overrides });
      enqueueWheel(page, database, deviceStore, { persistence, server });
    },
    startSender(store = deviceStore) {
      const sender = startWheelSender(database, store, clients);
      onTestFinished(sender.stop);
      return sender;
    },
  };
}

test.each([
  ['a custom blend', { blendId: 'custom-blend' }],
  ['empty wheels', { flavors: { 'smoky.tar': 0 } }],
  ['only unknown notes', { flavors: { 'smoky.future': 2 } }],
])('a page with %s is not queued', async (_, overrides) => {
  const device = await createDevice();
  device.enqueuePage(overrides);
  expect(device.getQueue()).toEqual([]);
});

test('a build without a server queues nothing', async () => {
  const device = await createDevice();
  device.enqueuePage({}, null);
  expect(device.getQueue()).toEqual([]);
});

test('a full queue drops its oldest wheel', async () => {
  const device = await createDevice();
  device.enqueuePage({ blendId: 'cat-0002' });
  for (let index = 0; index < MAX_QUEUED_WHEELS; index += 1) device.enqueuePage();
  expect(device.getQueue().map(({ wheel }) => wheel.blendId)).toEqual(
    Array(MAX_QUEUED_WHEELS).fill('cat-0001'),
  );
});

test('the queue survives a restart', async () => {
  const device = await createDevice();
  device.enqueuePage();
  device.startSender(createDeviceStore(device.persistence.keyValueStore));
  await vi.waitFor(() => expect(device.receivedWheels).toHaveLength(1));
});

test('a wheel that is retried after a lost reply counts once', async () => {
  const device = await createDevice();
  device.submitWheel.mockImplementationOnce(async (wheel) => {
    device.clients.server.receiveWheel(wheel);
    return { kind: 'timeout' };
  });
  vi.useFakeTimers();
  device.startSender();
  device.enqueuePage();
  await vi.runAllTimersAsync();
  expect(device.submitWheel).toHaveBeenCalledTimes(2);
  expect(device.receivedWheels).toHaveLength(1);
});

test.each(['unreachable', 'serverError', 'rateLimited'])('%s doubles the retry delay', async (kind) => {
  const device = await createDevice();
  const attemptTimes = [];
  device.submitWheel.mockImplementation(async () => {
    attemptTimes.push(Date.now());
    return { kind };
  });
  vi.spyOn(Math, 'random').mockReturnValue(0);
  vi.useFakeTimers({ now: 0 });
  device.startSender();
  device.enqueuePage();
  await vi.advanceTimersByTimeAsync(10_000);
  expect(attemptTimes).toEqual([0, 1_000, 3_000, 7_000]);
});

test('a wheel that the server refuses does not block the next', async () => {
  const device = await createDevice();
  device.submitWheel.mockResolvedValueOnce({ kind: 'invalidRequest' });
  device.enqueuePage();
  device.enqueuePage({ blendId: 'cat-0002' });
  device.startSender();
  await device.waitForEmptyQueue();
  expect(device.receivedWheels).toMatchObject([{ blendId: 'cat-0002' }]);
});

test('opting out empties the queue', async () => {
  const device = await createDevice();
  device.clients.setOnline(false);
  device.startSender();
  device.enqueuePage();
  await device.setOptIn(false);
  expect(device.getQueue()).toEqual([]);
});

test('an opt-out that another device has since reversed still empties the queue', async () => {
  const device = await createDevice();
  device.clients.setOnline(false);
  device.startSender();
  device.enqueuePage();
  const optedOut = applyChanges(getProfile(device.database), { communityOptIn: false }, Date.now());
  await device.database.profile.merge([applyChanges(optedOut, { communityOptIn: true }, Date.now())]);
  expect(device.getQueue()).toEqual([]);
});

test('an opt-out on another device stops a wheel before sync has pulled it', async () => {
  const device = await createDevice();
  const account = await signInClients(device.clients, device.clients.server);
  const optedOut = applyChanges(getProfile(device.database), { communityOptIn: false }, Date.now());
  await account.pushRecords('profile', [optedOut]);
  device.enqueuePage();
  device.startSender();
  await device.waitForEmptyQueue();
  expect(device.submitWheel).not.toHaveBeenCalled();
});

test('an opt-in that sync has not pushed yet counts', async () => {
  const device = await createDevice();
  const account = await signInClients(device.clients, device.clients.server);
  await device.setOptIn(false);
  await account.pushRecords('profile', [getProfile(device.database)]);
  await device.setOptIn(true);
  device.enqueuePage();
  device.startSender();
  await device.waitForEmptyQueue();
  expect(device.receivedWheels).toHaveLength(1);
});

test('an expired session does not stop sharing', async () => {
  const device = await createDevice();
  await signInClients(device.clients, device.clients.server);
  device.clients.server.revokeSessions();
  device.enqueuePage();
  device.startSender();
  await device.waitForEmptyQueue();
  expect(device.receivedWheels).toHaveLength(1);
});
