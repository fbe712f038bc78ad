import { dequal as isDeepEqual } from 'dequal/lite';
import { findRecordError, type CollectionName } from '../../domain/records/collections';
import { mergeRecords } from '../../domain/records/merge';
import type { Stored } from '../../domain/records/record';
import type { Pipe } from '../../domain/records/schemas';
import type { PulledBatch } from '../../ports/sync-client';
import { getUntypedTable } from '../database';
import { toDocument, type RecordDocument } from '../record-document';
import { writeDocuments } from '../write-documents';
import { readLocalChanges } from './local-changes';
import { trackReplacedPhotos } from './replaced-photos';
import type { SyncRun } from './sync-run';
import { waitForBoth } from './wait-for-both';

/** A result that equals the server's copy is tagged with the sync epoch, so that it is not pushed back. */
function mergePulledRecords(
  run: SyncRun,
  collection: CollectionName,
  records: Stored[],
): Promise<RecordDocument[]> {
  const pulledById = new Map(records.map((record) => [record.id, record]));
  return writeDocuments(
    getUntypedTable(run.database, collection).collection,
    [...pulledById.keys()],
    // Nothing is read first, since the records of a large pull are mostly new.
    [],
    (stored, id) => {
      const pulled = pulledById.get(id) as Stored;
      const merged = stored ? mergeRecords(stored, pulled) : pulled;
      return { ...toDocument(merged), pullEpoch: isDeepEqual(merged, pulled) ? run.state.epoch : undefined };
    },
  );
}

/**
 * Resolves to the new push checkpoint. It moves past the stored records, so that no push has to read them back, unless
 * an unsent row precedes them or the write sequence shows any other write among them.
 */
async function storeRecords(run: SyncRun, collection: CollectionName, records: Stored[]): Promise<number> {
  const {
    database,
    state: { epoch },
  } = run;
  const { pushCheckpoint } = run.getProgress(collection);
  if (records.length === 0) return pushCheckpoint;
  if (collection === 'pipes') await trackReplacedPhotos(run, records as Stored<Pipe>[]);
  const startSequence = await database.readLastSequence();
  const earlierChanges = await readLocalChanges(database, collection, {
    epoch,
    since: pushCheckpoint,
    limit: 1,
  });
  const documents = await mergePulledRecords(run, collection, records);
  const endSequence = await database.readLastSequence();
  const taggedCount = documents.filter(({ pullEpoch }) => pullEpoch === epoch).length;
  const hasOtherWrites =
    earlierChanges.checkpoint > pushCheckpoint || endSequence - startSequence !== taggedCount;
  return hasOtherWrites ? pushCheckpoint : endSequence;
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
  const pushCheckpoint = await storeRecords(run, collection, validRecords);
  const since = unreadable?.since ?? pullCheckpoint;
  await run.saveProgress(collection, {
    pushCheckpoint,
    pullCheckpoint: batch.checkpoint,
    pullMark: batch.hasMore ? undefined : batch.mark,
    unreadable: unreadableIds.size > 0 ? { ids: [...unreadableIds], since } : null,
  });
}

export async function pullChanges(run: SyncRun, collection: CollectionName): Promise<void> {
  let batch = await run.pullBatch(collection, run.getProgress(collection).pullCheckpoint);
  while (batch.hasMore) {
    const nextBatch = run.pullBatch(collection, batch.checkpoint, batch.mark);
    batch = await waitForBoth(storeBatch(run, collection, batch), nextBatch);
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
