import houseRows from '../houses.json';
import { getInitials, listPhrases, splitWords } from './words';

/** Words of a company's name that are usually omitted: "Milan" for "Milan Tobacconists". */
const COMPANY_WORDS = new Set(
  'co company international limited pipe shop sons tobacco tobaccos tobacconist tobacconists trading'.split(
    ' ',
  ),
);
const HOUSE_ROWS_BY_NAME = new Map(houseRows.map((row) => [row.house, row]));

/** The present and former owners of the brand `house`, which collectors may give as its house. */
export function listHouseOwners(house: string): string[] {
  return HOUSE_ROWS_BY_NAME.get(house)?.owners ?? [];
}

function listSpellings(house: string): string[][] {
  return [house, ...(HOUSE_ROWS_BY_NAME.get(house)?.aliases ?? [])].map(splitWords);
}

/** Removes duplicates, and single letters, which are more likely to begin a blend's name. */
function filterTerms(terms: string[]): string[] {
  return [...new Set(terms)].filter((term) => term.length > 1);
}

/** Terms that stand for the whole of `house`: "samuelgawith", "sgawith", "sg" and its aliases. */
export function listHouseNameTerms(house: string): string[] {
  const words = splitWords(house);
  return filterTerms([
    ...listSpellings(house).map((spelling) => spelling.join('')),
    words.filter((word) => !COMPANY_WORDS.has(word)).join(''),
    getInitials(words.slice(0, -1)) + words.slice(-1).join(''),
    getInitials(words),
  ]);
}

/** Terms for each part of `house` and of its aliases: "samuel", "diehl". */
export function listHouseWordTerms(house: string): string[] {
  const phrases = listSpellings(house).flatMap(listPhrases);
  return filterTerms(phrases.map((phrase) => phrase.text));
}
