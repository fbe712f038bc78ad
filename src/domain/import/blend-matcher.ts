import type { Blend, BlendName } from '../catalog/blend-facts';
import { formatBlendName } from '../catalog/blend-name';
import { listCatalogBlends } from '../catalog/catalog';
import { type BlendMatch, type BlendMatchResult, createBlendSearch } from '../catalog/search/blend-search';
import { listHouseNameTerms } from '../catalog/search/house-names';
import { foldText } from '../text/fold-text';
import { splitBlendCell } from './cells/split-blend-cell';

export interface BlendMatcher {
  /** The journal's search, with each result cached. */
  matchBlend: (blendName: BlendName) => BlendMatchResult;
  /** Finds the blend that has or had this very name, which is far quicker than a search. */
  findExactBlend: (blendName: BlendName) => BlendMatch | undefined;
}

let catalogMatches: Map<string, BlendMatch> | undefined;
let houseTerms: Set<string> | undefined;

export function isCatalogHouse(text: string): boolean {
  houseTerms ??= new Set(
    [...new Set(listCatalogBlends().map(({ house }) => house))].flatMap(listHouseNameTerms),
  );
  return houseTerms.has(foldText(text).replaceAll(' ', ''));
}

/** Whether `cell` certainly names a blend, whatever count or size it also holds. */
export function isKnownBlend(cell: string, matchBlend: BlendMatcher['matchBlend']): boolean {
  return matchBlend({ house: '', name: splitBlendCell(cell).name }).kind === 'certain';
}

export function getMatchName({ blend, formerName }: BlendMatch): BlendName {
  return formerName ?? blend;
}

/** A name without letters or digits is its own key. */
export function getBlendKey(blendName: BlendName): string {
  return foldText(formatBlendName(blendName)) || blendName.name;
}

function indexMatches(matches: BlendMatch[]): Map<string, BlendMatch> {
  return new Map(matches.map((match) => [getBlendKey(getMatchName(match)), match]));
}

export function createBlendMatcher(customBlends: Blend[]): BlendMatcher {
  const search = createBlendSearch(customBlends);
  const resultsByName = new Map<string, BlendMatchResult>();
  const customMatches = indexMatches(customBlends.map((blend) => ({ blend, formerName: null })));
  return {
    matchBlend(blendName) {
      const key = `${blendName.house}\n${blendName.name}`;
      const result = resultsByName.get(key) ?? search.matchBlend(blendName);
      resultsByName.set(key, result);
      return result;
    },
    findExactBlend(blendName) {
      catalogMatches ??= indexMatches(
        listCatalogBlends().flatMap((blend) =>
          [...blend.formerNames, null].map((formerName) => ({ blend, formerName })),
        ),
      );
      const key = getBlendKey(blendName);
      return catalogMatches.get(key) ?? customMatches.get(key);
    },
  };
}
