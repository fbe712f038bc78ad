import { dequal as isDeepEqual } from 'dequal/lite';
import {
  getDefaultRevision,
  getDefaultRxDocumentMeta,
  type BulkWriteRow,
  type RxDocumentData,
} from 'rxdb/plugins/core';
import { findRecordError, type CollectionName } from '../../domain/records/collections';
import { mergeRecords } from '../../domain/records/merge';
import type { Stored } from '../../domain/records/record';
import { toDocument, type RecordCollection, type RecordDocument } from '../record-document';

const CONFLICT_STATUS = 409;

function buildDocument(record: Stored, pullEpoch: string | undefined): RxDocumentData<RecordDocument> {
  const _meta = getDefaultRxDocumentMeta();
  return {
    ...toDocument(record),
    pullEpoch,
    _meta,
    _rev: getDefaultRevision(),
    _deleted: false,
    _attachments: {},
  };
}

/**
 * Merges valid pulled records into the stored ones. A result that equals the server's copy is tagged with `epoch`
 * in the same write, so that it is not pushed back.
 */
export async function storePulledRecords(
  collection: RecordCollection,
  pulledRecords: Stored[],
  epoch: string,
): Promise<void> {
  const { storageInstance } = collection;
  const documents = await storageInstance.findDocumentsById(
    pulledRecords.map(({ id }) => id),
    true,
  );
  const documentsById = new Map(documents.map((document) => [document.id, document]));
  const writes: BulkWriteRow<RecordDocument>[] = [];
  for (const pulled of pulledRecords) {
    const previous = documentsById.get(pulled.id);
    const hasIntactCopy = previous && !findRecordError(collection.name as CollectionName, previous.record);
    const merged = hasIntactCopy ? mergeRecords(previous.record, pulled) : pulled;
    if (isDeepEqual(merged, previous?.record)) continue;
    writes.push({
      previous,
      document: buildDocument(merged, isDeepEqual(merged, pulled) ? epoch : undefined),
    });
  }
  if (writes.length === 0) return;

  const [writeError] = (await storageInstance.bulkWrite(writes, 'sync-pull')).error;
  if (!writeError) return;
  if (writeError.status !== CONFLICT_STATUS) {
    throw new Error(`Storing pulled records in ${collection.name} failed with status ${writeError.status}`);
  }
  // A save came between the read and the write. Merging is idempotent, so the whole batch is repeated.
  await storePulledRecords(collection, pulledRecords, epoch);
}
