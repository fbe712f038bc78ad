import * as z from 'zod';
import { MAX_INTENSITY, NOTES_BY_ID, type Flavors } from '../flavors/flavor-wheels';
import { recordIdSchema } from '../records/record';

/** A blend with fewer shared pages reveals no intensities. */
export const MIN_COMMUNITY_PAGE_COUNT = 5;

const flavorListSchema = z
  .array(
    z.strictObject({ noteId: z.enum([...NOTES_BY_ID.keys()]), intensity: z.int().min(0).max(MAX_INTENSITY) }),
  )
  .max(NOTES_BY_ID.size)
  .refine((flavors) => flavors.some(({ intensity }) => intensity > 0), 'Expected an intensity above 0')
  .refine(
    (flavors) => new Set(flavors.map(({ noteId }) => noteId)).size === flavors.length,
    'Expected each noteId at most once',
  );

export const communityWheelSchema = z.strictObject({
  /** Random and used for retries alone. Never the id of a page. Version 4, since other versions hold a time. */
  id: z.uuidv4(),
  blendId: recordIdSchema,
  flavors: flavorListSchema,
});
export type CommunityWheel = z.infer<typeof communityWheelSchema>;

const meansByIdSchema = z.record(z.string(), z.number());

export const communityChartSchema = z.object({
  pageCount: z.int().nonnegative(),
  /** Means from 0 to 3 over all of the blend's pages; a missing key is 0. Null while there are too few pages. */
  means: z.object({ byNote: meansByIdSchema, byFamily: meansByIdSchema }).nullable(),
});
export type CommunityChart = z.infer<typeof communityChartSchema>;

/** The wheel to share for a page's `flavors`, or null when no known note is scored. */
export function createCommunityWheel(id: string, blendId: string, flavors: Flavors): CommunityWheel | null {
  const scoredFlavors = [...NOTES_BY_ID.keys()]
    .map((noteId) => ({ noteId, intensity: flavors[noteId] ?? 0 }))
    .filter(({ intensity }) => intensity > 0);
  return scoredFlavors.length > 0 ? { id, blendId, flavors: scoredFlavors } : null;
}

/** What `wheel` adds to its blend's sums, by note id and by family id. A family counts its strongest note. */
export function getWheelIntensities(wheel: CommunityWheel): Map<string, number> {
  const intensities = new Map<string, number>();
  for (const { noteId, intensity } of wheel.flavors) {
    const family = NOTES_BY_ID.get(noteId)?.family;
    if (family === undefined || intensity === 0) continue;
    intensities.set(noteId, intensity);
    intensities.set(family, Math.max(intensity, intensities.get(family) ?? 0));
  }
  return intensities;
}

/** `intensitySums` holds the sums of `getWheelIntensities` over the blend's `pageCount` wheels. */
export function createCommunityChart(
  pageCount: number,
  intensitySums: Record<string, number>,
): CommunityChart {
  if (pageCount < MIN_COMMUNITY_PAGE_COUNT) return { pageCount, means: null };
  const means: CommunityChart['means'] = { byNote: {}, byFamily: {} };
  for (const [flavorId, sum] of Object.entries(intensitySums)) {
    const meansById = NOTES_BY_ID.has(flavorId) ? means.byNote : means.byFamily;
    meansById[flavorId] = sum / pageCount;
  }
  return { pageCount, means };
}
