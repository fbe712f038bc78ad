import * as z from 'zod';
import type { CalendarDate, PartialDate } from '../dates/calendar-date';
import { createDateField, type TypedField } from '../forms/typed-fields';
import type { Preferences } from '../preferences';
import { normalizeInput } from '../quantities/normalize-input';
import { MAX_CONTAINER_COUNT, UNDATED } from '../records/schemas';
import { foldText } from '../text/fold-text';

export const TODAY_TEXT = 'Today';
export const UNDATED_TEXT = 'Date unknown';
const COUNT_MESSAGE = `Enter a whole number from 1 to ${MAX_CONTAINER_COUNT}`;
const UNDATED_PATTERN = /^((date )?unknown|undated)$/;

/** Parses `input` with `schema`, and forwards its error messages to the enclosing transform's `context`. */
export function parseWithinTransform<T>(schema: z.ZodType<T>, input: unknown, context: z.RefinementCtx): T {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  for (const { message } of result.error.issues) context.addIssue(message);
  return z.NEVER;
}

export const containerCountSchema = z
  .string()
  .transform(normalizeInput)
  .pipe(z.string().regex(/^\d+$/, COUNT_MESSAGE))
  .transform(Number)
  .pipe(z.number().min(1, COUNT_MESSAGE).max(MAX_CONTAINER_COUNT, COUNT_MESSAGE));

/** A date field that also accepts TODAY_TEXT. */
export function createItemDateField(preferences: Preferences, today: CalendarDate): TypedField<PartialDate> {
  const dateField = createDateField(preferences, today);
  const expandToday = (text: string): string => (foldText(text) === foldText(TODAY_TEXT) ? today : text);
  return { ...dateField, schema: z.string().transform(expandToday).pipe(dateField.schema) };
}

/** The field of `openedAt` or `finishedAt`, which also accepts UNDATED_TEXT. */
export function createEventDateField(preferences: Preferences, today: CalendarDate): TypedField<string> {
  const dateField = createItemDateField(preferences, today);
  const schema = z
    .string()
    .transform((text, context) =>
      UNDATED_PATTERN.test(foldText(text)) ? UNDATED : parseWithinTransform(dateField.schema, text, context),
    );
  return { schema, toText: (date) => (date === UNDATED ? UNDATED_TEXT : dateField.toText(date)) };
}
