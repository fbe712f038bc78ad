import type { BlendLookup } from '../blends/blend-lookup';
import { getBlendProfile } from '../blends/blend-profile';
import { estimateAromaProfile } from '../catalog/aroma-profile';
import type { Blend } from '../catalog/blend-facts';
import type { CatalogBlend } from '../catalog/catalog';
import { FAMILIES, type FlavorFamily } from '../flavors/flavor-wheels';
import { groupBy } from '../lists';
import { memoizeByIdentity } from '../memoize';
import type { Page } from '../records/schemas';
import { computeCosineSimilarity } from './cosine-similarity';
import { compareByRating } from './page-order';
import { listTopFamilies, type Palate } from './palate';

const MAX_RECOMMENDATION_COUNT = 10;
const MAX_SHARED_FAMILY_COUNT = 3;
const MIN_ENJOYED_RATING = 4;

interface EnjoyedBlend {
  /** The blend's highest-rated page. */
  page: Page;
  /** Empty for a blend with neither leaves nor recorded aromas. */
  profile: readonly number[];
}

/** The inputs that depend on the journal alone, and so serve every filter. */
interface RecommendationBasis {
  palateVector: number[];
  journaledBlendIds: ReadonlySet<string>;
  enjoyedBlends: EnjoyedBlend[];
}

interface ScoredBlend {
  blend: CatalogBlend;
  /** The cosine similarity between the blend's profile and the palate. */
  score: number;
}

export interface Recommendation extends ScoredBlend {
  /** The page that "Because you enjoyed" refers to. */
  enjoyedPage: Page;
  sharedFamilies: FlavorFamily[];
}

export type NoRecommendationReason =
  'noEnjoyedBlend' | 'noAromaScore' | 'noEnjoyedProfile' | 'noCandidates' | 'allJournaled' | 'noSimilarBlend';

const getEstimatedProfile = memoizeByIdentity(
  (blend: Blend): readonly number[] => estimateAromaProfile(blend) ?? [],
);

function getJournaledProfile(blend: Blend | undefined, blendPages: Page[]): readonly number[] {
  if (blend?.leaf.length) return getEstimatedProfile(blend);
  return getBlendProfile(blend, blendPages)?.weights ?? [];
}

export function buildRecommendationBasis(
  palate: Palate,
  pages: readonly Page[],
  findBlend: BlendLookup['findBlend'],
): RecommendationBasis {
  const pagesByBlendId = groupBy(pages, (page) => page.blendId);
  const enjoyedBlends: EnjoyedBlend[] = [];
  for (const blendPages of pagesByBlendId.values()) {
    const page = blendPages.reduce((best, other) => (compareByRating(other, best) < 0 ? other : best));
    if ((page.rating ?? 0) < MIN_ENJOYED_RATING) continue;
    enjoyedBlends.push({ page, profile: getJournaledProfile(findBlend(page.blendId), blendPages) });
  }
  return {
    palateVector: palate.scores.aroma.map(({ score }) => score),
    journaledBlendIds: new Set(pagesByBlendId.keys()),
    enjoyedBlends,
  };
}

function compareScoredBlends(left: ScoredBlend, right: ScoredBlend): number {
  return (
    right.score - left.score ||
    Number(right.blend.isInProduction) - Number(left.blend.isInProduction) ||
    left.blend.rank - right.blend.rank
  );
}

/** Null if none of `enjoyedBlends` has an aroma family in common with `profile`. */
function findMostSimilarBlend(
  profile: readonly number[],
  enjoyedBlends: EnjoyedBlend[],
): EnjoyedBlend | null {
  let best: EnjoyedBlend | null = null;
  let bestSimilarity = 0;
  for (const enjoyed of enjoyedBlends) {
    const similarity = computeCosineSimilarity(profile, enjoyed.profile);
    if (similarity < bestSimilarity) continue;
    if (similarity > bestSimilarity || (best && compareByRating(enjoyed.page, best.page) < 0)) {
      best = enjoyed;
      bestSimilarity = similarity;
    }
  }
  return best;
}

function listSharedFamilies(left: readonly number[], right: readonly number[]): FlavorFamily[] {
  const overlaps = FAMILIES.aroma.map((family, index) => ({
    family,
    score: Math.min(left[index] ?? 0, right[index] ?? 0),
  }));
  return listTopFamilies(overlaps, MAX_SHARED_FAMILY_COUNT);
}

/** The `candidates` closest to the palate, without those that are journaled or that no enjoyed blend explains. */
export function recommendBlends(
  basis: RecommendationBasis,
  candidates: readonly CatalogBlend[],
): Recommendation[] {
  const scoredBlends = candidates
    .filter((blend) => !basis.journaledBlendIds.has(blend.id))
    .map((blend) => ({
      blend,
      score: computeCosineSimilarity(getEstimatedProfile(blend), basis.palateVector),
    }))
    .filter(({ score }) => score > 0)
    .sort(compareScoredBlends);

  const recommendations: Recommendation[] = [];
  for (const { blend, score } of scoredBlends) {
    const profile = getEstimatedProfile(blend);
    const enjoyed = findMostSimilarBlend(profile, basis.enjoyedBlends);
    if (!enjoyed) continue;
    const sharedFamilies = listSharedFamilies(profile, enjoyed.profile);
    recommendations.push({ blend, score, enjoyedPage: enjoyed.page, sharedFamilies });
    if (recommendations.length === MAX_RECOMMENDATION_COUNT) break;
  }
  return recommendations;
}

/** Why `recommendBlends` returned nothing for the same arguments. */
export function getNoRecommendationReason(
  { enjoyedBlends, palateVector, journaledBlendIds }: RecommendationBasis,
  candidates: readonly CatalogBlend[],
): NoRecommendationReason {
  if (enjoyedBlends.length === 0) return 'noEnjoyedBlend';
  if (palateVector.every((score) => score === 0)) return 'noAromaScore';
  if (enjoyedBlends.every(({ profile }) => profile.length === 0)) return 'noEnjoyedProfile';
  if (candidates.length === 0) return 'noCandidates';
  return candidates.every(({ id }) => journaledBlendIds.has(id)) ? 'allJournaled' : 'noSimilarBlend';
}
