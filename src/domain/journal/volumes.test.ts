import fc from 'fast-check';
import { expect, test } from 'vitest';
import { buildPage } from '../../../test/support/record-builders';
import { listVolumes } from './volumes';

function buildPagesNewestFirst(times) {
  return times
    .toSorted()
    .reverse()
    .map((tastedAt) => buildPage({ tastedAt }));
}

test('a volume ends at midnight on 31 December, and years without pages have none', () => {
  const volumes = listVolumes(
    buildPagesNewestFirst(['2025-01-01T00:00', '2024-12-31T23:59', '2024', '2019-04']),
  );

  expect(volumes.map(({ year, label, pages }) => [year, label, pages.length])).toEqual([
    [2025, 'Volume III', 1],
    [2024, 'Volume II', 2],
    [2019, 'Volume I', 1],
  ]);
});

test('the 49th year is Volume XLIX', () => {
  const years = Array.from({ length: 49 }, (_, index) => String(1980 + index));

  expect(listVolumes(buildPagesNewestFirst(years))[0].label).toBe('Volume XLIX');
});

test('every page is in the volume of its year, in order', () => {
  fc.assert(
    fc.property(fc.array(fc.integer({ min: 2015, max: 2025 }).map(String)), (years) => {
      const pages = buildPagesNewestFirst(years);
      const actual = listVolumes(pages).flatMap((volume) =>
        volume.pages.map((page) => [volume.year, page.id]),
      );
      expect(actual).toEqual(pages.map((page) => [Number(page.tastedAt), page.id]));
    }),
  );
});
