import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { formatCompactMoney, formatMoney, formatMoneyInput, parseMoney, sumByCurrency } from './money';

const options = { defaultCurrency: 'USD', decimalSeparator: '.' };
const buildMoney = (minorUnits, currency = 'USD') => ({ minorUnits, currency });

describe('parseMoney', () => {
  it.each([
    ['12,50', 1250, 'USD'],
    ['12.50', 1250, 'USD'],
    ['0', 0, 'USD'],
    ['$.50', 50, 'USD'],
    ['1.005', 101, 'USD'],
    ['$1,250.00', 125_000, 'USD'],
    ['1.012,50 €', 101_250, 'EUR'],
    ['19,- €', 1900, 'EUR'],
    ['£31.00', 3100, 'GBP'],
    ['31 gbp', 3100, 'GBP'],
    ['CA$12', 1200, 'CAD'],
    ['$12 CAD', 1200, 'CAD'],
    ['Fr. 12.–', 1200, 'CHF'],
    ['¥1,800', 1800, 'JPY'],
    ['KWD 1.250', 1250, 'KWD'],
  ])('reads %s as %d minor units of %s', (text, minorUnits, currency) => {
    expect(parseMoney(text, options).value).toEqual({ minorUnits, currency });
  });

  it.each([
    ['$20', 'CAD', 'CAD'],
    ['$20', 'EUR', 'USD'],
    ['20 kr.', 'DKK', 'DKK'],
  ])('reads %s with the default %s as %s', (text, defaultCurrency, expected) => {
    expect(parseMoney(text, { ...options, defaultCurrency }).value.currency).toBe(expected);
  });

  it.each(['', 'cheap', '-5', '$-5', '-$5', '($5)', '12 tin', '20 kr', '10-12', '$5 €'])(
    'refuses "%s"',
    (text) => {
      expect(parseMoney(text, options).isValid).toBe(false);
    },
  );

  it('gives whole minor units or a message for any text', () => {
    const fragments = fc.constantFrom('0', '19', '250', ',', '.', ' ', '-', '$', '€', 'JPY');
    fc.assert(
      fc.property(fc.oneof(fc.string({ unit: 'binary' }), fc.string({ unit: fragments })), (text) => {
        const result = parseMoney(text, options);
        expect(result.isValid ? Number.isSafeInteger(result.value.minorUnits) : result.message !== '').toBe(
          true,
        );
      }),
      { numRuns: 2000 },
    );
  });
});

describe('formatting money', () => {
  it('keeps the currency of the amount in another region', () => {
    expect(formatMoney(buildMoney(2000), 'de-DE')).toBe('20,00\u00a0$');
  });

  it.each([
    [1200, '$12'],
    [1250, '$12.50'],
  ])('prints %d cents compactly as %s', (minorUnits, expected) => {
    expect(formatCompactMoney(buildMoney(minorUnits), 'en-US')).toBe(expected);
  });

  it('writes field text that parses back exactly', () => {
    const currencies = fc.constantFrom('USD', 'EUR', 'JPY', 'KWD', 'DKK');
    const amounts = fc.record({ minorUnits: fc.nat(), currency: currencies });
    fc.assert(
      fc.property(amounts, fc.constantFrom('.', ','), (money, decimalSeparator) => {
        const text = formatMoneyInput(money, decimalSeparator);
        expect(parseMoney(text, { defaultCurrency: money.currency, decimalSeparator }).value).toEqual(money);
      }),
    );
  });
});

describe('sumByCurrency', () => {
  it('never adds unlike currencies', () => {
    const totals = sumByCurrency([buildMoney(1500, 'EUR'), buildMoney(2000), buildMoney(500)]);
    expect(totals).toEqual([buildMoney(2500), buildMoney(1500, 'EUR')]);
  });

  it('lists the most used currency first, whatever the size of its unit', () => {
    const totals = sumByCurrency([buildMoney(3000, 'JPY'), buildMoney(2000), buildMoney(500)]);
    expect(totals).toEqual([buildMoney(2500), buildMoney(3000, 'JPY')]);
  });

  it('gives no total for unknown amounts', () => {
    expect(sumByCurrency([null])).toEqual([]);
  });
});
