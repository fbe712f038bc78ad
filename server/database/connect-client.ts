import { Client } from 'pg';
import { describeStartError } from '../log';

export const CONNECT_TIMEOUT_MS = 5000;

/** A connection outside the pool and without its statement timeout, for work that precedes the first request. */
export async function connectClient(databaseUrl: string): Promise<Client> {
  const client = new Client({ connectionString: databaseUrl, connectionTimeoutMillis: CONNECT_TIMEOUT_MS });
  // A lost connection also rejects the next query, which reports it.
  client.on('error', () => undefined);
  try {
    await client.connect();
    return client;
  } catch (cause) {
    throw new Error(
      `Cannot connect to PostgreSQL at ${client.host}:${client.port}: ${describeStartError(cause)}`,
      { cause },
    );
  }
}
