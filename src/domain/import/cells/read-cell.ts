import type { ParseResult } from '../../quantities/parse-result';
import type { Field } from '../layout/fields';
import type { RowReader } from './row-reader';
import { findInWords, isUnknown, type WordFinder } from './vocabulary';

/** `isTyped` is true for a reply, which follows the collector's locale and not the file's conventions. */
type CellParser<T> = (text: string, isTyped: boolean) => ParseResult<T>;

const MAX_QUOTED_LENGTH = 60;
/** How programs print a floating-point number: 1.2E+03, or the year 2017.0. */
const FLOAT_PATTERN = /^(\d+(\.\d+)?e[+-]?\d+|\d{4}\.0)$/i;

export function quoteCell(text: string): string {
  return `“${text.length > MAX_QUOTED_LENGTH ? `${text.slice(0, MAX_QUOTED_LENGTH)}…` : text}”`;
}

/** Parses the cell of `field`, or `text` taken from it. One that cannot be parsed is asked about and kept in the notes. */
export function readCell<T>(
  row: RowReader,
  field: Field,
  parse: CellParser<T>,
  text = row.getText(field),
): T | null {
  if (isUnknown(text)) return null;
  const result = parse(FLOAT_PATTERN.test(text) ? String(Number(text)) : text, false);
  if (result.isValid) return result.value;

  row.keepInNotes(field);
  const header = row.getHeader(field);
  const reply = row.askQuestion({
    id: `cell:${field}:${text}`,
    prompt: `What should ${quoteCell(text)}${header && ` under ${header}`} be? ${result.message}.`,
    // Any other field can stay empty, but a row without a count is one container.
    mode: field === 'count' ? 'required' : 'optional',
    choices: [{ value: '', label: field === 'count' ? 'Count it as one' : 'Keep it in the notes' }],
    fallback: '',
    input: { label: `Or correct ${quoteCell(text)} to`, parse: (typedText) => parse(typedText, true) },
  });
  const correction = parse(reply, true);
  return correction.isValid ? correction.value : null;
}

/** Reads a cell that holds one of a few known words. Any other word is kept in the notes. */
export function readWord<T>(row: RowReader, field: Field, find: WordFinder<T>): T | null {
  const text = row.getText(field);
  if (isUnknown(text)) return null;
  const value = find(text);
  if (value === null) row.keepInNotes(field);
  return value;
}

/** Like `readWord`, but also finds the word among others, as in "large jar". Such a cell is kept in the notes. */
export function readPhrase<T>(row: RowReader, field: Field, find: WordFinder<T>): T | null {
  return readWord(row, field, find) ?? findInWords(row.getText(field), find);
}

export function splitList(text: string): string[] {
  return text
    .split(/[,;/&\n]| and /)
    .map((entry) => entry.trim())
    .filter((entry) => !isUnknown(entry));
}

/** Reads a list of known words. A list with any other word is also kept in the notes. */
export function readWordList<T>(row: RowReader, field: Field, find: WordFinder<T>): T[] {
  const values = splitList(row.getText(field)).map(find);
  if (values.includes(null)) row.keepInNotes(field);
  return [...new Set(values.filter((value) => value !== null))];
}
