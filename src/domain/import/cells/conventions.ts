import { groupBy } from '../../lists';
import { detectDecimalSeparator, type DecimalSeparator, parseNumber } from '../../quantities/parse-number';
import { parseWeight } from '../../quantities/weight';
import { listFilledCells, type TableRow } from '../files/table';
import { findColumn, getCell, type Layout } from '../layout/detect-layout';
import type { Field } from '../layout/fields';
import type { Column } from '../layout/map-columns';
import { findHeaderUnit, foldHeader, PER_CONTAINER_PATTERN } from '../layout/match-header';
import type { RowSelection } from '../layout/select-rows';

/** Whether an amount is for one container or for its whole row. */
export type Basis = 'each' | 'row';
export const TOTAL_FIELDS = { weight: 'totalWeight', cost: 'totalCost', value: 'totalValue' } as const;
export type AmountField = keyof typeof TOTAL_FIELDS;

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
const MIN_TIN_GRAMS = 40;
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

/** The number in `cell` without its currency sign or unit, or 0. */
function extractNumber(cell: string, decimalSeparator: DecimalSeparator): number {
  const result = parseNumber(cell.replace(/[^\d.,]/g, ''), decimalSeparator);
  return result.isValid ? result.value : 0;
}

function isSameAmount(left: number, right: number): boolean {
  return Math.abs(left - right) < 0.005;
}

/** Returns 'each' when the heading, the sizes or a total proves it. Nothing in a file proves 'row'. */
function detectBasis(
  field: AmountField,
  layout: Layout,
  { dataRows, totalsRow }: RowSelection,
  decimalSeparator: DecimalSeparator,
): Basis | null {
  const column = findColumn(layout, field);
  const header = foldHeader(column?.header ?? '');
  const isStatedPerContainer =
    header.search(PER_CONTAINER_PATTERN) >= 0 || /\b(size|tin|inhalt|grosse)\b/.test(header);
  if (
    !column ||
    layout.format.id !== 'sheet' ||
    isStatedPerContainer ||
    findColumn(layout, TOTAL_FIELDS[field])
  )
    return 'each';

  const getNumber = (row: TableRow, numberField: Field): number =>
    extractNumber(getCell(layout, row, numberField), decimalSeparator);
  const getCount = (row: TableRow): number => getNumber(row, 'count') || 1;
  const getProduct = (row: TableRow): number => getNumber(row, field) * getCount(row);
  const multipleRows = dataRows.filter((row) => getCount(row) > 1);
  const defaultUnit = findHeaderUnit(header);

  function isTooLightToDivide(row: TableRow): boolean {
    const grams = parseWeight(getCell(layout, row, field), { defaultUnit, decimalSeparator });
    return grams.isValid && grams.value / getCount(row) < MIN_TIN_GRAMS;
  }

  function holdsProducts({ index, field: columnField }: Column): boolean {
    const getTotal = (row: TableRow): number => extractNumber(row.cells[index] ?? '', decimalSeparator);
    return (
      columnField === 'extra' &&
      multipleRows.every((row) => isSameAmount(getTotal(row), getProduct(row))) &&
      multipleRows.some((row) => getTotal(row) > 0)
    );
  }

  if (field === 'weight' && multipleRows.filter(isTooLightToDivide).length >= multipleRows.length / 2)
    return 'each';
  if (layout.columns.some(holdsProducts)) return 'each';
  if (!totalsRow) return null;
  // A plain sum of the column proves nothing, since people also add up prices that are per tin.
  const sumOfProducts = dataRows.reduce((sum, row) => sum + getProduct(row), 0);
  return isSameAmount(sumOfProducts, getNumber(totalsRow, field)) ? 'each' : null;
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
