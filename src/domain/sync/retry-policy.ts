import type { CollectionName } from '../records/collections';

const FIRST_RETRY_DELAY_MS = 2000;
const MAX_RETRY_DELAY_MS = 300_000;

/** Small enough that storing one batch does not block the UI thread for long. */
const RECORDS_PER_BATCH = 1000;
const PHOTOS_PER_BATCH = 12;
const BATCH_SCALE_STEP = 4;
const MAX_BATCH_DIVISOR = 1024;
const REPLIES_BEFORE_GROWTH = 8;

/** Exponential backoff. `jitter`, from 0 to 1, spreads out the devices that saw the same outage. */
export function getRetryDelay(failureCount: number, jitter: number): number {
  const fullDelay = Math.min(FIRST_RETRY_DELAY_MS * 2 ** (failureCount - 1), MAX_RETRY_DELAY_MS);
  return (fullDelay * (1 + jitter)) / 2;
}

export function getFullBatchSize(collection: CollectionName): number {
  return collection === 'photos' ? PHOTOS_PER_BATCH : RECORDS_PER_BATCH;
}

/** Shrinks batches with each timeout, and grows them again once replies keep arriving. */
export class BatchSizer {
  private divisor = 1;
  private replyCount = 0;

  getBatchSize(collection: CollectionName): number {
    return Math.ceil(getFullBatchSize(collection) / this.divisor);
  }

  recordTimeout(): void {
    this.divisor = Math.min(this.divisor * BATCH_SCALE_STEP, MAX_BATCH_DIVISOR);
    this.replyCount = 0;
  }

  recordReply(): void {
    this.replyCount += 1;
    if (this.replyCount % REPLIES_BEFORE_GROWTH === 0)
      this.divisor = Math.max(1, this.divisor / BATCH_SCALE_STEP);
  }
}
