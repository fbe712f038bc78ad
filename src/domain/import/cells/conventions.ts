import { groupBy } from '../../lists';
import { detectDecimalSeparator, type DecimalSeparator, parseNumber } from '../../quantities/parse-number';
import { listFilledCells, type TableRow } from '../files/table';
import { findColumn, getCell, type Layout } from '../layout/detect-layout';
import type { Field } from '../layout/fields';
import type { RowSelection } from '../layout/select-rows';
import { type AmountField, type Basis, detectBasis, TOTAL_FIELDS } from './detect-basis';

/** How a file writes its values. Null means that the file does not show it. */
export interface Conventions {
  decimalSeparator: DecimalSeparator | null;
  dateOrder: 'dmy' | 'mdy' | null;
  bases: Record<AmountField, Basis | null>;
  ratingScale: number;
  /** Whether most rows fill several cells, so that a row with only one may be a section heading. */
  hasDetailedRows: boolean;
}

export const NUMERIC_DATE_PATTERN = /^\D{0,11}(\d{1,2}) ?([./ –-]) ?(\d{1,2}) ?[./ –-] ?\d{2,4}\b/;
export const MAX_RATING = 5;
export const RATING_SCALES = [MAX_RATING, 10, 100];
/** Their cells say nothing of how the file writes decimals and dates. */
const UNINFORMATIVE_FIELDS: Field[] = [
  'count',
  'house',
  'blend',
  'name',
  'maker',
  'shape',
  'pipe',
  'location',
  'notes',
];
const AMOUNT_FIELDS = Object.entries(TOTAL_FIELDS).flat();
const DECIMAL_CELL_PATTERN = /^\d+[.,]\d\d?$/;
const CLEAR_MAJORITY = 0.75;

/** A clear majority decides, since a price from abroad may be written the other way. */
function chooseDecimalSeparator(numbers: string[]): DecimalSeparator | null {
  const separators = numbers.map(detectDecimalSeparator).filter((separator) => separator !== null);
  const groups = [...groupBy(separators, (separator) => separator)];
  return groups.find(([, group]) => group.length >= separators.length * CLEAR_MAJORITY)?.[0] ?? null;
}

function detectDateOrder(cells: string[]): Conventions['dateOrder'] {
  const dates = cells.map((cell) => NUMERIC_DATE_PATTERN.exec(cell)).filter((match) => match !== null);
  const hasDayFirst = dates.some(([, first]) => Number(first) > 12);
  const hasDaySecond = dates.some(([, , , second]) => Number(second) > 12);
  if (hasDaySecond) return hasDayFirst ? null : 'mdy';
  // No region prints month-first dates with points.
  return hasDayFirst || dates.every(([, , separator]) => separator === '.') ? 'dmy' : null;
}

function detectRatingScale(layout: Layout, rows: TableRow[]): number {
  const column = findColumn(layout, 'rating');
  if (!column) return MAX_RATING;
  const [, statedScale] = /(\d+)\D*$/.exec(column.header) ?? [];
  if (Number(statedScale) > 1) return Number(statedScale);
  const ratings = rows.map((row) => parseNumber(getCell(layout, row, 'rating'), '.'));
  return (
    RATING_SCALES.find((scale) => ratings.every((rating) => !rating.isValid || rating.value <= scale)) ??
    MAX_RATING
  );
}

export function detectConventions(layout: Layout, selection: RowSelection): Conventions {
  const listCells = (isIncluded: (field: Field) => boolean): string[] =>
    layout.columns
      .filter(({ field }) => isIncluded(field))
      .flatMap(({ index }) => [...new Set(selection.dataRows.map((row) => row.cells[index]?.trim() ?? ''))]);
  const cells = listCells((field) => !UNINFORMATIVE_FIELDS.includes(field));
  const amountCells = listCells((field) => AMOUNT_FIELDS.includes(field));
  const decimalSeparator = chooseDecimalSeparator(
    amountCells.some(detectDecimalSeparator)
      ? amountCells
      : cells.filter((cell) => DECIMAL_CELL_PATTERN.test(cell)),
  );
  const detailedRows = selection.dataRows.filter((row) => listFilledCells(row.cells).length > 1);
  const getBasis = (field: AmountField): Basis | null =>
    detectBasis(field, layout, selection, decimalSeparator ?? '.');
  return {
    decimalSeparator,
    dateOrder: detectDateOrder(cells),
    bases: { weight: getBasis('weight'), cost: getBasis('cost'), value: getBasis('value') },
    ratingScale: detectRatingScale(layout, selection.dataRows),
    hasDetailedRows: detailedRows.length >= selection.dataRows.length / 2,
  };
}
