import fc from 'fast-check';
import { expect, test } from 'vitest';
import { buildCellarItem } from '../../../test/support/record-builders';
import { sumByCurrency } from '../quantities/money';
import { computeTotals, getGroupValue } from './cellar-totals';
import { groupIdenticalItems } from './item-groups';

const moneyArbitrary = fc.option(
  fc.record({ minorUnits: fc.constantFrom(0, 1250, 9999), currency: fc.constantFrom('USD', 'EUR') }),
);
const itemsArbitrary = fc.array(
  fc.record({ cost: moneyArbitrary, value: moneyArbitrary }).map(buildCellarItem),
  {
    maxLength: 30,
    size: 'max',
  },
);

function getMinorUnits(amounts, currency) {
  return amounts.find((amount) => amount.currency === currency)?.minorUnits ?? 0;
}

test('the values of the rows add up to the total value', () => {
  fc.assert(
    fc.property(itemsArbitrary, (items) => {
      const rowTotals = sumByCurrency(groupIdenticalItems(items).map(getGroupValue));
      expect(new Set(rowTotals)).toEqual(new Set(computeTotals(items).values));
    }),
  );
});

test('an item in euros never changes the total in dollars', () => {
  const euroItem = buildCellarItem({ cost: { minorUnits: 1500, currency: 'EUR' } });
  fc.assert(
    fc.property(itemsArbitrary, (items) => {
      const [before, after] = [computeTotals(items).values, computeTotals([...items, euroItem]).values];
      expect(getMinorUnits(after, 'USD')).toBe(getMinorUnits(before, 'USD'));
      expect(getMinorUnits(after, 'EUR')).toBe(getMinorUnits(before, 'EUR') + 1500);
    }),
  );
});

test('a value of zero does not fall back to the cost', () => {
  const value = { minorUnits: 0, currency: 'USD' };
  const item = buildCellarItem({ value, cost: { minorUnits: 1200, currency: 'USD' } });
  expect(computeTotals([item]).values).toEqual([value]);
});

test('unknown values and weights are counted, not taken for zero', () => {
  expect(computeTotals([buildCellarItem({ grams: null }), buildCellarItem()])).toMatchObject({
    values: [],
    grams: 50,
    unvaluedCount: 2,
    unweighedCount: 1,
  });
});
