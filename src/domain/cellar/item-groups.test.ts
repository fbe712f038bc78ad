import { expect, test } from 'vitest';
import { buildCellarItem, buildCellarItemInput } from '../../../test/support/record-builders';
import { groupIdenticalItems } from './item-groups';

const OTHER_VALUES = {
  blendId: 'cat-0003',
  formerName: { house: 'Dunhill', name: 'Nightcap' },
  grams: 100,
  cost: { minorUnits: 1200, currency: 'USD' },
  value: { minorUnits: 1200, currency: 'USD' },
  container: 'jar',
  location: 'Closet',
  tinDate: '2019',
  purchasedAt: '2019',
  cellaredAt: '2019',
  openedAt: 'undated',
  finishedAt: 'undated',
  buyAgain: false,
  disposal: { kind: 'sold', date: null },
  notes: 'Dented',
};

test('identical items form one group', () => {
  expect(groupIdenticalItems([buildCellarItem(OTHER_VALUES), buildCellarItem(OTHER_VALUES)])).toHaveLength(1);
});

test.each(Object.keys(buildCellarItemInput()))('items that differ in %s form two groups', (field) => {
  expect(
    groupIdenticalItems([buildCellarItem(), buildCellarItem({ [field]: OTHER_VALUES[field] })]),
  ).toHaveLength(2);
});
