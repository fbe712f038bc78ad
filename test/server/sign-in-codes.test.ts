import { expect, it } from 'vitest';
import { advanceTime } from '../support/server/advance-time';
import { createEmail, signInDevice } from '../support/server/signed-in-device';
import { buildList, callApi, dumpDatabase, startSecondServer, startSharedBackend } from './helpers';

const WRONG_CODE = '0';

const backend = await startSharedBackend();
const { database, smtp } = backend;

const requestCode = async (email) => (await callApi(backend, 'POST /auth/otp', { body: { email } })).status;
const tryCode = async (email, code, server = backend) =>
  (await callApi(server, 'POST /auth/verify', { body: { email, code } })).status;
const tryMailedCode = (email) => tryCode(email, smtp.getMailedCode(email));

async function createEmailWithCode() {
  const email = createEmail();
  await requestCode(email);
  return email;
}

async function requestCodes(email, count, interval) {
  const statuses = [];
  for (let index = 0; index < count; index++) {
    statuses.push(await requestCode(email));
    await advanceTime(database, interval);
  }
  return statuses;
}

/** Spends five wrong tries on each of `codeCount` codes, then asks for one more code. */
async function exhaustCodes(email, codeCount, interval) {
  for (let index = 0; index < codeCount; index++) {
    await requestCode(email);
    await Promise.all(buildList(5, () => tryCode(email, WRONG_CODE)));
    await advanceTime(database, interval);
  }
  expect(await requestCode(email)).toBe(204);
}

it('gives fifty parallel guesses, spread over two servers, five tries', async () => {
  const servers = [backend, await startSecondServer(backend)];
  const email = await createEmailWithCode();
  await Promise.all(buildList(50, (index) => tryCode(email, WRONG_CODE, servers[index % 2])));
  const [latest] = await database.query('SELECT code_try_count FROM sign_in_codes ORDER BY expires_at DESC');
  expect(latest.code_try_count).toBe(5);
  expect(await tryMailedCode(email)).toBe(401);
});

it('accepts the right code on the fifth try', async () => {
  const email = await createEmailWithCode();
  await Promise.all(buildList(4, () => tryCode(email, WRONG_CODE)));
  expect(await tryMailedCode(email)).toBe(200);
});

it('accepts a code once among parallel requests', async () => {
  const email = await createEmailWithCode();
  const statuses = await Promise.all(buildList(5, () => tryMailedCode(email)));
  expect(statuses.sort()).toEqual([200, 401, 401, 401, 401]);
});

it.each([
  ['9 minutes', 200],
  ['10 minutes', 401],
])('answers a code aged %s with %i', async (age, expectedStatus) => {
  const email = await createEmailWithCode();
  await advanceTime(database, age);
  expect(await tryMailedCode(email)).toBe(expectedStatus);
});

it("refuses another address's code", async () => {
  const [email, otherEmail] = [await createEmailWithCode(), await createEmailWithCode()];
  const reply = await callApi(backend, 'POST /auth/verify', {
    body: { email, code: smtp.getMailedCode(otherEmail) },
  });
  expect(reply.body).toEqual({ code: 'invalidCode', message: 'Code invalid or expired' });
});

it.each([
  { limit: '10 an hour', codeCount: 2, interval: '1 minute', window: '1 hour' },
  { limit: '20 a day', codeCount: 4, interval: '2 hours', window: '24 hours' },
])('limits tries to $limit across codes', async ({ codeCount, interval, window }) => {
  const email = createEmail();
  await exhaustCodes(email, codeCount, interval);
  expect(await tryMailedCode(email)).toBe(401);
  await advanceTime(database, window);
  await requestCode(email);
  expect(await tryMailedCode(email)).toBe(200);
});

it.each([
  { limit: 'one a minute', allowedCount: 1, interval: '45 seconds' },
  { limit: '5 an hour', allowedCount: 5, interval: '1 minute' },
  { limit: '10 a day', allowedCount: 10, interval: '1 hour' },
])('limits sends to $limit', async ({ allowedCount, interval }) => {
  const statuses = await requestCodes(createEmail(), allowedCount + 1, interval);
  expect(statuses).toEqual([...buildList(allowedCount, () => 204), 429]);
});

it('mails one code for parallel requests', async () => {
  const email = createEmail();
  await Promise.all(buildList(20, () => requestCode(email)));
  expect(smtp.messages.filter(({ recipients }) => recipients.includes(email))).toHaveLength(1);
});

it('replies alike to an address with an account and one without', async () => {
  const { email } = await signInDevice(backend);
  await advanceTime(database, '1 minute');
  expect(await requestCodes(email, 2, '1 second')).toEqual(await requestCodes(createEmail(), 2, '1 second'));
});

it.each(['a@example.com, b@example.com', 'a@example.com\r\nBcc: b@example.com', 'A <a@example.com>'])(
  'mails nothing to %j',
  async (email) => {
    const messageCount = smtp.messages.length;
    expect(await requestCode(email)).toBe(400);
    expect(smtp.messages).toHaveLength(messageCount);
  },
);

it('stores neither a code nor an unverified address', async () => {
  const email = await createEmailWithCode();
  const dump = await dumpDatabase(database);
  for (const secret of [email, smtp.getMailedCode(email)]) {
    expect(dump).not.toContain(secret);
    expect(dump).not.toContain(Buffer.from(secret).toString('hex'));
  }
});
