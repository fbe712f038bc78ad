import { sumByCurrency } from '../../quantities/money';
import type { Money } from '../../records/schemas';
import { TOTAL_FIELDS } from '../cells/detect-basis';
import { askBasis, isTotalPreferred, readMoney } from '../cells/read-amount';
import { quoteCell } from '../cells/read-cell';
import type { RowReader } from '../cells/row-reader';
import type { Lot } from './lots';

type PriceField = 'cost' | 'value';
/** One for each container of a row. */
type Prices = (Money | null)[];

/** A heavier holding was probably bought in several packs. */
const MAX_PACK_GRAMS = 1000;

/** Shares that add up to the amount exactly: the first ones take the remainder. */
function divideMoney({ minorUnits, currency }: Money, count: number): Money[] {
  return Array.from({ length: count }, (_value, index) => ({
    minorUnits: Math.floor(minorUnits / count) + (index < minorUnits % count ? 1 : 0),
    currency,
  }));
}

/** A sheet with no counts may give a whole holding's weight beside the price of one pack or one ounce. */
function isPackPrice(row: RowReader, [container, ...others]: Lot[]): boolean {
  const isUncounted =
    others.length === 0 && row.layout.format.id === 'sheet' && row.getHeader('count') === '';
  if (!isUncounted || !container?.grams) return false;
  const mayBeRate = /^unit\b/i.test(row.getHeader('cost')) && !/size/i.test(row.getHeader('weight'));
  if (container.grams <= MAX_PACK_GRAMS && !mayBeRate) return false;
  const reply = row.askQuestion({
    id: 'packPrice',
    prompt: `Did all of ${quoteCell(row.getText('weight') || row.getText('totalWeight'))} cost ${quoteCell(row.getText('cost'))}?`,
    mode: 'required',
    choices: [
      { value: 'all', label: 'Yes, all of it' },
      { value: 'pack', label: 'No, a part of it: keep the price in the notes' },
    ],
    fallback: 'all',
  });
  return reply === 'pack';
}

/** The price of one tin says nothing of the bulk in the same row. */
function repeatPrice(price: Money, containers: Lot[]): Prices {
  const hasTins = containers.some(({ isBulk }) => !isBulk);
  return containers.map(({ isBulk }) => (isBulk && hasTins ? null : price));
}

/** Allows for each price having been rounded by one minor unit. */
function isSumOf(total: Money, prices: Prices): boolean {
  const [sum] = sumByCurrency(prices);
  return sum?.currency === total.currency && Math.abs(sum.minorUnits - total.minorUnits) <= prices.length;
}

/** The cost or value of each of the row's `containers`; empty when it is unknown. */
export function readPrices(row: RowReader, field: PriceField, containers: Lot[]): Prices {
  const amount = readMoney(row, field);
  const total = readMoney(row, TOTAL_FIELDS[field]);
  if (!amount) {
    // A total that multiplies an empty price shows 0, which is not a price.
    const isEmptyProduct = row.getHeader(field) !== '' && total?.minorUnits === 0;
    return total && !isEmptyProduct ? divideMoney(total, containers.length) : [];
  }
  if (field === 'cost' && isPackPrice(row, containers)) {
    row.keepInNotes(field);
    return [];
  }
  if (askBasis(row, field, containers.length) === 'row') return divideMoney(amount, containers.length);
  const prices = repeatPrice(amount, containers);
  const hasConflict = total && total.minorUnits > 0 && !isSumOf(total, prices);
  return hasConflict && isTotalPreferred(row, field) ? divideMoney(total, containers.length) : prices;
}
