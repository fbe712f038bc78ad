import { quoteCell } from '../cells/read-cell';
import type { AskedQuestion, ImportAnswers } from '../questions';
import { findColumn, type Layout } from './detect-layout';
import { SMALL_INTEGER_PATTERN } from './guess-from-cells';

const QUESTION_ID = 'countColumn';

/**
 * Without a count column every row is one container, which would silently misread a count under an unknown
 * heading. So a column of small whole numbers is asked about, and mapped as the reply says.
 */
export function askAboutCountColumn(
  layout: Layout,
  { replies }: ImportAnswers,
): { layout: Layout; questions: AskedQuestion[] } {
  const candidates = layout.columns.filter(
    ({ isRecognized, samples }) =>
      !isRecognized && samples.length > 0 && samples.every((cell) => SMALL_INTEGER_PATTERN.test(cell)),
  );
  const hasCounts = findColumn(layout, 'count') ?? findColumn(layout, 'sealedCount');
  if (layout.kind !== 'cellarItems' || hasCounts || candidates.length === 0) return { layout, questions: [] };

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
  const columns = layout.columns.map((column) =>
    String(column.index) === reply ? { ...column, field: 'count' as const } : column,
  );
  return { layout: { ...layout, columns }, questions: [question] };
}
