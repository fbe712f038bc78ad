import { groupBy } from '../../lists';
import { foldText } from '../../text/fold-text';
import { isDittoMark } from '../cells/vocabulary';
import { listFilledCells, type Table, type TableRow } from '../files/table';
import { getCell, type Layout } from './detect-layout';
import type { Field, ImportKind } from './fields';

export interface SkippedRow {
  rowNumber: number;
  reason: string;
}

/** A row with its ditto marks filled in, and what its reader must know of the other rows. */
export interface DataRow extends TableRow {
  /** The last house named at or above this row. Some sheets name a house once for all its blends. */
  houseAbove: string;
  /** Whether another row has the same house and blend. */
  isNameRepeated: boolean;
}

export interface RowSelection {
  dataRows: DataRow[];
  totalsRow: DataRow | null;
  skippedRows: SkippedRow[];
}

/** A row needs one of these to be a record. */
export const NAME_FIELDS: Record<ImportKind, Field[]> = {
  cellarItems: ['blend'],
  pages: ['blend'],
  pipes: ['name', 'maker', 'shape'],
};

const SUMMED_FIELDS: Field[] = ['count', 'totalWeight', 'cost', 'totalCost'];
const SHIFTED_REASON = 'More cells than headings; put quotation marks around any cell that has a comma';
const TOTALS_REASON = 'Totals';
const MAX_LISTED_EMPTY_ROW_COUNT = 1000;
const TOTALS_PATTERN =
  /^((grand |sub ?)?totals?|sum|(gesamt|zwischen)?summe|(ins)?gesamt)( (tins|cost|weight|value|spent|cellar|pipes|all))?( \d.*)?$| (sub)?total$/;
const SUBTOTAL_PATTERN = /\b((sub)?totals?|(zwischen)?summe)\b/;
const TEMPLATE_NAME_PATTERN = /^Example (Blend|Pipe)$/;

function findSkipReason(row: TableRow, layout: Layout, isLastRow: boolean): string | null {
  if (row.rowNumber < layout.headerRowNumber) return 'Above the headings';
  if (getCell(layout, row, 'recordId') !== '') return null;
  const names = listFilledCells(NAME_FIELDS[layout.kind].map((field) => getCell(layout, row, field)));
  const labels = [listFilledCells(row.cells)[0] ?? '', ...names].map(foldText);
  if (labels.some((label) => TOTALS_PATTERN.test(label))) return TOTALS_REASON;
  if (foldText(names.join('')) === '') {
    const isUnlabelledTotal =
      isLastRow &&
      SUMMED_FIELDS.some((field) => /[1-9]/.test(getCell(layout, row, field))) &&
      !/\p{L}{4}/u.test(row.cells.join());
    if (isUnlabelledTotal || SUBTOTAL_PATTERN.test(foldText(row.cells.join(' ')))) return TOTALS_REASON;
    return layout.kind === 'pipes' ? 'No pipe named' : 'No blend named';
  }
  if (names.some((name) => TEMPLATE_NAME_PATTERN.test(name))) return 'An example from the template';
  const isRepeatedHeader = layout.columns
    .slice(0, 2)
    .every(({ index, header }) => row.cells[index]?.trim() === header);
  return isRepeatedHeader ? 'Repeats the headings' : null;
}

function fillDittoMarks(row: TableRow, previousRow: TableRow | undefined): TableRow {
  const cells = row.cells.map((cell, index) =>
    isDittoMark(cell) ? (previousRow?.cells[index] ?? cell) : cell,
  );
  return { ...row, cells };
}

function listEmptyRows(previousRowNumber: number, rowNumber: number): SkippedRow[] {
  const length = Math.min(rowNumber - previousRowNumber - 1, MAX_LISTED_EMPTY_ROW_COUNT);
  return Array.from({ length }, (_value, index) => ({
    rowNumber: previousRowNumber + index + 1,
    reason: 'Empty',
  }));
}

/** Of several totals rows, the last covers the sheet only if it follows another or says that it does. */
function chooseTotalsRow(totalsRows: DataRow[], dataRows: DataRow[]): DataRow | null {
  const [lastRow = null, previousRow] = totalsRows.slice(-2).reverse();
  if (!lastRow || !previousRow) return lastRow;
  const isGrandTotal =
    previousRow.rowNumber > (dataRows.at(-1)?.rowNumber ?? 0) || /grand/i.test(lastRow.cells.join());
  return isGrandTotal ? lastRow : null;
}

/** Separates the rows that are records from titles, totals and other rows that are not. */
export function selectRows(table: Table, layout: Layout): RowSelection {
  const getName = (row: TableRow): string =>
    `${getCell(layout, row, 'house')}\n${getCell(layout, row, 'blend')}`;
  const rowsByName = groupBy(table.rows, getName);
  const headerWidth =
    table.rows.find(({ rowNumber }) => rowNumber === layout.headerRowNumber)?.cells.length ?? Infinity;
  const dataRows: DataRow[] = [];
  const totalsRows: DataRow[] = [];
  const skippedRows: SkippedRow[] = [];
  let houseAbove = '';
  table.rows.forEach((tableRow, index) => {
    skippedRows.push(...listEmptyRows(table.rows[index - 1]?.rowNumber ?? 0, tableRow.rowNumber));
    if (tableRow.rowNumber === layout.headerRowNumber) return;
    const filledRow = layout.format.id === 'sheet' ? fillDittoMarks(tableRow, dataRows.at(-1)) : tableRow;
    if (tableRow.rowNumber > layout.headerRowNumber)
      houseAbove = getCell(layout, filledRow, 'house') || houseAbove;
    const row = { ...filledRow, houseAbove, isNameRepeated: rowsByName.get(getName(tableRow))?.length !== 1 };
    const isShifted = table.isDelimited && listFilledCells(row.cells.slice(headerWidth)).length > 0;
    const reason =
      findSkipReason(row, layout, index === table.rows.length - 1) ?? (isShifted ? SHIFTED_REASON : null);
    if (reason === TOTALS_REASON) totalsRows.push(row);
    if (reason) skippedRows.push({ rowNumber: row.rowNumber, reason });
    else dataRows.push(row);
  });
  return { dataRows, totalsRow: chooseTotalsRow(totalsRows, dataRows), skippedRows };
}
