import type { ReactElement } from 'react';
import type { Style } from '../../../domain/catalog/blend-facts';
import { EMPTY_PAGE_FILTER, type PageFilter } from '../../../domain/journal/page-filter';
import { FilterBar } from '../../../ui/fields/filter-bar';
import { MenuChip } from '../../../ui/fields/menu-chip';
import type { Option } from '../../../ui/fields/option';
import { STYLE_OPTIONS } from '../../../widgets/blend-fact-chips';
import { useSearchWarmUp } from './use-search-warm-up';

const RATING_FILTERS: Option<number | null>[] = [
  { value: null, label: 'Any rating' },
  ...[5, 4, 3, 2, 1].map((rating) => ({ value: rating, label: `Rated ${rating}` })),
];
const STYLE_FILTERS: Option<Style | null>[] = [{ value: null, label: 'Any style' }, ...STYLE_OPTIONS];

export function JournalFilters({
  filter,
  onChange,
}: {
  filter: PageFilter;
  onChange: (filter: PageFilter) => void;
}): ReactElement {
  const startWarmUp = useSearchWarmUp();
  return (
    <FilterBar
      searchLabel="Search the journal"
      query={filter.query}
      onQueryChange={(query) => onChange({ ...filter, query })}
      onSearchFocus={startWarmUp}
      onClearFilters={() => onChange({ ...EMPTY_PAGE_FILTER, query: filter.query })}
    >
      <MenuChip
        isFilter
        label="Rating"
        options={RATING_FILTERS}
        value={filter.rating}
        onChange={(rating) => onChange({ ...filter, rating })}
      />
      <MenuChip
        isFilter
        label="Style"
        options={STYLE_FILTERS}
        value={filter.style}
        onChange={(style) => onChange({ ...filter, style })}
      />
    </FilterBar>
  );
}
