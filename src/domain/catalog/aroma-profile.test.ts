import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { FAMILIES } from '../flavors/flavor-wheels';
import { estimateAromaProfile } from './aroma-profile';
import { CUTS, STYLES } from './blend-facts';
import { listCatalogBlends } from './catalog';
import { FLAVORINGS } from './flavorings';
import { LEAVES } from './leaves';

const BASE_FACTS = { leaf: ['Virginia'], flavorings: [], cut: null, strength: null, style: null };

function estimateByFamily(facts) {
  const profile = estimateAromaProfile({ ...BASE_FACTS, ...facts });
  return Object.fromEntries(FAMILIES.aroma.map((family, index) => [family.id, profile[index]]));
}

describe('estimateAromaProfile', () => {
  it('returns null without leaves', () => {
    expect(estimateAromaProfile({ ...BASE_FACTS, leaf: [], flavorings: ['Rum'] })).toBeNull();
  });

  it('divides by the strongest family', () => {
    expect(estimateByFamily({})).toMatchObject({ hay: 1, driedFruit: 0.5, smoky: 0 });
  });

  it('weights leaves by the shares of the style', () => {
    // hay is 8 * 3 and smoky is 9 * 8.
    expect(estimateByFamily({ leaf: ['Virginia', 'Latakia'], style: 'Latakia' })).toMatchObject({
      smoky: 1,
      hay: 0.33,
    });
  });

  it('counts the varieties of a leaf once, as their parent', () => {
    expect(estimateByFamily({ leaf: ['Red Virginia', 'Bright Virginia', 'Izmir'] })).toEqual(
      estimateByFamily({ leaf: ['Virginia', 'Oriental'] }),
    );
  });

  it('adds a flavoring in full only to an Aromatic', () => {
    expect(estimateByFamily({ flavorings: ['Vanilla'], style: 'Aromatic' }).vanilla).toBe(1);
    expect(estimateByFamily({ flavorings: ['Vanilla'], style: 'Virginia' }).vanilla).toBe(0.35);
  });

  it('takes the maximum of flavorings in one family', () => {
    expect(estimateByFamily({ flavorings: ['Apple', 'Peach'] }).freshFruit).toBe(0.35);
  });

  it('adds the weights of the cut', () => {
    expect(estimateByFamily({ cut: 'rope' }).smoky).toBe(0.25);
  });

  it('adds the weights of the strength', () => {
    // earthy is 1 + 0.6 and hay is 8 - 0.6.
    expect(estimateByFamily({ strength: 5 }).earthy).toBe(0.22);
  });

  it('yields over 1,200 distinct profiles for the catalog', () => {
    const profiles = listCatalogBlends().map((blend) => String(estimateAromaProfile(blend)));
    expect(new Set(profiles).size).toBeGreaterThan(1200);
  });

  it('returns 17 values from 0 to 1 for any facts', () => {
    const factsArbitrary = fc.record({
      leaf: fc.array(fc.oneof(fc.constantFrom(...LEAVES), fc.string()), { minLength: 1 }),
      flavorings: fc.array(fc.oneof(fc.constantFrom(...FLAVORINGS), fc.string())),
      cut: fc.constantFrom(null, ...CUTS),
      strength: fc.option(fc.integer({ min: 1, max: 5 })),
      style: fc.constantFrom(null, ...STYLES),
    });
    fc.assert(
      fc.property(factsArbitrary, (facts) => {
        const profile = estimateAromaProfile(facts);
        expect(profile).toHaveLength(17);
        expect(Math.min(...profile)).toBeGreaterThanOrEqual(0);
        expect(Math.max(...profile)).toBe(1);
      }),
    );
  });
});
