import type { BlendName } from '../catalog/blend-facts';
import { getDisplayHouse } from '../catalog/blend-name';
import { formatDate } from '../dates/format-date';
import { listScoredFamilies, listScoredNotes, WHEEL_IDS } from '../flavors/flavor-wheels';
import type { Page } from '../records/schemas';
import { getText } from '../records/versioned-text';
import { capitalizeText } from '../text/format-text';

const MAX_EXCERPT_LENGTH = 160;

/** One line for a list: the start of the notes, or else the flavors found. */
export function getPageExcerpt(page: Page): string {
  const notes = getText(page, 'notes').trim().slice(0, MAX_EXCERPT_LENGTH).replace(/\s+/g, ' ');
  if (notes) return notes;
  const labels = WHEEL_IDS.flatMap((wheel) => listScoredFamilies(wheel, page.flavors))
    .flatMap((family) => listScoredNotes(family, page.flavors))
    .map((note) => note.label.toLowerCase());
  return capitalizeText(labels.join(', '));
}

/** The accessible name of a page in a list. */
export function describePage(page: Page, blendName: BlendName, locale: string): string {
  const rating = page.rating === null ? 'not rated' : `rated ${page.rating} of 5`;
  return [blendName.name, getDisplayHouse(blendName), formatDate(page.tastedAt, locale), rating]
    .filter(Boolean)
    .join(', ');
}
