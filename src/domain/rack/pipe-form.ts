import * as z from 'zod';
import type { CalendarDate } from '../dates/calendar-date';
import { createDateField, createMoneyField, typedNameSchema } from '../forms/typed-fields';
import type { Preferences } from '../preferences';
import type { RecordInput } from '../records/edit';
import { MAX_STORY_LENGTH, pipeSchema, type Pipe } from '../records/schemas';
import { getText } from '../records/versioned-text';

export type ValidPipeForm = Omit<RecordInput<Pipe>, 'disposal' | 'importSource'> & {
  /** A photo that was picked but is not stored yet. It replaces the one of `photoId`. */
  newPhotoBase64: string | null;
};
export type PipeFormValues = Omit<ValidPipeForm, 'acquiredAt' | 'price'> & {
  acquiredAt: string;
  price: string;
};

export function createPipeFormSchema(
  preferences: Preferences,
  today: CalendarDate,
): z.ZodType<ValidPipeForm, PipeFormValues> {
  return pipeSchema.pick({ material: true, provenance: true, photoId: true }).extend({
    maker: typedNameSchema.min(1, 'Enter the maker, or “Unknown”.'),
    name: typedNameSchema,
    shape: typedNameSchema,
    story: z.string().max(MAX_STORY_LENGTH),
    acquiredAt: createDateField(preferences, today).schema,
    price: createMoneyField(preferences).schema,
    newPhotoBase64: z.string().nullable(),
  });
}

export const EMPTY_PIPE_FORM: PipeFormValues = {
  maker: '',
  name: '',
  shape: '',
  material: 'briar',
  provenance: 'new',
  story: '',
  acquiredAt: '',
  price: '',
  photoId: null,
  newPhotoBase64: null,
};

export function toPipeForm(pipe: Pipe, preferences: Preferences, today: CalendarDate): PipeFormValues {
  return {
    ...pipe,
    story: getText(pipe, 'story'),
    acquiredAt: createDateField(preferences, today).toText(pipe.acquiredAt),
    price: createMoneyField(preferences).toText(pipe.price),
    newPhotoBase64: null,
  };
}
