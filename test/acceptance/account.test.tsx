import { expect, jest, test } from '@jest/globals';
import { act, screen, waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { buildPage, buildPageInput } from '../support/record-builders';
import { signInClients } from '../support/server/signed-in-device';
import { createTestApp, launchApp } from './support/test-app';
import { enterText, pressControl, writePage } from './support/user-actions';

const EMAIL = 'collector@example.com';
const OTHER_EMAIL = 'other@example.com';

const getAccount = (app, email = EMAIL) => app.server.server.getOrCreateAccount(email);
const listAccountPages = (app, email = EMAIL) => getAccount(app, email).pullRecords('pages').records;
const waitForAccountPages = (app, expected, email = EMAIL) =>
  waitFor(() => expect(listAccountPages(app, email)).toMatchObject(expected));

async function openSettings() {
  await pressControl('Passport', 'tab');
  await pressControl('Settings');
}

async function requestCode(email: string) {
  await enterText('Email', email);
  await pressControl('Send code');
}

async function submitCode(code: string) {
  await enterText('Code', code);
  await pressControl('Sign in');
}

async function completeSignIn(app, email = EMAIL) {
  await requestCode(email);
  await screen.findByText('Check your email');
  await submitCode(app.server.server.getMailedCode(email).replace(/^\d{4}/, ' $& '));
}

async function launchAtSignIn() {
  const app = await launchApp();
  await openSettings();
  await pressControl(/^Sign in/);
  return app;
}

/** Signed in, with one page that has been synced. */
async function launchSyncedApp() {
  const app = await createTestApp();
  const page = await app.getDatabase().pages.create(buildPageInput());
  await signInClients(app.server, app.server.server, EMAIL);
  await app.launch();
  await waitForAccountPages(app, [page]);
  return { app, page };
}

async function signOut() {
  await openSettings();
  await pressControl('Sign out');
  await pressControl('Sign out');
  await screen.findByRole('button', { name: /^Sign in/ });
}

test('Offline use: a page is created, edited and deleted in airplane mode, and all three sync after reconnecting', async () => {
  const { app, page } = await launchSyncedApp();
  app.server.setOnline(false);
  await writePage('Peterson Nightcap', 4);
  await pressControl('Edit');
  await pressControl('2 of 5', 'radio');
  await pressControl('Save');
  await pressControl('Delete');
  await pressControl('Delete');
  await openSettings();
  expect(await screen.findByText('1 change waiting')).toBeOnTheScreen();
  expect(await screen.findByText(/cannot be reached. Your changes are safe/)).toBeOnTheScreen();

  app.server.setOnline(true);
  await act(async () => app.device.emitReconnect());

  await waitForAccountPages(app, [page, { rating: 2, isDeleted: true }]);
  await waitFor(() => expect(screen.queryAllByText(/waiting|cannot be reached/).length).toBe(0));
});

test('signing in with a pasted code syncs and returns to Settings', async () => {
  const app = await launchAtSignIn();
  await completeSignIn(app);
  expect(await screen.findByText(/^Last synced /)).toBeOnTheScreen();
  expect(getAccount(app).pullRecords('profile').records).toHaveLength(1);
});

test('a wrong code shows "Code invalid or expired", and a new code then works', async () => {
  const app = await launchAtSignIn();
  await requestCode(EMAIL);
  await submitCode('00000000');
  expect(await screen.findByText('Code invalid or expired')).toBeOnTheScreen();
  await pressControl('Send a new code');
  await screen.findByText(/^A new code is on its way/);
  await submitCode(app.server.server.getMailedCode(EMAIL));
  expect(await screen.findByText(/^Last synced /)).toBeOnTheScreen();
});

test('an unreachable server leaves the app signed out and says so', async () => {
  const app = await launchAtSignIn();
  app.server.setOnline(false);
  await requestCode(EMAIL);
  expect(await screen.findByText(/^The server cannot be reached/)).toBeOnTheScreen();
  expect(await app.server.authClient.getSession()).toBeNull();
});

test('a server that cannot mail the code says so and keeps the address', async () => {
  const app = await launchAtSignIn();
  jest.spyOn(app.server.authClient, 'signInWithOtp').mockResolvedValue({ kind: 'serverError' });
  await requestCode(EMAIL);
  expect(await screen.findByText(/^The server could not do that/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Email')).toHaveDisplayValue(EMAIL);
});

test('the app starts and saves a page while a sync request has no reply', async () => {
  const { app } = await launchSyncedApp();
  let resolvePull;
  const reply = new Promise((resolve) => (resolvePull = resolve));
  const pull = jest.spyOn(app.server.syncClient, 'pull').mockReturnValue(reply);
  await app.launch();
  await waitFor(() => expect(pull).toHaveBeenCalled());

  await writePage('Peterson Nightcap');

  expect(await app.getDatabase().pages.readAll()).toHaveLength(2);
  await act(async () => resolvePull({ kind: 'timeout' }));
});

test("coming to the front brings another device's page", async () => {
  const addAppStateListener = jest.mocked(AppState.addEventListener).mockClear();
  const { app } = await launchSyncedApp();
  getAccount(app).pushRecords('pages', [buildPage({ notes: 'From the tablet' })]);
  await act(async () => addAppStateListener.mock.calls.forEach(([, listener]) => listener('active')));
  expect(await screen.findByText('From the tablet')).toBeOnTheScreen();
});

test('a refused session shows the "Sign in again" banner, which resumes sync', async () => {
  const { app, page } = await launchSyncedApp();
  app.server.server.revokeSessions();
  const newPage = await act(() => app.getDatabase().pages.create(buildPageInput()));
  await pressControl('Sign in again');
  await completeSignIn(app);
  await waitForAccountPages(app, [page, newPage]);
});

test('a refused page is named with its reason, and can be sent again', async () => {
  const { app } = await launchSyncedApp();
  getAccount(app).freeBytes = 0;
  await act(() => app.getDatabase().pages.create(buildPageInput({ stampCode: 'PET-2025-002' })));
  await pressControl('Review');
  expect(await screen.findByText(/ · PET-2025-002$/)).toBeOnTheScreen();
  expect(screen.getByText(/^Your account is full/)).toBeOnTheScreen();
  getAccount(app).freeBytes = Infinity;
  await pressControl('Try again');
  expect(await screen.findByText('Nothing is refused')).toBeOnTheScreen();
});

test('signing out offers to delete the data, with a warning of unsynced changes', async () => {
  const { app } = await launchSyncedApp();
  app.server.setOnline(false);
  await act(() => app.getDatabase().pages.create(buildPageInput()));
  await openSettings();
  await pressControl('Sign out');
  await pressControl('Sign out and delete from this device');
  expect(await screen.findByText('1 change has not been synced and will be lost.')).toBeOnTheScreen();
});

test('a different account gets the journal only after "Merge into this account"', async () => {
  const { app, page } = await launchSyncedApp();
  await signOut();
  await pressControl(/^Sign in/);
  await completeSignIn(app, OTHER_EMAIL);
  await screen.findByText('This is a different account');
  expect(listAccountPages(app, OTHER_EMAIL)).toEqual([]);
  await pressControl('Merge into this account');
  await waitForAccountPages(app, [page], OTHER_EMAIL);
});

test('"Clear this device" erases the journal here and changes neither account', async () => {
  const { app, page } = await launchSyncedApp();
  await act(() => signInClients(app.server, app.server.server, OTHER_EMAIL));
  await pressControl('Choose');
  await pressControl('Clear this device');
  await pressControl('Delete everything');
  await screen.findByText('For adults only');
  expect(await app.getDatabase().pages.readAll()).toEqual([]);
  expect([listAccountPages(app), listAccountPages(app, OTHER_EMAIL)]).toEqual([[page], []]);
});

test('"Delete account and data" erases the device only once the server has confirmed', async () => {
  const { app, page } = await launchSyncedApp();
  await openSettings();
  await pressControl('Delete account and data');
  app.server.setOnline(false);
  await pressControl('Delete account and data');
  await pressControl('Delete my account');
  await screen.findByText(/^The server did not confirm/);
  expect(await app.getDatabase().pages.readAll()).toEqual([page]);

  app.server.setOnline(true);
  await pressControl('Delete account and data');
  await pressControl('Delete my account');
  await screen.findByText('Your account is deleted');
  await pressControl('Done');
  await screen.findByText('For adults only');
  expect([await app.getDatabase().pages.readAll(), listAccountPages(app)]).toEqual([[], []]);
});

test('deleting a different account is confirmed, and keeps the journal here', async () => {
  const { app, page } = await launchSyncedApp();
  await act(() => signInClients(app.server, app.server.server, OTHER_EMAIL));
  await openSettings();
  await pressControl('Delete account and data');
  await pressControl('Delete account and data');
  await pressControl('Delete my account');
  await screen.findByText('Your account is deleted');
  expect(await app.getDatabase().pages.readAll()).toEqual([page]);
});

test('a build without a server says that sync is not set up', async () => {
  await launchApp({ overrides: { server: null } });
  await openSettings();
  expect(await screen.findByText(/^Sync is not set up/)).toBeOnTheScreen();
});
