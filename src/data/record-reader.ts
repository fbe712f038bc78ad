import { prepareQuery } from 'rxdb/plugins/core';
import type { BaseRecord, Stored } from '../domain/records/record';
import type { RecordCollection, RecordDocument } from './record-document';
import type { RowStorageInstance } from './storage/row-storage-instance';

/** Small enough that parsing one batch does not hold up a frame for long. */
const READ_BATCH_SIZE = 1000;

type BatchListener<T extends BaseRecord> = (records: Stored<T>[]) => void | Promise<void>;

/** Reads from storage, which skips and reports damaged records. */
export interface RecordReader<T extends BaseRecord> {
  readByIds(ids: string[]): Promise<Stored<T>[]>;
  /** Every record, deleted ones and tombstones included. */
  readAll(): Promise<Stored<T>[]>;
  /** Passes every record to `onBatch` in write order. One that is written between two batches is passed twice. */
  readInBatches(batchSize: number, onBatch: BatchListener<T>): Promise<void>;
  /** The `limit` records with the highest sort keys. */
  readNewest(limit: number): Promise<Stored<T>[]>;
}

export function createRecordReader<T extends BaseRecord>(collection: RecordCollection<T>): RecordReader<T> {
  const { storageInstance } = collection as unknown as RecordCollection;

  const getRecords = (documents: RecordDocument[]): Stored<T>[] =>
    documents.map(({ record }) => record as Stored<T>);

  function readInBatches(batchSize: number, onBatch: BatchListener<T>): Promise<void> {
    const rowStorage = storageInstance.originalStorageInstance as RowStorageInstance<RecordDocument>;
    return rowStorage.readInBatches(batchSize, async (documents) => onBatch(getRecords(documents)));
  }

  return {
    readByIds: async (ids) => getRecords(await storageInstance.findDocumentsById(ids, false)),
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
      return getRecords((await storageInstance.query(query)).documents);
    },
  };
}
