import { runner as runMigrations } from 'node-pg-migrate';
import { connectClient } from './connect-client';

const ignoreMessage = (): void => undefined;

/** Applies pending migrations in one transaction. Servers that start together wait for one another. */
export async function migrateDatabase(databaseUrl: string, migrationsDirectory: string): Promise<void> {
  const client = await connectClient(databaseUrl);
  try {
    await runMigrations({
      dbClient: client,
      dir: migrationsDirectory,
      direction: 'up',
      migrationsTable: 'migrations',
      singleTransaction: true,
      advisoryLockMode: 'wait',
      // A failure is thrown, and the entry point reports it once.
      logger: { info: ignoreMessage, warn: ignoreMessage, error: ignoreMessage },
    });
  } finally {
    await client.end();
  }
}
