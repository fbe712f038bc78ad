import type { Style } from '../catalog/blend-facts';
import { listCatalogBlends, type CatalogBlend } from '../catalog/catalog';
import { isInCellar } from '../cellar/cellar-state';
import type { CellarItem } from '../records/schemas';

export type Scope = 'all' | 'inProduction' | 'inCellar';

export interface CandidateFilter {
  /** Null matches every style. */
  style: Style | null;
  scope: Scope;
}

/** The catalog blends that match `style` and `scope`. */
export function listCandidates(
  { style, scope }: CandidateFilter,
  cellarItems: readonly CellarItem[],
): CatalogBlend[] {
  const blends = listCatalogBlends().filter((blend) => style === null || blend.style === style);
  if (scope === 'all') return blends;
  if (scope === 'inProduction') return blends.filter((blend) => blend.isInProduction);
  const ownedBlendIds = new Set(cellarItems.filter(isInCellar).map((item) => item.blendId));
  return blends.filter((blend) => ownedBlendIds.has(blend.id));
}
