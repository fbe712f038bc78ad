import type { BlendLookup } from '../blends/blend-lookup';
import type { Page } from '../records/schemas';
import { getText } from '../records/versioned-text';
import { foldText } from '../text/fold-text';

export const MIN_COUNTED_NOTES_LENGTH = 50;

/** One counted item, with the earliest page on which it appears. */
export interface TallyEntry {
  page: Page;
  /** The leaf or house, as that page spells it. */
  name?: string;
}

/** What honors, the ledger and the recap count. Each list is sorted oldest first. */
export type Tally = Record<'leaves' | 'houses' | 'notes', TallyEntry[]>;

/** Merges spellings that differ only in case, accents, punctuation or spacing, and drops blank names. */
function mergeSpellings(firstPagesByName: ReadonlyMap<string, Page>): TallyEntry[] {
  const entries = new Map<string, TallyEntry>();
  for (const [name, page] of firstPagesByName) {
    const key = foldText(name).replaceAll(' ', '');
    if (key !== '' && !entries.has(key)) entries.set(key, { page, name });
  }
  return [...entries.values()];
}

function hasCountedNotes(page: Page): boolean {
  return getText(page, 'notes').trim().length >= MIN_COUNTED_NOTES_LENGTH;
}

/** `pages` must be sorted newest first. */
export function tallyPages(pages: readonly Page[], getBlendName: BlendLookup['getBlendName']): Tally {
  const firstPagesByLeaf = new Map<string, Page>();
  const firstPagesByHouse = new Map<string, Page>();
  const notes: TallyEntry[] = [];
  for (const page of [...pages].reverse()) {
    for (const leaf of page.leaf) {
      if (!firstPagesByLeaf.has(leaf)) firstPagesByLeaf.set(leaf, page);
    }
    const { house } = getBlendName(page);
    if (!firstPagesByHouse.has(house)) firstPagesByHouse.set(house, page);
    if (hasCountedNotes(page)) notes.push({ page });
  }
  return { leaves: mergeSpellings(firstPagesByLeaf), houses: mergeSpellings(firstPagesByHouse), notes };
}
