import { groupBy } from '../../lists';
import { foldText } from '../../text/fold-text';
import { isKnownBlend } from '../blend-matcher';
import { isDittoMark, WEIGHT_UNITS } from '../cells/vocabulary';
import { listFilledCells, type Table, type TableRow } from '../files/table';
import type { ImportContext } from '../import-context';
import { getCell, type Layout } from './detect-layout';
import { type Field, NAME_FIELDS } from './fields';
import { createSection, isHeaderRow, type Section, updateSection } from './sections';

export interface SkippedRow {
  rowNumber: number;
  reason: string;
}

/** A row with its ditto marks filled in, and what its reader must know of the other rows. */
export interface DataRow extends TableRow {
  section: Section;
  /** Whether another row has the same house and blend. */
  isNameRepeated: boolean;
  /** Whether the house and blend were blank, and have been copied from the row above. */
  isNameInherited: boolean;
}

export interface RowSelection {
  dataRows: DataRow[];
  totalsRow: DataRow | null;
  skippedRows: SkippedRow[];
}

const SUMMED_FIELDS: Field[] = ['count', 'totalWeight', 'cost', 'totalCost'];
const LOT_FIELDS: Field[] = ['weight', 'container', 'tinDate', 'purchasedAt', 'cellaredAt'];
const SHIFTED_REASON = 'More cells than headings; put quotation marks around any cell that has a comma';
const OTHER_TABLE_REASON = 'Under other headings; paste these rows with their headings as a second import';
export const TOTALS_REASON = 'Totals';
export const NO_BLEND_REASON = 'No blend named';
const MAX_LISTED_EMPTY_ROW_COUNT = 1000;
const TOTAL_WORDS = '(grand |sub ?)?totals?|sum|average|avg|(gesamt|zwischen)?summe|(ins)?gesamt';
/** What may follow one of TOTAL_WORDS, so that the blend Total Eclipse is not a totals row. */
const MEASURE_WORDS = `of|in|per|all|number|count|qty|quantity|tins?|jars|blends|pipes|sealed|open|cellar|collection|cost|price|paid|value|spent|rating|weight|${WEIGHT_UNITS}`;
const TOTALS_PATTERN = new RegExp(`^(${TOTAL_WORDS})( (${MEASURE_WORDS}))*( \\d.*)?$| (sub)?total$`);
const SUBTOTAL_PATTERN = /\b((sub)?totals?|(zwischen)?summe)\b/;
const CHARGE_PATTERN =
  /^(shipping( (and )?handling)?|postage|delivery|(sales )?tax|vat|duty|discount|coupon|versand(kosten)?|porto)$/;
const TEMPLATE_NAME_PATTERN = /^Example (Blend|Pipe)$/;

function findLabelReason(cell: string): string | null {
  const label = foldText(cell);
  if (TOTALS_PATTERN.test(label)) return TOTALS_REASON;
  return CHARGE_PATTERN.test(label) ? 'Shipping, tax or a discount' : null;
}

function findSkipReason(
  row: DataRow,
  layout: Layout,
  isLastRow: boolean,
  matchBlend: ImportContext['matchBlend'],
): string | null {
  if (row.rowNumber < layout.headerRowNumber) return 'Above the headings';
  if (getCell(layout, row, 'recordId') !== '') return null;
  if (row.section.hasOtherHeaders) return OTHER_TABLE_REASON;
  if (isHeaderRow(row, layout)) return 'Repeats the headings';
  const names = listFilledCells(NAME_FIELDS[layout.kind].map((field) => getCell(layout, row, field)));
  const labelReason = [listFilledCells(row.cells)[0] ?? '', ...names].map(findLabelReason).find(Boolean);
  // The first cell may also be a verdict of "Average" or a note of "3 tins total".
  if (
    labelReason &&
    !isKnownBlend(`${getCell(layout, row, 'house')} ${getCell(layout, row, 'blend')}`.trim(), matchBlend)
  )
    return labelReason;
  if (foldText(names.join('')) === '') {
    const isUnlabelledTotal =
      isLastRow &&
      SUMMED_FIELDS.some((field) => /[1-9]/.test(getCell(layout, row, field))) &&
      !/\p{L}{4}/u.test(row.cells.join());
    if (isUnlabelledTotal || SUBTOTAL_PATTERN.test(foldText(row.cells.join(' ')))) return TOTALS_REASON;
    return layout.kind === 'pipes' ? 'No pipe named' : NO_BLEND_REASON;
  }
  return names.some((name) => TEMPLATE_NAME_PATTERN.test(name)) ? 'An example from the template' : null;
}

function fillDittoMarks(row: TableRow, previousRow: TableRow | undefined): TableRow {
  const cells = row.cells.map((cell, index) =>
    isDittoMark(cell) ? (previousRow?.cells[index] ?? cell) : cell,
  );
  return { ...row, cells };
}

/** Some sheets name a blend once, and list its further sizes or years in the rows below. */
function inheritName(row: DataRow, previousRow: DataRow | undefined, layout: Layout): DataRow | null {
  const hasLotDetails = LOT_FIELDS.some((field) => getCell(layout, row, field) !== '');
  if (!hasLotDetails || previousRow?.rowNumber !== row.rowNumber - 1 || getCell(layout, row, 'house') !== '')
    return null;
  const cells = [...row.cells];
  for (const { field, index } of layout.columns) {
    if (field === 'house' || field === 'blend') cells[index] = previousRow.cells[index] ?? '';
  }
  return { ...row, cells, isNameInherited: true };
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
export function selectRows(table: Table, layout: Layout, { matchBlend }: ImportContext): RowSelection {
  const getName = (row: TableRow): string =>
    `${getCell(layout, row, 'house')}\n${getCell(layout, row, 'blend')}`;
  const rowsByName = groupBy(table.rows, getName);
  const headerWidth =
    table.rows.find(({ rowNumber }) => rowNumber === layout.headerRowNumber)?.cells.length ?? Infinity;
  const dataRows: DataRow[] = [];
  const totalsRows: DataRow[] = [];
  const skippedRows: SkippedRow[] = [];
  let section = createSection(table.name);
  table.rows.forEach((tableRow, index) => {
    skippedRows.push(...listEmptyRows(table.rows[index - 1]?.rowNumber ?? 0, tableRow.rowNumber));
    const filledRow = layout.format.id === 'sheet' ? fillDittoMarks(tableRow, dataRows.at(-1)) : tableRow;
    if (layout.format.id === 'sheet') section = updateSection(section, filledRow, layout, matchBlend);
    if (tableRow.rowNumber === layout.headerRowNumber) return;
    const isNameRepeated = rowsByName.get(getName(tableRow))?.length !== 1;
    const row = { ...filledRow, section, isNameRepeated, isNameInherited: false };
    const isShifted = table.isDelimited && listFilledCells(row.cells.slice(headerWidth)).length > 0;
    const reason =
      findSkipReason(row, layout, index === table.rows.length - 1, matchBlend) ??
      (isShifted ? SHIFTED_REASON : null);
    const inheritingRow =
      reason === NO_BLEND_REASON && !isShifted && inheritName(row, dataRows.at(-1), layout);
    if (reason === TOTALS_REASON) totalsRows.push(row);
    if (inheritingRow) dataRows.push(inheritingRow);
    else if (reason) skippedRows.push({ rowNumber: row.rowNumber, reason });
    else dataRows.push(row);
  });
  return { dataRows, totalsRow: chooseTotalsRow(totalsRows, dataRows), skippedRows };
}
