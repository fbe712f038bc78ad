import type { BlendReference } from '../catalog/blend-facts';
import { getCellarState } from '../cellar/cellar-state';
import type { CellarItem, Page } from '../records/schemas';

const MAX_SUGGESTIONS_PER_REASON = 4;

export interface BlendSuggestion {
  reference: BlendReference;
  reason: 'Open tin' | 'Recent';
}

/** Equal for references that show as the same blend. A former name counts as a blend of its own. */
export function getReferenceKey({ blendId, formerName }: BlendReference): string {
  return formerName ? `${blendId}/${formerName.house}/${formerName.name}` : blendId;
}

/** What the blend picker offers before anything is typed. Both lists must be sorted newest first. */
export function listSuggestedBlends(
  pages: readonly Page[],
  cellarItems: readonly CellarItem[],
): BlendSuggestion[] {
  const suggestions = new Map<string, BlendSuggestion>();

  function addSuggestions(records: readonly BlendReference[], reason: BlendSuggestion['reason']): void {
    const maxCount = suggestions.size + MAX_SUGGESTIONS_PER_REASON;
    for (const { blendId, formerName } of records) {
      if (suggestions.size === maxCount) return;
      const reference = { blendId, formerName };
      const key = getReferenceKey(reference);
      if (!suggestions.has(key)) suggestions.set(key, { reference, reason });
    }
  }

  addSuggestions(pages, 'Recent');
  addSuggestions(
    cellarItems.filter((item) => getCellarState(item) === 'open'),
    'Open tin',
  );
  return [...suggestions.values()];
}
