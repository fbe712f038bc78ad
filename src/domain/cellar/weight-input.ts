import * as z from 'zod';
import { unwrapParseResult } from '../forms/schema-transforms';
import type { Preferences } from '../preferences';
import { getDecimalSeparator } from '../quantities/format-number';
import { GRAMS_PER_UNIT, parseWeight } from '../quantities/weight';
import type { WeightSystem } from '../records/schemas';

export const INPUT_UNITS = ['g', 'oz', 'lb'] as const;
type InputUnit = (typeof INPUT_UNITS)[number];

/** The unit is separate from the amount, because a phone's number pad has no letters. */
export interface WeightInput {
  amount: string;
  unit: InputUnit;
}

const MAX_FRACTION_DIGITS = 2;
const TOLERANCE_GRAMS = 1e-6;
const { oz: OUNCE, lb: POUND } = GRAMS_PER_UNIT;
const USUAL_GRAMS: Record<WeightSystem, number[]> = {
  metric: [50, 100, 2 * OUNCE, 40, 200, 250, 500, 8 * OUNCE, POUND],
  imperial: [50, 2 * OUNCE, 100, 8 * OUNCE, POUND, 1.5 * OUNCE, 1.75 * OUNCE, 4 * OUNCE, 250],
};

/** Uses a unit in which `grams` is a round number, or else rounds it in the preferred unit. */
export function toWeightInput(grams: number | null, { weightSystem, locale }: Preferences): WeightInput {
  const preferredUnit = weightSystem === 'metric' ? 'g' : 'oz';
  if (grams === null) return { amount: '', unit: preferredUnit };

  const getAmount = (unit: InputUnit): number =>
    Number((grams / GRAMS_PER_UNIT[unit]).toFixed(MAX_FRACTION_DIGITS));
  const isExact = (unit: InputUnit): boolean =>
    Math.abs(getAmount(unit) * GRAMS_PER_UNIT[unit] - grams) < TOLERANCE_GRAMS;
  const candidates: InputUnit[] = grams < POUND ? ['g', 'oz'] : ['lb', 'g', 'oz'];
  const unit = candidates.find(isExact) ?? preferredUnit;
  const amount = Math.max(getAmount(unit), 10 ** -MAX_FRACTION_DIGITS);
  return { amount: String(amount).replace('.', getDecimalSeparator(locale)), unit };
}

export function listUsualSizes(preferences: Preferences): WeightInput[] {
  return USUAL_GRAMS[preferences.weightSystem].map((grams) => toWeightInput(grams, preferences));
}

/** Parses to grams, or to null when `amount` is blank. A unit typed in `amount` overrides `unit`. */
export function createWeightSchema({ locale }: Preferences): z.ZodType<number | null, WeightInput> {
  return z
    .object({ amount: z.string(), unit: z.enum(INPUT_UNITS) })
    .transform(({ amount, unit }, context) => {
      if (amount.trim() === '') return null;
      const options = { defaultUnit: unit, decimalSeparator: getDecimalSeparator(locale) };
      return unwrapParseResult(parseWeight(amount, options), context);
    });
}
