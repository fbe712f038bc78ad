import { expect, it, onTestFinished, vi } from 'vitest';
import { createSmtpMailer } from '../../server/mail/smtp-mailer';
import { createEmail, signInDevice } from '../support/server/signed-in-device';
import { startSmtpListener } from '../support/server/smtp-listener';
import { callApi, startSecondServer, startSharedBackend } from './helpers';
import { startTcpListener } from './tcp-listener';

const backend = await startSharedBackend();

const requestCode = (server, email = createEmail()) => callApi(server, 'POST /auth/otp', { body: { email } });

async function startServerWithSmtpFault(handleConnection) {
  return startSecondServer(backend, { SMTP_URL: `smtp://${await startTcpListener(handleConnection)}` });
}

async function startListener(options) {
  const listener = await startSmtpListener(options);
  onTestFinished(() => listener.stop());
  return listener;
}

it('answers 503 when SMTP is down', async () => {
  const server = await startServerWithSmtpFault((socket) => socket.resetAndDestroy());
  expect(await requestCode(server)).toMatchObject({ status: 503, body: { code: 'mailUnavailable' } });
});

it('answers 503 when SMTP is silent for 8 seconds', async () => {
  const server = await startServerWithSmtpFault(() => {
    vi.advanceTimersByTime(8000);
    vi.useRealTimers();
  });
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'], shouldClearNativeTimers: true });
  expect(await requestCode(server)).toMatchObject({ status: 503, body: { code: 'mailUnavailable' } });
});

it('does not count a failed send against the address', async () => {
  const email = createEmail();
  await requestCode(await startServerWithSmtpFault((socket) => socket.resetAndDestroy()), email);
  expect(await signInDevice(backend, email)).toMatchObject({ email });
});

it('reveals a refused recipient neither in the reply nor in the log', async () => {
  const listener = await startListener({
    onRcptTo: ({ address }, _session, callback) =>
      callback(Object.assign(new Error(`No mailbox ${address}`), { responseCode: 550 })),
  });
  const server = await startSecondServer(backend, { SMTP_URL: listener.url });
  expect((await requestCode(server)).status).toBe(204);
  expect(server.logLines.map((line) => JSON.parse(line))).toEqual([
    { time: expect.any(String), source: 'POST /auth/otp', code: 'RecipientRefusedError' },
  ]);
});

it('sends neither the password nor the code without TLS, where TLS is required', async () => {
  const onAuth = vi.fn((_credentials, _session, callback) => callback(null, { user: 'journal' }));
  const listener = await startListener({ allowInsecureAuth: true, onAuth });
  const url = listener.url.replace('//', '//journal:password@');
  const mailer = createSmtpMailer({ url, from: 'journal@example.com', isTlsRequired: true });
  await expect(mailer.sendSignInCode(createEmail(), '12345678')).rejects.toMatchObject({ code: 'ETLS' });
  expect([onAuth.mock.calls, listener.messages]).toEqual([[], []]);
});
