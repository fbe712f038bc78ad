import * as z from 'zod';

/** `YYYY-MM-DD`, with no time zone. */
export type CalendarDate = string;
/** `YYYY`, `YYYY-MM` or `YYYY-MM-DD`. */
export type PartialDate = string;
/** A `PartialDate` or `YYYY-MM-DDTHH:mm`, with no time zone. Sorts chronologically as text. */
export type WallClockTime = string;

export const MILLISECONDS_PER_DAY = 86_400_000;
const PARTIAL_DATE_PATTERN = /^([12]\d{3})(?:-(0[1-9]|1[0-2])(?:-(0[1-9]|[12]\d|3[01]))?)?$/;
const TIME_SUFFIX_PATTERN = /^(T([01]\d|2[0-3]):[0-5]\d)?$/;

function countDaysInMonth(year: number, month: number): number {
  return new Date(Date.UTC(year, month, 0)).getUTCDate();
}

function padTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

export function isPartialDate(text: string): boolean {
  const [, year, month, day] = PARTIAL_DATE_PATTERN.exec(text) ?? [];
  if (!year) return false;
  return !day || Number(day) <= countDaysInMonth(Number(year), Number(month));
}

function isWallClockTime(text: string): boolean {
  return isPartialDate(getDatePart(text)) && TIME_SUFFIX_PATTERN.test(text.slice(10));
}

export const partialDateSchema = z.string().refine(isPartialDate, 'Expected YYYY, YYYY-MM or YYYY-MM-DD');
export const wallClockTimeSchema = z.string().refine(isWallClockTime, 'Expected a date or YYYY-MM-DDTHH:mm');

/** Joins the parts without validating them; `month` is 1 to 12. */
export function buildPartialDate(year: number, month?: number, day?: number): PartialDate {
  const parts = [year, month, day].filter((part) => part !== undefined);
  return parts.map(padTwoDigits).join('-');
}

/** The date that the device's clock shows at `instant`. */
export function toCalendarDate(instant: Date): CalendarDate {
  return buildPartialDate(instant.getFullYear(), instant.getMonth() + 1, instant.getDate());
}

/** The `HH:mm` that the device's clock shows at `instant`. */
export function toTimeOfDay(instant: Date): string {
  return `${padTwoDigits(instant.getHours())}:${padTwoDigits(instant.getMinutes())}`;
}

export function toWallClockTime(instant: Date): WallClockTime {
  return `${toCalendarDate(instant)}T${toTimeOfDay(instant)}`;
}

export function getYear(time: WallClockTime): number {
  return Number(time.slice(0, 4));
}

export function getDatePart(time: WallClockTime): PartialDate {
  return time.slice(0, 10);
}

/** Returns `HH:mm`, or null when `time` has no time of day. */
export function getTimePart(time: WallClockTime): string | null {
  return time.slice(11) || null;
}

export function getPrecision(time: WallClockTime): 'year' | 'month' | 'day' {
  if (time.length === 'YYYY'.length) return 'year';
  return time.length === 'YYYY-MM'.length ? 'month' : 'day';
}

export function getFirstDay(time: WallClockTime): CalendarDate {
  const [year = 0, month = 1, day = 1] = getDatePart(time).split('-').map(Number);
  return buildPartialDate(year, month, day);
}

export function getLastDay(time: WallClockTime): CalendarDate {
  const [year = 0, month = 12, day = countDaysInMonth(year, month)] = getDatePart(time)
    .split('-')
    .map(Number);
  return buildPartialDate(year, month, day);
}

/** True only if every day of `left` precedes every day of `right`. */
export function isCertainlyBefore(left: WallClockTime, right: WallClockTime): boolean {
  return getLastDay(left) < getFirstDay(right);
}

/** Counts in UTC, so that a daylight saving change cannot add or drop a day. */
export function countDaysBetween(start: CalendarDate, end: CalendarDate): number {
  return (Date.parse(end) - Date.parse(start)) / MILLISECONDS_PER_DAY;
}
