import { join } from 'node:path';
import { createSmtpMailer } from '../../../server/mail/smtp-mailer';
import { readProductionSettings } from '../../../server/settings';
import { startServer } from '../../../server/start-server';
import { buildServerEnvironment, REPOSITORY_ROOT, type Environment } from './server-environment';
import { startSmtpListener } from './smtp-listener';
import { createTemporaryDatabase } from './temporary-database';

/** The production server, with its real mailer, in the calling process. */
export async function startInProcessServer(environment: Environment) {
  const settings = readProductionSettings(environment);
  const logLines: string[] = [];
  const server = await startServer({
    settings: settings.server,
    mailer: createSmtpMailer(settings.smtp),
    migrationsDirectory: join(REPOSITORY_ROOT, 'server/migrations'),
    writeLogLine: (line) => logLines.push(line),
  });
  return { ...server, logLines };
}

/** An in-process server with a database and an SMTP listener of its own. `stop` removes all three. */
export async function startTestBackend(overrides: Environment = {}) {
  const [database, smtp] = await Promise.all([createTemporaryDatabase(), startSmtpListener()]);
  const environment = buildServerEnvironment(database, smtp, overrides);
  const server = await startInProcessServer(environment);
  return {
    ...server,
    database,
    smtp,
    environment,
    async stop() {
      await server.stop();
      await Promise.all([database.drop(), smtp.stop()]);
    },
  };
}
