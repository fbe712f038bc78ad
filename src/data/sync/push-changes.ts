import { splitIntoChunks } from '../../domain/lists';
import type { CollectionName, RecordOf } from '../../domain/records/collections';
import { isTombstone, type Stored } from '../../domain/records/record';
import type { Refusal } from '../../domain/sync/protocol';
import { readLocalChanges, type ChangeBatch } from './local-changes';
import { pullChanges } from './pull-changes';
import type { SyncRun } from './sync-run';
import { waitForBoth } from './wait-for-both';

/** Pushes `records`, then pulls unless the reply shows that there is nothing to pull. Resolves to the refusals. */
async function pushRecords(
  run: SyncRun,
  collection: CollectionName,
  records: Stored<RecordOf<CollectionName>>[],
  pushCheckpoint: number = run.getProgress(collection).pushCheckpoint,
): Promise<Refusal[]> {
  const reply = await run.pushBatch(collection, records);
  const progress = run.getProgress(collection);
  const pushedIds = new Set(records.map(({ id }) => id));
  const refusals = progress.refusals.filter(({ id }) => !pushedIds.has(id)).concat(reply.refusals);
  const pullCheckpoint = reply.checkpoint ?? progress.pullCheckpoint;
  await run.saveProgress(collection, { pushCheckpoint, pullCheckpoint, refusals }, reply.mark);
  run.hasPushedTombstone ||= records.some(isTombstone);
  if (reply.checkpoint === undefined) await pullChanges(run, collection);
  return reply.refusals;
}

/** Resolves to whether anything was pushed, in which case the collection has also been pulled. */
export async function pushChanges(run: SyncRun, collection: CollectionName): Promise<boolean> {
  let hasPushed = false;

  function readBatch(since: number): Promise<ChangeBatch> {
    const limit = run.getBatchSize(collection);
    return readLocalChanges(run.database, collection, { epoch: run.state.epoch, since, limit });
  }

  function sendBatch({ records, checkpoint }: ChangeBatch): Promise<unknown> {
    if (records.length === 0) return run.saveProgress(collection, { pushCheckpoint: checkpoint });
    hasPushed = true;
    return pushRecords(run, collection, records, checkpoint);
  }

  let batch = await readBatch(run.getProgress(collection).pushCheckpoint);
  while (batch.hasMore) batch = await waitForBoth(sendBatch(batch), readBatch(batch.checkpoint));
  await sendBatch(batch);
  return hasPushed;
}

/** Sends refused records again. One that is too large is left until an edit queues it. */
export async function retryRefusedRecords(run: SyncRun, collection: CollectionName): Promise<void> {
  const { refusals } = run.getProgress(collection);
  const retryableIds = refusals.filter(({ reason }) => reason !== 'tooLarge').map(({ id }) => id);
  for (const ids of splitIntoChunks(retryableIds, run.getBatchSize(collection))) {
    const newRefusals = await pushRecords(run, collection, await run.database[collection].readByIds(ids));
    // Uploading the remaining batches to a full account would only use up mobile data.
    if (newRefusals.some(({ reason }) => reason === 'storageFull')) return;
  }
}
