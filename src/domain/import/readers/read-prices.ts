import type { Money } from '../../records/schemas';
import { TOTAL_FIELDS } from '../cells/conventions';
import { askBasis, readMoney } from '../cells/read-amount';
import { quoteCell } from '../cells/read-cell';
import type { RowReader } from '../cells/row-reader';
import type { Lot } from './lots';

/** A heavier holding was probably bought in several packs. */
const MAX_PACK_GRAMS = 1000;

/** Shares that add up to the amount exactly: the first ones take the remainder. */
function divideMoney({ minorUnits, currency }: Money, count: number): Money[] {
  return Array.from({ length: count }, (_value, index) => ({
    minorUnits: Math.floor(minorUnits / count) + (index < minorUnits % count ? 1 : 0),
    currency,
  }));
}

/** A sheet with no counts may give a whole holding's weight beside the price of one pack. */
function isPackPrice(row: RowReader, [container, ...others]: Lot[]): boolean {
  const isLargeHolding = others.length === 0 && (container?.grams ?? 0) > MAX_PACK_GRAMS;
  if (!isLargeHolding || row.layout.format.id !== 'sheet' || row.getHeader('count') !== '') return false;
  const reply = row.askQuestion({
    id: 'packPrice',
    prompt: `Did all of ${quoteCell(row.getText('weight') || row.getText('totalWeight'))} cost ${quoteCell(row.getText('cost'))}?`,
    mode: 'required',
    choices: [
      { value: 'all', label: 'Yes, all of it' },
      { value: 'pack', label: 'No, one pack: keep it in the notes' },
    ],
    fallback: 'all',
  });
  return reply === 'pack';
}

/** The cost or value of each of the row's `containers`; empty when it is unknown. */
export function readPrices(row: RowReader, field: 'cost' | 'value', containers: Lot[]): Money[] {
  const amount = readMoney(row, field);
  if (amount && field === 'cost' && isPackPrice(row, containers)) {
    row.keepInNotes(field);
    return [];
  }
  if (amount && askBasis(row, field, containers.length) === 'each') return containers.map(() => amount);
  const total = amount ?? readMoney(row, TOTAL_FIELDS[field]);
  // A total that multiplies an empty price shows 0, which is not a price.
  const isEmptyProduct = !amount && row.getHeader(field) !== '' && total?.minorUnits === 0;
  return total && !isEmptyProduct ? divideMoney(total, containers.length) : [];
}
