import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { formatNumber, getDecimalSeparator } from './format-number';
import { detectDecimalSeparator, parseNumber } from './parse-number';

describe.each(['.', ','])('parseNumber with the separator "%s"', (separator) => {
  it.each([
    ['12,50', 12.5],
    ['12.50', 12.5],
    ['1,250.00', 1250],
    ['1.012,50', 1012.5],
    ['1\u202f012,50', 1012.5],
    ['1’250.50', 1250.5],
    ['1,00,000', 100_000],
    ['0,125', 0.125],
    ['19,-', 19],
    ['.5', 0.5],
    [' 7 ', 7],
    ['1/2', 0.5],
    ['1 3/4', 1.75],
    ['1½', 1.5],
    ['１２', 12],
  ])('reads %s as %d', (text, expected) => {
    expect(parseNumber(text, separator)).toEqual({ isValid: true, value: expected });
  });

  it.each(['', '.', 'abc', '1,2,3', '12 50', '1/0', '50/2', '1e5', '-4', '9'.repeat(30)])(
    'refuses "%s"',
    (text) => {
      expect(parseNumber(text, separator).isValid).toBe(false);
    },
  );

  it('gives a finite number or a message for any text', () => {
    const fragments = fc.constantFrom('0', '1', '250', ',', '.', ' ', '/', '-', '½');
    fc.assert(
      fc.property(fc.oneof(fc.string({ unit: 'binary' }), fc.string({ unit: fragments })), (text) => {
        const result = parseNumber(text, separator);
        expect(result.isValid ? Number.isFinite(result.value) : result.message !== '').toBe(true);
      }),
      { numRuns: 2000 },
    );
  });
});

describe('parseNumber', () => {
  it.each([
    ['.', 1250],
    [',', 1.25],
  ])('reads 1,250 with the separator "%s" as %d', (separator, expected) => {
    expect(parseNumber('1,250', separator).value).toBe(expected);
  });

  it('refuses a megabyte of digit groups', () => {
    expect(parseNumber('1,00'.repeat(250_000), '.').isValid).toBe(false);
  });

  it.each(['en-US', 'de-DE', 'de-CH', 'fr-FR', 'en-IN'])('reads back what %s prints', (locale) => {
    fc.assert(
      fc.property(fc.nat(), (thousandths) => {
        const text = formatNumber(thousandths / 1000, locale);
        expect(parseNumber(text, getDecimalSeparator(locale)).value).toBe(thousandths / 1000);
      }),
    );
  });
});

describe('detectDecimalSeparator', () => {
  it.each([
    ['$12.50', '.'],
    ['87,5 grams', ','],
    ['19,- €', ','],
    ['1,125 lbs', null],
    ['50', null],
  ])('finds in %s the separator %s', (text, expected) => {
    expect(detectDecimalSeparator(text)).toBe(expected);
  });
});
