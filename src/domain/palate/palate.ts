import {
  FAMILIES,
  WHEEL_IDS,
  type FlavorFamily,
  type FlavorNote,
  type WheelId,
} from '../flavors/flavor-wheels';
import type { Page } from '../records/schemas';

export const MIN_RATED_PAGE_COUNT = 3;
/** A page with this rating counts neither for nor against its flavors. */
const NEUTRAL_RATING = 2;

export interface FamilyScore {
  family: FlavorFamily;
  /** From 0 to 1, relative to the strongest family of the same wheel. */
  score: number;
}

interface NoteScore {
  note: FlavorNote;
  /** From 0 to 1, relative to the strongest note of the same family. */
  score: number;
}

export interface Palate {
  ratedPages: readonly Page[];
  /** The sum of intensity × (rating − 2) by note id, which may be negative. */
  noteTotals: ReadonlyMap<string, number>;
  /** In wheel order. */
  scores: Record<WheelId, FamilyScore[]>;
}

export type EmptyPalateReason = 'tooFewPages' | 'noFlavors' | 'noRatingAboveNeutral' | 'noPositiveTotal';

/** Clamps negative totals to 0, then divides by the largest. */
function normalizeTotals(totals: number[]): number[] {
  const largestTotal = Math.max(...totals);
  return totals.map((total) => (total > 0 ? total / largestTotal : 0));
}

function getRatingWeight({ rating }: Page): number {
  return (rating ?? NEUTRAL_RATING) - NEUTRAL_RATING;
}

function sumNoteTotals(pages: readonly Page[]): Map<string, number> {
  const totals = new Map<string, number>();
  for (const page of pages) {
    const weight = getRatingWeight(page);
    for (const noteId in page.flavors) {
      totals.set(noteId, (totals.get(noteId) ?? 0) + (page.flavors[noteId] ?? 0) * weight);
    }
  }
  return totals;
}

function scoreFamilies(wheel: WheelId, noteTotals: Palate['noteTotals']): FamilyScore[] {
  const scores = normalizeTotals(
    FAMILIES[wheel].map(({ notes }) => notes.reduce((sum, note) => sum + (noteTotals.get(note.id) ?? 0), 0)),
  );
  return FAMILIES[wheel].map((family, index) => ({ family, score: scores[index] ?? 0 }));
}

export function computePalate(pages: readonly Page[]): Palate {
  const ratedPages = pages.filter((page) => page.rating !== null);
  const noteTotals = sumNoteTotals(ratedPages);
  return {
    ratedPages,
    noteTotals,
    scores: { aroma: scoreFamilies('aroma', noteTotals), tasteFeel: scoreFamilies('tasteFeel', noteTotals) },
  };
}

/** Highest first. Equal scores keep their order. */
export function sortByScore<T extends { score: number }>(items: readonly T[]): T[] {
  return [...items].sort((left, right) => right.score - left.score);
}

/** Up to `maxCount` families that score above 0, strongest first. */
export function listTopFamilies(scores: readonly FamilyScore[], maxCount: number): FlavorFamily[] {
  return sortByScore(scores)
    .filter(({ score }) => score > 0)
    .slice(0, maxCount)
    .map(({ family }) => family);
}

/** Every note of `family`, strongest first. */
export function scoreNotes({ noteTotals }: Palate, family: FlavorFamily): NoteScore[] {
  const scores = normalizeTotals(family.notes.map((note) => noteTotals.get(note.id) ?? 0));
  return sortByScore(family.notes.map((note, index) => ({ note, score: scores[index] ?? 0 })));
}

export function hasFlavors(page: Page): boolean {
  return Object.values(page.flavors).some((intensity) => intensity > 0);
}

/** Why `palate` has no chart, or null if it has one. */
export function findEmptyPalateReason({ ratedPages, scores }: Palate): EmptyPalateReason | null {
  if (ratedPages.length < MIN_RATED_PAGE_COUNT) return 'tooFewPages';
  if (WHEEL_IDS.some((wheel) => scores[wheel].some(({ score }) => score > 0))) return null;
  const flavoredPages = ratedPages.filter(hasFlavors);
  if (flavoredPages.length === 0) return 'noFlavors';
  return flavoredPages.some((page) => getRatingWeight(page) > 0) ? 'noPositiveTotal' : 'noRatingAboveNeutral';
}
