import type { BlendLookup } from '../blends/blend-lookup';
import type { BlendName, Style } from '../catalog/blend-facts';
import type { CellarItem } from '../records/schemas';
import { getText } from '../records/versioned-text';
import { compareNames } from '../text/compare-names';
import { createTextMatcher, toSearchText } from '../text/text-matcher';
import { getCellarState, getVerdict } from './cellar-state';

const STATE_PREDICATES = {
  sealed: (item) => getCellarState(item) === 'sealed',
  open: (item) => getCellarState(item) === 'open',
  finished: (item) => getCellarState(item) === 'finished',
  buyAgain: (item) => getVerdict(item) === true,
  disposed: (item) => item.disposal !== null,
} satisfies Record<string, (item: CellarItem) => boolean>;

export interface ItemFilter {
  query: string;
  state: keyof typeof STATE_PREDICATES | null;
  style: Style | null;
  /** The empty string matches items that have no location. */
  location: string | null;
}

export const EMPTY_ITEM_FILTER: ItemFilter = { query: '', state: null, style: null, location: null };

/** An item is immutable, so its text is folded again only when its blend is renamed. */
const searchTextCache = new WeakMap<CellarItem, { blendName: BlendName; searchText: string }>();

function getSearchText(item: CellarItem, blendName: BlendName): string {
  const cached = searchTextCache.get(item);
  if (cached?.blendName === blendName) return cached.searchText;
  const years = [item.tinDate, item.purchasedAt, item.cellaredAt].map((date) => date?.slice(0, 4));
  const searchText = toSearchText(
    [blendName.house, blendName.name, item.container, item.location, ...years, getText(item, 'notes')].join(
      ' ',
    ),
  );
  searchTextCache.set(item, { blendName, searchText });
  return searchText;
}

/** The query matches an item's blend, house, container, location, years and notes. */
export function filterItems(
  items: readonly CellarItem[],
  { query, state, style, location }: ItemFilter,
  blends: BlendLookup,
): CellarItem[] {
  const { matchesSearchText } = createTextMatcher(query);
  return items.filter(
    (item) =>
      (state === null || STATE_PREDICATES[state](item)) &&
      (location === null || item.location === location) &&
      (style === null || blends.findBlend(item.blendId)?.style === style) &&
      (query === '' || matchesSearchText(getSearchText(item, blends.getBlendName(item)))),
  );
}

/** The distinct locations of `items`, in alphabetical order. */
export function listLocations(items: readonly Pick<CellarItem, 'location'>[]): string[] {
  const locations = new Set(items.map((item) => item.location));
  locations.delete('');
  return [...locations].sort(compareNames);
}
