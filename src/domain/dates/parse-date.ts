import { normalizeInput } from '../quantities/normalize-input';
import { acceptValue, type ParseResult, rejectInput } from '../quantities/parse-result';
import {
  buildPartialDate,
  type CalendarDate,
  getYear,
  isPartialDate,
  type PartialDate,
} from './calendar-date';
import { formatDate } from './format-date';
import { findNamedMonth, NO_MONTH } from './month-names';

export type DateOrder = 'dmy' | 'mdy' | 'ymd';

export interface DateOptions {
  /** Decides only a date that is valid in several orders, such as 03/04/2021. */
  dateOrder: DateOrder;
  /** Decides the century of a two-digit year. */
  today: CalendarDate;
  /** Adds this locale's month names to those of the common languages. */
  locale?: string;
}

/** One way to assign a date's digit groups. */
type Reading = [year: string, month?: string | number, day?: string];

const MIN_YEAR = 1700;
const MAX_YEAR = 2199;
const MAX_YEARS_AHEAD_OF_TWO_DIGITS = 20;
const MAX_DAY = 31;
const UNREADABLE_MESSAGE = 'Enter a date, such as 2019, Nov 2019 or 14 Nov 2019';
const APPROXIMATION_PATTERN = /^(~|(circa|ca|c|about|around|approx)\b\.?) ?/i;
const WEEKDAY_PATTERN = /^((mon|tues?|wed(nes)?|thu(rs?)?|fri|sat(ur)?|sun)(day)?|[a-z]+tag|mittwoch)\b/i;
const ORDINAL_PATTERN = /(\d)(st|nd|rd|th|er)\b/gi;
/** "Nov-18" is how spreadsheets print November 2018, whereas "Nov 18" may be a day. */
const SHORT_YEAR_PATTERN = /(\D[-/]|')\d\d$/;

export function getDateOrder(locale: string): DateOrder {
  const text = normalizeInput(formatDate('2033-11-22', locale, 'numeric'));
  if (text.indexOf('33') < text.indexOf('11')) return 'ymd';
  return text.indexOf('22') < text.indexOf('11') ? 'dmy' : 'mdy';
}

function isCertainYear(digits: string, input: string): boolean {
  return Number(digits) > MAX_DAY || SHORT_YEAR_PATTERN.test(input);
}

function listNamedMonthReadings(groups: string[], month: number, input: string): Reading[] {
  const [first = '', second] = groups;
  if (!second) return isCertainYear(first, input) ? [[first, month]] : [];
  return [first.length === 4 ? [first, month, second] : [second, month, first]];
}

/** The possible readings, the preferred one first. */
function listNumericReadings(groups: string[], dateOrder: DateOrder, input: string): Reading[] {
  const [first = '', second, third] = groups;
  if (first.length === 4) return [[first, second, third]];
  if (!second) return SHORT_YEAR_PATTERN.test(input) ? [[first]] : [];
  if (!third) return isCertainYear(second, input) ? [[second, first]] : [];
  if (dateOrder === 'ymd' && third.length < 4) return [[first, second, third]];
  const dayFirst: Reading = [third, second, first];
  const monthFirst: Reading = [third, first, second];
  return dateOrder === 'dmy' ? [dayFirst, monthFirst] : [monthFirst, dayFirst];
}

function expandYear(digits: string, today: CalendarDate): number {
  if (digits.length !== 2) return Number(digits);
  const latestYear = getYear(today) + MAX_YEARS_AHEAD_OF_TWO_DIGITS;
  return latestYear - ((latestYear - Number(digits)) % 100);
}

function toValidDates([yearDigits, month, day]: Reading, today: CalendarDate): PartialDate[] {
  const year = expandYear(yearDigits, today);
  const [monthNumber, dayNumber] = [month, day].filter((part) => part !== undefined).map(Number);
  const date = buildPartialDate(year, monthNumber, dayNumber);
  return year >= MIN_YEAR && year <= MAX_YEAR && isPartialDate(date) ? [date] : [];
}

/** Parses a year, a month or a day, and keeps that precision: "2019", "03/2021", "5 févr. 2021". */
export function parseDate(text: string, { dateOrder, today, locale }: DateOptions): ParseResult<PartialDate> {
  const input = normalizeInput(text)
    .replace(APPROXIMATION_PATTERN, '')
    .replace(WEEKDAY_PATTERN, '')
    .replace(ORDINAL_PATTERN, '$1')
    .replace(/^(\d{4})(\d\d)(\d\d)$/, '$1-$2-$3');
  const groups: string[] = input.match(/\d+/g) ?? [];
  const month = groups.length > 0 ? findNamedMonth(input, locale) : null;
  if (month === null || groups.length > (month === NO_MONTH ? 3 : 2)) return rejectInput(UNREADABLE_MESSAGE);

  const readings =
    month === NO_MONTH
      ? listNumericReadings(groups, dateOrder, input)
      : listNamedMonthReadings(groups, month, input);
  if (readings.length === 0) return rejectInput('Write the year in full, such as 2019');
  const [date, otherDate = date] = readings.flatMap((reading) => toValidDates(reading, today));
  if (!date) return rejectInput('That date does not exist');
  if (dateOrder === 'ymd' && otherDate !== date) return rejectInput(`Write the year first, such as ${date}`);
  return acceptValue(date);
}
