import {
  FAMILIES,
  getFamilyIntensity,
  listScoredNotes,
  type FlavorFamily,
  type FlavorNote,
  type Flavors,
} from '../flavors/flavor-wheels';
import type { CommunityChart } from './protocol';

export type CommunityMeans = NonNullable<CommunityChart['means']>;

/** Means run from 0 to 3. */
export interface FamilyComparison {
  family: FlavorFamily;
  communityMean: number;
  /** Null when the collector has scored no aroma of the blend. */
  ownMean: number | null;
  /** The notes that the community scored, strongest first. */
  communityNotes: FlavorNote[];
}

function hasAroma(flavors: Flavors): boolean {
  return FAMILIES.aroma.some((family) => getFamilyIntensity(family, flavors) > 0);
}

function getMeanIntensity(family: FlavorFamily, wheels: Flavors[]): number | null {
  if (wheels.length === 0) return null;
  return wheels.reduce((sum, flavors) => sum + getFamilyIntensity(family, flavors), 0) / wheels.length;
}

/** One entry per aroma family, in wheel order. `ownFlavors` holds the flavors of each of the collector's pages. */
export function compareAromas(means: CommunityMeans, ownFlavors: Flavors[]): FamilyComparison[] {
  const ownWheels = ownFlavors.filter(hasAroma);
  return FAMILIES.aroma.map((family) => ({
    family,
    communityMean: means.byFamily[family.id] ?? 0,
    ownMean: getMeanIntensity(family, ownWheels),
    communityNotes: listScoredNotes(family, means.byNote),
  }));
}

/** The families that either side scored, the community's strongest first. */
export function rankComparisons(comparisons: FamilyComparison[]): FamilyComparison[] {
  return comparisons
    .filter(({ communityMean, ownMean }) => communityMean > 0 || (ownMean ?? 0) > 0)
    .sort((left, right) => right.communityMean - left.communityMean);
}
