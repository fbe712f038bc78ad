import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { formatBlendName } from '../blend-name';
import { listCatalogBlends } from '../catalog';
import { createBlendSearch } from './blend-search';

const { matchBlend } = createBlendSearch([]);

describe('matchBlend', () => {
  it.each([
    ['Gawith, Hoggarth & Co.', 'Ennerdale Flake', 'Gawith Hoggarth Ennerdale Flake'],
    ['G. L. Pease', 'Westminster', 'G.L. Pease Westminster'],
    ['JF Germain', 'Stonehaven', 'Esoterica Stonehaven'],
    ['A&C Petersen', 'Escudo Navy De Luxe', 'Escudo Navy De Luxe'],
    ['Samual Gawith', 'Best Brown Flake', 'Samuel Gawith Best Brown Flake'],
    ['Mac Baren', 'Old Dark Fired', 'Mac Baren HH Old Dark Fired'],
    ['Esoterica', 'Stonehaven Flake', 'Esoterica Stonehaven'],
    ['Esoterica', 'Penzence', 'Esoterica Penzance'],
    ['McClelland Tobacco Co.', '5100', 'McClelland No. 5100 Red Cake'],
    ['SG', 'FVF', 'Samuel Gawith Full Virginia Flake'],
    ['', 'Escudo', 'Escudo Navy De Luxe'],
    ['', 'Lane 1-Q', 'Lane Limited 1-Q'],
    ['', 'Nightcap', 'Peterson Nightcap'],
  ])('is certain of "%s" / "%s"', (house, name, expectedName) => {
    const result = matchBlend({ house, name });
    expect(result.kind).toBe('certain');
    expect(formatBlendName(result.match.blend)).toBe(expectedName);
  });

  it.each([
    ['a name that several houses use', '', 'Navy Flake'],
    ['a name that may be short for a better-known one', '', 'Balkan'],
    ['an alias of two houses', 'Gawith', 'Balkan Flake'],
    ['a series without its vintage', 'C&D', 'Eight State Burley'],
    ['a name with an extra year', 'C&D', 'Sun Bear 2031'],
    ['a two-digit year', 'McClelland', 'Christmas Cheer 98'],
    ['a name with another cut', 'Esoterica', 'Stonehaven Plug'],
    ['a house that shares only one word', 'Home mix', 'Chestnut'],
    ['a name without its cut', 'Rattray’s', 'Marlin'],
    ['a factory with a name that is not distinctive', 'Mac Baren', 'Full Aroma'],
    ['a factory that shares an alias with the house', 'Gawith Hoggarth', 'Navy Flake'],
    ['a house alone', '', 'Arango'],
  ])('is doubtful of %s', (_, house, name) => {
    expect(matchBlend({ house, name }).kind).toBe('doubtful');
  });

  it.each([
    ['Home mix', 'Jar Ends No. 2'],
    ['McClelland', 'Christmas Cheer 2016'],
    ['C&D', 'Burley Flake No. 7'],
    ['', ''],
  ])('returns unknown for "%s" / "%s"', (house, name) => {
    expect(matchBlend({ house, name })).toEqual({ kind: 'unknown' });
  });

  it('lists the best candidates first', () => {
    const { candidates } = matchBlend({ house: '', name: 'Navy Flake' });
    expect(candidates.slice(0, 2).map(({ blend }) => blend.house)).toEqual(['Mac Baren', 'Samuel Gawith']);
  });

  it('keeps a former house apart from the present one', () => {
    const formerName = { house: 'Dunhill', name: 'Nightcap' };
    expect(matchBlend(formerName).match.formerName).toEqual(formerName);
    expect(matchBlend({ house: 'Peterson', name: 'Nightcap' }).match.formerName).toBeNull();
  });

  it('is certain of every blend by its own house and name', () => {
    expect(listCatalogBlends().filter((blend) => matchBlend(blend).match?.blend !== blend)).toEqual([]);
  });

  it('is never certain of a blend whose number differs', () => {
    const numberedBlends = listCatalogBlends().filter((blend) => /\d/.test(blend.name));
    fc.assert(
      fc.property(fc.constantFrom(...numberedBlends), fc.integer({ min: 1, max: 30 }), (blend, offset) => {
        const name = blend.name.replace(/\d+/, (digits) => String(Number(digits) + offset));
        expect(matchBlend({ house: blend.house, name }).match?.blend).not.toBe(blend);
      }),
      { numRuns: 500 },
    );
  });

  it('is certain of a custom blend by its house and name', () => {
    const blend = { id: 'custom-1', house: 'Home mix', name: 'Jar Ends No. 2' };
    expect(createBlendSearch([blend]).matchBlend(blend)).toEqual({
      kind: 'certain',
      match: { blend, formerName: null },
    });
  });

  it('is not certain of a custom blend whose letter differs', () => {
    const search = createBlendSearch([{ id: 'custom-1', house: '', name: 'Jar Ends' }]);
    expect(search.matchBlend({ house: '', name: 'Jar Ends A' }).kind).toBe('doubtful');
  });

  it('returns a result for any text', () => {
    fc.assert(
      fc.property(fc.string(), fc.string({ unit: 'binary' }), (house, name) => {
        expect(['certain', 'doubtful', 'unknown']).toContain(matchBlend({ house, name }).kind);
      }),
    );
  });
});
