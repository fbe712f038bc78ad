import { useEffect, useMemo } from 'react';
import { useBlendLookup } from '../../data/hooks/use-blend-lookup';
import { useRecords } from '../../data/hooks/use-records';
import { listSuggestedBlends } from '../../domain/blends/suggested-blends';
import type { Blend, BlendReference } from '../../domain/catalog/blend-facts';
import { isCatalogBlend } from '../../domain/catalog/catalog';
import { createBlendSearch } from '../../domain/catalog/search/blend-search';

const MAX_RESULT_COUNT = 8;
const INDEX_BUILD_DELAY_MS = 100;

export interface BlendChoice {
  reference: BlendReference;
  blend: Blend;
  /** Why the blend is offered before anything is typed. */
  reason?: string;
}

/** Search results for `query`; when it is empty, recent blends and open tins. */
export function useBlendChoices(query: string): BlendChoice[] {
  const { findBlend } = useBlendLookup();
  const customBlends = useRecords('customBlends').active;
  const pages = useRecords('pages').active;
  const cellarItems = useRecords('cellarItems').active;
  const search = useMemo(() => createBlendSearch(customBlends), [customBlends]);

  // Builds the index while the keyboard opens, instead of on the first keystroke.
  useEffect(() => {
    const timeout = setTimeout(() => search.searchBlends('', 1), INDEX_BUILD_DELAY_MS);
    return () => clearTimeout(timeout);
  }, [search]);

  if (query.trim() !== '') {
    return search
      .searchBlends(query, MAX_RESULT_COUNT)
      .map(({ blend, formerName }) => ({ blend, reference: { blendId: blend.id, formerName } }));
  }
  return listSuggestedBlends(pages, cellarItems).flatMap((suggestion) => {
    const blend = findBlend(suggestion.reference.blendId);
    const isAvailable = blend && (isCatalogBlend(blend) || customBlends.some(({ id }) => id === blend.id));
    return isAvailable ? { ...suggestion, blend } : [];
  });
}
