import fc from 'fast-check';
import { expect, test } from 'vitest';
import { buildCellarItem } from '../../../test/support/record-builders';
import { getRegionalWeightSystem } from '../preferences';
import { GRAMS_PER_UNIT } from '../quantities/weight';
import { diffRecord } from '../records/edit';
import { createEmptyItemForm, createFinishFormSchema, createItemFormSchema, toItemForm } from './item-form';

const TODAY = '2027-06-15';
const PREFERENCES = { locale: 'en-US', weightSystem: 'imperial', currency: 'USD' };

function parseNewItem(overrides) {
  return createItemFormSchema(PREFERENCES, TODAY).safeParse({
    ...createEmptyItemForm({ blendId: 'cat-0001', formerName: null }, PREFERENCES),
    weight: { amount: '50', unit: 'g' },
    ...overrides,
  });
}

test.each([
  [{ cost: { amount: '12,50', currency: 'USD' } }, { cost: { minorUnits: 1250, currency: 'USD' } }],
  [{ cost: { amount: '12.50', currency: 'USD' } }, { cost: { minorUnits: 1250, currency: 'USD' } }],
  [{ cost: { amount: '', currency: 'USD' } }, { cost: null }],
  [{ weight: { amount: '2', unit: 'oz' } }, { grams: 2 * GRAMS_PER_UNIT.oz }],
  [{ weight: { amount: '0,5', unit: 'lb' } }, { grams: GRAMS_PER_UNIT.lb / 2 }],
  [{ weight: { amount: '100 g', unit: 'oz' } }, { grams: 100 }],
  [{ cellaredAt: 'Nov 2019' }, { cellaredAt: '2019-11' }],
  [{ cellaredAt: 'today' }, { cellaredAt: TODAY }],
  [{ cellaredAt: '2027' }, { cellaredAt: '2027' }],
  [{ openedAt: 'Date unknown' }, { openedAt: 'undated' }],
  [{ purchasedAt: '2020-06-01', openedAt: '2020' }, { openedAt: '2020' }],
  [{ purchasedAt: '2020', cellaredAt: '2005' }, { cellaredAt: '2005' }],
])('reads %j as %j', (overrides, expected) => {
  expect(parseNewItem(overrides).data.fields).toMatchObject(expected);
});

test.each([
  [{ blend: null }, 'blend', 'Choose a blend.'],
  [{ weight: { amount: '', unit: 'g' } }, 'weight', 'Enter the weight'],
  [{ weight: { amount: '0', unit: 'g' } }, 'weight', 'Enter a weight greater than 0'],
  [{ weight: { amount: '-5', unit: 'g' } }, 'weight', 'Enter a weight greater than 0'],
  [{ count: '0' }, 'count', 'Enter a whole number from 1 to 500'],
  [{ count: '1.5' }, 'count', 'Enter a whole number from 1 to 500'],
  [{ count: '501' }, 'count', 'Enter a whole number from 1 to 500'],
  [{ cellaredAt: '2023-02-29' }, 'cellaredAt', 'That date does not exist'],
  [{ cellaredAt: '2027-06-16' }, 'cellaredAt', 'That date is in the future'],
  [{ purchasedAt: '2020', openedAt: '2019-12-31' }, 'openedAt', 'That is before the purchase date'],
  [{ tinDate: '2020', openedAt: '2019' }, 'openedAt', 'That is before the tin date'],
])('refuses %j at %s', (overrides, field, message) => {
  expect(parseNewItem(overrides).error.issues).toMatchObject([{ path: [field], message }]);
});

test('accepts the limit of 500 containers', () => {
  expect(parseNewItem({ count: '500' }).data.count).toBe(500);
});

test('an unedited form changes nothing, in any region and for any stored item', () => {
  const dateArbitrary = fc.option(
    fc
      .tuple(
        fc.date({ min: new Date('1000-01-01'), max: new Date('2999-12-31'), noInvalidDate: true }),
        fc.constantFrom(4, 7, 10),
      )
      .map(([date, length]) => date.toISOString().slice(0, length)),
  );
  const moneyArbitrary = fc.option(
    fc
      .tuple(fc.nat(10_000_000), fc.constantFrom('USD', 'EUR', 'JPY', 'KWD'))
      .map(([minorUnits, currency]) => ({ minorUnits, currency })),
  );
  const itemArbitrary = fc
    .record({
      grams: fc.option(fc.double({ min: 0.001, max: 100_000, noNaN: true })),
      cost: moneyArbitrary,
      value: moneyArbitrary,
      tinDate: dateArbitrary,
      purchasedAt: dateArbitrary,
      cellaredAt: dateArbitrary,
      openedAt: fc.oneof(dateArbitrary, fc.constant('undated')),
      finishedAt: dateArbitrary,
      location: fc.constantFrom('', 'Closet', ' Top shelf '),
      notes: fc.string(),
    })
    .map(buildCellarItem);
  fc.assert(
    fc.property(itemArbitrary, fc.constantFrom('US', 'DE', 'GB', 'JP', 'SE', 'IN'), (item, region) => {
      const preferences = {
        locale: `en-${region}`,
        weightSystem: getRegionalWeightSystem(region),
        currency: 'EUR',
      };
      const { fields } = createItemFormSchema(preferences, TODAY, item).parse(
        toItemForm(item, preferences, TODAY),
      );
      expect(diffRecord(item, fields, 'version')).toEqual({});
    }),
  );
});

test('a finished item cannot be edited to open after it was finished', () => {
  const item = buildCellarItem({ finishedAt: '2020-05-01' });
  const values = { ...toItemForm(item, PREFERENCES, TODAY), openedAt: '2021' };
  expect(createItemFormSchema(PREFERENCES, TODAY, item).safeParse(values).error.issues).toMatchObject([
    { path: ['openedAt'], message: 'That is after the finished date' },
  ]);
});

test('an item cannot be finished before it was opened', () => {
  const schema = createFinishFormSchema(PREFERENCES, TODAY, buildCellarItem({ openedAt: '2026-05-01' }));
  expect(schema.safeParse({ finishedAt: '2025' }).error.issues).toMatchObject([
    { path: ['finishedAt'], message: 'That is before the opened date' },
  ]);
});

test('a blank finished date finishes the item undated', () => {
  const schema = createFinishFormSchema(PREFERENCES, TODAY, buildCellarItem());
  expect(schema.parse({ finishedAt: '' })).toEqual({ finishedAt: 'undated' });
});
