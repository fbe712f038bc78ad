import type { Blend, BlendName, BlendReference } from '../catalog/blend-facts';
import { findCatalogBlend } from '../catalog/catalog';
import { isTombstone, type Stored } from '../records/record';
import type { CustomBlend } from '../records/schemas';

export interface BlendLookup {
  /** Finds a catalog or custom blend, deleted ones included. Undefined after Delete forever. */
  findBlend(this: void, blendId: string): Blend | undefined;
  /** The house and name to show for a page or cellar item. */
  getBlendName(this: void, reference: BlendReference): BlendName;
}

export function createBlendLookup(customBlendsById: ReadonlyMap<string, Stored<CustomBlend>>): BlendLookup {
  function findBlend(blendId: string): Blend | undefined {
    const customBlend = customBlendsById.get(blendId);
    if (!customBlend) return findCatalogBlend(blendId);
    return isTombstone(customBlend) ? undefined : customBlend;
  }

  function getBlendName({ blendId, formerName }: BlendReference): BlendName {
    const blendName = formerName ?? findBlend(blendId);
    if (blendName) return blendName;
    const customBlend = customBlendsById.get(blendId);
    return { house: '', name: customBlend && isTombstone(customBlend) ? customBlend.label : 'Unknown blend' };
  }

  return { findBlend, getBlendName };
}
