import * as z from 'zod';

export const recordIdSchema = z.string().regex(/^[\w-]{1,64}$/);

/**
 * Milliseconds since the epoch, by field key. An entry of a map field has the key `field.entry`.
 * A field that still holds its initial value has no key and counts as edited at time 0.
 */
const editTimesSchema = z.record(z.string(), z.int().nonnegative());
export type EditTimes = z.infer<typeof editTimesSchema>;

export const baseRecordSchema = z.object({
  id: recordIdSchema,
  createdAt: z.iso.datetime(),
  /** True while the record is in Recently deleted. */
  isDeleted: z.boolean(),
  editTimes: editTimesSchema,
});
export type BaseRecord = z.infer<typeof baseRecordSchema>;

/** What remains of a record after Delete forever. */
export const tombstoneSchema = z.object({
  id: recordIdSchema,
  isPurged: z.literal(true),
  /** A page's stamp code, or the display name that other records go on showing. */
  label: z.string().max(400),
});
export type Tombstone = z.infer<typeof tombstoneSchema>;

export type Stored<T extends BaseRecord = BaseRecord> = T | Tombstone;

export function isTombstone(record: Stored): record is Tombstone {
  return 'isPurged' in record;
}

export function isActive<T extends BaseRecord>(record: Stored<T>): record is T & { isDeleted: false } {
  return !isTombstone(record) && !record.isDeleted;
}

export function createTombstone(id: string, label: string): Tombstone {
  return { id, isPurged: true, label };
}

/** The time of the record's latest edit, or else of its creation, in milliseconds since the epoch. */
export function getUpdateTime(record: BaseRecord): number {
  return Object.values(record.editTimes).reduce(
    (left, right) => Math.max(left, right),
    Date.parse(record.createdAt),
  );
}
