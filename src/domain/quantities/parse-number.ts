import { normalizeInput } from './normalize-input';
import { acceptValue, type ParseResult, rejectInput } from './parse-result';

export type DecimalSeparator = '.' | ',';

/** Keeps every amount in minor units, and any sum of them, a safe integer. */
const MAX_NUMBER = 10_000_000_000;
const FRACTION_PATTERN = /^(?:(\d+)[ -])?(\d+) ?\/ ?(\d+)$/;
/** Groups of two before the last are the Indian style: 1,00,000. */
const DECIMAL_PATTERNS: Record<DecimalSeparator, RegExp> = {
  '.': /^(\d*|[1-9]\d{0,2}(?:[, ']\d{2,3})*[, ']\d{3})(?:\.(\d*|-+))?$/,
  ',': /^(\d*|[1-9]\d{0,2}(?:[. ']\d{3})+)(?:,(\d*|-+))?$/,
};

function readDecimal(text: string, decimalSeparator: DecimalSeparator): number | null {
  const match = DECIMAL_PATTERNS[decimalSeparator].exec(text);
  if (!match || !/\d/.test(text)) return null;
  const [, whole = '', decimals = ''] = match;
  return Number(`0${whole.replace(/\D/g, '')}.${decimals.replace(/\D/g, '')}0`);
}

function readFraction(text: string): number | null {
  const [, whole = 0, numerator, denominator] = FRACTION_PATTERN.exec(text) ?? [];
  const isProperFraction = Number(numerator) < Number(denominator);
  return isProperFraction ? Number(whole) + Number(numerator) / Number(denominator) : null;
}

/**
 * Parses a number of zero or more, written with either decimal separator or as a fraction.
 * `decimalSeparator` decides only text that is valid both ways, such as "1,250".
 */
export function parseNumber(text: string, decimalSeparator: DecimalSeparator): ParseResult<number> {
  const input = normalizeInput(text);
  if (/^- ?[\d.,]*\d/.test(input)) return rejectInput('Enter a number that is not negative');
  const value =
    readFraction(input) ??
    readDecimal(input, decimalSeparator) ??
    readDecimal(input, decimalSeparator === '.' ? ',' : '.');
  if (value === null) return rejectInput(`Enter a number, such as 12${decimalSeparator}5`);
  return value > MAX_NUMBER ? rejectInput('That number is too large') : acceptValue(value);
}

/** The decimal separator that the number in `text` proves, or null when it is valid both ways or neither. */
export function detectDecimalSeparator(text: string): DecimalSeparator | null {
  const [digits = ''] = /\d[\d.,' ]*[\d-]/.exec(normalizeInput(text)) ?? [];
  const isValidWithPoint = readDecimal(digits, '.') !== null;
  const isValidWithComma = readDecimal(digits, ',') !== null;
  if (isValidWithPoint === isValidWithComma) return null;
  return isValidWithPoint ? '.' : ',';
}
