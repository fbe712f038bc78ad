import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { arbitraryPages, arbitraryShuffledPages } from '../../../test/support/page-arbitraries';
import { buildPage } from '../../../test/support/record-builders';
import { FAMILIES } from '../flavors/flavor-wheels';
import { getFamilyBreakdown } from './family-breakdown';
import { computePalate, findEmptyPalateReason } from './palate';
import { describePalate } from './palate-sentence';

/** Each row is `[rating, flavors]`. */
function buildPalate(...rows) {
  return computePalate(rows.map(([rating, flavors]) => buildPage({ rating, flavors })));
}

function getPositiveScores(scores) {
  return Object.fromEntries(
    scores.filter(({ score }) => score !== 0).map(({ family, score }) => [family.id, score]),
  );
}

describe('computePalate', () => {
  it('sums intensity × (rating − 2) over the notes of a family, then divides by the largest sum', () => {
    const { scores } = buildPalate(
      [5, { 'smoky.tar': 3, 'smoky.peat': 1, 'woody.oak': 1 }],
      [3, { 'woody.cedar': 2, 'spice.pepper': 1 }],
      [1, { 'smoky.tar': 2 }],
    );
    // Smoky (3 + 1) × 3 − 2 = 10, woody 1 × 3 + 2 = 5, spice 1.
    expect(getPositiveScores(scores.aroma)).toEqual({ smoky: 1, woody: 0.5, spice: 0.1 });
  });

  it('clamps a negative family total to 0', () => {
    const { scores } = buildPalate([3, { 'floral.rose': 1, 'hay.straw': 1 }], [1, { 'floral.soap': 3 }]);
    expect(getPositiveScores(scores.aroma)).toEqual({ hay: 1 });
  });

  it('normalizes each wheel separately', () => {
    const { scores } = buildPalate([4, { 'smoky.tar': 3, 'body.full': 2, 'bite.hot': 1 }]);
    expect(getPositiveScores(scores.tasteFeel)).toEqual({ body: 1, bite: 0.5 });
  });

  it.each([2, null])('gives no weight to a page with rating %s', (rating) => {
    expect(getPositiveScores(buildPalate([rating, { 'smoky.tar': 3 }]).scores.aroma)).toEqual({});
  });

  it('ignores an unknown note id', () => {
    const { scores } = buildPalate([5, { 'marine.kelp': 3, 'hay.straw': 1 }]);
    expect(getPositiveScores(scores.aroma)).toEqual({ hay: 1 });
  });

  it('keeps every score from 0 to 1', () => {
    fc.assert(
      fc.property(arbitraryPages, (pages) => {
        const { aroma, tasteFeel } = computePalate(pages).scores;
        expect([...aroma, ...tasteFeel].filter(({ score }) => !(score >= 0 && score <= 1))).toEqual([]);
      }),
    );
  });

  it('does not depend on the order of pages', () => {
    fc.assert(
      fc.property(arbitraryShuffledPages, ([pages, shuffledPages]) => {
        expect(computePalate(shuffledPages).scores).toEqual(computePalate(pages).scores);
      }),
    );
  });
});

describe('findEmptyPalateReason', () => {
  const TAR = { 'smoky.tar': 2 };

  it.each([
    ['tooFewPages', [5, 5, null], TAR],
    ['noFlavors', [5, 5, 5], { 'smoky.tar': 0 }],
    ['noRatingAboveNeutral', [2, 2, 1], TAR],
    ['noPositiveTotal', [3, 2, 1], TAR],
    [null, [3, 2, 2], TAR],
    [null, [3, 2, 2], { 'body.full': 1 }],
  ])('returns %s for ratings %j with flavors %j', (expected, ratings, flavors) => {
    expect(findEmptyPalateReason(buildPalate(...ratings.map((rating) => [rating, flavors])))).toBe(expected);
  });
});

describe('describePalate', () => {
  it.each([
    [{ 'woody.oak': 1, 'smoky.tar': 3, 'body.full': 2 }, 'smoky and woody notes, with a full body'],
    [{ 'hay.straw': 1, 'body.light': 3, 'body.full': 1 }, 'hay notes, with a light body'],
    [{ 'hay.straw': 1, 'moisture.dry': 1, 'moisture.moist': 2 }, 'hay notes, with a moist feel'],
    [{ 'hay.straw': 1, 'sweetness.natural': 2 }, 'hay notes, with a sweet taste'],
    [{ 'driedFruit.fig': 1 }, 'dried fruit notes'],
    [{ 'body.oily': 1 }, 'an oily body'],
  ])('describes %j as "%s"', (flavors, expected) => {
    const parts = describePalate(buildPalate([5, flavors]));
    expect(parts.map(({ text }) => text).join('')).toBe(`You lean toward ${expected}.`);
  });
});

describe('getFamilyBreakdown', () => {
  const palate = buildPalate(
    [1, { 'smoky.char': 3, 'smoky.peat': 3 }],
    [5, { 'smoky.tar': 1, 'smoky.peat': 3 }],
    [4, { 'woody.oak': 3, 'smoky.tar': 0 }],
    [null, { 'smoky.tar': 3 }],
  );
  const { notes, pages } = getFamilyBreakdown(palate, FAMILIES.aroma[0]);

  it('scores and counts the recorded notes', () => {
    expect(notes.map(({ note, score, pageCount }) => [note.label, score, pageCount])).toEqual([
      ['Peat', 1, 2],
      ['Tar', 0.5, 1],
      ['Char', 0, 1],
    ]);
  });

  it('lists the rated pages that have the family, highest rating first', () => {
    expect(pages.map(({ rating }) => rating)).toEqual([5, 1]);
  });
});
