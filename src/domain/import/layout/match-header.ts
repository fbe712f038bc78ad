import { findWeightUnit, type WeightUnit } from '../../quantities/weight';
import { foldText } from '../../text/fold-text';
import { WEIGHT_UNITS } from '../cells/vocabulary';
import { type Field, FIELD_LABELS } from './fields';
import { HEADER_KEYWORDS, type HeaderWords } from './header-words';

export interface HeaderMatch {
  field: Field;
  /** 0 is the closest match. */
  rank: number;
}

const KEYWORD_RANK = 50;
export const PER_CONTAINER_PATTERN =
  /\b(each|ea|je|unit(?= )|(per|pro) (tin|jar|bag|pouch|container|item|unit|pack|dose|stuck))\b/g;
const CONNECTIVE_PATTERN = /\b(out of|of|the|my|in|on|am|or|and|\d+)\b/g;
const MEASURE_PATTERN = new RegExp(`\\b(${WEIGHT_UNITS}|usd|eur|gbp|cad|aud|chf)\\b`, 'g');
const SIZE_PATTERN = new RegExp(`\\d[\\d.,/]* ?${WEIGHT_UNITS}\\b`, 'i');
const QUALIFIER_PATTERN = /\b(date|year|month|name)\b/g;
const PER_SLASH_PATTERN = /\/ ?(?=(tin|jar|unit|dose|stück|\d* ?(oz|lb|k?g))\b)/i;
const IDENTIFIER_PATTERN =
  /^(item|blend|tobacco|product|pipe|jar|order|lot|batch) ?(#|n[or]\.?|number|id|code)$/i;

/** Folds `header`, reading "Price/tin" as "price per tin" and "Item #" as "id". */
export function foldHeader(header: string): string {
  const text = header.replace(IDENTIFIER_PATTERN, 'id').replace(PER_SLASH_PATTERN, ' per ');
  return foldText(text).replace(/\bwt\b/, 'weight');
}

/** The unit of the column's numbers. A size, as in "50 g tins", gives none. */
export function findHeaderUnit(header: string): WeightUnit | null {
  return foldText(header.replace(SIZE_PATTERN, '')).split(' ').map(findWeightUnit).find(Boolean) ?? null;
}

/** The "2 oz" of "Number of 2 oz tins", or ''. */
export function findHeaderSize(header: string): string {
  return SIZE_PATTERN.exec(header)?.[0] ?? '';
}

/** `header`, then with ever more words removed: "Date of purchase" ends as "purchase". */
function listSpellings(header: string): string[] {
  let spelling = foldHeader(header.normalize('NFKC').replace(/\((?!total|per (?!tin))[^)]*\)/gi, ''));
  const spellings = [spelling];
  for (const pattern of [CONNECTIVE_PATTERN, PER_CONTAINER_PATTERN, MEASURE_PATTERN, QUALIFIER_PATTERN]) {
    spelling = spelling.replace(pattern, '').replace(/ +/g, ' ').trim();
    spellings.push(spelling);
  }
  return spellings.filter(Boolean);
}

export function findKeywordMatch(header: string, headerWords: HeaderWords): HeaderMatch | undefined {
  const foldedHeader = foldHeader(header);
  const [field] =
    HEADER_KEYWORDS.find(([name, pattern]) => name in headerWords && pattern.test(foldedHeader)) ?? [];
  return field && { field, rank: KEYWORD_RANK };
}

export function createHeaderMatcher(headerWords: HeaderWords): (header: string) => HeaderMatch | undefined {
  const matchesByWord = new Map<string, HeaderMatch>();
  for (const [field, words] of Object.entries(headerWords) as [Field, string][]) {
    const label = foldText(FIELD_LABELS[field]);
    const spellings = words.split(',').map(foldText);
    (spellings.includes(label) ? spellings : [label, ...spellings]).forEach((word, rank) => {
      if (!matchesByWord.has(word)) matchesByWord.set(word, { field, rank });
    });
  }
  const findMatch = (text: string): HeaderMatch | undefined =>
    listSpellings(text)
      .map((spelling) => matchesByWord.get(spelling))
      .find(Boolean);

  return (header) => {
    // "Brand / Maker" names one field twice.
    const [first, second] = header.includes('/') ? header.split('/', 2).map(findMatch) : [];
    return findMatch(header) ?? (first?.field === second?.field ? first : undefined);
  };
}
