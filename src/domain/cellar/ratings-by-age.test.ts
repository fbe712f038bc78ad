import { expect, test } from 'vitest';
import { buildCellarItem, buildPage } from '../../../test/support/record-builders';
import { buildPartialDate } from '../dates/calendar-date';
import { listRatingsByAge } from './ratings-by-age';

const TIN = buildCellarItem({ tinDate: '2000-01-01' });

function listPoints(pageOverrides) {
  const pages = pageOverrides.map((overrides) => buildPage({ cellarItemId: TIN.id, ...overrides }));
  return listRatingsByAge(pages, new Map([[TIN.id, TIN]]));
}

test('pages of one month of age are averaged, youngest first', () => {
  const points = listPoints([
    { tastedAt: '2006-01-05', rating: 5 },
    { tastedAt: '2006-01-20', rating: 4 },
    { tastedAt: '2000-07-01', rating: 3 },
  ]);
  expect(points).toMatchObject([
    { age: { monthCount: 6 }, rating: 3, pageCount: 1 },
    { age: { monthCount: 72 }, rating: 4.5, pageCount: 2 },
  ]);
});

test('pages without a rating or a tin are left out', () => {
  expect(listPoints([{ rating: null }, { cellarItemId: null }])).toEqual([]);
});

test('20 years of monthly pages become 12 points', () => {
  const pages = Array.from({ length: 240 }, (_, index) => ({
    tastedAt: buildPartialDate(2000 + Math.floor(index / 12), 1 + (index % 12), 15),
  }));
  expect(listPoints(pages).map(({ pageCount }) => pageCount)).toEqual(Array(12).fill(20));
});
