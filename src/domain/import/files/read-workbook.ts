import { type CellObject, type Range, read, type WorkBook } from '@e965/xlsx';
import { unzipSync, zipSync } from 'fflate';
import { acceptValue, type ParseResult, rejectInput } from '../../quantities/parse-result';
import {
  MAX_CELL_COUNT,
  MAX_FILLED_ROW_COUNT,
  MAX_IMPORT_BYTES,
  TOO_LARGE_MESSAGE,
  TOO_MANY_CELLS_MESSAGE,
  TOO_MANY_RECORDS_MESSAGE,
} from '../limits';
import { formatWorkbookCell, isDateCell } from './format-workbook-cell';
import { listFilledCells, type Table } from './table';

const UNREADABLE_MESSAGE =
  'This workbook could not be opened. Save it again as an Excel workbook (.xlsx) or as “CSV UTF-8”.';

/**
 * Returns the archive's XML parts uncompressed, or null when they exceed MAX_IMPORT_BYTES. fflate holds each
 * part to its declared size, whereas SheetJS would inflate it without a limit.
 */
function inflateWithinLimit(bytes: Uint8Array): Uint8Array | null {
  const isXmlPart = (name: string): boolean => /\.(xml|rels)$/.test(name);
  let byteCount = 0;
  unzipSync(bytes, {
    filter: ({ name, originalSize }) => {
      if (isXmlPart(name)) byteCount += originalSize;
      return false;
    },
  });
  if (byteCount > MAX_IMPORT_BYTES) return null;
  return zipSync(unzipSync(bytes, { filter: ({ name }) => isXmlPart(name) }), { level: 0 });
}

/** A house or date merged down several rows applies to each. A merged amount is counted once. */
function fillMergedCells(grid: CellObject[][], merges: Range[]): void {
  for (const { s: start, e: end } of merges) {
    const cell = grid[start.r]?.[start.c];
    if (!cell || (cell.t !== 's' && !isDateCell(cell))) continue;
    grid.slice(start.r + 1, end.r + 1).forEach((cells) => (cells[start.c] = cell));
  }
}

function getGrid(workbook: WorkBook, name: string): CellObject[][] {
  return workbook.Sheets[name]?.['!data'] ?? [];
}

function readSheet(workbook: WorkBook, name: string): Table {
  const grid = getGrid(workbook, name);
  const date1904 = workbook.Workbook?.WBProps?.date1904 ?? false;
  fillMergedCells(grid, workbook.Sheets[name]?.['!merges'] ?? []);
  const rows = grid.flatMap((gridRow, index) => {
    const cells = Array.from(gridRow, (cell) => formatWorkbookCell(cell, date1904));
    return listFilledCells(cells).length > 0 ? { rowNumber: index + 1, cells } : [];
  });
  return { name, rows, isDelimited: false };
}

function openWorkbook(bytes: Uint8Array): ParseResult<WorkBook> {
  try {
    const archive = inflateWithinLimit(bytes);
    if (!archive) return rejectInput(TOO_LARGE_MESSAGE);
    return acceptValue(read(archive, { dense: true, cellNF: true, cellHTML: false, cellFormula: false }));
  } catch {
    return rejectInput(UNREADABLE_MESSAGE);
  }
}

/** Reads the visible sheets of an .xlsx file. */
export function readWorkbook(bytes: Uint8Array): ParseResult<Table[]> {
  const result = openWorkbook(bytes);
  if (!result.isValid) return result;
  const workbook = result.value;
  const names = workbook.SheetNames.filter((_name, index) => !workbook.Workbook?.Sheets?.[index]?.Hidden);
  const cellCount = names
    .flatMap((name) => getGrid(workbook, name))
    .reduce((sum, cells) => sum + cells.length, 0);
  if (cellCount > MAX_CELL_COUNT) return rejectInput(TOO_MANY_CELLS_MESSAGE);
  const tables = names.map((name) => readSheet(workbook, name));
  const hasTooManyRows = tables.some(({ rows }) => rows.length > MAX_FILLED_ROW_COUNT);
  return hasTooManyRows ? rejectInput(TOO_MANY_RECORDS_MESSAGE) : acceptValue(tables);
}
