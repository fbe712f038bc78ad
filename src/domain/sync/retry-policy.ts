import type { CollectionName } from '../records/collections';
import { REQUEST_TIMEOUT_MS, SINGLE_RECORD_TIMEOUT_MS } from './limits';

const FIRST_RETRY_DELAY_MS = 2000;
const MAX_RETRY_DELAY_MS = 300_000;

/** Small enough that storing one batch does not block the UI thread for long. */
const RECORDS_PER_BATCH = 1000;
const PHOTOS_PER_BATCH = 12;
const BATCH_SCALE_STEP = 4;
const REPLIES_BEFORE_GROWTH = 8;

/** Exponential backoff. `jitter`, from 0 to 1, spreads out the devices that saw the same outage. */
export function getRetryDelay(failureCount: number, jitter: number): number {
  const fullDelay = Math.min(FIRST_RETRY_DELAY_MS * 2 ** (failureCount - 1), MAX_RETRY_DELAY_MS);
  return (fullDelay * (1 + jitter)) / 2;
}

export function getFullBatchSize(collection: CollectionName): number {
  return collection === 'photos' ? PHOTOS_PER_BATCH : RECORDS_PER_BATCH;
}

/** Shrinks a collection's batches with each timeout, and grows them again once replies keep arriving. */
export class BatchSizer {
  private readonly reductions = new Map<CollectionName, { batchSize: number; replyCount: number }>();

  getBatchSize(collection: CollectionName): number {
    return this.reductions.get(collection)?.batchSize ?? getFullBatchSize(collection);
  }

  /** A batch of one record cannot shrink further, so it gets more time instead. */
  getTimeout(collection: CollectionName): number {
    return this.getBatchSize(collection) === 1 ? SINGLE_RECORD_TIMEOUT_MS : REQUEST_TIMEOUT_MS;
  }

  recordTimeout(collection: CollectionName): void {
    this.setBatchSize(collection, Math.ceil(this.getBatchSize(collection) / BATCH_SCALE_STEP));
  }

  recordReply(collection: CollectionName): void {
    const reduction = this.reductions.get(collection);
    if (!reduction) return;
    reduction.replyCount += 1;
    if (reduction.replyCount === REPLIES_BEFORE_GROWTH)
      this.setBatchSize(collection, reduction.batchSize * BATCH_SCALE_STEP);
  }

  private setBatchSize(collection: CollectionName, batchSize: number): void {
    if (batchSize >= getFullBatchSize(collection)) this.reductions.delete(collection);
    else this.reductions.set(collection, { batchSize, replyCount: 0 });
  }
}
