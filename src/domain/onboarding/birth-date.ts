import { buildPartialDate, isPartialDate, type CalendarDate } from '../dates/calendar-date';
import { normalizeInput } from '../quantities/normalize-input';

const EARLIEST_BIRTH_YEAR = 1900;

export type BirthDateParts = Record<'day' | 'month' | 'year', string>;

export function parseBirthDate(
  parts: BirthDateParts,
  today: CalendarDate,
): { birthDate: CalendarDate } | { error: string } {
  const [year = '', month = '', day = ''] = [parts.year, parts.month, parts.day].map(normalizeInput);
  if (![year, month, day].every((part) => /^\d+$/.test(part))) {
    return { error: 'Enter the day, month and year as numbers.' };
  }
  if (year.length !== 4) return { error: 'Enter the year with four digits.' };
  const birthDate = buildPartialDate(Number(year), Number(month), Number(day));
  if (Number(year) < EARLIEST_BIRTH_YEAR) return { error: 'That year is too long ago. Check it.' };
  if (!isPartialDate(birthDate)) return { error: 'That date does not exist. Check it.' };
  return birthDate > today ? { error: 'That date is in the future. Check it.' } : { birthDate };
}
