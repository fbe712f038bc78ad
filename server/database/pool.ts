import { Pool, TypeOverrides, types, type PoolClient, type QueryResult, type QueryResultRow } from 'pg';
import type { ErrorLogger } from '../log';
import { CONNECT_TIMEOUT_MS } from './connect-client';

const STATEMENT_TIMEOUT_MS = 8000;
/** Client-side, for a connection that went silent and so cannot report its statement timeout. */
const QUERY_TIMEOUT_MS = STATEMENT_TIMEOUT_MS + 1000;

/** By default pg returns a bigint as a string and a date as local midnight. */
function createTypeParsers(): TypeOverrides {
  const parsers = new TypeOverrides();
  parsers.setTypeParser(types.builtins.INT8, Number);
  parsers.setTypeParser(types.builtins.DATE, String);
  return parsers;
}

export function createPool(databaseUrl: string, logError: ErrorLogger): Pool {
  const pool = new Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    statement_timeout: STATEMENT_TIMEOUT_MS,
    query_timeout: QUERY_TIMEOUT_MS,
    // Releases an account's lock if the server that holds it disappears.
    idle_in_transaction_session_timeout: STATEMENT_TIMEOUT_MS,
    types: createTypeParsers(),
  });
  // An `error` event without a listener ends the process. The pool's covers idle clients only, so each client
  // has its own, which does the logging.
  pool.on('connect', (client) => client.on('error', (error) => logError('database connection', error)));
  pool.on('error', () => undefined);
  return pool;
}

export async function runTransaction<T>(pool: Pool, run: (client: PoolClient) => Promise<T>): Promise<T> {
  const client = await pool.connect();
  let isBroken = false;
  try {
    await client.query('BEGIN');
    const result = await run(client);
    await client.query('COMMIT');
    return result;
  } catch (error) {
    await client.query('ROLLBACK').catch(() => {
      isBroken = true;
    });
    throw error;
  } finally {
    client.release(isBroken);
  }
}

/** For a statement that always returns a row. */
export function getOnlyRow<Row extends QueryResultRow>({ rows: [row], command }: QueryResult<Row>): Row {
  if (!row) throw new Error(`Expected one row from ${command}, got none.`);
  return row;
}
