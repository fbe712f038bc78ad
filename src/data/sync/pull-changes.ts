import { findRecordError, type CollectionName } from '../../domain/records/collections';
import type { Stored } from '../../domain/records/record';
import type { Pipe } from '../../domain/records/schemas';
import type { PulledBatch } from '../../ports/sync-client';
import { getRecordCollection } from './local-changes';
import { trackReplacedPhotos } from './replaced-photos';
import { storePulledRecords } from './store-pulled-records';
import type { SyncRun } from './sync-run';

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
  await storePulledRecords(getRecordCollection(run.database, collection), validRecords, run.state.epoch);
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
