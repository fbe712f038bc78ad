import { FAMILIES, type AromaFamilyId } from '../flavors/flavor-wheels';
import {
  CUT_WEIGHTS,
  DEFAULT_LEAF_SHARES,
  FLAVORING_WEIGHTS,
  LEAF_WEIGHTS,
  STRENGTH_WEIGHTS,
  STYLE_LEAF_SHARES,
  type AromaWeights,
} from './aroma-weights';
import type { Blend } from './blend-facts';
import { FLAVORINGS } from './flavorings';
import { getParentLeaf, type ParentLeaf } from './leaves';

type ProfileFacts = Pick<Blend, 'leaf' | 'flavorings' | 'cut' | 'strength' | 'style'>;

const AROMA_FAMILY_IDS = FAMILIES.aroma.map((family) => family.id as AromaFamilyId);
const MEDIUM_STRENGTH = 3;
/** Outside an Aromatic, a flavoring is a light topping. */
const NON_AROMATIC_FLAVORING_FACTOR = 0.35;

function sumValues(values: number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

function scaleWeights(weights: AromaWeights | null | undefined, factor: number): number[] {
  return AROMA_FAMILY_IDS.map((familyId) => (weights?.[familyId] ?? 0) * factor);
}

function addVectors(vectors: number[][]): number[] {
  return AROMA_FAMILY_IDS.map((_, index) => sumValues(vectors.map((vector) => vector[index] ?? 0)));
}

function computeLeafVector({ leaf, style }: ProfileFacts): number[] {
  const parentLeaves = [...new Set(leaf.map(getParentLeaf))];
  const getShare = (parentLeaf: ParentLeaf): number =>
    (style && STYLE_LEAF_SHARES[style][parentLeaf]) ?? DEFAULT_LEAF_SHARES[parentLeaf];
  const totalShare = sumValues(parentLeaves.map(getShare));
  const vectors = parentLeaves.map((parentLeaf) =>
    scaleWeights(LEAF_WEIGHTS[parentLeaf], getShare(parentLeaf)),
  );
  return addVectors(vectors).map((value) => value / totalShare);
}

function computeFlavoringVector({ flavorings, style }: ProfileFacts): number[] {
  const factor = style === 'Aromatic' ? 1 : NON_AROMATIC_FLAVORING_FACTOR;
  const knownFlavorings = FLAVORINGS.filter((flavoring) => flavorings.includes(flavoring));
  return AROMA_FAMILY_IDS.map(
    (familyId) =>
      factor *
      Math.max(0, ...knownFlavorings.map((flavoring) => FLAVORING_WEIGHTS[flavoring][familyId] ?? 0)),
  );
}

/** One value from 0 to 1 for each aroma family, in wheel order; null when `blend.leaf` is empty. */
export function estimateAromaProfile(blend: ProfileFacts): number[] | null {
  if (blend.leaf.length === 0) return null;
  const values = addVectors([
    computeLeafVector(blend),
    computeFlavoringVector(blend),
    scaleWeights(blend.cut && CUT_WEIGHTS[blend.cut], 1),
    scaleWeights(STRENGTH_WEIGHTS, (blend.strength ?? MEDIUM_STRENGTH) - MEDIUM_STRENGTH),
  ]);
  const maxValue = Math.max(...values);
  return values.map((value) => Math.round((Math.max(0, value) / maxValue) * 100) / 100);
}
