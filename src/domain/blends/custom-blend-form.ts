import type * as z from 'zod';
import { typedNameSchema } from '../forms/typed-fields';
import { customBlendSchema } from '../records/schemas';

export const customBlendFormSchema = customBlendSchema
  .pick({ leaf: true, flavorings: true, cut: true, strength: true, countryMade: true, style: true })
  .extend({ name: typedNameSchema.min(1, 'Give the blend a name.'), house: typedNameSchema });

export type CustomBlendForm = z.infer<typeof customBlendFormSchema>;

export const EMPTY_CUSTOM_BLEND: CustomBlendForm = {
  name: '',
  house: '',
  leaf: [],
  flavorings: [],
  cut: null,
  strength: null,
  countryMade: null,
  style: null,
};
