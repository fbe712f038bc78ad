import { getBOMEncoding, TextDecoder } from '@exodus/bytes/encoding-lite.js';
import { acceptValue, type ParseResult, rejectInput } from '../../quantities/parse-result';
import { MAX_IMPORT_BYTES, TOO_LARGE_MESSAGE } from '../limits';
import { readDelimitedText } from './read-delimited-text';
import type { Table } from './table';

/** At least one table, each with at least one row. */
export type Tables = [Table, ...Table[]];

const ZIP_SIGNATURE = [0x50, 0x4b, 0x03, 0x04];
const UNREADABLE_MESSAGE =
  'This file could not be read letter for letter. In your spreadsheet, choose Save As, then “Excel Workbook (.xlsx)” or “CSV UTF-8”, and import that file.';

function omitEmptyTables(result: ParseResult<Table[]>): ParseResult<Tables> {
  if (!result.isValid) return result;
  const [first, ...others] = result.value.filter(({ rows }) => rows.length > 0);
  return first
    ? acceptValue([first, ...others])
    : rejectInput('There is nothing to import: every cell is empty.');
}

function decodeText(bytes: Uint8Array): ParseResult<string> {
  try {
    return acceptValue(new TextDecoder(getBOMEncoding(bytes) ?? 'utf-8', { fatal: true }).decode(bytes));
  } catch {
    return rejectInput(UNREADABLE_MESSAGE);
  }
}

export function readTextTables(text: string): ParseResult<Tables> {
  if (text.length > MAX_IMPORT_BYTES) return rejectInput(TOO_LARGE_MESSAGE);
  return omitEmptyTables(readDelimitedText(text));
}

/** Reads a CSV, TSV or .xlsx file by its content, whatever its name. */
export async function readFileTables(bytes: Uint8Array): Promise<ParseResult<Tables>> {
  if (bytes.length > MAX_IMPORT_BYTES) return rejectInput(TOO_LARGE_MESSAGE);
  if (ZIP_SIGNATURE.every((byte, index) => bytes[index] === byte)) {
    // SheetJS is large, so it is loaded only when a workbook is opened.
    const { readWorkbook } = await import('./read-workbook');
    return omitEmptyTables(readWorkbook(bytes));
  }
  const text = decodeText(bytes);
  return text.isValid ? readTextTables(text.value) : text;
}
