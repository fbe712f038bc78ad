import { expect, test } from 'vitest';
import { buildCellarItem } from '../../../test/support/record-builders';
import { createBlendLookup } from '../blends/blend-lookup';
import { sortGroups } from './group-order';

const CONTEXT = { today: '2027-06-15', blends: createBlendLookup(new Map()), currency: 'USD' };

function sortByField(order, field, values) {
  const groups = values.map((value) => [buildCellarItem({ [field]: value })]);
  return sortGroups(groups, order, CONTEXT).map(([item]) => item[field]);
}

test.each([
  ['agedLongest', ['2019-06-01', '2019', '2020-01', null]],
  ['newest', ['2020-01', '2019', '2019-06-01', null]],
])('%s sorts a partial date by its last day, and an unknown date last', (order, expected) => {
  expect(sortByField(order, 'cellaredAt', [null, '2019', '2020-01', '2019-06-01'])).toEqual(expected);
});

test('name sorts by the name of the blend', () => {
  const [nightcap, fullVirginiaFlake] = ['cat-0001', 'cat-0003'];
  expect(sortByField('name', 'blendId', [nightcap, fullVirginiaFlake])).toEqual([
    fullVirginiaFlake,
    nightcap,
  ]);
});

test('value never ranks amounts of different currencies by size', () => {
  const yen = { minorUnits: 3000, currency: 'JPY' };
  const [low, high] = [1000, 9000].map((minorUnits) => ({ minorUnits, currency: 'USD' }));
  expect(sortByField('value', 'value', [null, low, yen, high])).toEqual([high, low, yen, null]);
});
