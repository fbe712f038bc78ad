import { createHash, randomBytes } from 'node:crypto';
import type { Pool, PoolClient } from 'pg';
import type { Credentials, Session } from '../../src/domain/account/protocol';
import { getOnlyRow, runTransaction } from '../database/pool';

const TOKEN_BYTES = 32;
const ACCESS_TOKEN_LIFETIME = `interval '1 hour'`;
const SESSION_IDLE_TIMEOUT = `interval '90 days'`;
const SESSION_LIFETIME = `interval '365 days'`;
/** Lost replies and parallel tabs each leave a successor of the same token. Older ones than these are deleted. */
const MAX_PAIRS_PER_GENERATION = 16;

const IS_SESSION_ACTIVE = `
  (sessions.refreshed_at > now() - ${SESSION_IDLE_TIMEOUT} AND sessions.started_at > now() - ${SESSION_LIFETIME})`;

interface SessionRow extends Session {
  sessionId: string;
}

function hashToken(token: string): Buffer {
  return createHash('sha256').update(token).digest();
}

async function issueCredentials(
  client: PoolClient,
  session: SessionRow,
  generation: number,
): Promise<Credentials> {
  const accessToken = randomBytes(TOKEN_BYTES).toString('base64url');
  const refreshToken = randomBytes(TOKEN_BYTES).toString('base64url');
  await client.query(
    'INSERT INTO token_pairs (access_hash, refresh_hash, session_id, generation) VALUES ($1, $2, $3, $4)',
    [hashToken(accessToken), hashToken(refreshToken), session.sessionId, generation],
  );
  return { userId: session.userId, email: session.email, accessToken, refreshToken };
}

/** Creates the account too, if `email` has none. */
export function createSession(pool: Pool, email: string): Promise<Credentials> {
  return runTransaction(pool, async (client) => {
    const result = await client.query<SessionRow>(
      `WITH account AS (
         INSERT INTO users (email) VALUES ($1) ON CONFLICT (email) DO UPDATE SET email = excluded.email RETURNING id
       )
       INSERT INTO sessions (user_id) SELECT id FROM account
       RETURNING id AS "sessionId", user_id AS "userId", $1 AS email`,
      [email],
    );
    return issueCredentials(client, getOnlyRow(result), 0);
  });
}

/** Returns the token's session. Using a token proves that the device received it, so its predecessors go. */
export async function authenticateAccessToken(pool: Pool, accessToken: string): Promise<Session | undefined> {
  const { rows } = await pool.query<Session>(
    `WITH token AS (
       SELECT session_id, generation, user_id FROM token_pairs JOIN sessions ON sessions.id = session_id
       WHERE access_hash = $1 AND issued_at > now() - ${ACCESS_TOKEN_LIFETIME} AND ${IS_SESSION_ACTIVE}
     ), deleted_predecessors AS (
       DELETE FROM token_pairs USING token
       WHERE token_pairs.session_id = token.session_id AND token_pairs.generation < token.generation
     )
     SELECT users.id AS "userId", email FROM token JOIN users ON users.id = user_id`,
    [hashToken(accessToken)],
  );
  return rows[0];
}

/** `refreshToken` stays valid until a successor is first used, so that a lost reply signs no one out. */
export function refreshSession(pool: Pool, refreshToken: string): Promise<Credentials | undefined> {
  return runTransaction(pool, async (client) => {
    const { rows } = await client.query<SessionRow & { generation: number }>(
      `UPDATE sessions SET refreshed_at = now() FROM token_pairs, users
       WHERE refresh_hash = $1 AND sessions.id = session_id AND users.id = user_id AND ${IS_SESSION_ACTIVE}
       RETURNING session_id AS "sessionId", user_id AS "userId", email, generation`,
      [hashToken(refreshToken)],
    );
    const [session] = rows;
    if (!session) return undefined;
    await client.query(
      `DELETE FROM token_pairs
       WHERE session_id = $1 AND (generation < $2 OR access_hash IN (
         SELECT access_hash FROM token_pairs WHERE session_id = $1 AND generation > $2
         ORDER BY issued_at DESC OFFSET $3
       ))`,
      [session.sessionId, session.generation, MAX_PAIRS_PER_GENERATION - 1],
    );
    return issueCredentials(client, session, session.generation + 1);
  });
}

/** Accepts an expired `accessToken`, so that signing out needs no refresh. */
export async function deleteSession(pool: Pool, accessToken: string): Promise<void> {
  await pool.query(
    'DELETE FROM sessions WHERE id = (SELECT session_id FROM token_pairs WHERE access_hash = $1)',
    [hashToken(accessToken)],
  );
}

export async function deleteExpiredSessions(pool: Pool): Promise<void> {
  await pool.query(`DELETE FROM sessions WHERE NOT ${IS_SESSION_ACTIVE}`);
}
