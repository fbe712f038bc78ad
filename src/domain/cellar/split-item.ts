import * as z from 'zod';
import type { Preferences } from '../preferences';
import { formatWeight } from '../quantities/weight';
import type { RecordInput } from '../records/edit';
import type { CellarItem, Money } from '../records/schemas';
import { getText } from '../records/versioned-text';
import { containerCountSchema } from './item-fields';
import { createWeightSchema, type WeightInput } from './weight-input';

/** A difference below this is rounding, as when 1 lb fills four jars of 113.4 g. */
const REMAINDER_TOLERANCE_GRAMS = 0.5;

export interface SplitRequest {
  jarCount: number;
  /** Null divides the whole weight evenly. */
  jarWeight: number | null;
}

type Portion = Pick<CellarItem, 'grams' | 'cost' | 'value'>;

interface SplitPlan {
  /** The changes to the original item, which keeps its id and therefore its pages. */
  original: Portion & Pick<CellarItem, 'container'>;
  newJars: RecordInput<CellarItem>[];
}

export function createSplitFormSchema(
  { grams }: CellarItem,
  preferences: Preferences,
): z.ZodType<SplitRequest, { jarCount: string; jarWeight: WeightInput }> {
  const weight = formatWeight(grams ?? 0, preferences.weightSystem, preferences.locale);
  return z
    .object({ jarCount: containerCountSchema, jarWeight: createWeightSchema(preferences) })
    .refine((request) => getRemainingGrams(grams, request) >= 0, {
      path: ['jarWeight'],
      message: `These jars hold more than the ${weight} that you have`,
    });
}

/** The part of `grams` that the jars leave in the original container. Negative if they hold more. */
export function getRemainingGrams(grams: number | null, { jarCount, jarWeight }: SplitRequest): number {
  if (grams === null || jarWeight === null) return 0;
  const remainingGrams = grams - jarCount * jarWeight;
  return Math.abs(remainingGrams) < REMAINDER_TOLERANCE_GRAMS ? 0 : remainingGrams;
}

function mapMinorUnits(amount: Money | null, transform: (minorUnits: number) => number): Money | null {
  return amount && { ...amount, minorUnits: transform(amount.minorUnits) };
}

/** Divides `grams` of `portion` from the rest, with cost and value in proportion to weight. */
function divideByWeight(
  portion: Portion,
  grams: number,
  totalGrams: number,
): [taken: Portion, rest: Portion] {
  const getTaken = (minorUnits: number): number => Math.round((minorUnits * grams) / totalGrams);
  const getRest = (minorUnits: number): number => minorUnits - getTaken(minorUnits);
  return [
    { grams, cost: mapMinorUnits(portion.cost, getTaken), value: mapMinorUnits(portion.value, getTaken) },
    {
      grams: totalGrams - grams,
      cost: mapMinorUnits(portion.cost, getRest),
      value: mapMinorUnits(portion.value, getRest),
    },
  ];
}

/** Share `index` of `count`. Leftover minor units go to the lowest indexes, one each. */
function getEvenShare({ grams, cost, value }: Portion, index: number, count: number): Portion {
  const getShare = (minorUnits: number): number =>
    Math.floor(minorUnits / count) + (index < minorUnits % count ? 1 : 0);
  return {
    grams: grams && grams / count,
    cost: mapMinorUnits(cost, getShare),
    value: mapMinorUnits(value, getShare),
  };
}

/** A sealed jar with the dates of `item`, so that it keeps its age. */
function buildJar(item: CellarItem, portion: Portion): RecordInput<CellarItem> {
  const { blendId, formerName, location, tinDate, purchasedAt, cellaredAt } = item;
  return {
    blendId,
    formerName,
    location,
    tinDate,
    purchasedAt,
    cellaredAt,
    ...portion,
    container: 'jar',
    notes: getText(item, 'notes'),
    openedAt: null,
    finishedAt: null,
    buyAgain: null,
    disposal: null,
  };
}

/** The original item keeps the remaining weight. If there is none, it becomes the last jar. */
export function planSplit(item: CellarItem, request: SplitRequest): SplitPlan {
  const { jarCount, jarWeight } = request;
  const buildJars = (portion: Portion, length: number): RecordInput<CellarItem>[] =>
    Array.from({ length }, (_, index) => buildJar(item, getEvenShare(portion, index, jarCount)));

  if (item.grams === null || jarWeight === null || getRemainingGrams(item.grams, request) === 0) {
    return {
      original: { ...getEvenShare(item, jarCount - 1, jarCount), container: 'jar' },
      newJars: buildJars(item, jarCount - 1),
    };
  }
  const [jarred, rest] = divideByWeight(item, jarCount * jarWeight, item.grams);
  return { original: { ...rest, container: item.container }, newJars: buildJars(jarred, jarCount) };
}
