import { getReferenceKey } from '../blends/suggested-blends';
import type { BlendReference } from '../catalog/blend-facts';
import { groupBy } from '../lists';
import type { Page } from '../records/schemas';

export interface RatedBlend {
  reference: BlendReference;
  meanRating: number;
  pageCount: number;
}

/** The blends of the rated `pages` by mean rating, then by page count. */
export function rankBlendsByRating(pages: readonly Page[]): RatedBlend[] {
  const pagesByBlend = groupBy(
    pages.filter((page) => page.rating !== null),
    getReferenceKey,
  );
  return Array.from(pagesByBlend.values(), (blendPages) => ({
    reference: blendPages[0],
    meanRating: blendPages.reduce((total, page) => total + (page.rating ?? 0), 0) / blendPages.length,
    pageCount: blendPages.length,
  })).sort((left, right) => right.meanRating - left.meanRating || right.pageCount - left.pageCount);
}
