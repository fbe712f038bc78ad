import { randomBytes } from 'node:crypto';
import { fileURLToPath, URL } from 'node:url';
import { describeStartError } from '../server/log';
import { reportStartFailure, stopOnSignal } from '../server/run-process';
import { readServerSettings, type Environment } from '../server/settings';
import { startServer } from '../server/start-server';
import { prepareDevDatabase } from './server/dev-database';
import { terminalMailer } from './server/terminal-mailer';

const LOCALHOST_ORIGIN = /^http:\/\/(localhost|127\.0\.0\.1)(:\d+)?$/;
const SECRET_BYTES = 32;

function reportSyncOff(error: unknown): void {
  console.log(
    `Sync is off. To turn it on, start PostgreSQL or set DATABASE_URL. (${describeStartError(error)})`,
  );
}

/** Does not read .env, which may name a production database. */
async function main(environment: Environment): Promise<void> {
  const databaseUrl = await prepareDevDatabase(environment.DATABASE_URL).catch(reportSyncOff);
  if (!databaseUrl) return;
  const settings = readServerSettings({
    DATABASE_URL: databaseUrl,
    AUTH_SECRET: randomBytes(SECRET_BYTES).toString('hex'),
    PORT: environment.DEV_SERVER_PORT,
  });
  const server = await startServer({
    settings: { ...settings, corsOrigins: [LOCALHOST_ORIGIN] },
    mailer: terminalMailer,
    migrationsDirectory: fileURLToPath(new URL('../server/migrations', import.meta.url)),
    writeLogLine: console.error,
  });
  stopOnSignal(server);
  console.log(`Listening on ${server.url} for sync. Sign-in codes are printed here.`);
}

main(process.env).catch(reportStartFailure);
