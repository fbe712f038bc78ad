import Papa from 'papaparse';
import type { JournalRecords } from '../import/import-context';
import { type Field, FIELD_LABELS, type ImportKind } from '../import/layout/fields';
import { MAX_IMPORT_BYTES, MAX_IMPORT_RECORD_COUNT } from '../import/limits';
import { splitIntoChunks } from '../lists';
import { formatUnambiguousNumber, getDecimalSeparator } from '../quantities/format-number';
import type { DecimalSeparator } from '../quantities/parse-number';
import { type ExportRow, listExportRows } from './export-rows';
import { FORMULA_PATTERN } from './formula-escape';

/** Without it Excel reads UTF-8 as a legacy code page. */
const BYTE_ORDER_MARK = '\ufeff';
const HEADERS: Record<Field, string> = { ...FIELD_LABELS, weight: `${FIELD_LABELS.weight} (g)` };

function encodeCsv(rows: ExportRow[], decimalSeparator: DecimalSeparator): Uint8Array {
  const fields = Object.keys(rows[0] ?? {}).map((field) => HEADERS[field as Field]);
  const data = rows.map((row) =>
    Object.values(row).map((cell) =>
      typeof cell === 'number' ? formatUnambiguousNumber(cell, decimalSeparator) : cell,
    ),
  );
  // Where the comma is the decimal separator, spreadsheets expect semicolons between cells.
  const delimiter = decimalSeparator === ',' ? ';' : ',';
  return new TextEncoder().encode(
    BYTE_ORDER_MARK + Papa.unparse({ fields, data }, { delimiter, escapeFormulae: FORMULA_PATTERN }),
  );
}

function encodeWithinLimits(rows: ExportRow[], decimalSeparator: DecimalSeparator): Uint8Array[] {
  const bytes = rows.length <= MAX_IMPORT_RECORD_COUNT ? encodeCsv(rows, decimalSeparator) : null;
  if (bytes && bytes.length <= MAX_IMPORT_BYTES) return [bytes];
  return splitIntoChunks(rows, Math.ceil(rows.length / 2)).flatMap((half) =>
    encodeWithinLimits(half, decimalSeparator),
  );
}

/** The records of `kind` as one CSV file, or as several when one would be too large to import again. */
export function exportCsv(kind: ImportKind, journal: JournalRecords, locale: string): Uint8Array[] {
  return encodeWithinLimits(listExportRows(kind, journal), getDecimalSeparator(locale));
}
