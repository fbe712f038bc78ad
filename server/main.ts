// First, so that every schema is compiled: validating rows is the largest cost of a push.
import 'zod/compile';
import { existsSync } from 'node:fs';
import { fileURLToPath, URL } from 'node:url';
import { createSmtpMailer } from './mail/smtp-mailer';
import { reportStartFailure, stopOnSignal } from './run-process';
import { readProductionSettings } from './settings';
import { startServer } from './start-server';

async function main(): Promise<void> {
  if (existsSync('.env')) process.loadEnvFile('.env');
  const settings = readProductionSettings(process.env);
  const server = await startServer({
    settings: settings.server,
    mailer: createSmtpMailer(settings.smtp),
    migrationsDirectory: fileURLToPath(new URL('migrations', import.meta.url)),
    writeLogLine: console.error,
  });
  stopOnSignal(server);
  console.log(`Listening on ${server.url}`);
}

main().catch(reportStartFailure);
