import { useMemo, type ReactElement, type ReactNode } from 'react';
import { STYLES } from '../../../domain/catalog/blend-facts';
import { listLocations } from '../../../domain/cellar/item-filter';
import { FilterBar } from '../../../ui/fields/filter-bar';
import { MenuChip } from '../../../ui/fields/menu-chip';
import { createOptions } from '../../../ui/fields/option';
import type { Ledger } from './use-ledger';

const STYLE_OPTIONS = [{ value: null, label: 'Any style' }, ...createOptions(STYLES)];

interface ItemFiltersProps {
  ledger: Ledger;
  searchLabel: string;
  /** Chips to show before the style and location. */
  children?: ReactNode;
}

export function ItemFilters({ ledger, searchLabel, children }: ItemFiltersProps): ReactElement {
  const { items, filter, updateFilter } = ledger;
  // The chosen location stays an option after its last item is moved, so that its chip still names it.
  const locationOptions = useMemo(
    () => [
      { value: null, label: 'Any location' },
      ...listLocations([...items, { location: filter.location ?? '' }]).map((location) => ({
        value: location,
        label: location,
      })),
      { value: '', label: 'No location' },
    ],
    [items, filter.location],
  );
  return (
    <FilterBar
      searchLabel={searchLabel}
      query={filter.query}
      onQueryChange={(query) => updateFilter({ query })}
      onClearFilters={() => updateFilter({ state: null, style: null, location: null })}
    >
      {children}
      <MenuChip
        isFilter
        label="Style"
        options={STYLE_OPTIONS}
        value={filter.style}
        onChange={(style) => updateFilter({ style })}
      />
      <MenuChip
        isFilter
        label="Location"
        options={locationOptions}
        value={filter.location}
        onChange={(location) => updateFilter({ location })}
      />
    </FilterBar>
  );
}
