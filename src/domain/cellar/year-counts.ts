import { getYear, type CalendarDate } from '../dates/calendar-date';
import { groupBy } from '../lists';
import type { CellarItem } from '../records/schemas';
import { getCellaringDate, hasOneYearBadge } from './item-age';

const MIN_YEAR_COUNT = 6;

export interface YearCount {
  year: number;
  itemCount: number;
  /** How many of `itemCount` have the one-year badge. */
  agedCount: number;
}

/** One entry for each year from the earliest cellaring date to `today`. Undated items are left out. */
export function countItemsByYear(items: readonly CellarItem[], today: CalendarDate): YearCount[] {
  const currentYear = getYear(today);
  const itemsByYear = groupBy(items, (item) => {
    const date = getCellaringDate(item);
    return date === null ? null : Math.min(getYear(date), currentYear);
  });
  const years = [...itemsByYear.keys()].filter((year) => year !== null);
  if (years.length === 0) return [];

  const firstYear = Math.min(...years, currentYear - MIN_YEAR_COUNT + 1);
  return Array.from({ length: currentYear - firstYear + 1 }, (_, index) => {
    const year = firstYear + index;
    const yearItems = itemsByYear.get(year) ?? [];
    // Any date before last year is over 365 days old, so those items need no date arithmetic.
    const agedItems =
      year < currentYear - 1 ? yearItems : yearItems.filter((item) => hasOneYearBadge(item, today));
    return { year, itemCount: yearItems.length, agedCount: agedItems.length };
  });
}
