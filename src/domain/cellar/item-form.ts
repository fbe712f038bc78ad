import * as z from 'zod';
import type { BlendReference } from '../catalog/blend-facts';
import type { CalendarDate } from '../dates/calendar-date';
import { createMoneySchema, toMoneyInput, type MoneyInput } from '../forms/money-input';
import { preserveUnedited } from '../forms/schema-transforms';
import { createDateField, typedNameSchema } from '../forms/typed-fields';
import type { Preferences } from '../preferences';
import type { RecordInput } from '../records/edit';
import { cellarItemSchema, MAX_NOTES_LENGTH, UNDATED, type CellarItem } from '../records/schemas';
import { getText } from '../records/versioned-text';
import { createDateRefinement } from './date-order';
import { containerCountSchema, createEventDateField } from './item-fields';
import { createWeightSchema, toWeightInput, type WeightInput } from './weight-input';

type TextFieldName = 'location' | 'tinDate' | 'purchasedAt' | 'cellaredAt' | 'openedAt' | 'notes';

export interface ItemFormValues extends Record<TextFieldName, string> {
  blend: BlendReference | null;
  count: string;
  weight: WeightInput;
  cost: MoneyInput;
  value: MoneyInput;
  container: CellarItem['container'];
}

export interface ValidItemForm {
  count: number;
  fields: Pick<
    RecordInput<CellarItem>,
    TextFieldName | keyof BlendReference | 'grams' | 'cost' | 'value' | 'container'
  >;
}

const blendSchema = cellarItemSchema
  .pick({ blendId: true, formerName: true })
  .nullable()
  .refine((blend) => blend !== null, 'Choose a blend.');

/** `base` is the item being edited, if any. */
export function createItemFormSchema(
  preferences: Preferences,
  today: CalendarDate,
  base?: CellarItem,
): z.ZodType<ValidItemForm, ItemFormValues> {
  const initialValues = base && toItemForm(base, preferences, today);
  const weightSchema = createWeightSchema(preferences).refine((grams) => grams !== null, 'Enter the weight');
  const moneySchema = createMoneySchema(preferences);
  const dateSchema = createDateField(preferences, today).schema;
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
    .superRefine(createDateRefinement(base))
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
    cost: toMoneyInput(null, preferences),
    value: toMoneyInput(null, preferences),
    purchasedAt: '',
    cellaredAt: '',
    openedAt: '',
    tinDate: '',
    location: '',
    notes: '',
  };
}

export function toItemForm(item: CellarItem, preferences: Preferences, today: CalendarDate): ItemFormValues {
  const dateField = createEventDateField(preferences, today);
  return {
    blend: { blendId: item.blendId, formerName: item.formerName },
    count: '1',
    weight: toWeightInput(item.grams, preferences),
    container: item.container,
    cost: toMoneyInput(item.cost, preferences),
    value: toMoneyInput(item.value, preferences),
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
    .superRefine(createDateRefinement(item));
}
