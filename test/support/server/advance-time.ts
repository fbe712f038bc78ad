import type { TemporaryDatabase } from './temporary-database';

/**
 * Ages every code, limit window, session and token by a PostgreSQL `interval`, as if that time had passed.
 * Advance by '1 minute' before a second device asks for a code for the same address.
 */
export async function advanceTime(database: TemporaryDatabase, interval: string) {
  // The main statement runs first. A sign-out in flight also locks its session before its tokens, so neither deadlocks.
  await database.query(
    `WITH aged_codes AS (
       UPDATE sign_in_codes SET expires_at = expires_at - $1::interval,
         send_times = ARRAY(SELECT unnest(send_times) - $1::interval),
         try_times = ARRAY(SELECT unnest(try_times) - $1::interval)
     ), aged_tokens AS (
       UPDATE token_pairs SET issued_at = issued_at - $1::interval
     )
     UPDATE sessions SET started_at = started_at - $1::interval, refreshed_at = refreshed_at - $1::interval`,
    [interval],
  );
}
