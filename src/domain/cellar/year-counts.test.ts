import { expect, test } from 'vitest';
import { buildCellarItem } from '../../../test/support/record-builders';
import { countItemsByYear } from './year-counts';

const TODAY = '2027-06-15';

test('4,000 tins over 30 years are each counted once', () => {
  const items = Array.from({ length: 4000 }, (_, index) =>
    buildCellarItem({ cellaredAt: String(1998 + (index % 30)) }),
  );
  const counts = countItemsByYear(items, TODAY).map(({ itemCount }) => itemCount);
  expect(counts).toEqual([...Array(10).fill(134), ...Array(20).fill(133)]);
});

test('a year is divided at the one-year mark', () => {
  const items = ['2026-06-15', '2026-06-16'].map((cellaredAt) => buildCellarItem({ cellaredAt }));
  expect(countItemsByYear(items, TODAY)).toContainEqual({ year: 2026, itemCount: 2, agedCount: 1 });
});

test('undated items give no years', () => {
  expect(countItemsByYear([buildCellarItem()], TODAY)).toEqual([]);
});
