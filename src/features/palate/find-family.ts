import { FAMILIES, type FlavorFamily } from '../../domain/flavors/flavor-wheels';

/** The family of a route's `familyId`, on either wheel. */
export function findFamily(familyId: string | undefined): FlavorFamily | null {
  return [...FAMILIES.aroma, ...FAMILIES.tasteFeel].find(({ id }) => id === familyId) ?? null;
}
