import { getChangedDocumentsSince, prepareQuery } from 'rxdb/plugins/core';
import { findRecordError, type CollectionName } from '../domain/records/collections';
import type { BaseRecord, Stored } from '../domain/records/record';
import type { RecordCollection, RecordDocument } from './record-document';

/** Small enough that parsing one batch does not hold up a frame for long. */
const READ_BATCH_SIZE = 1000;

type BatchListener<T extends BaseRecord> = (records: Stored<T>[]) => void | Promise<void>;

/** Reads from storage. Records that fail validation are skipped and reported. */
export interface RecordReader<T extends BaseRecord> {
  readByIds(ids: string[]): Promise<Stored<T>[]>;
  /** Every record, deleted ones and tombstones included. */
  readAll(): Promise<Stored<T>[]>;
  /** Passes every record to `onBatch` in write order. One that is written between two batches is passed twice. */
  readInBatches(batchSize: number, onBatch: BatchListener<T>): Promise<void>;
  /** The `limit` records with the highest sort keys. */
  readNewest(limit: number): Promise<Stored<T>[]>;
}

export function isIntactDocument(collectionName: string, { id, record }: RecordDocument): boolean {
  return !findRecordError(collectionName as CollectionName, record) && record.id === id;
}

export function createRecordReader<T extends BaseRecord>(
  collection: RecordCollection<T>,
  onDamagedRecord: (id: string) => void,
): RecordReader<T> {
  const { storageInstance } = collection as unknown as RecordCollection;

  function getValidRecords(documents: RecordDocument[]): Stored<T>[] {
    const records: Stored<T>[] = [];
    for (const document of documents) {
      if (isIntactDocument(collection.name, document)) records.push(document.record as Stored<T>);
      else onDamagedRecord(document.id);
    }
    return records;
  }

  async function readInBatches(batchSize: number, onBatch: BatchListener<T>): Promise<void> {
    let batch: { documents: RecordDocument[]; checkpoint: unknown } | undefined;
    do {
      batch = await getChangedDocumentsSince(storageInstance, batchSize, batch?.checkpoint);
      await onBatch(getValidRecords(batch.documents));
    } while (batch.documents.length === batchSize);
  }

  return {
    readByIds: async (ids) => getValidRecords(await storageInstance.findDocumentsById(ids, false)),
    readInBatches,
    async readAll() {
      const recordsById = new Map<string, Stored<T>>();
      await readInBatches(READ_BATCH_SIZE, (records) => {
        for (const record of records) recordsById.set(record.id, record);
      });
      return [...recordsById.values()];
    },
    async readNewest(limit) {
      const query = prepareQuery<RecordDocument>(storageInstance.schema, {
        selector: { _deleted: { $eq: false } },
        sort: [{ sortKey: 'desc' }, { id: 'desc' }],
        skip: 0,
        limit,
      });
      return getValidRecords((await storageInstance.query(query)).documents);
    },
  };
}
