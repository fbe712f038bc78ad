// What a query does and does not establish about one candidate. match-blend.ts decides from these.
import type { Blend } from '../blend-facts';
import { isCatalogBlend } from '../catalog';
import { listHouseOwners } from './house-names';
import type { Candidate } from './rank-candidates';
import type { IndexEntry, SearchIndex } from './search-index';
import type { TermMatch } from './term-matches';
import { isFillerWord, isGenericWord, isNumber, isYear, omitWords, splitWords } from './words';

const MIN_RELIABLE_INITIALS_LENGTH = 3;
const MIN_RELIABLE_MISSPELLING_LENGTH = 6;
/** A house often reuses a shorter name, such as "Rum & Maple", outside the series. */
const MIN_WORD_COUNT_WITHOUT_SERIES = 3;

/** A single letter may label a variant, as in "Jar A". */
function isSignificantWord(word: string): boolean {
  return word.length === 1 || !isFillerWord(word);
}

/** Whether `word` only restates the cut of `blend`, as in "Stonehaven Flake". */
function isCutOfBlend(word: string, blend: Blend): boolean {
  return word === blend.cut || (word === 'mixture' && blend.cut === 'ribbon');
}

function isSeriesWord(word: string, { blend }: IndexEntry): boolean {
  return isCatalogBlend(blend) && splitWords(blend.series ?? '').includes(word);
}

/** Whether `word` is the number of a name such as "No. 5100 Red Cake". */
function isLeadingStockNumber(word: string, { nameWords }: IndexEntry): boolean {
  return nameWords[0] === 'no' && nameWords[1] === word && isNumber(word);
}

export function hasExtraWords({ entry, queryMask }: Candidate, queryWords: string[]): boolean {
  return omitWords(queryWords, queryMask).some(
    (word) => isSignificantWord(word) && !isCutOfBlend(word, entry.blend),
  );
}

export function listMissingWords({ entry, nameMask }: Candidate): string[] {
  return omitWords(entry.nameWords, nameMask).filter(isSignificantWord);
}

function listMatchedWords({ entry, nameMask }: Candidate): string[] {
  return omitWords(entry.nameWords, ~nameMask).filter(isSignificantWord);
}

/** Whether the query names the house. One shared word is not enough: "Home mix" is not Hearth & Home. */
export function hasHouse({ matches }: Candidate): boolean {
  const houseWords = matches.flatMap(({ field, phrase }) => (field === 'houseWord' ? phrase.words : []));
  return matches.some(({ field }) => field === 'house') || houseWords.filter(isSignificantWord).length > 1;
}

/** Whether the query has the name apart from its cut, its series or a leading stock number. */
export function hasDistinctiveWords(candidate: Candidate): boolean {
  const { entry } = candidate;
  return (
    listMatchedWords(candidate).some((word) => !isGenericWord(word) && !isNumber(word)) &&
    listMissingWords(candidate).every(
      (word) => isGenericWord(word) || isSeriesWord(word, entry) || isLeadingStockNumber(word, entry),
    )
  );
}

/** "Commonwealth" for Commonwealth Mixture, "Red Cake" for No. 5100, "Old Dark Fired" without "HH". */
function hasOnlySafeOmissions(candidate: Candidate): boolean {
  const { entry } = candidate;
  const isSeriesOptional = listMatchedWords(candidate).length >= MIN_WORD_COUNT_WITHOUT_SERIES;
  return (
    hasDistinctiveWords(candidate) &&
    listMissingWords(candidate).every(
      (word) =>
        word === 'mixture' ||
        isLeadingStockNumber(word, entry) ||
        (isSeriesOptional && isSeriesWord(word, entry)),
    )
  );
}

/** "McClelland 5100". A year is a vintage, which several blends of a house may share. */
function isHouseAndStockNumber(candidate: Candidate): boolean {
  const matchedText = listMatchedWords(candidate).join(' ');
  return hasHouse(candidate) && isNumber(matchedText) && matchedText.length > 1 && !isYear(matchedText);
}

/** "Escudo": a brand that another company owns is used as the name of its blend. */
function isBrandAlone({ entry, matches, queryCoverage }: Candidate): boolean {
  return (
    matches.length === 1 &&
    matches[0]?.field === 'house' &&
    queryCoverage === 1 &&
    listHouseOwners(entry.house).length > 0
  );
}

export function isShortForm(candidate: Candidate): boolean {
  return hasOnlySafeOmissions(candidate) || isHouseAndStockNumber(candidate) || isBrandAlone(candidate);
}

/** Whether the query has a term that stands for this house alone, unlike "Gawith". */
function hasExclusiveHouse({ matches }: Candidate): boolean {
  return matches.some(({ field, postings }) => field === 'house' && postings.length === 1);
}

/** Whether a word of the name occurs in no other house's names: "Stonehaven", but not "Balkan Flake". */
function hasExclusiveWord({ entry }: Candidate, indexes: SearchIndex[]): boolean {
  return entry.nameWords.some((word) =>
    indexes
      .flatMap((index) => index.name.getValues(word))
      .flatMap((posting) => posting.entries)
      .every(({ blend }) => blend.house === entry.blend.house),
  );
}

export function isReliableMatch(match: TermMatch, candidate: Candidate, indexes: SearchIndex[]): boolean {
  const { field, kind, phrase } = match;
  if (phrase.words.every(isFillerWord)) return true;
  if (field === 'initials') return phrase.text.length >= MIN_RELIABLE_INITIALS_LENGTH;
  if (field === 'houseWord') return kind !== 'prefix' && hasHouse(candidate);
  // A factory may sell a blend of the same name under its own label.
  if (field === 'related') {
    return hasHouse(candidate) ? hasExclusiveHouse(candidate) : hasExclusiveWord(candidate, indexes);
  }
  if (kind !== 'oneEdit') return kind === 'exact' || kind === 'synonym';
  // A word that occurs in another blend's name is probably meant as typed.
  const isKnownWord = field === 'name' && indexes.some((index) => index.name.hasTerm(phrase.text));
  return !isKnownWord && phrase.text.length >= MIN_RELIABLE_MISSPELLING_LENGTH;
}
