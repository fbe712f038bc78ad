import { isTombstone, type Stored } from '../records/record';
import type { Page } from '../records/schemas';
import { foldText } from '../text/fold-text';

const LETTER_COUNT = 3;
const MIN_SEQUENCE_DIGITS = 3;
const STAMP_CODE_PATTERN = /^([A-Z]{3})-(\d{4})-(\d{3,})$/;

export interface StampCodeParts {
  letters: string;
  year: number;
  sequence: number;
}

/** The first three Latin letters of `house`, without accents and padded with X. */
export function getStampLetters(house: string): string {
  const letters = foldText(house).replace(/[^a-z]/g, '');
  return letters.slice(0, LETTER_COUNT).toUpperCase().padEnd(LETTER_COUNT, 'X');
}

export function formatStampSequence(sequence: number): string {
  return String(sequence).padStart(MIN_SEQUENCE_DIGITS, '0');
}

/** For example, "PET-2027-014". */
export function createStampCode(house: string, year: number, sequence: number): string {
  return `${getStampLetters(house)}-${year}-${formatStampSequence(sequence)}`;
}

export function parseStampCode(code: string): StampCodeParts {
  const [, letters, year, sequence] = STAMP_CODE_PATTERN.exec(code) ?? [];
  if (!letters) throw new Error(`Invalid stamp code "${code}": expected the form ABC-2025-001`);
  return { letters, year: Number(year), sequence: Number(sequence) };
}

export function getStampCode(page: Stored<Page>): string {
  return isTombstone(page) ? page.label : page.stampCode;
}

/** `existingCodes` must include the codes of deleted pages, so that no sequence is reused. */
export function getNextStampSequence(existingCodes: Iterable<string>, year: number): number {
  const yearPart = `-${year}-`;
  let highestSequence = 0;
  for (const code of existingCodes) {
    const sequence = code.startsWith(yearPart, LETTER_COUNT)
      ? Number(code.slice(LETTER_COUNT + yearPart.length))
      : 0;
    if (sequence > highestSequence) highestSequence = sequence;
  }
  return highestSequence + 1;
}
