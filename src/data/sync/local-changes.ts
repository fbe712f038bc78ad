import { getChangedDocumentsSince } from 'rxdb/plugins/core';
import { filter, merge, type Observable } from 'rxjs';
import { COLLECTION_NAMES, type CollectionName, type RecordOf } from '../../domain/records/collections';
import type { Stored } from '../../domain/records/record';
import { getFullBatchSize } from '../../domain/sync/retry-policy';
import { getUntypedTable, type Database } from '../database';
import type { RecordDocument } from '../record-document';
import { getProgress } from './sync-state';

interface ChangeRange {
  epoch: string;
  /** A local write sequence. */
  since: number;
  limit: number;
}

export interface ChangeBatch {
  records: Stored<RecordOf<CollectionName>>[];
  checkpoint: number;
  hasMore: boolean;
}

/** Of the next `limit` written records, those that the server may lack. */
export async function readLocalChanges(
  database: Database,
  collection: CollectionName,
  { epoch, since, limit }: ChangeRange,
): Promise<ChangeBatch> {
  const { storageInstance } = getUntypedTable(database, collection).collection;
  const { documents, checkpoint } = await getChangedDocumentsSince<RecordDocument, { sequence: number }>(
    storageInstance,
    limit,
    { sequence: since },
  );
  const records = documents
    .filter(({ pullEpoch }) => pullEpoch !== epoch)
    .map(({ record }) => record as Stored<RecordOf<CollectionName>>);
  return { records, checkpoint: checkpoint.sequence, hasMore: documents.length === limit };
}

/** How many records are waiting or were refused. Resolves to null for a journal that has no account. */
export async function countUnsyncedRecords(database: Database): Promise<number | null> {
  const state = await database.syncState.read();
  if (!state) return null;
  let recordCount = 0;
  for (const collection of COLLECTION_NAMES) {
    const { pushCheckpoint, refusals } = getProgress(state, collection);
    const ids = new Set(refusals.map(({ id }) => id));
    const range = { epoch: state.epoch, since: pushCheckpoint, limit: getFullBatchSize(collection) };
    let batch: ChangeBatch;
    do {
      batch = await readLocalChanges(database, collection, range);
      for (const { id } of batch.records) ids.add(id);
      range.since = batch.checkpoint;
    } while (batch.hasMore);
    recordCount += ids.size;
  }
  return recordCount;
}

/** Emits after each write, in any tab, that leaves something to push. Completes when the database closes. */
export function observeLocalChanges(database: Database): Observable<unknown> {
  return merge(
    ...COLLECTION_NAMES.map((name) => getUntypedTable(database, name).collection.eventBulks$),
  ).pipe(
    filter(({ events }) => events.some(({ documentData }) => !(documentData as RecordDocument).pullEpoch)),
  );
}
