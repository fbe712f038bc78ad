import { dequal as isDeepEqual } from 'dequal/lite';
import {
  getDefaultRevision,
  getDefaultRxDocumentMeta,
  type BulkWriteRow,
  type RxDocumentData,
} from 'rxdb/plugins/core';
import type { BaseRecord, Stored } from '../domain/records/record';
import type { RecordCollection, RecordDocument } from './record-document';

const CONFLICT_STATUS = 409;

/**
 * Writes what `buildDocument` makes of each record of `ids`, which must hold a valid record, and resolves to the
 * written documents. An unchanged record is not written. `expectedDocuments` are those believed to be stored: for an
 * id that holds another, `buildDocument` runs again with that one.
 */
export async function writeDocuments<T extends BaseRecord>(
  collection: RecordCollection<T>,
  ids: string[],
  expectedDocuments: RxDocumentData<RecordDocument<T>>[],
  buildDocument: (stored: Stored<T> | undefined, id: string) => RecordDocument<T> | undefined,
): Promise<RecordDocument<T>[]> {
  const expectedById = new Map(expectedDocuments.map((document) => [document.id, document]));
  const writes: BulkWriteRow<RecordDocument<T>>[] = [];
  for (const id of new Set(ids)) {
    const previous = expectedById.get(id);
    const document = buildDocument(previous?.record, id);
    if (!document || isDeepEqual(document.record, previous?.record)) continue;
    const metadata = {
      _deleted: false,
      _attachments: {},
      _rev: getDefaultRevision(),
      _meta: getDefaultRxDocumentMeta(),
    };
    writes.push({ previous, document: { ...document, ...metadata } });
  }
  if (writes.length === 0) return [];

  const { error: writeErrors } = await collection.storageInstance.bulkWrite(writes, 'write-documents');
  const storedDocuments = writeErrors.map((writeError) => {
    if (writeError.status === CONFLICT_STATUS) return writeError.documentInDb;
    throw new Error(`Write to collection ${collection.name} failed with status ${writeError.status}`);
  });
  const conflictingIds = new Set(storedDocuments.map(({ id }) => id));
  return writes
    .map(({ document }): RecordDocument<T> => document)
    .filter(({ id }) => !conflictingIds.has(id))
    .concat(await writeDocuments(collection, [...conflictingIds], storedDocuments, buildDocument));
}
