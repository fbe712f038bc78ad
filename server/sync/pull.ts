import type { Pool } from 'pg';
import { PULL_BATCH_BYTES } from '../../src/domain/sync/limits';
import { TABLE_NAMES } from '../../src/domain/sync/protocol';
import { assertAccountCanSync, IS_MARK_KNOWN_COLUMN, type SyncScope } from './sync-scope';

interface PullRange extends SyncScope {
  since: number;
  limit: number;
}

interface BatchRow {
  isMarkKnown: boolean;
  mark: string | null;
  joinedRows: string;
  checkpoint: number;
  hasMore: boolean;
}

/**
 * One statement and so one snapshot: the mark is never older than the rows that come with it. The recursion follows
 * the index and stops at either limit. With a plain LIMIT, the planner sorts all of the account's remaining rows.
 */
function buildPullStatement(table: string): string {
  const selectRowAfter = (rev: string): string => `
    SELECT rev, row_json, octet_length(row_json) AS row_bytes FROM ${table}
    WHERE user_id = $1 AND rev > ${rev} AND rev > 0 ORDER BY rev LIMIT 1`;
  return `
    WITH RECURSIVE pulled (rev, row_json, byte_count, row_count) AS (
      SELECT *, 1 FROM (${selectRowAfter('$3')}) AS first_row
      UNION ALL
      SELECT next_row.rev, next_row.row_json, byte_count + row_bytes, row_count + 1
      FROM pulled, LATERAL (${selectRowAfter('pulled.rev')}) AS next_row
      WHERE row_count < $4 AND byte_count + row_bytes <= ${PULL_BATCH_BYTES}
    ), batch AS (
      SELECT coalesce(string_agg(row_json, ','), '') AS "joinedRows", coalesce(max(rev), $3) AS checkpoint FROM pulled
    )
    SELECT batch.*, users.mark, ${IS_MARK_KNOWN_COLUMN},
           checkpoint < (SELECT coalesce(max(rev), 0) FROM ${table} WHERE user_id = $1 AND rev > 0) AS "hasMore"
    FROM users, batch WHERE users.id = $1`;
}

/** Returns the reply as JSON text. Rows are stored as JSON text, so they are joined and never parsed. */
export async function pullRows(pool: Pool, range: PullRange): Promise<string> {
  const statement = buildPullStatement(TABLE_NAMES[range.collection]);
  const { rows } = await pool.query<BatchRow>(statement, [
    range.userId,
    range.mark,
    range.since,
    range.limit,
  ]);
  const [batch] = rows;
  assertAccountCanSync(batch);
  const { joinedRows, checkpoint, hasMore, mark } = batch;
  return `{"rows":[${joinedRows}],"checkpoint":${checkpoint},"hasMore":${hasMore},"mark":${JSON.stringify(mark)}}`;
}
