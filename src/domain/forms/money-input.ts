import * as z from 'zod';
import type { Preferences } from '../preferences';
import { getDecimalSeparator } from '../quantities/format-number';
import { formatMoneyInput, parseMoney } from '../quantities/money';
import type { ParseResult } from '../quantities/parse-result';
import type { Money } from '../records/schemas';
import { unwrapParseResult } from './schema-transforms';

/** The currency is separate from the amount, because a phone's number pad has no currency signs. */
export interface MoneyInput {
  /** A sign or code typed here overrides `currency`. */
  amount: string;
  currency: string;
}

function parseMoneyInput({ amount, currency }: MoneyInput, { locale }: Preferences): ParseResult<Money> {
  return parseMoney(amount, { defaultCurrency: currency, decimalSeparator: getDecimalSeparator(locale) });
}

export function toMoneyInput(money: Money | null, { currency, locale }: Preferences): MoneyInput {
  if (money === null) return { amount: '', currency };
  return { amount: formatMoneyInput(money, getDecimalSeparator(locale)), currency: money.currency };
}

/** The currency in which `input` would be saved. */
export function getEffectiveCurrency(input: MoneyInput, preferences: Preferences): string {
  const result = parseMoneyInput(input, preferences);
  return result.isValid ? result.value.currency : input.currency;
}

/** Sets `currency`, and removes from the amount a sign or code that would override it. */
export function changeCurrency(
  { amount }: MoneyInput,
  currency: string,
  preferences: Preferences,
): MoneyInput {
  const result = parseMoneyInput({ amount, currency }, preferences);
  const isOverridden = result.isValid && result.value.currency !== currency;
  return { amount: isOverridden ? toMoneyInput(result.value, preferences).amount : amount, currency };
}

/** Parses to null when the amount is blank: unknown, not zero. */
export function createMoneySchema(preferences: Preferences): z.ZodType<Money | null, MoneyInput> {
  return z
    .object({ amount: z.string(), currency: z.string() })
    .transform((input, context) =>
      input.amount.trim() === '' ? null : unwrapParseResult(parseMoneyInput(input, preferences), context),
    );
}
