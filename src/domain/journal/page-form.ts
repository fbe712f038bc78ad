import * as z from 'zod';
import type { Blend } from '../catalog/blend-facts';
import type { WallClockTime } from '../dates/calendar-date';
import { MAX_NOTES_LENGTH, pageSchema, type Page } from '../records/schemas';
import { getText } from '../records/versioned-text';

/** What the editor holds, which a draft keeps as it is, even when it could not be saved yet. */
export const pageFormValuesSchema = pageSchema
  .pick({ pipeId: true, cellarItemId: true, tastedAt: true, rating: true, flavors: true })
  .extend({
    blend: pageSchema.pick({ blendId: true, formerName: true }).nullable(),
    facts: pageSchema.pick({ leaf: true, cut: true, country: true, strength: true }),
    notes: z.string(),
  });

/** A page needs only a blend and a rating. */
export const pageFormSchema = pageFormValuesSchema.extend({
  blend: pageFormValuesSchema.shape.blend.refine((blend) => blend !== null, 'Choose a blend.'),
  rating: pageFormValuesSchema.shape.rating.refine((rating) => rating !== null, 'Choose a rating.'),
  notes: z.string().max(MAX_NOTES_LENGTH, 'Shorten the notes to 4,000 characters.'),
});

export type PageFormValues = z.infer<typeof pageFormValuesSchema>;
export type ValidPageForm = z.output<typeof pageFormSchema>;

/** The facts that choosing `blend` fills in. Any that it lacks come from its first page in `pages`. */
export function getAutofilledFacts(blend: Blend, pages: readonly Page[] = []): PageFormValues['facts'] {
  const page = pages.find(({ blendId }) => blendId === blend.id);
  return {
    leaf: blend.leaf.length > 0 ? blend.leaf : (page?.leaf ?? []),
    cut: blend.cut ?? page?.cut ?? null,
    country: blend.countryMade ?? page?.country ?? null,
    strength: blend.strength ?? page?.strength ?? null,
  };
}

export function createEmptyPageForm(tastedAt: WallClockTime): PageFormValues {
  return {
    blend: null,
    facts: { leaf: [], cut: null, country: null, strength: null },
    pipeId: null,
    cellarItemId: null,
    tastedAt,
    rating: null,
    flavors: {},
    notes: '',
  };
}

export function toPageForm(page: Page): PageFormValues {
  // Parsing keeps just the fields of the form.
  return pageFormValuesSchema.parse({ ...page, blend: page, facts: page, notes: getText(page, 'notes') });
}
