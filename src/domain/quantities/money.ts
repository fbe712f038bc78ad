import { groupBy } from '../lists';
import type { Money } from '../records/schemas';
import { findCurrency, getMinorUnitDigits } from './currencies';
import { formatNumber } from './format-number';
import { normalizeInput } from './normalize-input';
import { type DecimalSeparator, parseNumber } from './parse-number';
import { acceptValue, type ParseResult, rejectInput } from './parse-result';

export interface MoneyOptions {
  defaultCurrency: string;
  decimalSeparator: DecimalSeparator;
}

/** Symbol, amount, symbol. A point belongs to the leading symbol only after a letter: "Fr. 12" but "$.50". */
const MONEY_PATTERN = /^((?:[a-z]\.|[^\d.,-])*)([.,]?\d[\d.,' -]*)(\D*)$/i;

export function toMajorUnits({ minorUnits, currency }: Money): number {
  return minorUnits / 10 ** getMinorUnitDigits(currency);
}

function toMoney(majorUnits: number, currency: string): Money {
  // toPrecision removes the binary error that would round 1.005 down.
  const minorUnits = Number((majorUnits * 10 ** getMinorUnitDigits(currency)).toPrecision(15));
  return { minorUnits: Math.round(minorUnits), currency };
}

/** Parses "12,50", "$1,250.00" or "31 GBP", rounding to whole minor units. */
export function parseMoney(
  text: string,
  { defaultCurrency, decimalSeparator }: MoneyOptions,
): ParseResult<Money> {
  const input = normalizeInput(text);
  if (/^\D*-\D*\d/.test(input)) return rejectInput('Enter an amount that is not negative');
  const [, prefix = '', digits, suffix = ''] = MONEY_PATTERN.exec(input) ?? [];
  if (!digits) return rejectInput(`Enter an amount, such as 12${decimalSeparator}50`);

  const symbol = `${prefix}${suffix}`.trim();
  const currency = symbol === '' ? defaultCurrency : findCurrency(symbol, defaultCurrency);
  if (!currency) return rejectInput(`Replace “${symbol}” with a currency code, such as ${defaultCurrency}`);
  const amount = parseNumber(digits, decimalSeparator);
  return amount.isValid ? acceptValue(toMoney(amount.value, currency)) : amount;
}

function formatWithDigits(money: Money, locale: string, digitCount: number): string {
  return formatNumber(toMajorUnits(money), locale, {
    style: 'currency',
    currency: money.currency,
    minimumFractionDigits: digitCount,
    maximumFractionDigits: digitCount,
  });
}

/** "$12.00", "$12.50". */
export function formatMoney(money: Money, locale: string): string {
  return formatWithDigits(money, locale, getMinorUnitDigits(money.currency));
}

/** "$12", "$12.50". */
export function formatCompactMoney(money: Money, locale: string): string {
  return Number.isInteger(toMajorUnits(money))
    ? formatWithDigits(money, locale, 0)
    : formatMoney(money, locale);
}

/** The amount without its currency, as text that `parseMoney` reads back exactly: "12.50". */
export function formatMoneyInput(money: Money, decimalSeparator: DecimalSeparator): string {
  return toMajorUnits(money).toFixed(getMinorUnitDigits(money.currency)).replace('.', decimalSeparator);
}

/** One total per currency, the most used first and then the largest. Unknown amounts are left out. */
export function sumByCurrency(amounts: readonly (Money | null)[]): Money[] {
  const amountsByCurrency = groupBy(
    amounts.filter((amount) => amount !== null),
    ({ currency }) => currency,
  );
  return Array.from(amountsByCurrency, ([currency, group]) => ({
    total: { minorUnits: group.reduce((sum, { minorUnits }) => sum + minorUnits, 0), currency },
    count: group.length,
  }))
    .sort((left, right) => right.count - left.count || toMajorUnits(right.total) - toMajorUnits(left.total))
    .map(({ total }) => total);
}
