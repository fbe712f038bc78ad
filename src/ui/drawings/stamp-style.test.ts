import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  buildWearPath,
  formatStampCountry,
  formatStampDate,
  formatStampHouse,
  getStampInk,
  getStampTilt,
} from './stamp-style';

describe('stamp style', () => {
  it.each([
    ['Peterson', 'carmine'],
    ['peterson', 'carmine'],
    ['Cornell & Diehl', 'green'],
    ['Esoterica', 'violet'],
  ])('gives %s the ink %s', (house, expected) => {
    expect(getStampInk(house)).toBe(expected);
  });

  it.each([
    ['PET-2027-014', -8],
    ['GAW-2027-006', 3],
  ])('tilts %s by %i degrees', (code, expected) => {
    expect(getStampTilt(code)).toBe(expected);
  });

  it('tilts every stamp by 3 to 8 degrees', () => {
    fc.assert(
      fc.property(fc.string(), (code) => {
        expect([3, 4, 5, 6, 7, 8]).toContain(Math.abs(getStampTilt(code)));
      }),
    );
  });

  it('repeats the wear for the same code', () => {
    expect(buildWearPath('PET-2027-014')).toBe(buildWearPath('PET-2027-014'));
  });

  it('varies the wear between codes', () => {
    expect(buildWearPath('PET-2027-014')).not.toBe(buildWearPath('PET-2027-015'));
  });
});

describe('stamp text', () => {
  it.each([
    ['Abcdefghijklmnopqr', 'ABCDEFGHIJKLMNOPQR'],
    ['Abcdefghijklmnopqrs', 'ABCDEFGHIJKLMNOPQ…'],
    ['Gawith, Hoggarth & Co.', 'GAWITH, HOGGARTH…'],
    [' ', 'TASTING JOURNAL'],
  ])('prints the house "%s" as %s', (house, expected) => {
    expect(formatStampHouse(house)).toBe(expected);
  });

  it.each([
    ['GB', 'UNITED KINGDOM'],
    [null, 'ENTERED'],
  ])('prints the country %s as %s', (country, expected) => {
    expect(formatStampCountry(country)).toBe(expected);
  });

  it.each([
    ['2027-11-08T21:41', '8 NOV 2027'],
    ['2027-11', 'NOV 2027'],
    ['2027', '2027'],
  ])('prints the date %s as %s', (time, expected) => {
    expect(formatStampDate(time)).toBe(expected);
  });
});
