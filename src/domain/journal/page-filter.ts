import type { BlendLookup } from '../blends/blend-lookup';
import type { BlendName, Style } from '../catalog/blend-facts';
import { FAMILIES, NOTES_BY_ID } from '../flavors/flavor-wheels';
import type { Page } from '../records/schemas';
import { getText } from '../records/versioned-text';
import { foldText } from '../text/fold-text';
import { toSearchText } from '../text/text-matcher';

export interface PageFilter {
  query: string;
  rating: number | null;
  style: Style | null;
}

export const EMPTY_PAGE_FILTER: PageFilter = { query: '', rating: null, style: null };

/** Latin, Greek and Cyrillic, whose words are separated by spaces. */
const SPACED_SCRIPT_PATTERN = /^[0-\u052f]/;

interface SearchTexts {
  blendName: BlendName;
  nameText: string;
  /** The flavors and notes, with a space before each word. */
  proseText: string;
}

/** A page is immutable, so its text is folded again only when its blend is renamed. */
const searchTextCache = new WeakMap<Page, SearchTexts>();

function listFlavorLabels(page: Page): string[] {
  return Object.entries(page.flavors).flatMap(([noteId, intensity]) => {
    const note = NOTES_BY_ID.get(noteId);
    if (!note || intensity === 0) return [];
    return [note.label, FAMILIES[note.wheel].find((family) => family.id === note.family)?.label ?? ''];
  });
}

function getSearchTexts(page: Page, blendName: BlendName): SearchTexts {
  const cached = searchTextCache.get(page);
  if (cached?.blendName === blendName) return cached;
  const searchTexts = {
    blendName,
    nameText: toSearchText(`${blendName.house} ${blendName.name}`),
    proseText: ` ${toSearchText([...listFlavorLabels(page), getText(page, 'notes')].join(' '))}`,
  };
  searchTextCache.set(page, searchTexts);
  return searchTexts;
}

/** Each word of `query` must occur in the name or begin a word of the prose, so "tar" does not match "custard". */
function createQueryMatcher(query: string): (searchTexts: SearchTexts) => boolean {
  const terms = foldText(query)
    .split(' ')
    .map((word) => ({ word, wordStart: SPACED_SCRIPT_PATTERN.test(word) ? ` ${word}` : word }));
  return ({ nameText, proseText }) =>
    terms.every(({ word, wordStart }) => nameText.includes(word) || proseText.includes(wordStart));
}

export function cacheSearchTexts(pages: Page[], { getBlendName }: BlendLookup): void {
  for (const page of pages) getSearchTexts(page, getBlendName(page));
}

function isFilterEmpty({ query, rating, style }: PageFilter): boolean {
  return query.trim() === '' && rating === null && style === null;
}

/** The query matches a page's blend, house, flavors and notes. */
export function filterPages(pages: Page[], filter: PageFilter, blends: BlendLookup): Page[] {
  if (isFilterEmpty(filter)) return pages;
  const { query, rating, style } = filter;
  const matchesQuery = createQueryMatcher(query);
  return pages.filter(
    (page) =>
      (rating === null || page.rating === rating) &&
      (style === null || blends.findBlend(page.blendId)?.style === style) &&
      (query === '' || matchesQuery(getSearchTexts(page, blends.getBlendName(page)))),
  );
}
