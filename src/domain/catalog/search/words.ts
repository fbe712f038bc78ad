import { foldText } from '../../text/fold-text';

/** Sets of words are held as bit masks in a 32-bit integer. */
const MAX_WORD_COUNT = 30;
const MAX_PHRASE_WORD_COUNT = 6;

/** Words that never tell one blend from another. */
const FILLER_WORDS = new Set(
  'the a an and of o n by with no nr number co company ltd inc tobacco tobaccos pipe blend tin bulk'.split(
    ' ',
  ),
);
/** Words for the form of a blend, which collectors add or omit freely. */
const CUT_WORDS = new Set('mixture mix flake flakes plug cut loose ready rubbed ribbon'.split(' '));
const MINOR_WORDS = new Set('the of o on in to with'.split(' '));
const CONTAINER_WORDS = new Set('bag bags box can cans jar jars pouch pouches tins tub'.split(' '));
const FILLER_WORD_WEIGHT = 0.15;
/** The weight of a cut, a container or a year, each of which may be part of a name or only describe a tin. */
const DESCRIPTIVE_WORD_WEIGHT = 0.4;

/** A tin's size or a count of tins: "50g", "1.75 oz", "x2". */
const QUANTITY_PATTERN =
  /\b(\d{1,3}(?:[.,/]\d+)? ?(?:g|gr|grams?|kg|oz|ounces?|lbs?|pounds?)|x\d\d?|\d\d?x)\b/i;

/** Adjacent words. */
export interface Phrase {
  words: string[];
  /** `words` without spaces, so that "Black House" equals "Blackhouse". */
  text: string;
  /** Bit `i` is set when the phrase includes word `i` of its source. */
  wordMask: number;
}

/**
 * Folds `text` and splits it at spaces and between letters and digits, except that a quantity stays one word.
 * "and" is dropped, as "&" is.
 */
export function splitWords(text: string): string[] {
  const words = text.split(QUANTITY_PATTERN).flatMap((part) => {
    const foldedPart = foldText(part);
    if (QUANTITY_PATTERN.test(part)) return [foldedPart.replace(/ /g, '')];
    return foldedPart.match(/\d+|[^\d ]+/g) ?? [];
  });
  return words.filter((word, index) => index === 0 || word !== 'and');
}

export function isNumber(word: string): boolean {
  return /^\d+$/.test(word);
}

export function isYear(word: string): boolean {
  return /^(19|20)\d\d$/.test(word);
}

/** `splitWords` leaves letters and digits together in no other word. */
function isQuantity(word: string): boolean {
  return /\d/.test(word) && !isNumber(word);
}

export function isFillerWord(word: string): boolean {
  return FILLER_WORDS.has(word);
}

export function isGenericWord(word: string): boolean {
  return FILLER_WORDS.has(word) || CUT_WORDS.has(word);
}

function getWordWeight(word: string): number {
  if (FILLER_WORDS.has(word) || isQuantity(word)) return FILLER_WORD_WEIGHT;
  return CUT_WORDS.has(word) || CONTAINER_WORDS.has(word) || isYear(word) ? DESCRIPTIVE_WORD_WEIGHT : 1;
}

export function sumWordWeights(words: string[]): number {
  return words.reduce((sum, word) => sum + getWordWeight(word), 0);
}

/** The first letter of each of `words`; a number is kept whole. */
export function getInitials(words: string[]): string {
  return words.map((word) => (isNumber(word) ? word : word.charAt(0))).join('');
}

/** The initials of `words` without "the", and without any minor word: "fmot" and "fmt" for "fmott". */
export function listShortInitials(words: string[]): string[] {
  const shortenedNames = [
    words.filter((word) => word !== 'the'),
    words.filter((word) => !MINOR_WORDS.has(word)),
  ].filter(({ length }) => length > 2 && length < words.length);
  return [...new Set(shortenedNames.map(getInitials))];
}

/** The elements of `words` whose bit in `wordMask` is not set. */
export function omitWords(words: string[], wordMask: number): string[] {
  return words.filter((_, index) => index >= MAX_WORD_COUNT || (wordMask & (1 << index)) === 0);
}

/** Every sequence of up to MAX_PHRASE_WORD_COUNT adjacent `words`, single words included. */
export function listPhrases(words: string[]): Phrase[] {
  const phrases: Phrase[] = [];
  const wordCount = Math.min(words.length, MAX_WORD_COUNT);
  for (let start = 0; start < wordCount; start++) {
    const maxLength = Math.min(wordCount - start, MAX_PHRASE_WORD_COUNT);
    for (let length = 1; length <= maxLength; length++) {
      const phraseWords = words.slice(start, start + length);
      phrases.push({
        words: phraseWords,
        text: phraseWords.join(''),
        wordMask: ((1 << length) - 1) << start,
      });
    }
  }
  return phrases;
}
