import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { formatWeight, GRAMS_PER_UNIT, parseWeight } from './weight';

const options = { defaultUnit: 'g', decimalSeparator: '.' };

describe('parseWeight', () => {
  it.each([
    ['50', 50],
    ['50g', 50],
    ['87,5 grams', 87.5],
    ['1,000 grams', 1000],
    ['0.5 KG', 500],
    ['2 oz.', 56.699],
    ['1/2 lb', 226.796],
    ['1.5 lbs', 680.389],
    ['1 lb 4 oz', 566.99],
  ])('reads %s as %d g', (text, expected) => {
    expect(parseWeight(text, options).value).toBeCloseTo(expected);
  });

  it.each(['0', '0 oz', '-50 g'])('refuses %s as not above zero', (text) => {
    expect(parseWeight(text, options).message).toBe('Enter a weight greater than 0');
  });

  it('refuses a bare number when there is no default unit', () => {
    expect(parseWeight('2', { ...options, defaultUnit: null }).message).toMatch(/g, kg, oz or lb/);
  });

  it('gives a positive weight or a message for any text', () => {
    const fragments = fc.constantFrom('0', '1', '50', ',', '.', ' ', '/', '-', 'g', 'lb', 'oz');
    fc.assert(
      fc.property(fc.oneof(fc.string({ unit: 'binary' }), fc.string({ unit: fragments })), (text) => {
        const result = parseWeight(text, options);
        expect(result.isValid ? result.value > 0 && result.value < Infinity : result.message !== '').toBe(
          true,
        );
      }),
      { numRuns: 2000 },
    );
  });
});

describe('formatWeight', () => {
  it.each([
    [50, 'metric', 'en-US', '50 g'],
    [1250, 'metric', 'de-DE', '1,25 kg'],
    [50, 'imperial', 'en-US', '1.76 oz'],
    [GRAMS_PER_UNIT.lb, 'imperial', 'en-US', '1 lb'],
  ])('prints %d g in %s units for %s as %s', (grams, weightSystem, locale, expected) => {
    expect(formatWeight(grams, weightSystem, locale)).toBe(expected);
  });
});
