import * as z from 'zod';
import {
  blendNameSchema,
  countryCodeSchema,
  CUTS,
  nameListSchema,
  nameSchema,
  strengthSchema,
  STYLES,
} from '../catalog/blend-facts';
import { partialDateSchema, wallClockTimeSchema } from '../dates/calendar-date';
import { MAX_INTENSITY } from '../flavors/flavor-wheels';
import { baseRecordSchema, recordIdSchema } from './record';
import { createVersionedTextSchema } from './versioned-text';

export const MAX_NOTES_LENGTH = 4000;
export const MAX_STORY_LENGTH = 2000;
export const MAX_PHOTO_BASE64_LENGTH = 1_400_000;
const MAX_SIGNATURE_PATH_LENGTH = 60_000;
export const MAX_TYPED_SIGNATURE_LENGTH = 40;
/** How many cellar items one form or one imported row may create. */
export const MAX_CONTAINER_COUNT = 500;
export const PROFILE_ID = 'profile';
/** The value of `openedAt` or `finishedAt` when it happened on an unknown date. */
export const UNDATED = 'undated';

export const CONTAINERS = ['tin', 'jar', 'pouch', 'bag'] as const;
export const MATERIALS = ['briar', 'meerschaum', 'cob', 'clay', 'other'] as const;
export const PROVENANCES = ['new', 'estate', 'gift', 'show', 'trade', 'other'] as const;
export const DISPOSAL_KINDS = ['sold', 'traded', 'given'] as const;
export const WEIGHT_SYSTEMS = ['metric', 'imperial'] as const;

const currencySchema = z.string().regex(/^[A-Z]{3}$/);
const moneySchema = z.object({ minorUnits: z.int().nonnegative(), currency: currencySchema });
const eventDateSchema = z.union([z.literal(UNDATED), partialDateSchema]).nullable();
const disposalSchema = z.object({ kind: z.enum(DISPOSAL_KINDS), date: partialDateSchema.nullable() });

const importableRecordSchema = baseRecordSchema.extend({
  /** Present on imported records: the import that wrote the record, and a fingerprint of its source row. */
  importSource: z.object({ importId: recordIdSchema, rowKey: z.string().max(100) }).optional(),
  /** Set when undoing a synced import moved the record to Recently deleted. */
  isImportUndone: z.boolean().optional(),
});

const blendReferenceShape = { blendId: recordIdSchema, formerName: blendNameSchema.nullable() };

export const pageSchema = importableRecordSchema.extend({
  ...blendReferenceShape,
  leaf: nameListSchema,
  cut: z.enum(CUTS).nullable(),
  country: countryCodeSchema.nullable(),
  strength: strengthSchema.nullable(),
  pipeId: recordIdSchema.nullable(),
  cellarItemId: recordIdSchema.nullable(),
  tastedAt: wallClockTimeSchema,
  rating: z.int().min(1).max(5).nullable(),
  notes: createVersionedTextSchema(MAX_NOTES_LENGTH),
  flavors: z.record(z.string(), z.int().min(0).max(MAX_INTENSITY)),
  stampCode: z.string().regex(/^[A-Z]{3}-\d{4}-\d{3,9}$/),
});

/** One container. */
export const cellarItemSchema = importableRecordSchema.extend({
  ...blendReferenceShape,
  grams: z.number().positive().nullable(),
  cost: moneySchema.nullable(),
  value: moneySchema.nullable(),
  container: z.enum(CONTAINERS).nullable(),
  location: nameSchema,
  tinDate: partialDateSchema.nullable(),
  purchasedAt: partialDateSchema.nullable(),
  cellaredAt: partialDateSchema.nullable(),
  openedAt: eventDateSchema,
  finishedAt: eventDateSchema,
  buyAgain: z.boolean().nullable(),
  disposal: disposalSchema.nullable(),
  notes: createVersionedTextSchema(MAX_NOTES_LENGTH),
});

export const pipeSchema = importableRecordSchema.extend({
  name: nameSchema,
  maker: nameSchema,
  shape: nameSchema,
  material: z.enum(MATERIALS).nullable(),
  photoId: recordIdSchema.nullable(),
  provenance: z.enum(PROVENANCES).nullable(),
  story: createVersionedTextSchema(MAX_STORY_LENGTH),
  acquiredAt: partialDateSchema.nullable(),
  price: moneySchema.nullable(),
  disposal: disposalSchema.nullable(),
});

/** An immutable JPEG. Replacing a pipe's photo creates a new record. */
export const photoSchema = baseRecordSchema.extend({
  base64: z
    .string()
    .max(MAX_PHOTO_BASE64_LENGTH)
    // Alphabet and padding are checked apart, which is faster than one pattern for both.
    .regex(/^[A-Za-z0-9+/=]+$/)
    .regex(/^[^=]+={0,2}$/),
});

export const customBlendSchema = importableRecordSchema.extend({
  name: nameSchema.min(1),
  house: nameSchema,
  leaf: nameListSchema,
  flavorings: nameListSchema,
  cut: z.enum(CUTS).nullable(),
  strength: strengthSchema.nullable(),
  countryMade: countryCodeSchema.nullable(),
  style: z.enum(STYLES).nullable(),
});

const signatureSchema = z.discriminatedUnion('kind', [
  z.object({
    kind: z.literal('drawn'),
    /** SVG path data within a `width` by `height` box. The pattern admits no markup. */
    path: z
      .string()
      .max(MAX_SIGNATURE_PATH_LENGTH)
      .regex(/^M[MLQC\d ,.-]+$/),
    width: z.number().positive(),
    height: z.number().positive(),
  }),
  z.object({ kind: z.literal('typed'), name: z.string().min(1).max(MAX_TYPED_SIGNATURE_LENGTH) }),
]);

/** The settings that sync. The birth date, reminder and appearance stay on the device. */
export const profileSchema = baseRecordSchema.extend({
  id: z.literal(PROFILE_ID),
  signature: signatureSchema.nullable(),
  /** Null follows the device's region, as for `currency`. */
  weightSystem: z.enum(WEIGHT_SYSTEMS).nullable(),
  currency: currencySchema.nullable(),
  communityOptIn: z.boolean(),
  /** One expiry per store, changed only by that store. */
  premiumExpiries: z.record(z.string(), z.iso.datetime().nullable()),
  trialUsed: z.boolean(),
});

export type Money = z.infer<typeof moneySchema>;
export type Disposal = z.infer<typeof disposalSchema>;
export type Signature = z.infer<typeof signatureSchema>;
export type WeightSystem = (typeof WEIGHT_SYSTEMS)[number];
export type Page = z.infer<typeof pageSchema>;
export type CellarItem = z.infer<typeof cellarItemSchema>;
export type Pipe = z.infer<typeof pipeSchema>;
export type Photo = z.infer<typeof photoSchema>;
export type CustomBlend = z.infer<typeof customBlendSchema>;
export type Profile = z.infer<typeof profileSchema>;

/** Identical on every device and without edit times, so that it never overrides a setting in a merge. */
export const DEFAULT_PROFILE: Profile = {
  id: PROFILE_ID,
  createdAt: new Date(0).toISOString(),
  isDeleted: false,
  editTimes: {},
  signature: null,
  weightSystem: null,
  currency: null,
  communityOptIn: false,
  premiumExpiries: {},
  trialUsed: false,
};
