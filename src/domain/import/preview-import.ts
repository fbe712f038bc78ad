import { groupBy } from '../lists';
import { detectConventions } from './cells/conventions';
import { quoteCell } from './cells/read-cell';
import { createRowReader, type Sheet } from './cells/row-reader';
import { assignStamps } from './assign-stamps';
import { type Draft, listInputs } from './drafts';
import type { Table } from './files/table';
import type { ImportContext } from './import-context';
import { askAboutColumns } from './layout/column-questions';
import { detectLayout, findNameColumn, type Layout } from './layout/detect-layout';
import { type DataRow, selectRows, type SkippedRow } from './layout/select-rows';
import { MAX_IMPORT_RECORD_COUNT, TOO_MANY_RECORDS_MESSAGE } from './limits';
import { type AskedQuestion, type ImportAnswers, mergeQuestions } from './questions';
import { readRow, type ReadRow } from './read-row';
import { assignRowKeys, omitImportedDrafts } from './row-keys';
import { type ImportTotals, readSheetTotals, type SheetTotals, sumDrafts } from './totals';

export interface PreviewRow {
  rowNumber: number;
  title: string;
  drafts: Draft[];
}

export interface ImportPreview {
  layout: Layout;
  /** Why the table cannot be imported as it is mapped. */
  refusal: string | null;
  /** The rows that add records. */
  rows: PreviewRow[];
  /** The records of `rows`, and the custom blends and pipes that they name. */
  drafts: Draft[];
  totals: ImportTotals;
  /** Null when the sheet has no totals, or when they also cover rows that were imported before. */
  sheetTotals: SheetTotals | null;
  skippedRows: SkippedRow[];
  /** What the file cannot settle. */
  questions: AskedQuestion[];
  /** What the file settled, which the collector may correct. */
  settledQuestions: AskedQuestion[];
}

export const ALREADY_IMPORTED_REASON = 'Already in your journal';

function refuseImport(layout: Layout, refusal: string): ImportPreview {
  const emptyLists = { rows: [], drafts: [], skippedRows: [], questions: [], settledQuestions: [] };
  return { layout, refusal, totals: sumDrafts([]), sheetTotals: null, ...emptyLists };
}

function findLayoutError(layout: Layout): string | null {
  const { kind, columns } = layout;
  const nameColumn = findNameColumn(layout);
  if (!nameColumn) return `Choose the column that names the ${kind === 'pipes' ? 'pipe' : 'blend'}.`;
  const hasSecondTable = columns.some(
    ({ header, field }) => header === nameColumn.header && field === 'extra',
  );
  return hasSecondTable
    ? `Two columns are headed ${quoteCell(nameColumn.header)}. Paste tables that sit side by side one at a time, or leave one of the two columns out.`
    : null;
}

/** Returns null as soon as the rows exceed MAX_IMPORT_RECORD_COUNT records. */
function readRowsWithinLimit(sheet: Sheet, dataRows: DataRow[]): ReadRow[] | null {
  if (dataRows.length > MAX_IMPORT_RECORD_COUNT) return null;
  const rows: ReadRow[] = [];
  let recordCount = 0;
  for (const dataRow of dataRows) {
    const row = readRow(sheet, dataRow);
    recordCount += row.drafts.length;
    if (recordCount > MAX_IMPORT_RECORD_COUNT) return null;
    rows.push(row);
  }
  return rows;
}

function collectDrafts(rows: ReadRow[]): Draft[] {
  const relatedDrafts = groupBy(
    rows.flatMap(({ reader }) => reader.relatedDrafts),
    ({ rowKey }) => rowKey,
  );
  return [...relatedDrafts.values()].map(([first]) => first).concat(rows.flatMap(({ drafts }) => drafts));
}

function listSkippedRows(rows: ReadRow[]): SkippedRow[] {
  return rows
    .filter(({ drafts }) => drafts.length === 0)
    .map(({ reader, skipReason }) => ({
      rowNumber: reader.rowNumber,
      reason: skipReason ?? ALREADY_IMPORTED_REASON,
    }));
}

/** What importing `table` would write, given the collector's `answers` so far. Pure, so it is run again after each. */
export function previewImport(table: Table, context: ImportContext, answers: ImportAnswers): ImportPreview {
  const { layout, questions: layoutQuestions } = askAboutColumns(
    detectLayout(table, context, answers),
    answers,
  );
  const layoutError = findLayoutError(layout);
  if (layoutError) return refuseImport(layout, layoutError);
  const selection = selectRows(table, layout, context);
  const sheet = { layout, conventions: detectConventions(layout, selection), context, answers };
  const allRows = readRowsWithinLimit(sheet, selection.dataRows);
  if (!allRows) return refuseImport(layout, TOO_MANY_RECORDS_MESSAGE);

  const keyedRows = assignRowKeys(allRows, table.name, context);
  const rows = omitImportedDrafts(keyedRows, layout.kind, context);
  const newRows = rows.filter(({ drafts }) => drafts.length > 0);
  const drafts = collectDrafts(newRows);
  assignStamps(listInputs(drafts, 'pages'), context.journal.pages);

  // A row that is already in the journal asks nothing, but a skipped one may depend on a reply.
  const askingRows = keyedRows.filter(
    (row) => row.skipReason !== null || row.drafts.some(({ rowKey }) => !context.findRecord(rowKey)),
  );
  const questions = layoutQuestions.concat(
    mergeQuestions(
      askingRows.map(({ reader }) => reader),
      answers,
    ),
  );
  const isWholeSheet = rows.every((row, index) => row.drafts.length === allRows[index]?.drafts.length);
  return {
    layout,
    refusal: null,
    rows: newRows.map((row) => ({ rowNumber: row.reader.rowNumber, title: row.title, drafts: row.drafts })),
    drafts,
    totals: sumDrafts(drafts),
    sheetTotals:
      selection.totalsRow && isWholeSheet
        ? readSheetTotals(createRowReader(sheet, selection.totalsRow))
        : null,
    skippedRows: selection.skippedRows
      .concat(listSkippedRows(rows))
      .sort((left, right) => left.rowNumber - right.rowNumber),
    questions: questions.filter(({ mode }) => mode !== 'settled'),
    settledQuestions: questions.filter(({ mode }) => mode === 'settled'),
  };
}
