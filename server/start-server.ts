import { clearInterval, setInterval } from 'node:timers';
import { buildApp } from './app';
import { deleteExpiredSessions } from './auth/sessions';
import { deleteExpiredCodes } from './auth/sign-in-codes';
import { migrateDatabase } from './database/migrate';
import { createPool } from './database/pool';
import { createLoggers } from './log';
import type { Dependencies } from './http/api';
import type { Mailer } from './mail/mailer';
import type { ServerSettings } from './settings';

const CLEANUP_INTERVAL_MS = 3_600_000;

interface ServerOptions {
  settings: ServerSettings;
  mailer: Mailer;
  migrationsDirectory: string;
  writeLogLine: (line: string) => void;
}

export interface RunningServer {
  url: string;
  /** Stops listening, finishes the requests in progress and closes the pool. */
  stop(): Promise<void>;
}

async function deleteExpiredRows({ pool, logError }: Dependencies): Promise<void> {
  try {
    await deleteExpiredCodes(pool);
    await deleteExpiredSessions(pool);
  } catch (error) {
    logError('cleanup', error);
  }
}

export async function startServer(options: ServerOptions): Promise<RunningServer> {
  const { settings, mailer } = options;
  await migrateDatabase(settings.databaseUrl, options.migrationsDirectory);
  const loggers = createLoggers(options.writeLogLine);
  const pool = createPool(settings.databaseUrl, loggers.logError);
  const dependencies = { settings, mailer, pool, ...loggers };
  const app = await buildApp(dependencies);

  await deleteExpiredRows(dependencies);
  const cleanupTimer = setInterval(() => void deleteExpiredRows(dependencies), CLEANUP_INTERVAL_MS);
  app.addHook('onClose', async () => {
    clearInterval(cleanupTimer);
    await pool.end();
  });

  try {
    return { url: await app.listen({ host: settings.host, port: settings.port }), stop: () => app.close() };
  } catch (error) {
    await app.close();
    throw error;
  }
}
