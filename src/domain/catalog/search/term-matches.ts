import { MAX_NAME_LENGTH } from '../blend-facts';
import type { IndexField, Posting, SearchIndex } from './search-index';
import { listSynonyms } from './synonyms';
import type { TermDictionary } from './term-dictionary';
import { listPhrases, splitWords, type Phrase } from './words';

/** A house, a space and a name. */
const MAX_QUERY_LENGTH = 2 * MAX_NAME_LENGTH + 1;
/** A shorter prefix fits many names by chance. It matches only as the last word, which may be incomplete. */
export const MIN_PREFIX_LENGTH = 3;
const MAX_MISSPELLED_PHRASE_WORD_COUNT = 2;
const NAME_PREFIX_QUALITY = 0.85;

type MatchKind = 'exact' | 'synonym' | 'prefix' | 'abbreviation' | 'oneEdit' | 'twoEdits';

/** A way for typed text to match a term, with its `quality` from 0 to 1. */
interface MatchRule {
  field: IndexField;
  kind: MatchKind;
  quality: number;
}

export interface TermMatch extends MatchRule {
  phrase: Phrase;
  postings: Posting[];
}

const MATCH_RULES: MatchRule[] = [
  { field: 'name', kind: 'exact', quality: 1 },
  { field: 'house', kind: 'exact', quality: 1 },
  { field: 'name', kind: 'synonym', quality: 0.97 },
  { field: 'houseWord', kind: 'exact', quality: 0.92 },
  { field: 'houseWord', kind: 'synonym', quality: 0.9 },
  { field: 'name', kind: 'prefix', quality: NAME_PREFIX_QUALITY },
  { field: 'initials', kind: 'exact', quality: 0.85 },
  { field: 'related', kind: 'exact', quality: 0.8 },
  { field: 'name', kind: 'oneEdit', quality: 0.8 },
  { field: 'house', kind: 'oneEdit', quality: 0.8 },
  { field: 'houseWord', kind: 'prefix', quality: 0.8 },
  { field: 'name', kind: 'abbreviation', quality: 0.7 },
  { field: 'houseWord', kind: 'oneEdit', quality: 0.7 },
  { field: 'name', kind: 'twoEdits', quality: 0.6 },
  { field: 'house', kind: 'twoEdits', quality: 0.6 },
];

function isNameOrPrefix(text: string, index: SearchIndex): boolean {
  return (
    index.name.hasTerm(text) || index.initials.hasTerm(text) || index.name.findCompletions(text).length > 0
  );
}

/** Splits a house from a name typed without a space ("sgfvf"); returns any other `word` unchanged. */
function splitHouseFromName(word: string, indexes: SearchIndex[]): string[] {
  if (indexes.some((index) => index.houseWord.hasTerm(word) || isNameOrPrefix(word, index))) return [word];
  for (let houseLength = word.length - MIN_PREFIX_LENGTH; houseLength > 1; houseLength--) {
    const house = word.slice(0, houseLength);
    const name = word.slice(houseLength);
    if (indexes.some((index) => index.house.hasTerm(house) && isNameOrPrefix(name, index)))
      return [house, name];
  }
  return [word];
}

export function parseQuery(query: string, indexes: SearchIndex[]): string[] {
  return splitWords(query.slice(0, MAX_QUERY_LENGTH)).flatMap((word) => splitHouseFromName(word, indexes));
}

function findTerms(
  dictionary: TermDictionary<Posting>,
  kind: MatchKind,
  { text, words }: Phrase,
  isLast: boolean,
): string[] {
  switch (kind) {
    case 'exact':
      return [text];
    case 'synonym':
      return listSynonyms(text);
    case 'prefix':
      return isLast || text.length >= MIN_PREFIX_LENGTH ? dictionary.findCompletions(text) : [];
    case 'abbreviation':
      return words.length === 1 ? dictionary.findExpansions(text) : [];
    case 'oneEdit':
    case 'twoEdits':
      // A different digit means a different blend, not a misspelling.
      if (words.length > MAX_MISSPELLED_PHRASE_WORD_COUNT || /\d/.test(text)) return [];
      return dictionary.findSimilarTerms(text, kind === 'oneEdit' ? 1 : 2);
  }
}

/** Every match between a phrase of `queryWords` and a term of `index`: best first, then longest. */
export function listTermMatches(queryWords: string[], index: SearchIndex): TermMatch[] {
  const matches: TermMatch[] = [];
  for (const phrase of listPhrases(queryWords)) {
    const isLast = phrase.wordMask >= 2 ** (queryWords.length - 1);
    // A lone "d" more likely begins a word than means the D of "Blend D-7485".
    const maxQuality = queryWords.length === 1 && /^[a-z]$/.test(phrase.text) ? NAME_PREFIX_QUALITY : 1;
    for (const { field, kind, quality } of MATCH_RULES) {
      const dictionary = index[field];
      const postings = findTerms(dictionary, kind, phrase, isLast).flatMap((term) =>
        dictionary.getValues(term),
      );
      if (postings.length === 0) continue;
      matches.push({ field, kind, quality: Math.min(quality, maxQuality), phrase, postings });
    }
  }
  return matches.sort(
    (left, right) => right.quality - left.quality || right.phrase.words.length - left.phrase.words.length,
  );
}
