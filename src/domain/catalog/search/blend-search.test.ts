import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { readCatalogFixture } from '../../../../test/support/catalog-fixtures';
import { formatBlendName } from '../blend-name';
import { listCatalogBlends } from '../catalog';
import { createBlendSearch } from './blend-search';

const { searchBlends } = createBlendSearch([]);
const findFirstBlend = (query) => searchBlends(query, 1)[0]?.blend;

describe('searchBlends', () => {
  it.each(['queries-tuning.csv', 'queries-held-out.csv', 'queries-unseen.csv'])(
    'ranks the expected blend first for 95 in 100 of %s',
    (fileName) => {
      const rows = readCatalogFixture(fileName);
      const misses = rows.filter(({ query, house, name }) => {
        const blend = findFirstBlend(query);
        return blend?.house !== house || blend.name !== name;
      });
      expect(misses.length / rows.length, JSON.stringify(misses)).toBeLessThanOrEqual(0.05);
    },
  );

  it.each([
    ['a prefix', 'nightc', 'Peterson Nightcap'],
    ['a house alias and one letter', 'sg f', 'Samuel Gawith Full Virginia Flake'],
    ['initials', 'SG FVF', 'Samuel Gawith Full Virginia Flake'],
    ['a house and name without a space', 'macbarennavyflake', 'Mac Baren Navy Flake'],
    ['a split word', 'west minster', 'G.L. Pease Westminster'],
    ['a number word', 'burley flake three', 'Cornell & Diehl Burley Flake No. 3'],
    ['a transposition', 'maragte', 'Esoterica Margate'],
    ['a misplaced letter', 'royal yatch', 'Peterson Royal Yacht'],
    ['a word without its vowels', 'sqdn ldr', 'Samuel Gawith Squadron Leader'],
    ['the initials of a compound word', 'JKP', 'G.L. Pease JackKnife Plug'],
    ['initials without an article', 'FMAP', 'McClelland Frog Morton Across the Pond'],
    ['"and" without spaces', 'whiteandblack', 'Solani White and Black'],
    ['a diminutive', 'stoney', 'Esoterica Stonehaven'],
    ['a two-digit year', "xmas cheer '98", 'McClelland Christmas Cheer 1998'],
    ['a size and a container', 'FVF 250g box', 'Samuel Gawith Full Virginia Flake'],
    ['a size, a year and a count', 'Tilbury 1.75 oz 2017 x2', 'Esoterica Tilbury'],
    ['the house last', 'navy flake samuel gawith', 'Samuel Gawith Navy Flake'],
    ['the maker as the house', 'germain dunbar', 'Esoterica Dunbar'],
  ])('accepts %s', (_, query, expectedName) => {
    expect(formatBlendName(findFirstBlend(query))).toBe(expectedName);
  });

  it.each([
    ['night', 'Peterson Nightcap'],
    ['fire', 'Samuel Gawith Firedance Flake'],
    ['esc', 'Escudo Navy De Luxe'],
  ])('ranks a well-known blend that starts with "%s" before obscure matches', (query, expectedName) => {
    expect(formatBlendName(findFirstBlend(query))).toBe(expectedName);
  });

  it('ranks every blend first for its own house and name', () => {
    expect(listCatalogBlends().filter((blend) => findFirstBlend(formatBlendName(blend)) !== blend)).toEqual(
      [],
    );
  });

  it('orders blends of the same name by rank', () => {
    expect(searchBlends('navy flake', 2).map(({ blend }) => blend.house)).toEqual([
      'Mac Baren',
      'Samuel Gawith',
    ]);
  });

  it('ranks the house on the tin before the maker', () => {
    expect(findFirstBlend('GH balkan flake').house).toBe('Gawith Hoggarth');
  });

  it('returns a blend once when several of its names match', () => {
    expect(searchBlends('nightcap', 20).filter(({ blend }) => blend.id === 'cat-0001')).toHaveLength(1);
  });

  it.each(['', ' ', '?!', 'zzzzqqq'])('returns nothing for "%s"', (query) => {
    expect(searchBlends(query, 5)).toEqual([]);
  });

  it('reads only the start of a 10,000-character query', () => {
    expect(findFirstBlend('penzance'.padEnd(1000) + 'nightcap '.repeat(1000)).name).toBe('Penzance');
  });

  it('returns at most `limit` matches for any text', () => {
    const queryArbitrary = fc.oneof(
      fc.string({ unit: 'binary' }),
      fc.string(),
      fc.string({ minLength: 500 }),
    );
    fc.assert(fc.property(queryArbitrary, (query) => searchBlends(query, 3).length <= 3));
  });
});

describe('formerName', () => {
  it.each([
    ['Dunhill Nightcap', { house: 'Dunhill', name: 'Nightcap' }],
    ['dunhill emp', { house: 'Dunhill', name: 'Early Morning Pipe' }],
    ['Peterson Irish Oak', { house: 'Peterson', name: 'Irish Oak' }],
  ])('is set for "%s"', (query, expectedName) => {
    expect(searchBlends(query, 1)[0].formerName).toEqual(expectedName);
  });

  it.each(['Nightcap', 'Peterson Nightcap', 'Captain Black White', 'Solani 633'])(
    'is null for "%s"',
    (query) => {
      expect(searchBlends(query, 1)[0].formerName).toBeNull();
    },
  );
});

describe('custom blends', () => {
  it.each([
    ["melange d'ete", 'Mélange d’Été'],
    ['MELANGE D ETE', 'Mélange d’Été'],
    ['вечер', 'Вечерняя смесь'],
    ['桃', '桃山'],
  ])('are found by "%s"', (query, name) => {
    const blend = { id: 'custom-1', house: '', name };
    expect(createBlendSearch([blend]).searchBlends(query, 1)).toEqual([{ blend, formerName: null }]);
  });

  it('do not appear in another search', () => {
    const blend = { id: 'custom-1', house: '', name: 'Zyzzyva' };
    expect(createBlendSearch([blend]).searchBlends('zyzzyva', 1)).toHaveLength(1);
    expect(createBlendSearch([]).searchBlends('zyzzyva', 1)).toEqual([]);
  });
});
