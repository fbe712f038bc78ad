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

/** One statement and so one snapshot: the mark is never older than the rows that come with it. */
function buildPullStatement(table: string): string {
  return `
    WITH candidates AS (
      SELECT rev, row_json, row_number() OVER preceding_rows AS row_count,
             sum(octet_length(row_json)) OVER preceding_rows AS byte_count
      FROM ${table}
      WHERE user_id = $1 AND rev > $3 AND rev > 0
      WINDOW preceding_rows AS (ORDER BY rev ROWS UNBOUNDED PRECEDING)
      ORDER BY rev LIMIT $4
    ), batch AS (
      SELECT coalesce(string_agg(row_json, ','), '') AS "joinedRows", coalesce(max(rev), $3) AS checkpoint
      FROM candidates WHERE row_count = 1 OR byte_count <= ${PULL_BATCH_BYTES}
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
