import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { PROFILE_ID } from '../../src/domain/records/schemas';
import { startSecondServer, startSharedBackend } from '../server/helpers';
import { startProxy } from '../server/http-proxy';
import { buildPage } from '../support/record-builders';
import { createTemporaryDatabase } from '../support/server/temporary-database';
import { createClients, launchDevice, launchSyncedDevices, syncDevices } from './test-device';

const EXPIRY = '2030-01-01T00:00:00.000Z';

const backend = await startSharedBackend();

const editProfile = (device, fields) => device.database.profile.setFields([PROFILE_ID], fields);
const readProfile = (device) => device.readRecord('profile', PROFILE_ID);
const buildSignature = (name) => ({ kind: 'typed', name });

describe("a new device's first sign-in", () => {
  async function signInNewDevice(accountFields, newDeviceFields) {
    const oldDevice = await launchDevice(createClients(backend));
    await editProfile(oldDevice, accountFields);
    const { email } = await oldDevice.signIn(backend);
    const newDevice = await launchDevice(createClients(backend));
    await editProfile(newDevice, newDeviceFields);
    const page = await newDevice.createPage();
    await newDevice.signIn(backend, email);
    await oldDevice.runSync();
    return { oldDevice, newDevice, page };
  }

  it("does not replace the account's signature", async () => {
    const signature = buildSignature('Account');
    const { oldDevice, newDevice } = await signInNewDevice(
      { signature },
      { signature: buildSignature('New') },
    );
    for (const device of [oldDevice, newDevice])
      expect(await readProfile(device)).toMatchObject({ signature });
  });

  it('lets a signature that is redrawn afterwards sync', async () => {
    const { oldDevice, newDevice } = await signInNewDevice({ signature: buildSignature('Account') }, {});
    await editProfile(newDevice, { signature: buildSignature('Redrawn') });
    await syncDevices(newDevice, oldDevice);
    expect((await readProfile(oldDevice)).signature.name).toBe('Redrawn');
  });

  it("keeps both sides' premium and the used trial", async () => {
    const { oldDevice, newDevice } = await signInNewDevice(
      { premiumExpiries: { apple: EXPIRY } },
      { premiumExpiries: { apple: null, google: EXPIRY }, trialUsed: true },
    );
    const expected = { premiumExpiries: { apple: EXPIRY, google: EXPIRY }, trialUsed: true };
    for (const device of [oldDevice, newDevice]) expect(await readProfile(device)).toMatchObject(expected);
  });

  it('adds its pages to the account', async () => {
    const { oldDevice, page } = await signInNewDevice({}, {});
    expect(await oldDevice.readRecord('pages', page.id)).toEqual(page);
  });
});

it("keeps one store's premium when another device's store reports none", async () => {
  const { phone, tablet } = await launchSyncedDevices(backend);
  await editProfile(phone, { premiumExpiries: { apple: EXPIRY }, trialUsed: true });
  await editProfile(tablet, { premiumExpiries: { google: null } });
  await syncDevices(phone, tablet);
  expect(await readProfile(phone)).toMatchObject({ premiumExpiries: { apple: EXPIRY }, trialUsed: true });
});

describe('after signing out', () => {
  async function launchSignedOutDevice() {
    const phone = await launchDevice(createClients(backend));
    const account = await phone.signIn(backend);
    const page = buildPage();
    await account.pushRecords('pages', [page]);
    await phone.runSync();
    await phone.server.authClient.signOut();
    return { phone, page, email: account.email };
  }

  it('the same account resumes without a question', async () => {
    const { phone, page, email } = await launchSignedOutDevice();
    const newPage = await phone.createPage();
    const account = await phone.signIn(backend, email);
    expect(await account.pullAllRecords('pages')).toEqual([page, newPage]);
  });

  it("a second account gets nothing of the first's unasked, even after a restart", async () => {
    const { phone } = await launchSignedOutDevice();
    await phone.createPage();
    const secondAccount = await phone.signIn(backend);
    await phone.launchApp();
    await phone.runSync('differentAccount');
    expect(await secondAccount.pullAllRecords('pages')).toEqual([]);
  });

  it('a second account gets the whole journal once the collector chooses to merge', async () => {
    const { phone, page } = await launchSignedOutDevice();
    const secondAccount = await phone.signIn(backend);
    await phone.engine.mergeIntoAccount(phone.getStatus().session);
    expect(await secondAccount.pullAllRecords('pages')).toEqual([page]);
  });

  it('a damaged sync state leads to the question rather than an upload', async () => {
    const { phone } = await launchSignedOutDevice();
    await phone.database.syncState.write('damaged');
    await phone.signIn(backend);
    expect(phone.getStatus()).toMatchObject({ phase: 'differentAccount', owner: null });
  });
});

it('asks for a new sign-in when the session of a different account is refused', async () => {
  const phone = await launchDevice(createClients(backend));
  await phone.signIn(backend);
  const { userId } = await phone.signIn(backend);
  await backend.database.query('DELETE FROM sessions WHERE user_id = $1', [userId]);
  await phone.launchApp();
  await phone.engine.requestSync();
  expect(phone.getStatus().phase).toBe('signInRequired');
});

it('deletes the account only after the request in flight has been answered', async () => {
  const phone = await launchDevice(createClients(backend));
  await phone.signIn(backend);
  const { syncClient } = phone.server;
  const { pull } = syncClient;
  const deleteSpy = vi.spyOn(syncClient, 'deleteAccount');
  let deletion, deleteCountAtReply;
  const pullSpy = vi.spyOn(syncClient, 'pull').mockImplementationOnce(async (request) => {
    deletion = phone.engine.deleteAccount();
    const reply = await pull(request);
    deleteCountAtReply = deleteSpy.mock.calls.length;
    return reply;
  });

  await phone.engine.requestSync();
  await phone.engine.requestSync();

  expect([deleteCountAtReply, await deletion]).toEqual([0, { kind: 'ok' }]);
  expect(pullSpy).toHaveBeenCalledOnce();
});

describe('an account deleted elsewhere', () => {
  async function launchDeviceOfDeletedAccount() {
    const { tablet, account } = await launchSyncedDevices(backend);
    await account.syncClient.deleteAccount();
    await tablet.runSync('signInRequired');
    return { tablet, email: account.email };
  }

  it('stops sync until the next sign-in', async () => {
    const { tablet } = await launchDeviceOfDeletedAccount();
    const pull = vi.spyOn(tablet.server.syncClient, 'pull');
    await tablet.runSync('signInRequired');
    expect(pull).not.toHaveBeenCalled();
  });

  it('is not refilled unasked when its address signs in again', async () => {
    const { tablet, email } = await launchDeviceOfDeletedAccount();
    await tablet.createPage();
    const newAccount = await tablet.signIn(backend, email);
    expect(tablet.getStatus().phase).toBe('differentAccount');
    expect(await newAccount.pullAllRecords('pages')).toEqual([]);
  });
});

it('gives everything back to a server restored from an older backup, even from a device that only pulled it', async () => {
  const proxyTarget = { ...backend };
  const { phone, tablet, page, account } = await launchSyncedDevices(await startProxy(proxyTarget));
  const backup = await createTemporaryDatabase(backend.database);
  onTestFinished(() => backup.drop());
  await phone.editPage(page.id, { notes: 'After the backup' });
  await phone.createPage();
  await syncDevices(phone, tablet);

  proxyTarget.url = (await startSecondServer(backend, { DATABASE_URL: backup.url })).url;
  expect(await account.pullAllRecords('pages')).toEqual([page]);
  await tablet.runSync();

  expect(new Set(await account.pullAllRecords('pages'))).toEqual(
    new Set(await phone.database.pages.readAll()),
  );
});
