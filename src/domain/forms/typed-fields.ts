import * as z from 'zod';
import { MAX_NAME_LENGTH } from '../catalog/blend-facts';
import { isCertainlyBefore, type CalendarDate, type PartialDate } from '../dates/calendar-date';
import { formatDate } from '../dates/format-date';
import { getDateOrder, parseDate } from '../dates/parse-date';
import type { Preferences } from '../preferences';
import { rejectInput, type ParseResult } from '../quantities/parse-result';
import { foldText } from '../text/fold-text';
import { unwrapParseResult } from './schema-transforms';

export const TODAY_TEXT = 'Today';

/** Converts between the text of an optional form field and its value. Blank text is null: unknown, not zero. */
export interface TypedField<T> {
  schema: z.ZodType<T | null, string>;
  toText(value: T | null): string;
}

export const typedNameSchema = z
  .string()
  .trim()
  .max(MAX_NAME_LENGTH, `Use at most ${MAX_NAME_LENGTH} characters.`);

function parsePastDate(text: string, locale: string, today: CalendarDate): ParseResult<PartialDate> {
  const dateText = foldText(text) === foldText(TODAY_TEXT) ? today : text;
  const result = parseDate(dateText, { dateOrder: getDateOrder(locale), today, locale });
  const isInFuture = result.isValid && isCertainlyBefore(today, result.value);
  return isInFuture ? rejectInput('That date is in the future') : result;
}

/** Accepts TODAY_TEXT, or a day, month or year that is not certainly after `today`. */
export function createDateField({ locale }: Preferences, today: CalendarDate): TypedField<PartialDate> {
  const schema = z
    .string()
    .transform((text, context) =>
      text.trim() === '' ? null : unwrapParseResult(parsePastDate(text, locale, today), context),
    );
  return { schema, toText: (date) => (date === null ? '' : formatDate(date, locale)) };
}
