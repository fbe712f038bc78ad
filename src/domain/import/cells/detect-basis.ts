import { type DecimalSeparator, parseNumber } from '../../quantities/parse-number';
import { parseWeight } from '../../quantities/weight';
import type { TableRow } from '../files/table';
import { findColumn, getCell, type Layout } from '../layout/detect-layout';
import type { Field } from '../layout/fields';
import type { Column } from '../layout/map-columns';
import { findHeaderUnit, foldHeader, PER_CONTAINER_PATTERN } from '../layout/match-header';
import type { RowSelection } from '../layout/select-rows';

/** Whether an amount is for one container or for its whole row. */
export type Basis = 'each' | 'row';
export const TOTAL_FIELDS = { weight: 'totalWeight', cost: 'totalCost', value: 'totalValue' } as const;
export type AmountField = keyof typeof TOTAL_FIELDS;

const MIN_TIN_GRAMS = 40;
const PARTIAL_COUNT_FIELDS: Field[] = ['sealedCount', 'openCount', 'headedCount'];

function isSameAmount(left: number, right: number): boolean {
  return Math.abs(left - right) < 0.005;
}

function isStatedPerContainer({ header }: Column): boolean {
  const words = foldHeader(header);
  return words.search(PER_CONTAINER_PATTERN) >= 0 || /\b(size|tin|inhalt|grosse)\b/.test(words);
}

/** The basis of `field` that its header, the sizes or a total proves, or null. */
export function detectBasis(
  field: AmountField,
  layout: Layout,
  { dataRows, totalsRow }: RowSelection,
  decimalSeparator: DecimalSeparator,
): Basis | null {
  const column = findColumn(layout, field);
  if (!column || layout.format.id !== 'sheet') return 'each';
  if (isStatedPerContainer(column) || findColumn(layout, TOTAL_FIELDS[field])) return 'each';

  const countColumn = findColumn(layout, 'count');
  const countColumns = countColumn
    ? [countColumn]
    : layout.columns.filter((other) => PARTIAL_COUNT_FIELDS.includes(other.field));
  const extraColumns = layout.columns.filter((other) => other.field === 'extra');
  const defaultUnit = findHeaderUnit(column.header);
  const multipleRows = dataRows.filter((row) => getCount(row) > 1);

  /** The cell's number without its currency sign or unit, or 0. */
  function getNumber({ cells }: TableRow, { index }: Column): number {
    const result = parseNumber((cells[index] ?? '').replace(/[^\d.,]/g, ''), decimalSeparator);
    return result.isValid ? result.value : 0;
  }

  function getCount(row: TableRow): number {
    return countColumns.reduce((sum, other) => sum + getNumber(row, other), 0) || 1;
  }

  function isTooLightToDivide(row: TableRow): boolean {
    const grams = parseWeight(getCell(layout, row, field), { defaultUnit, decimalSeparator });
    return grams.isValid && grams.value / getCount(row) < MIN_TIN_GRAMS;
  }

  function holdsProducts(totalColumn: Column, eachColumn: Column): boolean {
    const isProduct = (row: TableRow): boolean =>
      isSameAmount(getNumber(row, totalColumn), getNumber(row, eachColumn) * getCount(row));
    return multipleRows.every(isProduct) && multipleRows.some((row) => getNumber(row, totalColumn) > 0);
  }

  if (extraColumns.some((other) => holdsProducts(other, column))) return 'each';
  if (extraColumns.some((other) => other.claimedField === field && holdsProducts(column, other)))
    return 'row';
  const lightRowCount = field === 'weight' ? multipleRows.filter(isTooLightToDivide).length : 0;
  if (lightRowCount > 0 && lightRowCount >= multipleRows.length / 2) return 'each';
  if (!totalsRow) return null;
  // A plain sum of the column proves nothing, since people also add up prices that are per tin.
  const sumOfProducts = dataRows.reduce((sum, row) => sum + getNumber(row, column) * getCount(row), 0);
  return multipleRows.length > 0 && isSameAmount(sumOfProducts, getNumber(totalsRow, column)) ? 'each' : null;
}
