import { execSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { beforeAll, describe, expect, it, onTestFinished, vi } from 'vitest';
import { buildServerEnvironment, REPOSITORY_ROOT } from '../support/server/server-environment';
import { spawnServer, startServerProcess } from '../support/server/server-process';
import { createEmail, signInDevice } from '../support/server/signed-in-device';
import { startSmtpListener } from '../support/server/smtp-listener';
import { createTemporaryDatabase } from '../support/server/temporary-database';
import { callApi } from './helpers';
import { startTcpListener } from './tcp-listener';

async function createDatabase() {
  const database = await createTemporaryDatabase();
  onTestFinished(() => database.drop());
  return database;
}

async function startEntry(environment, options) {
  const server = await startServerProcess(environment, options);
  onTestFinished(async () => void (await server.stop()));
  return server;
}

describe('the built server', () => {
  // Not dist/server, which `npm test` rebuilds while these tests run.
  const outputDirectory = 'dist/entry-point-test';
  const entryPath = `${outputDirectory}/main.mjs`;

  beforeAll(() => {
    execSync(`npm run build:server -- --outdir=${outputDirectory}`, { cwd: REPOSITORY_ROOT });
    return () => rmSync(join(REPOSITORY_ROOT, outputDirectory), { recursive: true });
  });

  it('reads .env, migrates an empty database and signs a device in', async () => {
    const smtp = await startSmtpListener();
    onTestFinished(() => smtp.stop());
    const workingDirectory = mkdtempSync(join(tmpdir(), 'pipe-journal-'));
    onTestFinished(() => rmSync(workingDirectory, { recursive: true }));
    const settings = Object.entries(buildServerEnvironment(await createDatabase(), smtp));
    writeFileSync(
      join(workingDirectory, '.env'),
      settings.map(([name, value]) => `${name}="${value}"\n`).join(''),
    );

    const { url } = await startEntry({}, { entryPath, workingDirectory });

    expect(await (await signInDevice({ url, smtp })).pullAllRecords('pages')).toEqual([]);
  });

  it('names every missing setting and exits with 1', async () => {
    const { waitForExit, getOutput } = spawnServer({}, { entryPath });
    expect(await waitForExit()).toBe(1);
    expect(getOutput().match(/\w+(?= is not set)/g)).toEqual([
      'DATABASE_URL',
      'AUTH_SECRET',
      'SMTP_URL',
      'MAIL_FROM',
    ]);
  });
});

describe('the development server', () => {
  const entryPath = 'dev/server.ts';

  it('signs in a page on any localhost port with the printed code', async () => {
    const server = await startEntry(
      { DATABASE_URL: (await createDatabase()).url, DEV_SERVER_PORT: '0' },
      { entryPath },
    );
    const email = createEmail();
    const headers = { origin: 'http://localhost:19006' };

    await callApi(server, 'POST /auth/otp', { headers, body: { email } });
    const [, code] = await vi.waitUntil(() => server.getOutput().match(/: (\d{8})$/m), 10_000);
    const reply = await callApi(server, 'POST /auth/verify', { headers, body: { email, code } });

    expect([reply.status, reply.headers.get('access-control-allow-origin')]).toEqual([200, headers.origin]);
  });

  it('prints one line and exits with 0 when no PostgreSQL answers', async () => {
    const address = await startTcpListener((socket) => socket.resetAndDestroy());
    const { waitForExit, getOutput } = spawnServer(
      { DATABASE_URL: `postgres://journal@${address}/journal` },
      { entryPath },
    );
    expect(await waitForExit()).toBe(0);
    expect(getOutput()).toMatch(/^Sync is off\. .*DATABASE_URL.*\n$/);
  });
});
