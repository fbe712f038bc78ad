import type { WeightSystem } from '../records/schemas';
import { formatNumber } from './format-number';
import { normalizeInput } from './normalize-input';
import { type DecimalSeparator, parseNumber } from './parse-number';
import { acceptValue, type ParseResult, rejectInput } from './parse-result';

export const GRAMS_PER_UNIT = { g: 1, kg: 1000, oz: 28.349523125, lb: 453.59237 };
export type WeightUnit = keyof typeof GRAMS_PER_UNIT;

export interface WeightOptions {
  /** The unit of a bare number. Null refuses a bare number. */
  defaultUnit: WeightUnit | null;
  decimalSeparator: DecimalSeparator;
}

const MAX_GRAMS = 1_000_000;
const UNIT_PATTERNS: [WeightUnit, RegExp][] = [
  ['g', /^(g|gr|gm|gram|gramm|gramme)s?$/],
  ['kg', /^(kg|kilo|kilogram|kilogramm|kilogramme)s?$/],
  ['oz', /^(oz|ounce)s?$/],
  ['lb', /^(lb|pound|#)s?$/],
];
const WEIGHT_PATTERN = /^([\d.,' /-]*\d\.?)[ -]?([a-z#]*)\.?$/;
const POUNDS_AND_OUNCES_PATTERN = /^(\d+) ?(?:lb|pound)s?[., ]*(\d.*(?:oz|ounces?)\.?)$/;

export function findWeightUnit(word: string): WeightUnit | null {
  return UNIT_PATTERNS.find(([, pattern]) => pattern.test(word.toLowerCase()))?.[0] ?? null;
}

/** Parses "50", "1,76 oz", "1/2 lb" or "1 lb 4 oz" to grams, which are always above zero. */
export function parseWeight(
  text: string,
  { defaultUnit, decimalSeparator }: WeightOptions,
): ParseResult<number> {
  const input = normalizeInput(text).toLowerCase();
  const [, pounds = 0, remainder = input] = POUNDS_AND_OUNCES_PATTERN.exec(input) ?? [];
  const [, digits = '', unitWord] = WEIGHT_PATTERN.exec(remainder) ?? [];
  const amount = parseNumber(digits.replace(/^-/, ''), decimalSeparator);
  if (!amount.isValid) return rejectInput('Enter a weight, such as 50 g or 2 oz');
  const unit = unitWord ? findWeightUnit(unitWord) : defaultUnit;
  if (!unit) return rejectInput('Give the weight in g, kg, oz or lb');

  const grams = Number(pounds) * GRAMS_PER_UNIT.lb + amount.value * GRAMS_PER_UNIT[unit];
  if (grams === 0 || digits.startsWith('-')) return rejectInput('Enter a weight greater than 0');
  return grams > MAX_GRAMS ? rejectInput('That weight is too large') : acceptValue(grams);
}

function chooseUnit(grams: number, weightSystem: WeightSystem): WeightUnit {
  if (weightSystem === 'metric') return grams < GRAMS_PER_UNIT.kg ? 'g' : 'kg';
  return grams < GRAMS_PER_UNIT.lb ? 'oz' : 'lb';
}

/** "50 g", "1.25 kg", "1.76 oz", "1.5 lb". */
export function formatWeight(grams: number, weightSystem: WeightSystem, locale: string): string {
  const unit = chooseUnit(grams, weightSystem);
  const maximumFractionDigits = unit === 'g' ? 1 : 2;
  return `${formatNumber(grams / GRAMS_PER_UNIT[unit], locale, { maximumFractionDigits })} ${unit}`;
}
