import { expect, test } from 'vitest';
import { buildPage } from '../../../test/support/record-builders';
import { createBlendLookup } from '../blends/blend-lookup';
import { EMPTY_PAGE_FILTER, filterPages } from './page-filter';

const nightcapPage = buildPage({ notes: 'Custard from the start, like 1-Q. 桃山に似る' });

function searchPages(query) {
  return filterPages([nightcapPage], { ...EMPTY_PAGE_FILTER, query }, createBlendLookup(new Map()));
}

test.each([
  ['the start of a word in the notes', 'cust'],
  ['the middle of the blend name', 'cap'],
  ['words from both', 'peterson start'],
  ['initials without their punctuation', '1q'],
  ['the middle of text in a script without spaces', '山'],
])('finds a page by %s', (_description, query) => {
  expect(searchPages(query)).toEqual([nightcapPage]);
});

test('does not find a page by the middle of a word in the notes', () => {
  expect(searchPages('tar')).toEqual([]);
});
