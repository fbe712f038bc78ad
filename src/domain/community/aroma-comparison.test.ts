import { expect, test } from 'vitest';
import { compareAromas, rankComparisons } from './aroma-comparison';

const MEANS = {
  byFamily: { smoky: 1.2, woody: 2, body: 3 },
  byNote: { 'smoky.tar': 0.4, 'smoky.peat': 1, 'woody.oak': 2, 'body.full': 3 },
};

test("the collector's mean counts each page's strongest note of the family", () => {
  const [smoky] = compareAromas(MEANS, [{ 'smoky.tar': 3, 'smoky.peat': 1 }, { 'woody.oak': 1 }]);
  expect(smoky.ownMean).toBe(1.5);
});

test("pages without aromas do not lower the collector's mean", () => {
  const [smoky] = compareAromas(MEANS, [{ 'smoky.tar': 3 }, {}, { 'body.full': 2 }]);
  expect(smoky.ownMean).toBe(3);
});

test('a collector who scored no aroma has no mean', () => {
  const [smoky] = compareAromas(MEANS, [{ 'smoky.tar': 0 }]);
  expect(smoky.ownMean).toBeNull();
});

test("the community's notes come strongest first", () => {
  const [smoky] = compareAromas(MEANS, []);
  expect(smoky.communityNotes.map(({ label }) => label)).toEqual(['Peat', 'Tar']);
});

test('the ranking holds the aroma families that either side scored', () => {
  const ranking = rankComparisons(compareAromas(MEANS, [{ 'spice.pepper': 3 }]));
  expect(ranking.map(({ family }) => family.id)).toEqual(['woody', 'smoky', 'spice']);
});
