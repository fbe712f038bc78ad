import { expect, onTestFinished, test, vi } from 'vitest';
import { createLocalPurchaseClient } from '../../dev/stand-ins/local-purchase-client';
import { getProfile } from '../../src/data/current-profile';
import { startEntitlementWatcher } from '../../src/data/premium/entitlement-watcher';
import { PROFILE_ID } from '../../src/domain/records/schemas';
import { openEmptyJournal } from '../support/empty-journal';

const EXPIRY = '2099-01-01T00:00:00.000Z';
const RENEWED_EXPIRY = '2099-02-01T00:00:00.000Z';

/** Starts a device whose store account has a subscription until `expiresAt`, or none. */
async function startDevice(expiresAt) {
  const { database, deviceStore } = await openEmptyJournal();
  const purchaseClient = createLocalPurchaseClient();
  if (expiresAt) purchaseClient.setExpiry(expiresAt);
  const watcher = startEntitlementWatcher(database, deviceStore, purchaseClient);
  onTestFinished(watcher.stop);
  await watcher.checkStore();
  return { database, purchaseClient, watcher, getExpiry: () => getProfile(database).premiumExpiries.google };
}

test('a purchase that completed while the app was closed is saved at the first check', async () => {
  const { getExpiry } = await startDevice(EXPIRY);
  expect(getExpiry()).toBe(EXPIRY);
});

test.each([
  ['renewal', RENEWED_EXPIRY],
  ['refund', null],
])('a %s that the store reports is saved', async (_, expiresAt) => {
  const { purchaseClient, getExpiry } = await startDevice(EXPIRY);
  purchaseClient.setExpiry(expiresAt);
  await expect.poll(getExpiry, { timeout: 20_000 }).toBe(expiresAt);
});

test.each(['unreachable', 'no-store'])('the answer %s takes no paid time away', async (kind) => {
  const { purchaseClient, watcher, getExpiry } = await startDevice(EXPIRY);
  vi.spyOn(purchaseClient, 'getEntitlement').mockResolvedValue({ kind });
  await watcher.checkStore();
  expect(getExpiry()).toBe(EXPIRY);
});

test('an unchanged answer does not rewrite the profile', async () => {
  const { database, watcher } = await startDevice(EXPIRY);
  const profile = getProfile(database);
  await watcher.checkStore();
  expect(getProfile(database)).toBe(profile);
});

test('a device on another store account keeps a subscription that synced to it', async () => {
  const { database, watcher, getExpiry } = await startDevice(null);
  await database.profile.setFields([PROFILE_ID], { premiumExpiries: { google: EXPIRY } });
  await watcher.checkStore();
  expect(getExpiry()).toBe(EXPIRY);
});

test('an answer that is older than a purchase does not undo it', async () => {
  const { purchaseClient, watcher, getExpiry } = await startDevice(null);
  vi.spyOn(purchaseClient, 'getEntitlement').mockImplementation(async () => {
    purchaseClient.setExpiry(EXPIRY);
    await expect.poll(getExpiry, { timeout: 20_000 }).toBe(EXPIRY);
    return { kind: 'none', store: 'google' };
  });
  await watcher.checkStore();
  expect(getExpiry()).toBe(EXPIRY);
});
