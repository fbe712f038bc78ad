import {
  getDatePart,
  getFirstDay,
  getPrecision,
  getTimePart,
  type CalendarDate,
  type WallClockTime,
} from './calendar-date';

const FORMAT_OPTIONS = {
  year: { year: 'numeric' },
  month: { year: 'numeric', month: 'short' },
  medium: { year: 'numeric', month: 'short', day: 'numeric' },
  long: { year: 'numeric', month: 'long', day: 'numeric' },
  withoutYear: { month: 'short', day: 'numeric' },
  withWeekday: { weekday: 'short', month: 'short', day: 'numeric' },
  numeric: { numberingSystem: 'latn' },
  time: { hour: 'numeric', minute: '2-digit' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

type FormatName = keyof typeof FORMAT_OPTIONS;
type DayFormat = Exclude<FormatName, 'year' | 'month' | 'time'>;

const MONTH_ABBREVIATIONS = [
  'JAN',
  'FEB',
  'MAR',
  'APR',
  'MAY',
  'JUN',
  'JUL',
  'AUG',
  'SEP',
  'OCT',
  'NOV',
  'DEC',
];

// Constructing a formatter costs far more than using one.
const formatterCache = new Map<string, Intl.DateTimeFormat>();

/** Replaces the extensions of `locale`. Hermes ignores the equivalent `calendar: 'gregory'` option. */
function toGregorianLocale(locale: string): string {
  return `${locale.replace(/-[a-z]-.*/, '')}-u-ca-gregory`;
}

/** Parses and formats in UTC, so that the device's time zone cannot shift the value. */
function formatUtc(isoTime: string, locale: string, formatName: FormatName): string {
  const cacheKey = `${locale}/${formatName}`;
  const formatter =
    formatterCache.get(cacheKey) ??
    new Intl.DateTimeFormat(toGregorianLocale(locale), { ...FORMAT_OPTIONS[formatName], timeZone: 'UTC' });
  formatterCache.set(cacheKey, formatter);
  return formatter.format(new Date(isoTime));
}

/** Formats as precisely as `time` is known: "2019", "Nov 2019", or the day in `dayFormat`. */
export function formatDate(time: WallClockTime, locale: string, dayFormat: DayFormat = 'medium'): string {
  const precision = getPrecision(time);
  return formatUtc(getFirstDay(time), locale, precision === 'day' ? dayFormat : precision);
}

/** Formats `HH:mm` with the locale's 12- or 24-hour clock. */
export function formatTimeOfDay(timeOfDay: string, locale: string): string {
  return formatUtc(`1970-01-01T${timeOfDay}:00Z`, locale, 'time');
}

function formatTimeSuffix(time: WallClockTime, locale: string): string {
  const timeOfDay = getTimePart(time);
  return timeOfDay ? `, ${formatTimeOfDay(timeOfDay, locale)}` : '';
}

/** "Nov 18, 2027, 9:41 PM", or the date alone when `time` has no time of day. */
export function formatDateTime(time: WallClockTime, locale: string): string {
  return formatDate(time, locale) + formatTimeSuffix(time, locale);
}

/** "Today, 9:41 PM" when `time` falls on `today`, and otherwise as `formatDateTime`. */
export function formatRelativeDateTime(time: WallClockTime, today: CalendarDate, locale: string): string {
  return getDatePart(time) === today
    ? `Today${formatTimeSuffix(time, locale)}`
    : formatDateTime(time, locale);
}

/** The parts of "18 NOV 2027", which is the same in every locale. An unknown part is empty. */
export function getStampDateParts(time: WallClockTime): { day: string; month: string; year: string } {
  return {
    day: time.slice(8, 10).replace(/^0/, ''),
    month: MONTH_ABBREVIATIONS[Number(time.slice(5, 7)) - 1] ?? '',
    year: time.slice(0, 4),
  };
}
