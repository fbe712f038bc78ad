import { randomUUID } from 'node:crypto';
import type { Pool, PoolClient } from 'pg';
import { recordIdSchema } from '../../src/domain/records/record';
import { planPush, type PushPlan } from '../../src/domain/sync/plan-push';
import { TABLE_NAMES, type PushReply } from '../../src/domain/sync/protocol';
import type { WireRow } from '../../src/domain/sync/wire-row';
import { runTransaction } from '../database/pool';
import { assertAccountCanSync, IS_MARK_KNOWN_COLUMN, type SyncScope } from './sync-scope';

/** A device that missed more pushes than this gets 409 and syncs from the start, which loses nothing. */
const MAX_MARKS_PER_ACCOUNT = 10_000;

interface Push extends SyncScope {
  rows: WireRow[];
  since?: number;
}

interface LockedAccount {
  rev: number;
  storedBytes: number;
  mark: string | null;
  isMarkKnown: boolean;
}

/** Serialises an account's pushes, so that revisions commit in order and no pull can skip one. */
async function lockAccount(client: PoolClient, { userId, mark }: SyncScope): Promise<LockedAccount> {
  const { rows } = await client.query<LockedAccount>(
    `SELECT rev, stored_bytes AS "storedBytes", mark, ${IS_MARK_KNOWN_COLUMN}
     FROM users WHERE id = $1 FOR NO KEY UPDATE`,
    [userId, mark],
  );
  const [account] = rows;
  assertAccountCanSync(account);
  return account;
}

async function readStoredRows(client: PoolClient, push: Push): Promise<Map<string, string>> {
  // An id with a NUL would fail the whole statement.
  const ids = push.rows.map((row) => row.id).filter((id) => recordIdSchema.safeParse(id).success);
  const { rows } = await client.query<[string, string]>({
    // LIMIT forces one index look-up per id. With `id = ANY`, the planner scans all of the account's rows.
    text: `SELECT id, row_json FROM unnest($2::text[]) AS pushed_id, LATERAL (
             SELECT id, row_json FROM ${TABLE_NAMES[push.collection]} WHERE user_id = $1 AND id = pushed_id LIMIT 1
           ) AS stored`,
    values: [push.userId, ids],
    rowMode: 'array',
  });
  return new Map(rows);
}

/** Whether the device has pulled every row that the collection held before this push. */
async function isDeviceUpToDate(client: PoolClient, { userId, collection, since }: Push): Promise<boolean> {
  if (since === undefined) return false;
  const { rows } = await client.query<{ isUpToDate: boolean }>(
    `SELECT coalesce(max(rev), 0) <= $2 AS "isUpToDate" FROM ${TABLE_NAMES[collection]} WHERE user_id = $1 AND rev > 0`,
    [userId, since],
  );
  return rows[0]?.isUpToDate === true;
}

async function writeRows(
  client: PoolClient,
  scope: SyncScope,
  plan: PushPlan,
  lastRev: number,
): Promise<void> {
  // Serialised JSON holds no line break. Joining on one avoids escaping every quote for an array literal.
  const joinedRows = [...plan.jsonById.values()].join('\n');
  await client.query(
    `INSERT INTO ${TABLE_NAMES[scope.collection]} (user_id, rev, id, row_json)
     SELECT $1, $2 + row_number, id, row_json
     FROM unnest($3::text[], string_to_array($4, chr(10))) WITH ORDINALITY AS pushed (id, row_json, row_number)
     ON CONFLICT (user_id, id) DO UPDATE SET rev = excluded.rev, row_json = excluded.row_json`,
    [scope.userId, lastRev, [...plan.jsonById.keys()], joinedRows],
  );
}

/** Updates the account's counters and returns its new mark. */
async function recordPush(client: PoolClient, userId: string, plan: PushPlan): Promise<string> {
  const mark = randomUUID();
  await client.query(
    `WITH account AS (
       UPDATE users SET mark = $2, rev = rev + $3, stored_bytes = stored_bytes + $4, push_count = push_count + 1
       WHERE id = $1 RETURNING push_count
     ), deleted_mark AS (
       DELETE FROM sync_marks
       WHERE user_id = $1 AND push_number = (SELECT push_count - ${MAX_MARKS_PER_ACCOUNT} FROM account)
     )
     INSERT INTO sync_marks (user_id, push_number, mark) SELECT $1, push_count, $2 FROM account`,
    [userId, mark, plan.jsonById.size, plan.addedBytes],
  );
  return mark;
}

export function pushRows(pool: Pool, push: Push, accountStorageBytes: number): Promise<PushReply> {
  return runTransaction(pool, async (client) => {
    const account = await lockAccount(client, push);
    const plan = planPush({
      collection: push.collection,
      rows: push.rows,
      storedJsonById: await readStoredRows(client, push),
      freeBytes: accountStorageBytes - account.storedBytes,
      countBytes: (text) => Buffer.byteLength(text),
    });
    if (plan.jsonById.size === 0) return { refusals: plan.refusals, mark: account.mark };
    const canSkipPull = !plan.hasAlteredRows && (await isDeviceUpToDate(client, push));
    await writeRows(client, push, plan, account.rev);
    return {
      refusals: plan.refusals,
      mark: await recordPush(client, push.userId, plan),
      checkpoint: canSkipPull ? account.rev + plan.jsonById.size : undefined,
    };
  });
}
