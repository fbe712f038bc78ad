import { expect, test } from 'vitest';
import { changeCurrency, createMoneySchema, getEffectiveCurrency, toMoneyInput } from './money-input';

const PREFERENCES = { locale: 'en-US', weightSystem: 'imperial', currency: 'USD' };

test.each([
  ['15', 'EUR', { minorUnits: 1500, currency: 'EUR' }],
  ['3000', 'JPY', { minorUnits: 3000, currency: 'JPY' }],
  ['$15', 'CAD', { minorUnits: 1500, currency: 'CAD' }],
  ['£15', 'EUR', { minorUnits: 1500, currency: 'GBP' }],
  [' ', 'EUR', null],
])('"%s" with %s selected parses to %j', (amount, currency, expected) => {
  expect(createMoneySchema(PREFERENCES).parse({ amount, currency })).toEqual(expected);
});

test('a stored amount keeps its own currency in the form', () => {
  expect(toMoneyInput({ minorUnits: 1550, currency: 'EUR' }, PREFERENCES)).toEqual({
    amount: '15.50',
    currency: 'EUR',
  });
});

test('a typed sign sets the effective currency', () => {
  expect(getEffectiveCurrency({ amount: '€15', currency: 'USD' }, PREFERENCES)).toBe('EUR');
});

test.each([
  ['€15', '15.00'],
  ['15,5', '15,5'],
  ['', ''],
])('selecting GBP turns the amount "%s" into "%s"', (amount, expectedAmount) => {
  expect(changeCurrency({ amount, currency: 'USD' }, 'GBP', PREFERENCES)).toEqual({
    amount: expectedAmount,
    currency: 'GBP',
  });
});
