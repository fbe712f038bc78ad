import { onTestFinished, vi } from 'vitest';
import { connectClient } from '../../server/database/connect-client';
import { startServerProcess } from '../support/server/server-process';

export const WAIT_OPTIONS = { timeout: 30_000, interval: 10 };

/** A server process on `backend`'s database, for the running test alone. */
export async function startChildServer(backend) {
  const server = await startServerProcess(backend.environment);
  onTestFinished(async () => void (await server.stop('SIGKILL')));
  return { ...backend, ...server };
}

/** Calls `startPush` and blocks that push inside its transaction, after it has written its rows. */
export async function startBlockedPush(database, startPush) {
  const lockHolder = await connectClient(database.url);
  onTestFinished(() => lockHolder.end());
  await lockHolder.query('BEGIN; LOCK TABLE sync_marks IN SHARE MODE');
  const result = startPush();
  const blockedQuery = `SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'`;
  await vi.waitUntil(async () => (await database.query(blockedQuery)).length > 0, WAIT_OPTIONS);
  return { result, releaseLock: () => lockHolder.query('COMMIT') };
}
