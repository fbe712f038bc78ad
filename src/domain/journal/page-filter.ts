import type { BlendLookup } from '../blends/blend-lookup';
import type { BlendName, Style } from '../catalog/blend-facts';
import { FAMILIES, NOTES_BY_ID } from '../flavors/flavor-wheels';
import type { Page } from '../records/schemas';
import { getText } from '../records/versioned-text';
import { createTextMatcher, toSearchText } from '../text/text-matcher';

export interface PageFilter {
  query: string;
  rating: number | null;
  style: Style | null;
}

export const EMPTY_PAGE_FILTER: PageFilter = { query: '', rating: null, style: null };

/** A page is immutable, so its text is folded again only when its blend is renamed. */
const searchTextCache = new WeakMap<Page, { blendName: BlendName; searchText: string }>();

function listFlavorLabels(page: Page): string[] {
  return Object.entries(page.flavors).flatMap(([noteId, intensity]) => {
    const note = NOTES_BY_ID.get(noteId);
    if (!note || intensity === 0) return [];
    return [note.label, FAMILIES[note.wheel].find((family) => family.id === note.family)?.label ?? ''];
  });
}

function getSearchText(page: Page, blendName: BlendName): string {
  const cached = searchTextCache.get(page);
  if (cached?.blendName === blendName) return cached.searchText;
  const parts = [blendName.house, blendName.name, ...listFlavorLabels(page), getText(page, 'notes')];
  const searchText = toSearchText(parts.join(' '));
  searchTextCache.set(page, { blendName, searchText });
  return searchText;
}

export function cacheSearchTexts(pages: Page[], { getBlendName }: BlendLookup): void {
  for (const page of pages) getSearchText(page, getBlendName(page));
}

function isFilterEmpty({ query, rating, style }: PageFilter): boolean {
  return query.trim() === '' && rating === null && style === null;
}

/** The query matches a page's blend, house, flavors and notes. */
export function filterPages(pages: Page[], filter: PageFilter, blends: BlendLookup): Page[] {
  if (isFilterEmpty(filter)) return pages;
  const { query, rating, style } = filter;
  const { matchesSearchText } = createTextMatcher(query);
  return pages.filter(
    (page) =>
      (rating === null || page.rating === rating) &&
      (style === null || blends.findBlend(page.blendId)?.style === style) &&
      (query === '' || matchesSearchText(getSearchText(page, blends.getBlendName(page)))),
  );
}
