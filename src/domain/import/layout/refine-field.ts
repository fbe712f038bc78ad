import { findContainer } from '../cells/vocabulary';
import type { Field } from './fields';
import { hasOnlyCounts, isMostly, MONEY_PATTERN, WEIGHT_PATTERN } from './guess-from-cells';
import { findHeaderSize, findHeaderUnit, foldHeader } from './match-header';

/** A header with one of these words holds the stock in that state, if its cells are counts or weights. */
const STOCK_STATES = [
  { pattern: /\b(open|opened|rotation|geoffnet)\b/, countField: 'openCount', weightField: 'openBulkWeight' },
  {
    pattern: /\b(sealed|unopened|cellar|cellared|jarred|eingelagert)\b/,
    countField: 'sealedCount',
    weightField: 'sealedBulkWeight',
  },
] as const;
const STATEFUL_FIELDS: Field[] = ['count', 'openCount', 'sealedCount', 'weight', 'openedAt', 'cellaredAt'];
const COUNT_FIELDS: Field[] = ['count', 'sealedCount', 'headedCount'];
/** "Stock #" may hold a count or an identifier. */
const AMBIGUOUS_NUMBER_PATTERN = /^(stock|cellar) ?(#|no\.?|number)$/i;
const PRESENT_PRICE_PATTERN = /\b(current|market|replacement|asking|today|now)\b/i;

function findStateField(field: Field, header: string, cells: string[]): Field | null {
  const [state, otherState] = STOCK_STATES.filter(({ pattern }) => pattern.test(foldHeader(header)));
  if (!state || otherState || !STATEFUL_FIELDS.includes(field)) return null;
  if (field === 'weight' || findHeaderUnit(header) || isMostly(cells, WEIGHT_PATTERN))
    return state.weightField;
  const hasCounts = hasOnlyCounts(cells) && !/\b(date|year|time)\b/i.test(header);
  return field === 'count' || hasCounts ? state.countField : null;
}

function refinePriceField(field: 'cost' | 'value', header: string): Field {
  // "Price ($/oz)" is a rate, whereas pounds may be the currency.
  if (findHeaderUnit(header.replace(/pounds/i, ''))) return 'extra';
  return PRESENT_PRICE_PATTERN.test(header) ? 'value' : field;
}

function refineCountField(header: string, cells: string[]): Field {
  if (findHeaderSize(header)) return 'headedCount';
  if (cells.length > 0 && cells.every((cell) => WEIGHT_PATTERN.test(cell))) return 'weight';
  if (isMostly(cells, MONEY_PATTERN)) return 'cost';
  return isMostly(cells, /^(g|oz|lbs?)$/i) ? 'weightUnit' : 'count';
}

/**
 * Corrects a cellar header that has several meanings: a Quantity of "50 g", a Type of "tin", an Open of "2".
 * Returns null when `header` and `cells` leave the field undecided.
 */
export function refineCellarField(field: Field, header: string, cells: string[]): Field | null {
  if (AMBIGUOUS_NUMBER_PATTERN.test(header)) return null;
  const stateField = findStateField(field, header, cells);
  if (stateField) return stateField;
  if (field === 'count') return refineCountField(header, cells);
  if (field === 'cost' || field === 'value') return refinePriceField(field, header);
  if (field === 'headedCount' && findHeaderUnit(header)) return 'totalBulkWeight';
  if (field === 'purchasedAt' && findHeaderUnit(header)) return 'weight';
  const hasCounts = hasOnlyCounts(cells);
  if (field === 'purchasedAt' && hasCounts) return null;
  if (field === 'disposedAt' && hasCounts) return 'extra';
  // A 1 may be a yes or a count, so it is asked about like a status word.
  if (field === 'finishedAt' && hasCounts) return 'status';
  if (field === 'totalBulkWeight' && !isMostly(cells, /\d/)) return 'extra';
  // A tin that is not jarred may well be sealed.
  if (field === 'cellaredAt' && isMostly(cells, /^\D+$/)) return /jarred/i.test(header) ? 'extra' : 'status';
  const mayHoldContainers = field === 'style' || field === 'location' || field === 'weightUnit';
  const isContainer = (cell: string): unknown =>
    findContainer(cell.replace(WEIGHT_PATTERN, '')) ?? /^bulk$/i.test(cell);
  return mayHoldContainers && isMostly(cells, isContainer) ? 'container' : field;
}

/** Corrects a `field` whose meaning depends on `sheetFields`, the fields of all columns. */
export function refineByOtherFields(field: Field, header: string, sheetFields: Field[]): Field {
  const countColumns = (...fields: Field[]): number =>
    sheetFields.filter((other) => fields.includes(other)).length;
  if (field === 'headedCount' && countColumns(...COUNT_FIELDS) === 1) return 'count';
  if (field === 'sealedCount' && countColumns(...COUNT_FIELDS, 'openCount') === 1) return 'count';
  if ((field !== 'openBulkWeight' && field !== 'sealedBulkWeight') || /bulk/i.test(header)) return field;
  if (field === 'sealedBulkWeight' && countColumns('weight', 'totalWeight', 'openBulkWeight') === 0)
    return 'weight';
  // Beside other stock, "Open (oz)" restates a part of it, whereas "Jarred (oz)" adds to it.
  return countColumns(...COUNT_FIELDS, 'weight', 'totalWeight') > 0 && !/jarred/i.test(header)
    ? 'extra'
    : field;
}
