import type { CollectionName } from '../records/collections';
import { applyChanges, type Fields } from '../records/edit';
import { mergeRecords } from '../records/merge';
import { isTombstone, type BaseRecord, type Stored } from '../records/record';

/** The collections that the collector sees and deletes from. */
export const CONTENT_COLLECTIONS = ['pages', 'cellarItems', 'pipes', 'customBlends'] as const;
export type ContentCollection = (typeof CONTENT_COLLECTIONS)[number];
export type ContentCounts = Record<ContentCollection, number>;

/** For records that were deleted forever, the id of the copy that replaces each, by `getRecordKey`. */
export type CopyIds = ReadonlyMap<string, string>;

const COLLECTION_BY_LINK_FIELD: Record<string, CollectionName> = {
  blendId: 'customBlends',
  pipeId: 'pipes',
  cellarItemId: 'cellarItems',
  photoId: 'photos',
};

export function mapContentCollections<T>(
  getValue: (collection: ContentCollection) => T,
): Record<ContentCollection, T> {
  const entries = CONTENT_COLLECTIONS.map((collection) => [collection, getValue(collection)]);
  return Object.fromEntries(entries) as Record<ContentCollection, T>;
}

export function getRecordKey(collection: CollectionName, id: string): string {
  return `${collection}/${id}`;
}

/** The changes that point the links of `record` at copies, or null if it links to no copied record. */
export function getLinkChanges(record: Fields, copyIds: CopyIds): Fields | null {
  const changes = Object.entries(COLLECTION_BY_LINK_FIELD).flatMap(([field, collection]) => {
    const linkedId = record[field];
    const copyId = typeof linkedId === 'string' && copyIds.get(getRecordKey(collection, linkedId));
    return copyId ? [[field, copyId] as const] : [];
  });
  return changes.length > 0 ? Object.fromEntries(changes) : null;
}

/** Points the links of `record` at copies, as an edit that leaves it in or out of Recently deleted. */
export function relinkRecord(record: BaseRecord, copyIds: CopyIds, now: number): BaseRecord {
  const changes = getLinkChanges(record, copyIds);
  return changes ? applyChanges(record, { ...changes, isDeleted: record.isDeleted }, now) : record;
}

/**
 * The sync rule, except that a tombstone from a file erases nothing: it has no time, so the record that it
 * would erase may hold newer work.
 */
export function mergeBackupRecord(stored: Stored | undefined, backedUp: Stored): Stored {
  if (!stored) return backedUp;
  return isTombstone(backedUp) ? stored : mergeRecords(stored, backedUp);
}

export function undeleteRecord(record: Stored, now: number): Stored {
  return !isTombstone(record) && record.isDeleted ? applyChanges(record, { isDeleted: false }, now) : record;
}
