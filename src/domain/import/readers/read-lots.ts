import { parseWeight } from '../../quantities/weight';
import { askBasis, isTotalPreferred, readCount, readWeight, ZERO_WEIGHT_PATTERN } from '../cells/read-amount';
import { quoteCell, readPhrase } from '../cells/read-cell';
import { readDate } from '../cells/read-date';
import type { RowReader } from '../cells/row-reader';
import { findBoolean, findContainer, isUnknown } from '../cells/vocabulary';
import type { Field } from '../layout/fields';
import { findHeaderUnit } from '../layout/match-header';
import { askMissingWeight, countSealed, type Lot } from './lots';
import { readColumnLots, readPipeKeeperLots } from './read-column-lots';
import { findStatusCounts } from './read-status';
import { type Quantity, splitQuantity } from './split-quantity';

const MAIN_COUNT_FIELDS: Field[] = ['count', 'openCount', 'sealedCount'];
const COLUMN_LOT_FIELDS: Field[] = ['headedCount', 'openBulkWeight', 'sealedBulkWeight'];
const TIN_DETAIL_FIELDS: Field[] = ['container', 'weight', 'tinDate', 'cellaredAt', 'openedAt'];
/** Allows for a total that shows 50 g as 0.1 lb or as 2 oz. */
const WEIGHT_TOLERANCE = 0.15;

/** Tobacco Cellar repeats a blend's number of tins on the row of each tin. */
function isSingleTinRow(row: RowReader): boolean {
  if (row.layout.format.id !== 'tobaccoCellarTins') return false;
  const hasDetails = TIN_DETAIL_FIELDS.some((field) => row.getText(field) !== '');
  return hasDetails || findBoolean(row.getText('finishedAt')) === true || row.isNameRepeated;
}

/** Whether a row without a count is a blend that Tobacco Cellar lists with no tin, or one that weighs 0. */
function isOutOfStock(row: RowReader, weightText: string): boolean {
  return (
    row.layout.format.id === 'tobaccoCellarTins' ||
    ZERO_WEIGHT_PATTERN.test(weightText || row.getText('totalWeight'))
  );
}

function readTotalCount(row: RowReader, { countText: text, weightText }: Quantity): number | null {
  if (isSingleTinRow(row)) return 1;
  if (text === '') return isOutOfStock(row, weightText) ? 0 : null;
  if (!isUnknown(text)) return readCount(row, 'count', text);
  row.keepInNotes('count');
  const reply = row.askQuestion({
    id: `unknownCount:${text}`,
    prompt: `How many containers is ${quoteCell(text)} under ${row.getHeader('count')}?`,
    mode: 'required',
    choices: [
      { value: '1', label: 'Count it as one' },
      { value: '0', label: 'None' },
    ],
    fallback: '1',
  });
  return Number(reply);
}

/** False where the total also covers stock in other columns, or has no unit to compare it by. */
function contradictsTotalWeight(row: RowReader, grams: number): boolean {
  if (row.getText('weight') === '' || row.getHeader('totalBulkWeight') || row.getHeader('headedCount'))
    return false;
  const defaultUnit = findHeaderUnit(row.getHeader('totalWeight'));
  return (['.', ','] as const).every((decimalSeparator) => {
    const total = parseWeight(row.getText('totalWeight'), { defaultUnit, decimalSeparator });
    return total.isValid && Math.abs(total.value - grams) > grams * WEIGHT_TOLERANCE;
  });
}

function readGramsEach(
  row: RowReader,
  count: number,
  { weightText, weightField, isEach }: Quantity,
): number | null {
  const grams = readWeight(row, weightField, weightText);
  if (grams !== null && !(contradictsTotalWeight(row, grams * count) && isTotalPreferred(row, 'weight')))
    return isEach || askBasis(row, 'weight', count, weightText) === 'each' ? grams : grams / count;
  const totalGrams = readWeight(row, 'totalWeight');
  if (totalGrams !== null) return totalGrams / count;
  const hasUnreadWeight = /[1-9]/.test(weightText + row.getText('totalWeight'));
  return hasUnreadWeight ? null : askMissingWeight(row);
}

function readMainLots(row: RowReader, isGone: boolean): Lot[] {
  const quantity = splitQuantity(row);
  const total = readTotalCount(row, quantity);
  const statusCounts = findStatusCounts(row);
  const open = readCount(row, 'openCount') ?? statusCounts?.open ?? 0;
  const sealed = countSealed(row, {
    total: isGone && total === 0 ? 1 : total,
    open,
    sealed: readCount(row, 'sealedCount') ?? statusCounts?.sealed ?? null,
  });
  if (open + sealed === 0) return [];

  const container = readPhrase(row, 'container', findContainer) ?? quantity.container;
  const details = {
    grams: readGramsEach(row, open + sealed, quantity),
    container,
    cellaredAt: readDate(row, 'cellaredAt'),
  };
  return [
    { count: sealed, isOpen: false, ...details },
    { count: open, isOpen: true, ...details },
  ];
}

/** `isGone` says that the row is history, where a count of 0 still stands for one container. */
export function readLots(row: RowReader, isGone: boolean): Lot[] {
  const columnLots = readColumnLots(row);
  if (row.layout.format.id === 'pipeKeeperTobacco') {
    return [...readPipeKeeperLots(row, 'tin'), ...columnLots, ...readPipeKeeperLots(row, 'pouch')];
  }
  const hasMainCount = MAIN_COUNT_FIELDS.some((field) => row.getText(field) !== '');
  const hasOtherCount = columnLots.length > 0 || COLUMN_LOT_FIELDS.some((field) => row.getText(field) !== '');
  return hasMainCount || !hasOtherCount ? [...readMainLots(row, isGone), ...columnLots] : columnLots;
}
