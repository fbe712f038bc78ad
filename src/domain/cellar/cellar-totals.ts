import { sumByCurrency } from '../quantities/money';
import type { CellarItem, Money } from '../records/schemas';
import { getCellarState, type CellarState } from './cellar-state';
import type { ItemGroup } from './item-groups';

export interface CellarTotals {
  /** One amount per currency, as for `costs`. */
  values: Money[];
  costs: Money[];
  grams: number;
  countByState: Record<CellarState, number>;
  /** Items with neither a value nor a cost. */
  unvaluedCount: number;
  unweighedCount: number;
}

function getItemValue(item: CellarItem): Money | null {
  return item.value ?? item.cost;
}

function multiplyMoney(amount: Money | null, factor: number): Money | null {
  return amount && { minorUnits: amount.minorUnits * factor, currency: amount.currency };
}

export function getGroupValue(group: ItemGroup): Money | null {
  return multiplyMoney(getItemValue(group[0]), group.length);
}

export function getGroupCost(group: ItemGroup): Money | null {
  return multiplyMoney(group[0].cost, group.length);
}

/** Sums all of `items`, whatever their state. An item's value falls back to its cost. */
export function computeTotals(items: readonly CellarItem[]): CellarTotals {
  const values = items.map(getItemValue);
  const countByState = { sealed: 0, open: 0, finished: 0, sold: 0, traded: 0, given: 0 };
  for (const item of items) countByState[getCellarState(item)] += 1;
  return {
    values: sumByCurrency(values),
    costs: sumByCurrency(items.map((item) => item.cost)),
    grams: items.reduce((sum, item) => sum + (item.grams ?? 0), 0),
    countByState,
    unvaluedCount: values.filter((value) => value === null).length,
    unweighedCount: items.filter((item) => item.grams === null).length,
  };
}
