import { getCellarState } from '../cellar/cellar-state';
import { sumByCurrency } from '../quantities/money';
import type { Money } from '../records/schemas';
import { readCount, readMoney, readWeight } from './cells/read-amount';
import type { RowReader } from './cells/row-reader';
import { type Draft, listInputs } from './drafts';
import { splitQuantity } from './readers/split-quantity';

export interface ImportTotals {
  containerCount: number;
  sealedCount: number;
  openCount: number;
  /** Finished, sold, traded or given away. */
  goneCount: number;
  /** The known weight of the sealed and open containers. */
  grams: number;
  unweighedCount: number;
  /** Of every container and pipe. */
  cost: Money[];
  /** Of the sealed and open containers that state one. */
  value: Money[];
  pipeCount: number;
  pageCount: number;
  customBlendCount: number;
}

/** What the sheet's own totals row says. */
export interface SheetTotals {
  containerCount: number | null;
  grams: number | null;
  cost: Money | null;
  value: Money | null;
}

export function sumDrafts(drafts: Draft[]): ImportTotals {
  const items = listInputs(drafts, 'cellarItems');
  const pipes = listInputs(drafts, 'pipes');
  const sealedItems = items.filter((item) => getCellarState(item) === 'sealed');
  const openItems = items.filter((item) => getCellarState(item) === 'open');
  const ownedItems = sealedItems.concat(openItems);
  return {
    containerCount: items.length,
    sealedCount: sealedItems.length,
    openCount: openItems.length,
    goneCount: items.length - ownedItems.length,
    grams: ownedItems.reduce((sum, { grams }) => sum + (grams ?? 0), 0),
    unweighedCount: ownedItems.filter(({ grams }) => grams === null).length,
    cost: sumByCurrency(items.map(({ cost }) => cost).concat(pipes.map(({ price }) => price))),
    value: sumByCurrency(ownedItems.map(({ value }) => value)),
    pipeCount: pipes.length,
    pageCount: listInputs(drafts, 'pages').length,
    customBlendCount: listInputs(drafts, 'customBlends').length,
  };
}

export function readSheetTotals(row: RowReader): SheetTotals {
  const { countText, weightField, weightText, isEach } = splitQuantity(row);
  return {
    containerCount: readCount(row, 'count', countText),
    grams: readWeight(row, 'totalWeight') ?? (isEach ? null : readWeight(row, weightField, weightText)),
    cost: readMoney(row, 'totalCost') ?? readMoney(row, 'cost'),
    value: readMoney(row, 'totalValue') ?? readMoney(row, 'value'),
  };
}
