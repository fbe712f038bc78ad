import { expect, it, vi } from 'vitest';
import { advanceTime } from '../support/server/advance-time';
import { signInDevice } from '../support/server/signed-in-device';
import {
  buildList,
  buildRecordByCollection,
  callApi,
  dumpDatabase,
  startSecondServer,
  startSharedBackend,
} from './helpers';

const backend = await startSharedBackend();
const { database } = backend;

const createCredentials = async (email?) => (await signInDevice(backend, email)).readCredentials();
const getSession = ({ accessToken }) => callApi(backend, 'GET /auth/session', { token: accessToken });
const refreshTokens = ({ refreshToken }) =>
  callApi(backend, 'POST /auth/refresh', { body: { refreshToken } });

it("returns an access token's account", async () => {
  const { userId, email, accessToken } = await createCredentials();
  expect((await getSession({ accessToken })).body).toEqual({ userId, email });
});

it.each([
  ['59 minutes', 200],
  ['1 hour', 401],
])('answers an access token aged %s with %i', async (age, expectedStatus) => {
  const credentials = await createCredentials();
  await advanceTime(database, age);
  expect((await getSession(credentials)).status).toBe(expectedStatus);
});

it.each([
  ['89 days', 200],
  ['91 days', 403],
])('answers a refresh token idle for %s with %i', async (age, expectedStatus) => {
  const credentials = await createCredentials();
  await advanceTime(database, age);
  expect((await refreshTokens(credentials)).status).toBe(expectedStatus);
});

it('ends a session in regular use after 365 days', async () => {
  let credentials = await createCredentials();
  const statuses = [];
  for (const interval of ['80 days', '80 days', '80 days', '80 days', '44 days', '2 days']) {
    await advanceTime(database, interval);
    const reply = await refreshTokens(credentials);
    statuses.push(reply.status);
    credentials = reply.body;
  }
  expect(statuses).toEqual([200, 200, 200, 200, 200, 403]);
});

it('does not accept one kind of token as the other', async () => {
  const { accessToken, refreshToken } = await createCredentials();
  expect((await getSession({ accessToken: refreshToken })).status).toBe(401);
  expect((await refreshTokens({ refreshToken: accessToken })).status).toBe(403);
});

it.each([
  ['access', getSession],
  ['refresh', refreshTokens],
])("revokes a refresh token when its successor's %s token is first used", async (_, sendToken) => {
  const credentials = await createCredentials();
  await sendToken((await refreshTokens(credentials)).body);
  expect((await refreshTokens(credentials)).status).toBe(403);
});

it('keeps both successors of a token that two tabs refreshed at once', async () => {
  const credentials = await createCredentials();
  const [first, second] = await Promise.all([refreshTokens(credentials), refreshTokens(credentials)]);
  expect((await getSession(first.body)).status).toBe(200);
  expect((await refreshTokens(second.body)).status).toBe(200);
});

it('keeps only the 16 newest successors of a token', async () => {
  const credentials = await createCredentials();
  await Promise.all(buildList(30, () => refreshTokens(credentials)));
  const successors = await database.query(
    'SELECT FROM token_pairs JOIN sessions ON sessions.id = session_id WHERE user_id = $1 AND generation = 1',
    [credentials.userId],
  );
  expect(successors).toHaveLength(16);
});

it('revokes a session at sign-out, even with an expired access token', async () => {
  const device = await signInDevice(backend);
  const credentials = await device.readCredentials();
  await advanceTime(database, '2 hours');
  await device.authClient.signOut();
  await vi.waitFor(async () => expect((await refreshTokens(credentials)).status).toBe(403), 10_000);
});

it("keeps the account's other sessions at sign-out", async () => {
  const phone = await createCredentials();
  await advanceTime(database, '1 minute');
  const tablet = await createCredentials(phone.email);
  await callApi(backend, 'POST /auth/signout', { token: phone.accessToken });
  expect([(await getSession(phone)).status, (await getSession(tablet)).status]).toEqual([401, 200]);
});

it('stores no token', async () => {
  const { accessToken, refreshToken } = await createCredentials();
  const dump = await dumpDatabase(database);
  for (const token of [accessToken, refreshToken]) {
    expect(dump).not.toContain(token);
    expect(dump).not.toContain(Buffer.from(token).toString('hex'));
    expect(dump).not.toContain(Buffer.from(token, 'base64url').toString('hex'));
  }
});

it('leaves no row of a deleted account', async () => {
  const device = await signInDevice(backend);
  for (const [collection, record] of Object.entries(buildRecordByCollection())) {
    await device.pushRecords(collection, [record]);
  }
  expect(await dumpDatabase(database)).toContain(device.userId);
  await device.syncClient.deleteAccount();
  expect(await dumpDatabase(database)).not.toMatch(
    new RegExp(`${device.userId}|${device.email}|Tar and fig`),
  );
});

it('logs a deleted account by its random id alone', async () => {
  const { syncClient, userId } = await signInDevice(backend);
  await syncClient.deleteAccount();
  expect(JSON.parse(backend.logLines.at(-1))).toEqual({ time: expect.any(String), deletedUserId: userId });
});

it('deletes expired codes and sessions at start, and keeps active ones', async () => {
  await createCredentials();
  await advanceTime(database, '91 days');
  const { userId } = await createCredentials();
  await startSecondServer(backend);
  expect(await database.query('SELECT user_id FROM sessions')).toEqual([{ user_id: userId }]);
  expect(await database.query('SELECT FROM sign_in_codes')).toHaveLength(1);
});
