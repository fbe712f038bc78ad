import { quoteCell } from '../cells/read-cell';
import type { AskedQuestion, ImportAnswers } from '../questions';
import { findColumn, type Layout } from './detect-layout';
import { SMALL_INTEGER_PATTERN } from './guess-from-cells';
import type { Column } from './map-columns';
import { findHeaderUnit } from './match-header';

const QUESTION_ID = 'countColumn';
const REMAINDER_HEADER_PATTERN = /\b(remaining|left|on hand|in stock)\b/i;
const MIN_NUMBERED_ROW_COUNT = 3;

function isRowNumbering({ samples }: Column): boolean {
  return (
    samples.length >= MIN_NUMBERED_ROW_COUNT &&
    samples.every((cell, index) => Number(cell) === Number(samples[0]) + index)
  );
}

/** The unused columns of small whole numbers that may hold the count. */
function listCandidates(layout: Layout): Column[] {
  const hasCounts = findColumn(layout, 'count') ?? findColumn(layout, 'sealedCount');
  return layout.columns.filter((column, index) => {
    const { field, claimedField, header, samples } = column;
    const hasIntegers = samples.length > 0 && samples.every((cell) => SMALL_INTEGER_PATTERN.test(cell));
    if (field !== 'extra' || !hasIntegers || (index === 0 && isRowNumbering(column))) return false;
    return REMAINDER_HEADER_PATTERN.test(header) ? !findHeaderUnit(header) : !hasCounts && !claimedField;
  });
}

/**
 * A count under an unknown heading, or a remaining count beside a purchased one, would be misread silently.
 * So such columns are asked about, and mapped as the reply says.
 */
export function askAboutCountColumn(
  layout: Layout,
  { replies }: ImportAnswers,
): { layout: Layout; questions: AskedQuestion[] } {
  const otherColumns = layout.kind === 'cellarItems' ? listCandidates(layout) : [];
  if (otherColumns.length === 0) return { layout, questions: [] };

  const candidates = [...layout.columns.filter(({ field }) => field === 'count'), ...otherColumns];
  const reply = replies[QUESTION_ID] ?? null;
  const question: AskedQuestion = {
    id: QUESTION_ID,
    prompt: 'Which column says how many containers a row stands for?',
    mode: 'required',
    choices: [
      ...candidates.map(({ index, header }) => ({ value: String(index), label: quoteCell(header) })),
      { value: '', label: 'None: each row is one' },
    ],
    fallback: '',
    rowNumbers: [],
    reply,
  };
  const columns = layout.columns.map((column): Column => {
    if (reply === null || !candidates.includes(column)) return column;
    return { ...column, field: String(column.index) === reply ? 'count' : 'extra' };
  });
  return { layout: { ...layout, columns }, questions: [question] };
}
