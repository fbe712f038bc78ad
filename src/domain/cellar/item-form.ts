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

/**
 * Yields `storedValue` unparsed while the input equals `initialInput`. The input may show that value rounded, and an
 * imported value may break the rules of `schema`.
 */
function preserveUnedited<Value, Input>(
  schema: z.ZodType<Value, Input>,
  initialInput: Input | undefined,
  storedValue: Value | undefined,
): z.ZodType<Value, Input> {
  if (storedValue === undefined) return schema;
  return z
    .custom<Input>()
    .transform((input, context) =>
      isDeepEqual(input, initialInput) ? storedValue : parseWithinTransform(schema, input, context),
    );
}

/** `base` is the item being edited, if any. */
export function createItemFormSchema(
  preferences: Preferences,
  today: CalendarDate,
  base?: CellarItem,
): z.ZodType<ValidItemForm, ItemFormValues> {
  const initialValues = base && toItemForm(base, preferences, today);
  const weightSchema = createWeightSchema(preferences).refine((grams) => grams !== null, 'Enter the weight');
  const moneySchema = createMoneyField(preferences).schema;
  const dateSchema = createItemDateField(preferences, today).schema;
  const eventDateSchema = createEventDateField(preferences, today).schema;
  return z
    .object({
      blend: blendSchema,
      count: containerCountSchema,
      container: cellarItemSchema.shape.container,
      notes: z.string().max(MAX_NOTES_LENGTH),
      weight: preserveUnedited(weightSchema, initialValues?.weight, base?.grams),
      cost: preserveUnedited(moneySchema, initialValues?.cost, base?.cost),
      value: preserveUnedited(moneySchema, initialValues?.value, base?.value),
      purchasedAt: preserveUnedited(dateSchema, initialValues?.purchasedAt, base?.purchasedAt),
      cellaredAt: preserveUnedited(dateSchema, initialValues?.cellaredAt, base?.cellaredAt),
      openedAt: preserveUnedited(eventDateSchema, initialValues?.openedAt, base?.openedAt),
      tinDate: preserveUnedited(dateSchema, initialValues?.tinDate, base?.tinDate),
      location: preserveUnedited(typedNameSchema, initialValues?.location, base?.location),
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
