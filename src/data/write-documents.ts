import { dequal as isDeepEqual } from 'dequal/lite';
import { getDefaultRevision, getDefaultRxDocumentMeta, type BulkWriteRow } from 'rxdb/plugins/core';
import type { BaseRecord, Stored } from '../domain/records/record';
import type { RecordCollection, RecordDocument } from './record-document';

const CONFLICT_STATUS = 409;

/**
 * Reads the records of `ids` and writes what `buildDocument` makes of each, which must hold a valid record. An
 * unchanged record is not written. `buildDocument` runs again for a record that another writer changed meanwhile.
 */
export async function writeDocuments<T extends BaseRecord>(
  collection: RecordCollection<T>,
  ids: string[],
  buildDocument: (stored: Stored<T> | undefined, id: string) => RecordDocument<T> | undefined,
): Promise<void> {
  const storedDocuments = await collection.storageInstance.findDocumentsById(ids, true);
  const storedById = new Map(storedDocuments.map((document) => [document.id, document]));
  const writes: BulkWriteRow<RecordDocument<T>>[] = [];
  for (const id of new Set(ids)) {
    const previous = storedById.get(id);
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
  if (writes.length === 0) return;

  const { error: writeErrors } = await collection.storageInstance.bulkWrite(writes, 'write-documents');
  const failure = writeErrors.find(({ status }) => status !== CONFLICT_STATUS);
  if (failure) throw new Error(`Write to collection ${collection.name} failed with status ${failure.status}`);
  const conflictingIds = writeErrors.map(({ documentId }) => documentId);
  if (conflictingIds.length > 0) await writeDocuments(collection, conflictingIds, buildDocument);
}
