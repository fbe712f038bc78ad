import { dequal as isDeepEqual } from 'dequal/lite';
import { findRecordError, type CollectionName } from '../../domain/records/collections';
import { mergeRecords } from '../../domain/records/merge';
import type { Stored } from '../../domain/records/record';
import type { Pipe } from '../../domain/records/schemas';
import type { PulledBatch } from '../../ports/sync-client';
import { getUntypedTable } from '../database';
import { toDocument } from '../record-document';
import { writeDocuments } from '../write-documents';
import { trackReplacedPhotos } from './replaced-photos';
import type { SyncRun } from './sync-run';

/** A result that equals the server's copy is tagged with the sync epoch, so that it is not pushed back. */
function mergePulledRecords(run: SyncRun, collection: CollectionName, records: Stored[]): Promise<void> {
  const pulledById = new Map(records.map((record) => [record.id, record]));
  return writeDocuments(
    getUntypedTable(run.database, collection).collection,
    [...pulledById.keys()],
    (stored, id) => {
      const pulled = pulledById.get(id) as Stored;
      const merged = stored ? mergeRecords(stored, pulled) : pulled;
      return { ...toDocument(merged), pullEpoch: isDeepEqual(merged, pulled) ? run.state.epoch : undefined };
    },
  );
}

/** A record that fails validation is not stored: it stays on the server, and any local copy stays as it is. */
async function storeBatch(
  run: SyncRun,
  collection: CollectionName,
  batch: PulledBatch<CollectionName>,
): Promise<void> {
  // Stored before the records, so that a restore which loses any of them is always detected.
  await run.saveState({ mark: batch.mark });
  const { pullCheckpoint, unreadable } = run.getProgress(collection);
  const unreadableIds = new Set(unreadable?.ids);
  const validRecords: Stored[] = [];
  for (const record of batch.records) {
    if (findRecordError(collection, record)) {
      unreadableIds.add(String(record.id));
    } else {
      unreadableIds.delete(record.id);
      validRecords.push(record);
    }
  }
  if (collection === 'pipes' && validRecords.length > 0)
    await trackReplacedPhotos(run, validRecords as Stored<Pipe>[]);
  await mergePulledRecords(run, collection, validRecords);
  const since = unreadable?.since ?? pullCheckpoint;
  await run.saveProgress(collection, {
    pullCheckpoint: batch.checkpoint,
    pullMark: batch.hasMore ? undefined : batch.mark,
    unreadable: unreadableIds.size > 0 ? { ids: [...unreadableIds], since } : null,
  });
}

export async function pullChanges(run: SyncRun, collection: CollectionName): Promise<void> {
  let batch = await run.pullBatch(collection, run.getProgress(collection).pullCheckpoint);
  while (batch.hasMore) {
    // The next batch downloads while this one is stored. Both must settle before a failure releases the sync lock.
    const download = run.pullBatch(collection, batch.checkpoint, batch.mark);
    const write = storeBatch(run, collection, batch);
    await Promise.allSettled([download, write]);
    await write;
    batch = await download;
  }
  await storeBatch(run, collection, batch);
}

/** Makes the next pull fetch the unreadable records again, since the app may have been updated. */
export async function rewindToUnreadableRecords(run: SyncRun, collection: CollectionName): Promise<void> {
  const { unreadable } = run.getProgress(collection);
  if (unreadable)
    await run.saveProgress(collection, { pullCheckpoint: unreadable.since, pullMark: undefined });
}

/** Pulls the whole collection again after new damage is found, since a damaged record's id is unknown. */
export async function repairDamagedRecords(run: SyncRun, collection: CollectionName): Promise<void> {
  const damagedCount = run.database.countDamagedRecords(collection);
  if (damagedCount <= (run.getProgress(collection).unrepairedCount ?? 0)) return;
  // The count is stored first, so that an interrupted repair continues as an ordinary pull instead of restarting.
  await run.saveProgress(collection, {
    pullCheckpoint: 0,
    pullMark: undefined,
    unrepairedCount: damagedCount,
  });
  await pullChanges(run, collection);
  await run.saveProgress(collection, { unrepairedCount: run.database.countDamagedRecords(collection) });
}
