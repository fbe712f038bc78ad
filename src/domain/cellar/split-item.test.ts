import fc from 'fast-check';
import { expect, test } from 'vitest';
import { buildCellarItem } from '../../../test/support/record-builders';
import { sumByCurrency } from '../quantities/money';
import { GRAMS_PER_UNIT } from '../quantities/weight';
import { createSplitFormSchema, planSplit } from './split-item';

const moneyArbitrary = fc.option(
  fc.record({ minorUnits: fc.nat(10_000_000), currency: fc.constantFrom('USD', 'JPY') }),
);
const splitArbitrary = fc
  .record({
    grams: fc.double({ min: 1, max: 50_000, noNaN: true }),
    cost: moneyArbitrary,
    value: moneyArbitrary,
    jarCount: fc.integer({ min: 1, max: 500 }),
    jarredPercent: fc.option(fc.integer({ min: 1, max: 100 }), { freq: 2 }),
  })
  .map(({ jarCount, jarredPercent, ...fields }) => {
    const bag = buildCellarItem(fields);
    const jarWeight = jarredPercent && (fields.grams * jarredPercent) / 100 / jarCount;
    const { original, newJars } = planSplit(bag, { jarCount, jarWeight });
    return { bag, parts: [...newJars, original] };
  });

test('a split conserves cost and value to the minor unit', () => {
  fc.assert(
    fc.property(splitArbitrary, fc.constantFrom('cost', 'value'), ({ bag, parts }, field) => {
      const amounts = parts.map((part) => part[field]);
      expect(amounts.every((amount) => amount === null || Number.isInteger(amount.minorUnits))).toBe(true);
      expect(sumByCurrency(amounts)).toEqual(sumByCurrency([bag[field]]));
    }),
  );
});

test('a split conserves weight', () => {
  fc.assert(
    fc.property(splitArbitrary, ({ bag, parts }) => {
      expect(parts.every(({ grams }) => grams > 0)).toBe(true);
      expect(parts.reduce((sum, { grams }) => sum + grams, 0)).toBeCloseTo(bag.grams, 8);
    }),
  );
});

test('an even split turns the original into one of the jars', () => {
  const bag = buildCellarItem({ container: 'bag', grams: 300, cost: { minorUnits: 1000, currency: 'USD' } });
  const { original, newJars } = planSplit(bag, { jarCount: 3, jarWeight: null });
  expect([...newJars, original]).toMatchObject(
    [334, 333, 333].map((minorUnits) => ({ container: 'jar', grams: 100, cost: { minorUnits } })),
  );
});

test('what the jars do not hold stays in the bag', () => {
  const bag = buildCellarItem({ container: 'bag', grams: 500, cost: { minorUnits: 5000, currency: 'USD' } });
  const { original } = planSplit(bag, { jarCount: 2, jarWeight: 100 });
  expect(original).toMatchObject({ container: 'bag', grams: 300, cost: { minorUnits: 3000 } });
});

test('a rounded jar weight leaves no remainder', () => {
  const { original } = planSplit(buildCellarItem({ grams: GRAMS_PER_UNIT.lb }), {
    jarCount: 4,
    jarWeight: 113.4,
  });
  expect(original).toMatchObject({ container: 'jar', grams: GRAMS_PER_UNIT.lb / 4 });
});

test('jars keep the dates of the bag', () => {
  const dates = { tinDate: '2018', purchasedAt: '2019-03', cellaredAt: '2019-03-20' };
  expect(planSplit(buildCellarItem(dates), { jarCount: 2, jarWeight: null }).newJars).toMatchObject([dates]);
});

test('jars that hold more than the bag are refused', () => {
  const schema = createSplitFormSchema(buildCellarItem({ grams: 250 }), {
    locale: 'en-DE',
    weightSystem: 'metric',
    currency: 'EUR',
  });
  expect(
    schema.safeParse({ jarCount: '3', jarWeight: { amount: '100', unit: 'g' } }).error.issues,
  ).toMatchObject([{ path: ['jarWeight'], message: 'These jars hold more than the 250 g that you have' }]);
});
