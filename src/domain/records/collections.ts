import type * as z from 'zod';
import { tombstoneSchema } from './record';
import {
  cellarItemSchema,
  customBlendSchema,
  pageSchema,
  photoSchema,
  pipeSchema,
  profileSchema,
} from './schemas';

/** Listed so that a record comes after the records that it names. Photos are largest, so they come last. */
const SCHEMAS = {
  profile: profileSchema,
  customBlends: customBlendSchema,
  pipes: pipeSchema,
  cellarItems: cellarItemSchema,
  pages: pageSchema,
  photos: photoSchema,
};

export type CollectionName = keyof typeof SCHEMAS;
export type RecordOf<C extends CollectionName> = z.infer<(typeof SCHEMAS)[C]>;

export const COLLECTION_NAMES = Object.keys(SCHEMAS) as CollectionName[];

/**
 * Returns why `candidate` is neither a record of `collection` nor a tombstone, or null when it is valid.
 * Callers keep `candidate` itself, since parsing would strip the fields that a newer release added.
 */
export function findRecordError(collection: CollectionName, candidate: unknown): string | null {
  const isPurged = typeof candidate === 'object' && candidate !== null && 'isPurged' in candidate;
  const schema = isPurged ? tombstoneSchema : SCHEMAS[collection];
  const issue = schema.safeParse(candidate).error?.issues[0];
  return issue ? `${issue.path.join('.')}: ${issue.message}` : null;
}
