import { getDatePart, type PartialDate, type WallClockTime } from '../../dates/calendar-date';
import { formatDate } from '../../dates/format-date';
import { type DateOrder, getDateOrder } from '../../dates/parse-date';
import { parseDateTime } from '../../dates/parse-time';
import type { ParseResult } from '../../quantities/parse-result';
import { findColumn } from '../layout/detect-layout';
import type { Field } from '../layout/fields';
import { NUMERIC_DATE_PATTERN } from './conventions';
import { quoteCell, readCell } from './read-cell';
import type { RowReader } from './row-reader';

/** Days since 30 December 1899, from 1954 to 2064: what a date cell shows once it has lost its format. */
const SERIAL_PATTERN = /^([2-5]\d{4})(?:[.,](\d+))?$/;
const SERIAL_OF_UNIX_EPOCH = 25_569;
const MINUTES_PER_DAY = 1440;
/** "03/21", or "Mai 20" as German Excel saves May 2020. */
const MONTH_AND_SHORT_YEAR_PATTERN = /^(?:(0?[1-9]|1[0-2])[./-]|(\p{L}{3,9}\.?) )(\d\d)$/u;
const SEASON_PATTERN =
  /^(?:spring|summer|autumn|fall|winter|christmas|xmas|early|mid|late)(?: of |[ ,-]+)(\d{4})$/i;
/** MMDDYY as stamped on many American tins. A spreadsheet drops its leading zero. */
const DATE_CODE_PATTERN = /^(\d\d?)(\d\d)(\d\d)$/;

function parseInOrder(
  { context }: RowReader,
  text: string,
  dateOrder: DateOrder,
): ParseResult<WallClockTime> {
  return parseDateTime(text, { dateOrder, today: context.today, locale: context.locale });
}

export function parseTypedDate(row: RowReader, text: string): ParseResult<WallClockTime> {
  return parseInOrder(row, text, getDateOrder(row.context.locale));
}

function expandSerial(text: string): string {
  const [, days, fraction = '0'] = SERIAL_PATTERN.exec(text) ?? [];
  if (!days) return text;
  const minutes = Math.round((Number(`${days}.${fraction}`) - SERIAL_OF_UNIX_EPOCH) * MINUTES_PER_DAY);
  const time = new Date(minutes * 60_000).toISOString();
  return Number(fraction) === 0 ? getDatePart(time) : time;
}

function expandShortYear(row: RowReader, text: string): string {
  if (!MONTH_AND_SHORT_YEAR_PATTERN.test(text)) return text;
  const reply = row.askQuestion({
    id: 'monthAndYear',
    prompt: `Are dates like ${quoteCell(text)} a month and a year?`,
    mode: 'required',
    choices: [
      { value: 'yes', label: 'Yes, month and year' },
      { value: 'no', label: 'No, the year is missing' },
    ],
    fallback: 'yes',
  });
  return reply === 'yes' ? text.replace(MONTH_AND_SHORT_YEAR_PATTERN, "$1$2 '$3") : text;
}

function parseInFileOrder(row: RowReader, text: string): ParseResult<WallClockTime> {
  const dayFirst = parseInOrder(row, text, 'dmy');
  if (!NUMERIC_DATE_PATTERN.test(text)) return dayFirst;
  const monthFirst = parseInOrder(row, text, 'mdy');
  if (!dayFirst.isValid || !monthFirst.isValid || dayFirst.value === monthFirst.value) return dayFirst;

  const { dateOrder } = row.conventions;
  const { locale } = row.context;
  const reply = row.askQuestion({
    id: 'dateOrder',
    prompt: `Which day is ${quoteCell(text)}? Dates like it are read the same way.`,
    mode: dateOrder ? 'settled' : 'required',
    choices: [
      { value: 'mdy', label: formatDate(monthFirst.value, locale, 'long') },
      { value: 'dmy', label: formatDate(dayFirst.value, locale, 'long') },
    ],
    fallback: dateOrder ?? getDateOrder(locale),
  });
  return reply === 'dmy' ? dayFirst : monthFirst;
}

/** 41216 is both a date code and a serial, so a code is suspected only if its column has one that is no serial. */
function isDateCode(row: RowReader, field: Field, text: string): boolean {
  if (!DATE_CODE_PATTERN.test(text)) return false;
  const cells = [text, ...(findColumn(row.layout, field)?.samples ?? [])];
  if (!cells.some((cell) => DATE_CODE_PATTERN.test(cell) && !SERIAL_PATTERN.test(cell))) return false;
  const reply = row.askQuestion({
    id: `dateCode:${field}`,
    prompt: `Are numbers like ${quoteCell(text)} under ${row.getHeader(field)} a month, a day and a year?`,
    mode: 'required',
    choices: [
      { value: 'yes', label: 'Yes, in that order' },
      { value: 'no', label: 'No' },
    ],
    fallback: 'yes',
  });
  return reply === 'yes';
}

function parseFileDate(row: RowReader, field: Field, text: string): ParseResult<WallClockTime> {
  if (isDateCode(row, field, text))
    return parseInOrder(row, text.replace(DATE_CODE_PATTERN, '$1/$2/$3'), 'mdy');
  const [, seasonYear] = SEASON_PATTERN.exec(text) ?? [];
  if (seasonYear) row.keepInNotes(field);
  return parseInFileOrder(row, seasonYear ?? expandShortYear(row, expandSerial(text)));
}

export function readDateTime(row: RowReader, field: Field, text?: string): WallClockTime | null {
  return readCell(
    row,
    field,
    (cell, isTyped) => (isTyped ? parseTypedDate(row, cell) : parseFileDate(row, field, cell)),
    text,
  );
}

export function readDate(row: RowReader, field: Field): PartialDate | null {
  const time = readDateTime(row, field);
  return time && getDatePart(time);
}
