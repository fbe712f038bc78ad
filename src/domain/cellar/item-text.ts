import { getYear } from '../dates/calendar-date';
import { formatDate } from '../dates/format-date';
import type { Preferences } from '../preferences';
import { formatCompactMoney } from '../quantities/money';
import { formatWeight } from '../quantities/weight';
import type { CellarItem, Money } from '../records/schemas';
import { CELLAR_STATE_LABELS, getCellarState, getRemovalDate } from './cellar-state';
import { getContainerName } from './container-name';
import { getVintageDate } from './item-age';
import type { ItemGroup } from './item-groups';

/** "4 × 50 g", or "4 × tin" when the weight is unknown. */
export function formatQuantity(group: ItemGroup, { weightSystem, locale }: Preferences): string {
  const { grams, container } = group[0];
  const size = grams === null ? (container ?? 'item') : formatWeight(grams, weightSystem, locale);
  return `${group.length} × ${size}`;
}

/** "$20 and €15", or "$20, €15 and £9". */
export function formatAmounts(amounts: Money[], locale: string): string {
  const texts = amounts.map((amount) => formatCompactMoney(amount, locale));
  return [texts.slice(0, -1).join(', '), ...texts.slice(-1)].filter(Boolean).join(' and ');
}

/** "Sealed", "Open", "Finished Nov 2019" or "Sold". */
export function describeState(item: CellarItem, locale: string): string {
  const label = CELLAR_STATE_LABELS[getCellarState(item)];
  const removalDate = getRemovalDate(item);
  return removalDate ? `${label} ${formatDate(removalDate, locale)}` : label;
}

/** "50 g tin from 2019", or "50 g tin" when it has no date. */
export function getDatedContainerName(item: CellarItem, preferences: Preferences): string {
  const date = getVintageDate(item);
  return getContainerName(item, preferences) + (date ? ` from ${getYear(date)}` : '');
}
