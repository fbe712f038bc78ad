import { useDeferredValue, useMemo, useState } from 'react';
import { useBlendLookup } from '../../../data/hooks/use-blend-lookup';
import { usePreferences } from '../../../data/hooks/use-preferences';
import { useRecords } from '../../../data/hooks/use-records';
import { useToday } from '../../../data/hooks/use-today';
import { isInCellar } from '../../../domain/cellar/cellar-state';
import { sortGroups, type GroupOrder } from '../../../domain/cellar/group-order';
import { EMPTY_ITEM_FILTER, filterItems, type ItemFilter } from '../../../domain/cellar/item-filter';
import { groupIdenticalItems, type ItemGroup } from '../../../domain/cellar/item-groups';
import type { CellarItem } from '../../../domain/records/schemas';

export interface Ledger {
  isHistory: boolean;
  /** Every item in the scope, before filtering. */
  items: CellarItem[];
  matchingItems: CellarItem[];
  /** `matchingItems`, grouped and sorted. */
  groups: ItemGroup[];
  filter: ItemFilter;
  updateFilter: (changes: Partial<ItemFilter>) => void;
  order: GroupOrder;
  setOrder: (order: GroupOrder) => void;
}

/** The list state of the items that are in the cellar, or of those that have left it. */
export function useLedger(scope: 'cellar' | 'history'): Ledger {
  const isHistory = scope === 'history';
  const { active } = useRecords('cellarItems');
  const { currency } = usePreferences();
  const blends = useBlendLookup();
  const today = useToday();
  const [order, setOrder] = useState<GroupOrder>(isHistory ? 'newest' : 'agedLongest');
  const [filter, setFilter] = useState(EMPTY_ITEM_FILTER);
  // Deferred, so that filtering a large cellar never blocks typing.
  const deferredFilter = useDeferredValue(filter);

  const items = useMemo(() => active.filter((item) => isInCellar(item) !== isHistory), [active, isHistory]);
  const matchingItems = useMemo(
    () => filterItems(items, deferredFilter, blends),
    [items, deferredFilter, blends],
  );
  const groups = useMemo(
    () => sortGroups(groupIdenticalItems(matchingItems), order, { today, blends, currency }),
    [matchingItems, order, today, blends, currency],
  );
  const updateFilter = (changes: Partial<ItemFilter>): void => setFilter({ ...filter, ...changes });
  return { isHistory, items, matchingItems, groups, filter, updateFilter, order, setOrder };
}
