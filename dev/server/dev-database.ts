import { connectClient } from '../../server/database/connect-client';

const LOCAL_SERVER_URL = 'postgres://postgres@127.0.0.1:5432';
const DATABASE_NAME = 'pipe_journal_dev';

/** Returns `configuredUrl`, or else the URL of a local database, created if missing. Rejects if it cannot connect. */
export async function prepareDevDatabase(configuredUrl: string | undefined): Promise<string> {
  const client = await connectClient(configuredUrl || `${LOCAL_SERVER_URL}/postgres`);
  try {
    if (configuredUrl) return configuredUrl;
    const { rowCount } = await client.query('SELECT FROM pg_database WHERE datname = $1', [DATABASE_NAME]);
    if (rowCount === 0) await client.query(`CREATE DATABASE ${DATABASE_NAME}`);
    return `${LOCAL_SERVER_URL}/${DATABASE_NAME}`;
  } finally {
    await client.end();
  }
}
