import { groupBy } from '../lists';
import { isTombstone, type Stored } from '../records/record';
import type { CellarItem, Page } from '../records/schemas';
import { getTinAge, type Age } from './item-age';

const MAX_POINT_COUNT = 12;

interface RatingSample {
  age: Age;
  rating: number;
}

/** The mean age and mean rating of `pageCount` pages. */
export interface RatingPoint extends RatingSample {
  pageCount: number;
}

function averageSamples(samples: RatingSample[]): RatingPoint {
  const computeMean = (getValue: (sample: RatingSample) => number): number =>
    samples.reduce((sum, sample) => sum + getValue(sample), 0) / samples.length;
  const monthCount = Math.round(computeMean(({ age }) => age.monthCount));
  return {
    age: {
      monthCount,
      dayCount: Math.round(computeMean(({ age }) => age.dayCount)),
      isApproximate: samples.some(({ age }) => age.isApproximate || age.monthCount !== monthCount),
    },
    rating: computeMean(({ rating }) => rating),
    pageCount: samples.length,
  };
}

/**
 * The ratings of `pages` by the age of their tins, youngest first. Pages are averaged by month of age, or in
 * wider bins when that would exceed MAX_POINT_COUNT.
 */
export function listRatingsByAge(
  pages: readonly Page[],
  itemsById: ReadonlyMap<string, Stored<CellarItem>>,
): RatingPoint[] {
  const samples = pages
    .flatMap(({ cellarItemId, tastedAt, rating }): RatingSample[] => {
      const item = cellarItemId === null ? undefined : itemsById.get(cellarItemId);
      const age = item && !isTombstone(item) ? getTinAge(item, tastedAt) : null;
      return age && rating !== null ? [{ age, rating }] : [];
    })
    .sort((left, right) => left.age.dayCount - right.age.dayCount);
  const monthCounts = new Set(samples.map(({ age }) => age.monthCount));
  const monthsPerBin =
    monthCounts.size > MAX_POINT_COUNT ? Math.ceil((Math.max(...monthCounts) + 1) / MAX_POINT_COUNT) : 1;
  const bins = groupBy(samples, ({ age }) => Math.floor(age.monthCount / monthsPerBin));
  return [...bins.values()].map(averageSamples);
}
