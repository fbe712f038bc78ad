import type { ParseResult } from '../../quantities/parse-result';
import type { Field } from '../layout/fields';
import type { RowReader } from './row-reader';
import { isUnknown, type WordFinder } from './vocabulary';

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
  const reply = row.askQuestion({
    id: `cell:${field}:${text}`,
    prompt: `What should ${quoteCell(text)} under ${row.getHeader(field)} be? ${result.message}.`,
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

/** Reads a list of known words. A list with any other word is also kept in the notes. */
export function readWordList<T>(row: RowReader, field: Field, find: WordFinder<T>): T[] {
  const words = row
    .getText(field)
    .split(/[,;/&\n]| and /)
    .map((word) => word.trim());
  const values = words.filter((word) => !isUnknown(word)).map(find);
  if (values.includes(null)) row.keepInNotes(field);
  return [...new Set(values.filter((value) => value !== null))];
}
