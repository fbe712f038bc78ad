import { cleanCell, type Table, type TableRow } from '../files/table';
import type { ImportContext } from '../import-context';
import type { ImportAnswers } from '../questions';
import { type Field, type ImportKind, NAME_FIELDS } from './fields';
import { findHeader } from './find-header';
import { type Format, recognizeFormat } from './known-formats';
import { type Column, mapColumns } from './map-columns';

export interface Layout {
  kind: ImportKind;
  format: Format;
  /** 0 when the table has no headings. */
  headerRowNumber: number;
  columns: Column[];
}

export function detectLayout({ rows }: Table, context: ImportContext, answers: ImportAnswers): Layout {
  const header = findHeader(rows, context);
  const { headers = [], rowNumber: headerRowNumber = 0 } = header ?? {};

  const format = recognizeFormat(headers);
  const kind = answers.kind ?? format.kind ?? header?.kind ?? context.preferredKind;
  const bodyRows = rows.filter(({ rowNumber }) => rowNumber > headerRowNumber);
  const columns = mapColumns(headers, bodyRows, {
    kind,
    format,
    chosenFields: answers.fields,
    matchBlend: context.matchBlend,
  });
  return { kind, format, headerRowNumber, columns };
}

export function findColumn({ columns }: Layout, field: Field): Column | undefined {
  return columns.find((column) => column.field === field);
}

export function findNameColumn({ kind, columns }: Layout): Column | undefined {
  return columns.find(({ field }) => NAME_FIELDS[kind].includes(field));
}

/** The cleaned cell of `field`, or '' when no column holds it. */
export function getCell(layout: Layout, { cells }: TableRow, field: Field): string {
  const column = findColumn(layout, field);
  return column ? cleanCell(cells[column.index]) : '';
}
