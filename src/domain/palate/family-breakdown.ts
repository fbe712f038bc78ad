import type { FlavorFamily, FlavorNote } from '../flavors/flavor-wheels';
import type { Page } from '../records/schemas';
import { compareByRating } from './page-order';
import { scoreNotes, type Palate } from './palate';

interface FamilyBreakdown {
  /** The notes that appear on a rated page, strongest first. */
  notes: { note: FlavorNote; score: number; pageCount: number }[];
  /** The rated pages that have a note of the family, highest rating first. */
  pages: Page[];
}

export function getFamilyBreakdown(palate: Palate, family: FlavorFamily): FamilyBreakdown {
  const pages = palate.ratedPages
    .filter(({ flavors }) => family.notes.some((note) => flavors[note.id]))
    .sort(compareByRating);
  const notes = scoreNotes(palate, family)
    .map(({ note, score }) => ({
      note,
      score,
      pageCount: pages.filter(({ flavors }) => flavors[note.id]).length,
    }))
    .filter(({ pageCount }) => pageCount > 0);
  return { notes, pages };
}
