import { expect, test } from 'vitest';
import { createTextMatcher } from './text-matcher';

test.each([
  ["melange d'ete", 'Mélange d’Été'],
  ['rattrays', "Rattray's"],
  ['wo larsen', 'W.Ø. Larsen'],
  ['gl pease', 'G.L. Pease'],
  ['1q', 'Lane 1-Q'],
  ['cedar tar', 'Tar, then cedar.'],
  ['山', '桃山'],
])('"%s" finds "%s"', (query, text) => {
  expect(createTextMatcher(query).matchesText(text)).toBe(true);
});

test('every word of the query must be present', () => {
  expect(createTextMatcher('tar fig').matchesText('Tar, then cedar.')).toBe(false);
});
