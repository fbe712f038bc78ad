import * as z from 'zod';
import { MAX_NAME_LENGTH } from '../catalog/blend-facts';
import type { CalendarDate, PartialDate } from '../dates/calendar-date';
import { formatDate } from '../dates/format-date';
import { getDateOrder, parseDate } from '../dates/parse-date';
import type { Preferences } from '../preferences';
import { getDecimalSeparator } from '../quantities/format-number';
import { formatMoneyInput, parseMoney } from '../quantities/money';
import type { ParseResult } from '../quantities/parse-result';
import type { Money } from '../records/schemas';

/** Converts between the text of an optional form field and its value. Blank text is null: unknown, not zero. */
export interface TypedField<T> {
  schema: z.ZodType<T | null, string>;
  toText(value: T | null): string;
}

export const typedNameSchema = z
  .string()
  .trim()
  .max(MAX_NAME_LENGTH, `Use at most ${MAX_NAME_LENGTH} characters.`);

function createTypedField<T>(
  parse: (text: string) => ParseResult<T>,
  format: (value: T) => string,
): TypedField<T> {
  const schema = z.string().transform((text, context) => {
    if (text.trim() === '') return null;
    const result = parse(text);
    if (result.isValid) return result.value;
    context.addIssue(result.message);
    return z.NEVER;
  });
  return { schema, toText: (value) => (value === null ? '' : format(value)) };
}

export function createMoneyField({ currency, locale }: Preferences): TypedField<Money> {
  const options = { defaultCurrency: currency, decimalSeparator: getDecimalSeparator(locale) };
  return createTypedField(
    (text) => parseMoney(text, options),
    (money) => formatMoneyInput(money, options),
  );
}

export function createDateField({ locale }: Preferences, today: CalendarDate): TypedField<PartialDate> {
  const options = { dateOrder: getDateOrder(locale), today, locale };
  return createTypedField(
    (text) => parseDate(text, options),
    (date) => formatDate(date, locale),
  );
}
