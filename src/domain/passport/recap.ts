import type { BlendLookup } from '../blends/blend-lookup';
import type { BlendName } from '../catalog/blend-facts';
import { rankBlendsByRating } from '../journal/best-blends';
import { compareByRating } from '../palate/page-order';
import { computePalate, type FamilyScore } from '../palate/palate';
import type { Page } from '../records/schemas';
import { tallyPages } from './tally';

const MAX_HIGHEST_RATED_COUNT = 2;

export interface Recap {
  counts: { leaves: number; houses: number; origins: number };
  /** Highest rating first. */
  rankedPages: Page[];
  aromaScores: FamilyScore[];
  highestRatedBlends: BlendName[];
}

/** `pages` are those of one volume, newest first. */
export function buildRecap(pages: readonly Page[], getBlendName: BlendLookup['getBlendName']): Recap {
  const { leaves, houses } = tallyPages(pages, getBlendName);
  const countries = new Set(pages.flatMap(({ country }) => country ?? []));
  return {
    counts: { leaves: leaves.length, houses: houses.length, origins: countries.size },
    rankedPages: [...pages].sort(compareByRating),
    aromaScores: computePalate(pages).scores.aroma,
    highestRatedBlends: rankBlendsByRating(pages)
      .slice(0, MAX_HIGHEST_RATED_COUNT)
      .map(({ reference }) => getBlendName(reference)),
  };
}
