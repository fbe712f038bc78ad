import * as z from 'zod';
import type { CalendarDate } from '../dates/calendar-date';
import { createMoneySchema, toMoneyInput, type MoneyInput } from '../forms/money-input';
import { preserveUnedited } from '../forms/schema-transforms';
import { createDateField, typedNameSchema } from '../forms/typed-fields';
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
  price: MoneyInput;
};

/** `base` is the pipe being edited, if any. */
export function createPipeFormSchema(
  preferences: Preferences,
  today: CalendarDate,
  base?: Pipe,
): z.ZodType<ValidPipeForm, PipeFormValues> {
  const dateField = createDateField(preferences, today);
  const makerSchema = typedNameSchema.min(1, 'Enter the maker, or “Unknown”.');
  return pipeSchema.pick({ material: true, provenance: true, photoId: true }).extend({
    maker: preserveUnedited(makerSchema, base?.maker, base?.maker),
    name: typedNameSchema,
    shape: typedNameSchema,
    story: z.string().max(MAX_STORY_LENGTH),
    acquiredAt: preserveUnedited(
      dateField.schema,
      base && dateField.toText(base.acquiredAt),
      base?.acquiredAt,
    ),
    price: createMoneySchema(preferences),
    newPhotoBase64: z.string().nullable(),
  });
}

export function createEmptyPipeForm(preferences: Preferences): PipeFormValues {
  return {
    maker: '',
    name: '',
    shape: '',
    material: 'briar',
    provenance: 'new',
    story: '',
    acquiredAt: '',
    price: toMoneyInput(null, preferences),
    photoId: null,
    newPhotoBase64: null,
  };
}

export function toPipeForm(pipe: Pipe, preferences: Preferences, today: CalendarDate): PipeFormValues {
  return {
    ...pipe,
    story: getText(pipe, 'story'),
    acquiredAt: createDateField(preferences, today).toText(pipe.acquiredAt),
    price: toMoneyInput(pipe.price, preferences),
    newPhotoBase64: null,
  };
}
