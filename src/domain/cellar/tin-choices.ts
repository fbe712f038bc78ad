import { getReferenceKey } from '../blends/suggested-blends';
import type { BlendReference } from '../catalog/blend-facts';
import type { CalendarDate } from '../dates/calendar-date';
import type { CellarItem } from '../records/schemas';
import { getCellarState, isInCellar } from './cellar-state';
import { sortGroupsByDate } from './group-order';
import { groupIdenticalItems, type ItemGroup } from './item-groups';

/** The tin that a new page of this blend is linked to without being asked: one that is open. */
export function findDefaultTin(
  items: readonly CellarItem[],
  reference: BlendReference,
): CellarItem | undefined {
  return items.find(
    (item) => getReferenceKey(item) === getReferenceKey(reference) && getCellarState(item) === 'open',
  );
}

/** The groups of `blendId` that are in the cellar: open ones first, then by longest aged. */
export function listBlendGroups(
  items: readonly CellarItem[],
  blendId: string,
  today: CalendarDate,
): ItemGroup[] {
  const blendItems = items.filter((item) => item.blendId === blendId && isInCellar(item));
  const groups = sortGroupsByDate(groupIdenticalItems(blendItems), 'agedLongest', today);
  return [...groups.filter(([item]) => item.openedAt), ...groups.filter(([item]) => !item.openedAt)];
}

/** The finished groups of `blendId`, the most recently finished first. */
export function listFinishedGroups(
  items: readonly CellarItem[],
  blendId: string,
  today: CalendarDate,
): ItemGroup[] {
  const blendItems = items.filter((item) => item.blendId === blendId && getCellarState(item) === 'finished');
  return sortGroupsByDate(groupIdenticalItems(blendItems), 'newest', today);
}
