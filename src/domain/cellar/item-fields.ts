import * as z from 'zod';
import type { CalendarDate } from '../dates/calendar-date';
import { parseWithinTransform } from '../forms/schema-transforms';
import { createDateField, type TypedField } from '../forms/typed-fields';
import type { Preferences } from '../preferences';
import { normalizeInput } from '../quantities/normalize-input';
import { MAX_CONTAINER_COUNT, UNDATED } from '../records/schemas';
import { foldText } from '../text/fold-text';

export const UNDATED_TEXT = 'Date unknown';
const COUNT_MESSAGE = `Enter a whole number from 1 to ${MAX_CONTAINER_COUNT}`;
const UNDATED_PATTERN = /^((date )?unknown|undated)$/;

export const containerCountSchema = z
  .string()
  .transform(normalizeInput)
  .pipe(z.string().regex(/^\d+$/, COUNT_MESSAGE))
  .transform(Number)
  .pipe(z.number().min(1, COUNT_MESSAGE).max(MAX_CONTAINER_COUNT, COUNT_MESSAGE));

/** The field of `openedAt` or `finishedAt`, which also accepts UNDATED_TEXT. */
export function createEventDateField(preferences: Preferences, today: CalendarDate): TypedField<string> {
  const dateField = createDateField(preferences, today);
  const schema = z
    .string()
    .transform((text, context) =>
      UNDATED_PATTERN.test(foldText(text)) ? UNDATED : parseWithinTransform(dateField.schema, text, context),
    );
  return { schema, toText: (date) => (date === UNDATED ? UNDATED_TEXT : dateField.toText(date)) };
}
