import { parseWeight } from '../../quantities/weight';
import { readCount, readWeight } from '../cells/read-amount';
import { readDate } from '../cells/read-date';
import type { RowReader } from '../cells/row-reader';
import { findContainer, findInWords } from '../cells/vocabulary';
import { cleanCell } from '../files/table';
import type { Field } from '../layout/fields';
import type { Column } from '../layout/map-columns';
import { findHeaderSize } from '../layout/match-header';
import { askMissingWeight, countSealed, type Lot } from './lots';

type LotFields = Record<'total' | 'open' | 'sealed' | 'weight' | 'cellaredAt', Field>;

const FIELDS_BY_CONTAINER: Record<'tin' | 'pouch', LotFields> = {
  tin: {
    total: 'count',
    open: 'openCount',
    sealed: 'sealedCount',
    weight: 'weight',
    cellaredAt: 'cellaredAt',
  },
  pouch: {
    total: 'pouchCount',
    open: 'openPouchCount',
    sealed: 'sealedPouchCount',
    weight: 'pouchWeight',
    cellaredAt: 'pouchCellaredAt',
  },
};

/** PipeKeeper exports a missing total as 0. */
export function readPipeKeeperLots(row: RowReader, container: 'tin' | 'pouch'): Lot[] {
  const fields = FIELDS_BY_CONTAINER[container];
  const open = readCount(row, fields.open) ?? 0;
  const sealed = countSealed(row, {
    total: readCount(row, fields.total) || null,
    open,
    sealed: readCount(row, fields.sealed) ?? 0,
  });
  if (open + sealed === 0) return [];
  const grams = readWeight(row, fields.weight) ?? askMissingWeight(row);
  return [
    { container, grams, count: sealed, isOpen: false, cellaredAt: readDate(row, fields.cellaredAt) },
    { container, grams, count: open, isOpen: true, cellaredAt: null },
  ];
}

/** Bulk is given by weight alone, so each state is one container of an unknown kind. */
function readBulkLots(row: RowReader): Lot[] {
  const open = readWeight(row, 'openBulkWeight') ?? 0;
  const sealed = countSealed(row, {
    total: readWeight(row, 'totalBulkWeight'),
    open,
    sealed: readWeight(row, 'sealedBulkWeight') ?? 0,
  });
  if (open + sealed === 0) return [];
  const cellaredAt = readDate(row, row.getHeader('bulkCellaredAt') ? 'bulkCellaredAt' : 'cellaredAt');
  return [
    { container: null, grams: sealed, count: 1, isBulk: true, isOpen: false, cellaredAt },
    { container: null, grams: open, count: 1, isBulk: true, isOpen: true, cellaredAt: null },
  ].filter(({ grams }) => grams > 0);
}

/** Reads a count under a heading such as "100g tins" or "Jars". */
function readHeadedLots(row: RowReader, { index, header }: Column): Lot[] {
  const count = readCount(row, 'headedCount', cleanCell(row.cells[index]));
  if (!count) return [];
  const size = parseWeight(findHeaderSize(header), { defaultUnit: null, decimalSeparator: '.' });
  const grams = size.isValid ? size.value : (readWeight(row, 'weight') ?? askMissingWeight(row));
  return [
    {
      count,
      grams,
      container: findInWords(header, findContainer),
      isOpen: false,
      cellaredAt: readDate(row, 'cellaredAt'),
    },
  ];
}

/** The stock that a row lists in columns of its own, beside its main count and weight. */
export function readColumnLots(row: RowReader): Lot[] {
  const headedColumns = row.layout.columns.filter(({ field }) => field === 'headedCount');
  return [...headedColumns.flatMap((column) => readHeadedLots(row, column)), ...readBulkLots(row)];
}
