import { quoteCell } from '../cells/read-cell';
import type { AskedQuestion, ImportAnswers } from '../questions';
import { findColumn, type Layout } from './detect-layout';
import type { Field } from './fields';
import { hasOnlyCounts, WEIGHT_PATTERN } from './guess-from-cells';
import type { Column } from './map-columns';
import { findHeaderUnit } from './match-header';

interface ColumnQuestion {
  id: string;
  field: Field;
  prompt: string;
  /** The label of the choice that gives no column the field. */
  noneLabel: string;
  /** Whether `column`, which has no field, may be the one that holds `field`. */
  isCandidate: (column: Column, layout: Layout) => boolean;
}

const REMAINDER_HEADER_PATTERN =
  /\b(remaining|left|on hand|in stock|current (qty|quantity|count|weight|wt))\b/i;
const MIN_NUMBERED_ROW_COUNT = 3;

function isRowNumbering({ samples }: Column): boolean {
  return (
    samples.length >= MIN_NUMBERED_ROW_COUNT &&
    samples.every((cell, index) => Number(cell) === Number(samples[0]) + index)
  );
}

function isWeightCandidate({ header, claimedField, samples }: Column): boolean {
  const hasWeights =
    claimedField === 'weight' ||
    findHeaderUnit(header) !== null ||
    samples.some((cell) => WEIGHT_PATTERN.test(cell));
  return hasWeights && REMAINDER_HEADER_PATTERN.test(header);
}

function isCountCandidate(column: Column, layout: Layout): boolean {
  if (!hasOnlyCounts(column.samples) || isWeightCandidate(column)) return false;
  if (column === layout.columns[0] && isRowNumbering(column)) return false;
  const hasCounts = findColumn(layout, 'count') ?? findColumn(layout, 'sealedCount');
  return REMAINDER_HEADER_PATTERN.test(column.header) || (!hasCounts && !column.claimedField);
}

const COLUMN_QUESTIONS: ColumnQuestion[] = [
  {
    id: 'countColumn',
    field: 'count',
    prompt: 'Which column says how many containers a row stands for?',
    noneLabel: 'None: each row is one',
    isCandidate: isCountCandidate,
  },
  {
    id: 'weightColumn',
    field: 'weight',
    prompt: 'Which column has the weight to keep in your cellar?',
    noneLabel: 'None of these',
    isCandidate: isWeightCandidate,
  },
];

/**
 * A count under an unknown heading, or a remaining amount beside a purchased one, would be misread silently.
 * So such columns are asked about, and mapped as the replies say.
 */
export function askAboutColumns(
  layout: Layout,
  { replies }: ImportAnswers,
): { layout: Layout; questions: AskedQuestion[] } {
  if (layout.kind !== 'cellarItems') return { layout, questions: [] };
  const questions: AskedQuestion[] = [];
  const repliedFields = new Map<Column, Field>();
  for (const { id, field, prompt, noneLabel, isCandidate } of COLUMN_QUESTIONS) {
    const unusedColumns = layout.columns.filter(
      (column) => column.field === 'extra' && isCandidate(column, layout),
    );
    if (unusedColumns.length === 0) continue;
    const candidates = [...layout.columns.filter((column) => column.field === field), ...unusedColumns];
    const choices = candidates
      .map(({ index, header }) => ({ value: String(index), label: quoteCell(header) }))
      .concat({ value: '', label: noneLabel });
    const reply = replies[id] ?? null;
    questions.push({ id, prompt, mode: 'required', choices, fallback: '', rowNumbers: [], reply });
    if (reply === null) continue;
    for (const column of candidates)
      repliedFields.set(column, String(column.index) === reply ? field : 'extra');
  }
  const columns = layout.columns.map((column) => {
    const field = repliedFields.get(column);
    return field ? { ...column, field, claimedField: field } : column;
  });
  return { layout: { ...layout, columns }, questions };
}
