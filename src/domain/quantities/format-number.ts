import type { DecimalSeparator } from './parse-number';

// Constructing a formatter costs far more than using one.
const formatterCache = new Map<string, Intl.NumberFormat>();

export function formatNumber(value: number, locale: string, options: Intl.NumberFormatOptions = {}): string {
  const cacheKey = `${locale}/${JSON.stringify(options)}`;
  const formatter = formatterCache.get(cacheKey) ?? new Intl.NumberFormat(locale, options);
  formatterCache.set(cacheKey, formatter);
  return formatter.format(value);
}

export function getDecimalSeparator(locale: string): DecimalSeparator {
  return formatNumber(1.5, locale).includes(',') ? ',' : '.';
}

/** Text that `parseNumber` reads alike under either separator: 1.125 becomes "1.1250". */
export function formatUnambiguousNumber(value: number, decimalSeparator: DecimalSeparator): string {
  return String(value)
    .replace(/\.\d{3}$/, '$&0')
    .replace('.', decimalSeparator);
}
