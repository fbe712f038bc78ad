import { expect, test } from 'vitest';
import { buildCellarItem } from '../../../test/support/record-builders';
import { createBlendLookup } from '../blends/blend-lookup';
import { EMPTY_ITEM_FILTER, filterItems, listLocations } from './item-filter';

const ITEMS = [
  buildCellarItem({ blendId: 'cat-0001', notes: 'From Tom’s estate' }),
  buildCellarItem({ blendId: 'cat-0003', location: 'Closet', tinDate: '2019-03', openedAt: 'undated' }),
];

test.each([
  [{ query: 'PETERSON night' }, 0],
  [{ query: 'toms' }, 0],
  [{ query: '2019' }, 1],
  [{ state: 'sealed' }, 0],
  [{ state: 'open' }, 1],
  [{ style: 'Virginia' }, 1],
  [{ location: 'Closet' }, 1],
  [{ location: '' }, 0],
])('%o matches item %i alone', (filter, expectedIndex) => {
  const matches = filterItems(ITEMS, { ...EMPTY_ITEM_FILTER, ...filter }, createBlendLookup(new Map()));
  expect(matches).toEqual([ITEMS[expectedIndex]]);
});

test('locations are listed once each, with numbers in order of value', () => {
  const items = ['Box 10', '', 'Box 2', 'attic', 'Box 2'].map((location) => buildCellarItem({ location }));
  expect(listLocations(items)).toEqual(['attic', 'Box 2', 'Box 10']);
});
