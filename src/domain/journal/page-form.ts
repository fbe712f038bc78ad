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

/** The facts that choosing `blend` fills in. */
export function getAutofilledFacts(blend: Blend | undefined): PageFormValues['facts'] {
  if (!blend) return { leaf: [], cut: null, country: null, strength: null };
  return { leaf: blend.leaf, cut: blend.cut, country: blend.countryMade, strength: blend.strength };
}

export function createEmptyPageForm(tastedAt: WallClockTime): PageFormValues {
  return {
    blend: null,
    facts: getAutofilledFacts(undefined),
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
