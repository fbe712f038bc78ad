import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { arbitraryPages, arbitraryShuffledPages } from '../../../test/support/page-arbitraries';
import { buildCellarItem, buildCustomBlend, buildPage } from '../../../test/support/record-builders';
import { createBlendLookup } from '../blends/blend-lookup';
import { estimateAromaProfile } from '../catalog/aroma-profile';
import { findCatalogBlend, listCatalogBlends } from '../catalog/catalog';
import { listCandidates } from './candidates';
import { computeCosineSimilarity } from './cosine-similarity';
import { computePalate } from './palate';
import { buildRecommendationBasis, getNoRecommendationReason, recommendBlends } from './recommendations';

const NIGHTCAP = findCatalogBlend('cat-0001');
const FULL_VIRGINIA_FLAKE = findCatalogBlend('cat-0003');
const SQUADRON_LEADER = findCatalogBlend('cat-0005');
const GOLDEN_SLICED = findCatalogBlend('cat-0008');
const LEAFLESS_BLEND = buildCustomBlend();
const { findBlend } = createBlendLookup(new Map([[LEAFLESS_BLEND.id, LEAFLESS_BLEND]]));

function buildRatedPage(blend, rating, flavors = { 'smoky.tar': 3 }) {
  return buildPage({ blendId: blend.id, rating, flavors });
}

function buildBasis(pages) {
  return buildRecommendationBasis(computePalate(pages), pages, findBlend);
}

function listRecommendations(pages, candidates = listCatalogBlends()) {
  return recommendBlends(buildBasis(pages), candidates);
}

describe('computeCosineSimilarity', () => {
  it.each([
    [[3, 4], [4, 3], 0.96],
    [[0.1, 0.7], [0.3, 2.1], 1],
    [[1, 0], [0, 1], 0],
    [[0, 0], [1, 1], 0],
  ])('of %j and %j is %d', (left, right, expected) => {
    expect(computeCosineSimilarity(left, right)).toBe(expected);
  });
});

describe('recommendBlends', () => {
  it('keeps the ten highest cosines between a profile and the palate', () => {
    // The palate vector is 1 for smoky, 0.5 for woody and 0 elsewhere.
    const pages = [buildRatedPage(NIGHTCAP, 5, { 'smoky.tar': 2, 'woody.oak': 1 })];
    const expectedScores = listCatalogBlends()
      .filter((blend) => blend !== NIGHTCAP)
      .map(estimateAromaProfile)
      .map((profile) => (profile[0] + 0.5 * profile[1]) / (Math.hypot(...profile) * Math.hypot(1, 0.5)))
      .sort((left, right) => right - left)
      .slice(0, 10);
    expect(listRecommendations(pages).map(({ score }) => score)).toEqual(
      expectedScores.map((score) => expect.closeTo(score, 9)),
    );
  });

  it('breaks a tie by production status, then by rank', () => {
    const candidates = [
      { ...SQUADRON_LEADER, id: 'discontinued', rank: 1, isInProduction: false },
      { ...SQUADRON_LEADER, id: 'less-known', rank: 3 },
      { ...SQUADRON_LEADER, id: 'better-known', rank: 2 },
    ];
    const recommendations = listRecommendations([buildRatedPage(NIGHTCAP, 5)], candidates);
    expect(recommendations.map(({ blend }) => blend.id)).toEqual([
      'better-known',
      'less-known',
      'discontinued',
    ]);
  });

  it('names the enjoyed blend that is most similar to each candidate', () => {
    const pages = [buildRatedPage(NIGHTCAP, 4), buildRatedPage(FULL_VIRGINIA_FLAKE, 5, { 'hay.straw': 1 })];
    expect(listRecommendations(pages, [SQUADRON_LEADER, GOLDEN_SLICED])).toMatchObject([
      { blend: SQUADRON_LEADER, enjoyedPage: pages[0] },
      { blend: GOLDEN_SLICED, enjoyedPage: pages[1] },
    ]);
  });

  it('links to the highest-rated page of the named blend', () => {
    const pages = [3, 5, 4].map((rating) => buildRatedPage(NIGHTCAP, rating));
    expect(listRecommendations(pages)[0].enjoyedPage).toBe(pages[1]);
  });

  it('takes the shared families of a blend with no leaves from its wheels', () => {
    const [{ sharedFamilies }] = listRecommendations([buildRatedPage(LEAFLESS_BLEND, 5)]);
    expect(sharedFamilies.map(({ id }) => id)).toEqual(['smoky']);
  });
});

describe('recommendBlends, for any journal', () => {
  // These include every blend that `arbitraryPages` can journal.
  const candidates = listCatalogBlends().slice(0, 45);

  function checkEachRecommendation(checkRecommendation) {
    fc.assert(
      fc.property(arbitraryPages, (pages) => {
        for (const recommendation of listRecommendations(pages, candidates))
          checkRecommendation(recommendation, pages);
      }),
    );
    expect.hasAssertions();
  }

  it('keeps scores from 0 to 1', () => {
    checkEachRecommendation(({ score }) => expect(score).toSatisfy(() => score > 0 && score <= 1));
  });

  it('recommends no journaled blend', () => {
    checkEachRecommendation(({ blend }, pages) =>
      expect(pages.map(({ blendId }) => blendId)).not.toContain(blend.id),
    );
  });

  it('names only blends rated 4 or more', () => {
    checkEachRecommendation(({ enjoyedPage }, pages) =>
      expect(pages.filter(({ rating }) => rating >= 4)).toContain(enjoyedPage),
    );
  });

  it('names at least one shared family', () => {
    checkEachRecommendation(({ sharedFamilies }) => expect(sharedFamilies).not.toEqual([]));
  });

  it('does not depend on the order of pages', () => {
    fc.assert(
      fc.property(arbitraryShuffledPages, ([pages, shuffledPages]) => {
        expect(listRecommendations(shuffledPages, candidates)).toEqual(
          listRecommendations(pages, candidates),
        );
      }),
    );
  });
});

describe('getNoRecommendationReason', () => {
  it.each([
    ['noEnjoyedBlend', [buildRatedPage(NIGHTCAP, 3)], [SQUADRON_LEADER]],
    ['noAromaScore', [buildRatedPage(NIGHTCAP, 5, { 'body.full': 3 })], [SQUADRON_LEADER]],
    [
      'noEnjoyedProfile',
      [buildRatedPage(NIGHTCAP, 3), buildRatedPage(LEAFLESS_BLEND, 5, {})],
      [SQUADRON_LEADER],
    ],
    ['noCandidates', [buildRatedPage(NIGHTCAP, 5)], []],
    ['allJournaled', [buildRatedPage(NIGHTCAP, 5)], [NIGHTCAP]],
    ['noSimilarBlend', [buildRatedPage(NIGHTCAP, 5)], [FULL_VIRGINIA_FLAKE]],
  ])('explains an empty result as %s', (expected, pages, candidates) => {
    expect(listRecommendations(pages, candidates)).toEqual([]);
    expect(getNoRecommendationReason(buildBasis(pages), candidates)).toBe(expected);
  });
});

describe('listCandidates', () => {
  it('filters by style', () => {
    const candidates = listCandidates({ style: 'VaPer', scope: 'all' }, []);
    expect(new Set(candidates.map(({ style }) => style))).toEqual(new Set(['VaPer']));
  });

  it('filters by production status', () => {
    const candidates = listCandidates({ style: null, scope: 'inProduction' }, []);
    expect(new Set(candidates.map(({ isInProduction }) => isInProduction))).toEqual(new Set([true]));
  });

  it('counts only sealed and open tins as in the cellar', () => {
    const cellarItems = [
      buildCellarItem({ blendId: NIGHTCAP.id }),
      buildCellarItem({ blendId: FULL_VIRGINIA_FLAKE.id, openedAt: 'undated' }),
      buildCellarItem({ blendId: SQUADRON_LEADER.id, finishedAt: '2025' }),
      buildCellarItem({ blendId: GOLDEN_SLICED.id, disposal: { kind: 'sold', date: null } }),
    ];
    expect(listCandidates({ style: null, scope: 'inCellar' }, cellarItems)).toEqual([
      NIGHTCAP,
      FULL_VIRGINIA_FLAKE,
    ]);
  });
});
