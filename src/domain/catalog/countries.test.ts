import { describe, expect, it } from 'vitest';
import { COUNTRY_CODES, getCountryAlpha3, getCountryName } from './countries';

describe('countries', () => {
  const names = COUNTRY_CODES.map(getCountryName);

  it('have the English names of Intl.DisplayNames', () => {
    const displayNames = new Intl.DisplayNames('en', { type: 'region' });
    expect(names).toEqual(COUNTRY_CODES.map((code) => displayNames.of(code)));
  });

  it('are sorted by name', () => {
    expect(names).toEqual(names.toSorted(new Intl.Collator('en').compare));
  });

  it('have an alpha-3 code', () => {
    expect(['DK', 'JE', 'DE'].map(getCountryAlpha3)).toEqual(['DNK', 'JEY', 'DEU']);
  });

  it('fall back to an unlisted code', () => {
    expect([getCountryName('AQ'), getCountryAlpha3('AQ')]).toEqual(['AQ', 'AQ']);
  });
});
