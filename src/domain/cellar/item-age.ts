import {
  countDaysBetween,
  getLastDay,
  getPrecision,
  getYear,
  isCertainlyBefore,
  type CalendarDate,
  type PartialDate,
  type WallClockTime,
} from '../dates/calendar-date';
import type { CellarItem } from '../records/schemas';
import { formatCount } from '../text/format-text';

export const MONTHS_PER_YEAR = 12;
const BADGE_DAY_COUNT = 365;

export interface Age {
  dayCount: number;
  /** Whole calendar months. */
  monthCount: number;
  /** True when a date that it was measured from has no day. */
  isApproximate: boolean;
}

/** The start of the age that the cellar list shows. */
export function getCellaringDate(item: CellarItem): PartialDate | null {
  return item.cellaredAt ?? item.purchasedAt ?? item.tinDate;
}

/** The start of the age that a page shows. A 1998 tin that was bought last month is old. */
export function getVintageDate(item: CellarItem): PartialDate | null {
  return item.tinDate ?? getCellaringDate(item);
}

/** The day by which `date` ages and sorts: its last day, but no later than `maxDay`. */
export function resolveDay(date: PartialDate, maxDay: CalendarDate): CalendarDate {
  const lastDay = getPrecision(date) === 'day' ? date : getLastDay(date);
  return lastDay < maxDay ? lastDay : maxDay;
}

function countWholeMonths(start: CalendarDate, end: CalendarDate): number {
  const getMonthIndex = (date: CalendarDate): number =>
    getYear(date) * MONTHS_PER_YEAR + Number(date.slice(5, 7));
  const isLastMonthIncomplete = end.slice(8) < start.slice(8);
  return getMonthIndex(end) - getMonthIndex(start) - (isLastMonthIncomplete ? 1 : 0);
}

function measureAge(startDate: PartialDate, endTime: WallClockTime): Age {
  const end = getLastDay(endTime);
  const start = resolveDay(startDate, end);
  const dayCount = countDaysBetween(start, end);
  // Across 29 February, 365 days are one day short of 12 months. The age must agree with the badge.
  const minMonthCount = dayCount >= BADGE_DAY_COUNT ? MONTHS_PER_YEAR : 0;
  return {
    dayCount,
    monthCount: Math.max(countWholeMonths(start, end), minMonthCount),
    isApproximate: getPrecision(startDate) !== 'day' || getPrecision(endTime) !== 'day',
  };
}

export function getCellarAge(item: CellarItem, today: CalendarDate): Age | null {
  const date = getCellaringDate(item);
  return date === null ? null : measureAge(date, today);
}

export function hasOneYearBadge(item: CellarItem, today: CalendarDate): boolean {
  const date = getCellaringDate(item);
  return date !== null && countDaysBetween(resolveDay(date, today), today) >= BADGE_DAY_COUNT;
}

/** The age of `item` at `tastedAt`. Null when it has no date, or when that date follows `tastedAt`. */
export function getTinAge(item: CellarItem, tastedAt: WallClockTime): Age | null {
  const date = getVintageDate(item);
  return date === null || isCertainlyBefore(tastedAt, date) ? null : measureAge(date, tastedAt);
}

/** "6 years 2 months", "12 days" or "about 12 years". The short style abbreviates the units: "6 y 2 m". */
export function formatAge(
  { dayCount, monthCount, isApproximate }: Age,
  style: 'long' | 'short' = 'long',
): string {
  const formatUnit = (count: number, unit: string): string[] => {
    if (count === 0) return [];
    return [style === 'long' ? formatCount(count, unit) : `${count} ${unit.charAt(0)}`];
  };
  const parts = [
    ...formatUnit(Math.floor(monthCount / MONTHS_PER_YEAR), 'year'),
    ...formatUnit(monthCount % MONTHS_PER_YEAR, 'month'),
  ];
  if (isApproximate) return parts[0] ? `about ${parts[0]}` : 'recent';
  return parts.join(' ') || (formatUnit(dayCount, 'day')[0] ?? 'new');
}
