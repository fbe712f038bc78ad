import * as z from 'zod';
import { COLLECTION_NAMES, type CollectionName } from '../records/collections';
import { MAX_BATCH_ROWS } from './limits';
import type { WireRow } from './wire-row';

/** The value of the `collection` parameter, which is also the name of the server's table. */
export const TABLE_NAMES = {
  profile: 'profile',
  customBlends: 'custom_blends',
  pipes: 'pipes',
  cellarItems: 'cellar_items',
  pages: 'entries',
  photos: 'photos',
} as const satisfies Record<CollectionName, string>;

const collectionSchema = z
  .enum(TABLE_NAMES)
  .transform((table) => COLLECTION_NAMES.find((name) => TABLE_NAMES[name] === table) as CollectionName);

/** A random value stored by each push. A server that does not know a mark was restored from an older backup. */
const markSchema = z.uuid();

/** Checks only that a row is an object, without copying it. Content is validated per row, by `planPush`. */
const wireRowSchema = z
  .custom<WireRow>((row) => typeof row === 'object' && row !== null, 'Expected an object')
  .meta({ type: 'object', description: 'A record or a tombstone, with snake_case field names.' });

const sinceSchema = z.coerce.number().int().nonnegative();

export const pullQuerySchema = z.object({
  collection: collectionSchema.prefault(TABLE_NAMES.pages),
  since: sinceSchema.default(0),
  limit: z.coerce.number().int().min(1).max(MAX_BATCH_ROWS).default(MAX_BATCH_ROWS),
  mark: markSchema.optional(),
});

export const pullReplySchema = z.object({
  rows: z.array(wireRowSchema),
  checkpoint: z.int().nonnegative(),
  hasMore: z.boolean(),
  mark: markSchema.nullable(),
});

export const pushQuerySchema = pullQuerySchema
  .pick({ collection: true, mark: true })
  .extend({ since: sinceSchema.optional() });

/** The length is checked first, so that an oversized array does not produce an issue for each item. */
export const pushRequestSchema = z.object({
  rows: z.array(z.unknown()).max(MAX_BATCH_ROWS).pipe(z.array(wireRowSchema)),
});

export const refusalSchema = z.object({
  id: z.string(),
  reason: z.enum(['invalid', 'tooLarge', 'storageFull']),
  /** Technical English that names the field or limit. */
  detail: z.string(),
});
export type Refusal = z.infer<typeof refusalSchema>;

export const pushReplySchema = z.object({
  refusals: z.array(refusalSchema),
  mark: markSchema.nullable(),
  /** Present when a pull from the request's `since` would return only the pushed rows, unchanged. */
  checkpoint: z.int().nonnegative().optional(),
});
export type PushReply = z.infer<typeof pushReplySchema>;
