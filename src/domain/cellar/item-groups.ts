import { getReferenceKey } from '../blends/suggested-blends';
import { groupBy } from '../lists';
import { memoizeByIdentity } from '../memoize';
import type { CellarItem } from '../records/schemas';

/** Containers that are identical in every recorded field. They are listed as one row. */
export type ItemGroup = [CellarItem, ...CellarItem[]];

const MILLIGRAMS_PER_GRAM = 1000;

function buildGroupKey(item: CellarItem): string {
  return JSON.stringify([
    getReferenceKey(item),
    // Equal weights that were entered in different units can differ by a rounding error.
    item.grams && Math.round(item.grams * MILLIGRAMS_PER_GRAM),
    item.cost?.minorUnits,
    item.cost?.currency,
    item.value?.minorUnits,
    item.value?.currency,
    item.container,
    item.location,
    item.tinDate,
    item.purchasedAt,
    item.cellaredAt,
    item.openedAt,
    item.finishedAt,
    item.buyAgain,
    item.disposal?.kind,
    item.disposal?.date,
    // Every version counts, so that a conflicting text is never hidden inside a group.
    Object.values(item.notes).filter(Boolean).sort(),
  ]);
}

const getGroupKey = memoizeByIdentity(buildGroupKey);

export function groupIdenticalItems(items: readonly CellarItem[]): ItemGroup[] {
  return [...groupBy(items, getGroupKey).values()];
}

/** `item`, followed by the other members of `items` that are identical to it. */
export function findItemGroup(items: readonly CellarItem[], item: CellarItem): ItemGroup {
  const identicalItems = items.filter(
    (other) =>
      other.blendId === item.blendId && other.id !== item.id && getGroupKey(other) === getGroupKey(item),
  );
  return [item, ...identicalItems];
}
