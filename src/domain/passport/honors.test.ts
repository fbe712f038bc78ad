import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { arbitraryShuffledPages } from '../../../test/support/page-arbitraries';
import { buildPage } from '../../../test/support/record-builders';
import { createBlendLookup } from '../blends/blend-lookup';
import { listCatalogBlends } from '../catalog/catalog';
import { LEAVES } from '../catalog/leaves';
import { groupBy } from '../lists';
import { listHonors } from './honors';
import { tallyPages } from './tally';

const { getBlendName } = createBlendLookup(new Map());
const BLENDS_BY_HOUSE = [...groupBy(listCatalogBlends(), ({ house }) => house).values()];

/** The fields of the page at `index` that advance each honor, using only values that the editor offers. */
const FIELD_BUILDERS = {
  explorer: (index) => ({ leaf: [LEAVES[index]] }),
  grandTour: (index) => ({ blendId: BLENDS_BY_HOUSE[index][0].id }),
  scribe: () => ({ notes: 'x'.repeat(50) }),
};

function countEntries(pages) {
  const { leaves, houses, notes } = tallyPages(pages, getBlendName);
  return { leaves: leaves.length, houses: houses.length, notes: notes.length };
}

function buildPageFromHouse(house) {
  return buildPage({ formerName: { house, name: 'Mixture' } });
}

describe.each([
  ['volume', 'explorer', 5],
  ['volume', 'grandTour', 10],
  ['volume', 'scribe', 25],
  ['lifetime', 'explorer', 15],
  ['lifetime', 'grandTour', 30],
  ['lifetime', 'scribe', 75],
])('the %s honor %s', (tier, key, threshold) => {
  const buildPages = (length) => Array.from({ length }, (_, index) => buildPage(FIELD_BUILDERS[key](index)));
  const findEarningPage = (oldestFirstPages) =>
    listHonors(tallyPages(oldestFirstPages.toReversed(), getBlendName), tier).find(
      (honor) => honor.key === key,
    ).earningPage;

  it(`is not earned at ${threshold - 1}`, () => {
    expect(findEarningPage(buildPages(threshold - 1))).toBeNull();
  });

  it(`is earned by the page that reaches ${threshold}`, () => {
    const pages = buildPages(threshold + 2);
    expect(findEarningPage(pages)).toBe(pages[threshold - 1]);
  });
});

describe('tallyPages', () => {
  it('compares leaves without case', () => {
    const pages = [buildPage({ leaf: ['Virginia', 'Red Virginia'] }), buildPage({ leaf: ['VIRGINIA'] })];
    expect(countEntries(pages).leaves).toBe(2);
  });

  it('compares houses without case or punctuation', () => {
    expect(countEntries(['G. L. Pease', 'gl pease'].map(buildPageFromHouse)).houses).toBe(1);
  });

  it('does not count a blank house', () => {
    expect(countEntries([buildPageFromHouse(' ')]).houses).toBe(0);
  });

  it('counts the house of a former name separately', () => {
    expect(countEntries([buildPage(), buildPageFromHouse('Dunhill')]).houses).toBe(2);
  });

  it('trims notes before measuring them', () => {
    expect(countEntries([buildPage({ notes: ` ${'x'.repeat(49)}\n` })]).notes).toBe(0);
  });

  it('measures the newest version of notes that were edited on two devices', () => {
    const page = {
      ...buildPage(),
      notes: { old: 'x'.repeat(50), new: 'Short' },
      editTimes: { 'notes.new': 1 },
    };
    expect(countEntries([page]).notes).toBe(0);
  });

  it('attributes a repeated leaf to its earliest page', () => {
    const pages = [buildPage({ tastedAt: '2025-06' }), buildPage({ tastedAt: '2025-01' })];
    expect(tallyPages(pages, getBlendName).leaves).toEqual([{ name: 'Virginia', page: pages[1] }]);
  });

  it('gives the same counts in any order of pages', () => {
    fc.assert(
      fc.property(arbitraryShuffledPages, ([pages, shuffledPages]) => {
        expect(countEntries(shuffledPages)).toEqual(countEntries(pages));
      }),
    );
  });
});
