import { estimateAromaProfile } from '../catalog/aroma-profile';
import type { Blend } from '../catalog/blend-facts';
import { FAMILIES, getFamilyIntensity } from '../flavors/flavor-wheels';
import type { Page } from '../records/schemas';

export interface BlendProfile {
  /** From 0 to 1, one per aroma family. */
  weights: number[];
  source: 'estimate' | 'pages';
}

/** The estimated profile; for a blend with no leaves, that of the owner's wheels on `blendPages`, if any. */
export function getBlendProfile(blend: Blend | undefined, blendPages: readonly Page[]): BlendProfile | null {
  const estimate = blend && estimateAromaProfile(blend);
  if (estimate) return { weights: estimate, source: 'estimate' };
  const totals = FAMILIES.aroma.map((family) =>
    blendPages.reduce((total, page) => total + getFamilyIntensity(family, page.flavors), 0),
  );
  const largestTotal = Math.max(...totals);
  return largestTotal === 0
    ? null
    : { weights: totals.map((total) => total / largestTotal), source: 'pages' };
}
