import { foldText } from './fold-text';

export interface TextMatcher {
  /** Whether `text` contains every word of the query. */
  matchesText(this: void, text: string): boolean;
  /** The same for text that has been through `toSearchText`, which callers with many rows cache. */
  matchesSearchText(this: void, searchText: string): boolean;
}

/** Holds initials both apart and joined, so that "G.L. Pease" is found by "g l" and by "gl". */
export function toSearchText(text: string): string {
  const foldedText = foldText(text);
  const joinedInitials =
    foldedText.match(/\b\w(?: \w\b)+/g)?.map((initials) => initials.replace(/ /g, '')) ?? [];
  return [foldedText, ...joinedInitials].join(' ');
}

/** Matches without regard to case, accents, apostrophes and punctuation. An empty query matches everything. */
export function createTextMatcher(query: string): TextMatcher {
  const queryWords = foldText(query).split(' ').filter(Boolean);
  const matchesSearchText = (searchText: string): boolean =>
    queryWords.every((word) => searchText.includes(word));
  return {
    matchesSearchText,
    matchesText: (text) => queryWords.length === 0 || matchesSearchText(toSearchText(text)),
  };
}
