import * as z from 'zod';

export const CUTS = [
  'ribbon',
  'flake',
  'broken flake',
  'ready rubbed',
  'shag',
  'coin',
  'plug',
  'rope',
  'cube',
  'crumble',
  'other',
] as const;
export type Cut = (typeof CUTS)[number];

export const STYLES = [
  'Virginia',
  'English',
  'Aromatic',
  'VaPer',
  'Burley',
  'Oriental',
  'Latakia',
  'Other',
] as const;
export type Style = (typeof STYLES)[number];

export const MAX_NAME_LENGTH = 120;

export const nameSchema = z.string().max(MAX_NAME_LENGTH);
export const nameListSchema = z.array(nameSchema).max(64);
export const strengthSchema = z.int().min(1).max(5);
/** An ISO 3166-1 alpha-2 code. */
export const countryCodeSchema = z.string().regex(/^[A-Z]{2}$/);

export const blendNameSchema = z.object({ house: nameSchema, name: nameSchema });
export type BlendName = z.infer<typeof blendNameSchema>;

/** How a page or a cellar item refers to its blend. */
export interface BlendReference {
  blendId: string;
  /** Set when the blend was chosen by a former name, which the record then keeps. */
  formerName: BlendName | null;
}

/** The facts that catalog and custom blends have in common. */
export interface Blend extends BlendName {
  id: string;
  leaf: string[];
  flavorings: string[];
  cut: Cut | null;
  strength: number | null;
  countryMade: string | null;
  style: Style | null;
}
