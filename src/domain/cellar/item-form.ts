import { dequal as isDeepEqual } from 'dequal/lite';
import * as z from 'zod';
import type { BlendReference } from '../catalog/blend-facts';
import type { CalendarDate } from '../dates/calendar-date';
import { createMoneyField, typedNameSchema } from '../forms/typed-fields';
import type { Preferences } from '../preferences';
import type { RecordInput } from '../records/edit';
import { cellarItemSchema, MAX_NOTES_LENGTH, UNDATED, type CellarItem } from '../records/schemas';
import { getText } from '../records/versioned-text';
import { createDateRefinement } from './date-order';
import {
  containerCountSchema,
  createEventDateField,
  createItemDateField,
  parseWithinTransform,
} from './item-fields';
import { createWeightSchema, toWeightInput, type WeightInput } from './weight-input';

type TextFieldName =
  'cost' | 'value' | 'location' | 'tinDate' | 'purchasedAt' | 'cellaredAt' | 'openedAt' | 'notes';

export interface ItemFormValues extends Record<TextFieldName, string> {
  blend: BlendReference | null;
  count: string;
  weight: WeightInput;
  container: CellarItem['container'];
}

export interface ValidItemForm {
  count: number;
  fields: Pick<RecordInput<CellarItem>, TextFieldName | keyof BlendReference | 'grams' | 'container'>;
}

const blendSchema = cellarItemSchema
  .pick({ blendId: true, formerName: true })
  .nullable()
  .refine((blend) => blend !== null, 'Choose a blend.');

/** An unedited weight keeps `base.grams`, which the field may show rounded and an import may lack. */
function createItemWeightSchema(
  preferences: Preferences,
  base?: CellarItem,
): z.ZodType<number | null, WeightInput> {
  const requiredSchema = createWeightSchema(preferences).refine(
    (grams) => grams !== null,
    'Enter the weight',
  );
  return z.custom<WeightInput>().transform((weight, context) => {
    const isUnedited = base && isDeepEqual(weight, toWeightInput(base.grams, preferences));
    return isUnedited ? base.grams : parseWithinTransform(requiredSchema, weight, context);
  });
}

/** `base` is the item being edited, if any. */
export function createItemFormSchema(
  preferences: Preferences,
  today: CalendarDate,
  base?: CellarItem,
): z.ZodType<ValidItemForm, ItemFormValues> {
  const moneySchema = createMoneyField(preferences).schema;
  const dateSchema = createItemDateField(preferences, today).schema;
  return z
    .object({
      blend: blendSchema,
      count: containerCountSchema,
      weight: createItemWeightSchema(preferences, base),
      container: cellarItemSchema.shape.container,
      cost: moneySchema,
      value: moneySchema,
      purchasedAt: dateSchema,
      cellaredAt: dateSchema,
      openedAt: createEventDateField(preferences, today).schema,
      tinDate: dateSchema,
      location: typedNameSchema,
      notes: z.string().max(MAX_NOTES_LENGTH),
    })
    .superRefine(createDateRefinement(base, today))
    .transform(({ blend, count, weight, ...fields }) => ({
      count,
      fields: { ...blend, grams: weight, ...fields },
    }));
}

export function createEmptyItemForm(blend: BlendReference | null, preferences: Preferences): ItemFormValues {
  return {
    blend,
    count: '1',
    weight: toWeightInput(null, preferences),
    container: 'tin',
    cost: '',
    value: '',
    purchasedAt: '',
    cellaredAt: '',
    openedAt: '',
    tinDate: '',
    location: '',
    notes: '',
  };
}

export function toItemForm(item: CellarItem, preferences: Preferences, today: CalendarDate): ItemFormValues {
  const moneyField = createMoneyField(preferences);
  const dateField = createEventDateField(preferences, today);
  return {
    blend: { blendId: item.blendId, formerName: item.formerName },
    count: '1',
    weight: toWeightInput(item.grams, preferences),
    container: item.container,
    cost: moneyField.toText(item.cost),
    value: moneyField.toText(item.value),
    purchasedAt: dateField.toText(item.purchasedAt),
    cellaredAt: dateField.toText(item.cellaredAt),
    openedAt: dateField.toText(item.openedAt),
    tinDate: dateField.toText(item.tinDate),
    location: item.location,
    notes: getText(item, 'notes'),
  };
}

/** A blank date finishes `item` undated. */
export function createFinishFormSchema(
  preferences: Preferences,
  today: CalendarDate,
  item: CellarItem,
): z.ZodType<{ finishedAt: string }, { finishedAt: string }> {
  return z
    .object({
      finishedAt: createEventDateField(preferences, today).schema.transform((date) => date ?? UNDATED),
    })
    .superRefine(createDateRefinement(item, today));
}
