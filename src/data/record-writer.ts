import { groupBy } from '../domain/lists';
import { findRecordError, type CollectionName } from '../domain/records/collections';
import {
  applyChanges,
  createRecord,
  diffRecord,
  type Fields,
  type RecordInput,
} from '../domain/records/edit';
import { mergeRecords } from '../domain/records/merge';
import { isTombstone, type BaseRecord, type Stored } from '../domain/records/record';
import { toDocument, type RecordCollection, type RecordDocument } from './record-document';
import { writeDocuments } from './write-documents';

export class MissingRecordError extends Error {
  override name = 'MissingRecordError';
}

/** Receives the stored record, if any. Returns its replacement, or undefined to write nothing. */
type Transform<T extends BaseRecord> = (stored: Stored<T> | undefined, id: string) => Stored<T> | undefined;

export interface RecordUpdate<T extends BaseRecord> {
  /** The record as it was when the form opened. Only the fields of `input` that differ from it are written. */
  base: T;
  input: Partial<RecordInput<T>>;
}

/** Each call is one storage transaction, and resolves once that is durable. */
export interface RecordWriter<T extends BaseRecord> {
  create(input: RecordInput<T>): Promise<T>;
  update(base: T, input: Partial<RecordInput<T>>): Promise<void>;
  /** Resolves to the created records. */
  saveMany(batch: { creations?: RecordInput<T>[]; updates?: RecordUpdate<T>[] }): Promise<T[]>;
  /** Writes `changes` to each record, whatever it holds now. */
  setFields(ids: string[], changes: Fields): Promise<void>;
  /** Moves records into or out of Recently deleted. */
  setDeleted(ids: string[], isDeleted: boolean): Promise<void>;
  /** Merges whole records or tombstones into the stored ones by the sync rule. */
  merge(records: Stored<T>[]): Promise<void>;
  /** Read, transform, write. `transform` runs again for a record that another writer changed meanwhile. */
  modify(ids: string[], transform: Transform<T>): Promise<void>;
}

function toValidDocument<T extends BaseRecord>(collectionName: string, record: Stored<T>): RecordDocument<T> {
  const recordError = findRecordError(collectionName as CollectionName, record);
  if (recordError) throw new Error(`Invalid record for collection ${collectionName}: ${recordError}`);
  return toDocument(record);
}

/** `defaultRecord` stands in for a record that has not been stored yet, as the profile does before its first edit. */
export function createRecordWriter<T extends BaseRecord>(
  collection: RecordCollection<T>,
  createId: () => string,
  defaultRecord?: T,
): RecordWriter<T> {
  function editStoredRecord(stored: Stored<T> | undefined, id: string, changes: Fields): T {
    const record = stored ?? defaultRecord;
    if (!record || isTombstone(record)) throw new MissingRecordError(`No record ${id} in ${collection.name}`);
    return applyChanges(record, changes, Date.now());
  }

  const writer: RecordWriter<T> = {
    async modify(ids, transform) {
      const storedDocuments = await collection.storageInstance.findDocumentsById(ids, true);
      await writeDocuments(collection, ids, storedDocuments, (stored, id) => {
        const record = transform(stored, id);
        return record && toValidDocument(collection.name, record);
      });
    },
    async create(input) {
      const record = createRecord(createId(), input, Date.now());
      await writer.merge([record]);
      return record;
    },
    update: (base, input) => writer.setFields([base.id], diffRecord(base, input, createId())),
    async saveMany({ creations = [], updates = [] }) {
      const now = Date.now();
      const created = creations.map((input) => createRecord(createId(), input, now));
      const createdById = new Map(created.map((record) => [record.id, record]));
      const changesById = new Map(
        updates.map(({ base, input }) => [base.id, diffRecord(base, input, createId())]),
      );
      await writer.modify([...createdById.keys(), ...changesById.keys()], (stored, id) => {
        const changes = changesById.get(id);
        return changes ? editStoredRecord(stored, id, changes) : createdById.get(id);
      });
      return created;
    },
    setFields: (ids, changes) => writer.modify(ids, (stored, id) => editStoredRecord(stored, id, changes)),
    setDeleted: (ids, isDeleted) => writer.setFields(ids, { isDeleted }),
    merge(records) {
      const copiesById = groupBy(records, (record) => record.id);
      return writer.modify([...copiesById.keys()], (stored, id) => {
        const incoming = copiesById.get(id)?.reduce((left, right) => mergeRecords(left, right));
        return stored && incoming ? mergeRecords(stored, incoming) : incoming;
      });
    },
  };
  return writer;
}
