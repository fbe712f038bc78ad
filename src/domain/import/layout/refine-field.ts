import { findContainer } from '../cells/vocabulary';
import type { Field } from './fields';
import { hasOnlyCounts, isMostly, MONEY_PATTERN, WEIGHT_PATTERN } from './guess-from-cells';
import { findHeaderSize, findHeaderUnit } from './match-header';

type FieldMap = Partial<Record<Field, Field>>;

/** What the header of a date means above whole numbers. */
const FIELDS_OF_COUNTS: FieldMap = {
  openedAt: 'openCount',
  cellaredAt: 'sealedCount',
  // A 1 may be a yes or a count, so it is asked about like a status word.
  finishedAt: 'status',
  disposedAt: 'extra',
};

/** What a header means when it also names a weight unit: "Open (oz)", "Jars (g)", "Price ($/oz)". */
const FIELDS_OF_UNIT_HEADERS: FieldMap = {
  openedAt: 'openBulkWeight',
  openCount: 'openBulkWeight',
  cellaredAt: 'sealedBulkWeight',
  sealedCount: 'sealedBulkWeight',
  headedCount: 'totalBulkWeight',
  purchasedAt: 'weight',
  cost: 'extra',
  value: 'extra',
};

const COUNT_FIELDS: Field[] = ['count', 'sealedCount', 'headedCount'];
const STOCK_FIELDS: Field[] = [...COUNT_FIELDS, 'weight', 'totalWeight'];

function refineByHeader(field: Field, header: string): Field | undefined {
  if (findHeaderSize(header)) return field === 'count' ? 'headedCount' : undefined;
  // Pounds may be the currency.
  return findHeaderUnit(header.replace(/pounds/i, '')) ? FIELDS_OF_UNIT_HEADERS[field] : undefined;
}

function refineCountField(cells: string[]): Field {
  if (cells.length > 0 && cells.every((cell) => WEIGHT_PATTERN.test(cell))) return 'weight';
  if (isMostly(cells, MONEY_PATTERN)) return 'cost';
  return isMostly(cells, /^(g|oz|lbs?)$/i) ? 'weightUnit' : 'count';
}

function refineByCells(field: Field, cells: string[]): Field | null {
  if (hasOnlyCounts(cells)) return field === 'purchasedAt' ? null : (FIELDS_OF_COUNTS[field] ?? field);
  if (field === 'count') return refineCountField(cells);
  if (field === 'totalBulkWeight' && !isMostly(cells, /\d/)) return 'extra';
  if (field === 'cellaredAt' && isMostly(cells, /^\D+$/)) return 'status';
  const mayHoldContainers = field === 'style' || field === 'location' || field === 'weightUnit';
  const isContainer = (cell: string): unknown =>
    findContainer(cell.replace(WEIGHT_PATTERN, '')) ?? /^bulk$/i.test(cell);
  return mayHoldContainers && isMostly(cells, isContainer) ? 'container' : field;
}

/**
 * Corrects a cellar header that has several meanings: a Quantity of "50 g", a Type of "tin", an Open of "2".
 * Returns null when `cells` rule out `field` and point to no other.
 */
export function refineCellarField(field: Field, header: string, cells: string[]): Field | null {
  return refineByHeader(field, header) ?? refineByCells(field, cells);
}

/** Corrects a `field` whose meaning depends on `sheetFields`, the fields of all columns. */
export function refineByOtherFields(field: Field, header: string, sheetFields: Field[]): Field {
  // "Jars" or "50g tins" is the row's count where there is no other.
  if (field === 'headedCount')
    return sheetFields.filter((other) => COUNT_FIELDS.includes(other)).length === 1 ? 'count' : field;
  // Beside a count or a weight, "Open (oz)" restates part of that stock, whereas "Bulk open" adds to it.
  const isStateWeight =
    (field === 'openBulkWeight' || field === 'sealedBulkWeight') && !/bulk|jar/i.test(header);
  return isStateWeight && sheetFields.some((other) => STOCK_FIELDS.includes(other)) ? 'extra' : field;
}
