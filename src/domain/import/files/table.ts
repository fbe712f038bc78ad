export interface TableRow {
  /** As a spreadsheet numbers it, from 1. */
  rowNumber: number;
  cells: string[];
}

/** One sheet as text. Empty rows are left out. */
export interface Table {
  name: string;
  rows: TableRow[];
  /** True for CSV, where an unquoted delimiter in a cell shifts the cells after it. */
  isDelimited: boolean;
}

export function listFilledCells(cells: string[]): string[] {
  return cells.filter((cell) => cell.trim() !== '');
}

/** Removes what cannot be seen in a spreadsheet: outer spaces, control codes and the choice of accent encoding. */
export function cleanCell(cell = ''): string {
  return cell
    .normalize('NFC')
    .replace(/[^\P{Cc}\n\t]|[\u200b\ufeff]/gu, '')
    .replace(/\u00a0/g, ' ')
    .trim();
}
