import type { RxCollection, RxJsonSchema } from 'rxdb/plugins/core';
import { COLLECTION_NAMES, findRecordError, type CollectionName } from '../domain/records/collections';
import { isTombstone, type BaseRecord, type Stored } from '../domain/records/record';

/** What RxDB stores. The record is nested, so that its fields, known or not, never meet RxDB's own. */
export interface RecordDocument<T extends BaseRecord = BaseRecord> {
  id: string;
  /** A page's `tastedAt`; empty for deleted pages and for other records. */
  sortKey: string;
  record: Stored<T>;
  /** The sync epoch in which the server sent exactly this record. Any local write removes it. */
  pullEpoch?: string;
}

export type RecordCollection<T extends BaseRecord = BaseRecord> = RxCollection<RecordDocument<T>>;

export function toDocument<T extends BaseRecord>(record: Stored<T>): RecordDocument<T> {
  const isListedPage = !isTombstone(record) && !record.isDeleted && 'tastedAt' in record;
  return { id: record.id, sortKey: isListedPage ? String(record.tastedAt) : '', record };
}

/** RxDB's internal collections hold no records, so their documents pass. */
export function isValidDocument(collectionName: string, document: object): boolean {
  const collection = COLLECTION_NAMES.find((name) => name === collectionName);
  const { id, record } = document as RecordDocument;
  return !collection || (!findRecordError(collection, record) && record.id === id);
}

export function createDocumentSchema(collectionName: CollectionName): RxJsonSchema<RecordDocument> {
  return {
    version: 0,
    type: 'object',
    primaryKey: 'id',
    properties: {
      id: { type: 'string', maxLength: 64 },
      sortKey: { type: 'string', maxLength: 16 },
      record: { type: 'object' },
      pullEpoch: { type: 'string' },
    },
    required: ['id', 'sortKey', 'record'],
    indexes: collectionName === 'pages' ? ['sortKey'] : [],
  };
}
