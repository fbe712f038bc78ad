import type { Blend, BlendName } from '../blend-facts';
import { listCatalogBlends } from '../catalog';
import { matchBlendName, type BlendMatchResult } from './match-blend';
import { rankCandidates, toBlendMatch, type BlendMatch } from './rank-candidates';
import { buildSearchIndex, type SearchIndex } from './search-index';
import { parseQuery } from './term-matches';

export type { BlendMatch, BlendMatchResult };

export interface BlendSearch {
  /** Up to `limit` blends for text that may still be incomplete, best first; none for a blank `query`. */
  searchBlends: (query: string, limit: number) => BlendMatch[];
  /** Resolves a complete name from an imported file. `house` may be '', with everything in `name`. */
  matchBlend: (blendName: BlendName) => BlendMatchResult;
}

let catalogIndex: SearchIndex | undefined;

/** Searches the catalog and `customBlends`. Each index is built on first use, the catalog's only once. */
export function createBlendSearch(customBlends: readonly Blend[]): BlendSearch {
  let customIndex: SearchIndex | undefined;

  function getIndexes(): SearchIndex[] {
    catalogIndex ??= buildSearchIndex(listCatalogBlends());
    customIndex ??= buildSearchIndex(customBlends);
    return [catalogIndex, customIndex];
  }

  return {
    searchBlends: (query, limit) => {
      const indexes = getIndexes();
      return rankCandidates(parseQuery(query, indexes), indexes).slice(0, limit).map(toBlendMatch);
    },
    matchBlend: (blendName) => matchBlendName(blendName, getIndexes()),
  };
}
