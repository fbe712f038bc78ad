import type { Pool } from 'pg';
import {
  createCommunityChart,
  getWheelIntensities,
  type CommunityChart,
  type CommunityWheel,
} from '../../src/domain/community/protocol';

/** Stores `wheel` and adds it to its blend's totals in one statement. A repeated id changes nothing. */
export async function insertWheel(pool: Pool, wheel: CommunityWheel): Promise<void> {
  const intensities = Object.fromEntries(getWheelIntensities(wheel));
  await pool.query(
    `WITH inserted AS (
       INSERT INTO community_wheels (id, blend_id, flavors) VALUES ($1, $2, $3)
       ON CONFLICT (id) DO NOTHING RETURNING blend_id
     )
     INSERT INTO community_totals AS totals (blend_id, page_count, intensity_sums)
     SELECT blend_id, 1, $4 FROM inserted
     ON CONFLICT (blend_id) DO UPDATE
     SET page_count = totals.page_count + 1,
         intensity_sums = totals.intensity_sums || (
           SELECT jsonb_object_agg(key, value::bigint + coalesce((totals.intensity_sums -> key)::bigint, 0))
           FROM jsonb_each(excluded.intensity_sums)
         )`,
    [wheel.id, wheel.blendId, JSON.stringify(wheel.flavors), JSON.stringify(intensities)],
  );
}

export async function readChart(pool: Pool, blendId: string): Promise<CommunityChart> {
  const { rows } = await pool.query<{ pageCount: number; sums: Record<string, number> }>(
    'SELECT page_count AS "pageCount", intensity_sums AS sums FROM community_totals WHERE blend_id = $1',
    [blendId],
  );
  const { pageCount, sums } = rows[0] ?? { pageCount: 0, sums: {} };
  return createCommunityChart(pageCount, sums);
}
