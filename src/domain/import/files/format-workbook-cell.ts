import { type CellObject, SSF } from '@e965/xlsx';
import { formatUnambiguousNumber } from '../../quantities/format-number';

/** SheetJS declares its number format library as `any`. */
const numberFormats = SSF as {
  is_date(format: string): boolean;
  format(format: string, value: number, options: { date1904: boolean }): string;
};

/** A displayed number with the currency sign or unit that its format adds. */
const DISPLAYED_NUMBER_PATTERN = /^([^\d.(-]*)[\d,.]+([^\d%]*)$/;
const SIGNIFICANT_DIGIT_COUNT = 15;

/** The ISO format with the precision that `format` displays. */
function getIsoFormat(format: string): string {
  const codes = format.replace(/\[[^\]]*\]|"[^"]*"|am\/pm/gi, '').toLowerCase();
  if (codes.includes('h')) return codes.includes('d') ? 'yyyy-mm-dd hh:mm' : 'hh:mm';
  if (codes.includes('d')) return 'yyyy-mm-dd';
  return codes.includes('m') ? 'yyyy-mm' : 'yyyy';
}

/** A year typed into a date column is stored as a day of 1905. */
function isYearCell({ v: value }: CellObject): boolean {
  return /^(19|20)\d\d$/.test(String(value));
}

export function isDateCell(cell: CellObject): boolean {
  return numberFormats.is_date(String(cell.z ?? '')) || (isYearCell(cell) && cell.w === String(cell.v));
}

/** The cell's exact value as text that reads the same in every locale. */
export function formatWorkbookCell(cell: CellObject | undefined, date1904: boolean): string {
  if (cell?.t !== 'n' || typeof cell.v !== 'number')
    return (cell?.w ?? String(cell?.v ?? '')).replace(/\r\n?/g, '\n');
  if (isDateCell(cell)) {
    return isYearCell(cell)
      ? String(cell.v)
      : numberFormats.format(getIsoFormat(String(cell.z)), cell.v, { date1904 });
  }
  const [, prefix = '', suffix = ''] = DISPLAYED_NUMBER_PATTERN.exec(cell.w ?? '') ?? [];
  const value = Number(cell.v.toPrecision(SIGNIFICANT_DIGIT_COUNT));
  return `${prefix}${formatUnambiguousNumber(value, '.')}${suffix}`;
}
