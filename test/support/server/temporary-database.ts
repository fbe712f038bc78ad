import { randomBytes } from 'node:crypto';
import { connectClient } from '../../../server/database/connect-client';

export const DEFAULT_DATABASE_URL = 'postgres://postgres@127.0.0.1:5432/postgres';
const ADMIN_URL = process.env.DATABASE_URL || DEFAULT_DATABASE_URL;

export type TemporaryDatabase = Awaited<ReturnType<typeof createTemporaryDatabase>>;

async function runQuery(url: string, statement: string, values?: unknown[]) {
  const client = await connectClient(url);
  try {
    return (await client.query(statement, values)).rows;
  } finally {
    await client.end();
  }
}

/** Creates an empty database, or a copy of `template`, whose connections it drops. A copy serves as a backup. */
export async function createTemporaryDatabase(template?: {
  name: string;
  dropConnections(): Promise<number>;
}) {
  const name = `pipe_journal_test_${randomBytes(8).toString('hex')}`;
  await template?.dropConnections();
  await runQuery(ADMIN_URL, `CREATE DATABASE ${name} TEMPLATE ${template?.name ?? 'template0'}`);
  const url = Object.assign(new URL(ADMIN_URL), { pathname: name }).href;
  return {
    name,
    url,
    query: (statement: string, values?: unknown[]) => runQuery(url, statement, values),
    /** Terminates the connections to this database alone, and returns their count. */
    async dropConnections() {
      const statement =
        'SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = $1 AND usename = current_user';
      return (await runQuery(ADMIN_URL, statement, [name])).length;
    },
    async setConnectionsAllowed(isAllowed: boolean) {
      await runQuery(ADMIN_URL, `ALTER DATABASE ${name} ALLOW_CONNECTIONS ${isAllowed}`);
    },
    async drop() {
      await runQuery(ADMIN_URL, `DROP DATABASE ${name} WITH (FORCE)`);
    },
  };
}
