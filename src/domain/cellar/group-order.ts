import type { BlendLookup } from '../blends/blend-lookup';
import type { CalendarDate } from '../dates/calendar-date';
import { compareText, sortByKey } from '../lists';
import type { CellarItem, Money } from '../records/schemas';
import { compareNames } from '../text/compare-names';
import { getRemovalDate, isInCellar } from './cellar-state';
import { getGroupValue } from './cellar-totals';
import { getCellaringDate, resolveDay } from './item-age';
import type { ItemGroup } from './item-groups';

export type GroupOrder = 'agedLongest' | 'name' | 'value' | 'newest';

interface SortContext {
  today: CalendarDate;
  blends: BlendLookup;
  /** Amounts in this currency sort ahead of all others. */
  currency: string;
}

/** An item in the history sorts by the day on which it left the cellar. */
function getSortDay(item: CellarItem, today: CalendarDate): CalendarDate | null {
  const date = isInCellar(item) ? getCellaringDate(item) : getRemovalDate(item);
  return date && resolveDay(date, today);
}

/** Amounts in different currencies are not comparable, so each currency is ranked separately. */
function compareValues(left: Money, right: Money, firstCurrency: string): number {
  return (
    Number(right.currency === firstCurrency) - Number(left.currency === firstCurrency) ||
    compareText(left.currency, right.currency) ||
    right.minorUnits - left.minorUnits
  );
}

export function sortGroupsByDate(
  groups: readonly ItemGroup[],
  order: 'agedLongest' | 'newest',
  today: CalendarDate,
): ItemGroup[] {
  const direction = order === 'newest' ? -1 : 1;
  return sortByKey(
    groups,
    (group) => getSortDay(group[0], today),
    (left, right) => direction * compareText(left, right),
  );
}

export function sortGroups(
  groups: readonly ItemGroup[],
  order: GroupOrder,
  { today, blends, currency }: SortContext,
): ItemGroup[] {
  switch (order) {
    case 'name':
      return sortByKey(
        groups,
        (group) => blends.getBlendName(group[0]),
        (left, right) => compareNames(left.name, right.name) || compareNames(left.house, right.house),
      );
    case 'value':
      return sortByKey(groups, getGroupValue, (left, right) => compareValues(left, right, currency));
    default:
      return sortGroupsByDate(groups, order, today);
  }
}
