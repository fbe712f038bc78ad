import { getReferenceKey } from '../blends/suggested-blends';
import type { BlendReference } from '../catalog/blend-facts';
import type { CellarItem } from '../records/schemas';
import { getCellarState } from './cellar-state';

/** The tin that a new page of this blend is linked to without being asked: one that is open. */
export function findDefaultTin(
  items: readonly CellarItem[],
  reference: BlendReference,
): CellarItem | undefined {
  return items.find(
    (item) => getReferenceKey(item) === getReferenceKey(reference) && getCellarState(item) === 'open',
  );
}
