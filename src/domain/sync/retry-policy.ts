import type { CollectionName } from '../records/collections';

const FIRST_RETRY_DELAY_MS = 2000;
const MAX_RETRY_DELAY_MS = 300_000;

/** Small enough that storing one batch does not block the UI thread for long. */
const RECORDS_PER_BATCH = 1000;
const PHOTOS_PER_BATCH = 12;
const BATCH_DIVISOR_PER_TIMEOUT = 4;

/** Exponential backoff. `jitter`, from 0 to 1, spreads out the devices that saw the same outage. */
export function getRetryDelay(failureCount: number, jitter: number): number {
  const fullDelay = Math.min(FIRST_RETRY_DELAY_MS * 2 ** (failureCount - 1), MAX_RETRY_DELAY_MS);
  return (fullDelay * (1 + jitter)) / 2;
}

/** The rows in one batch, after `timeoutCount` timeouts since the last complete sync. */
export function getBatchSize(collection: CollectionName, timeoutCount: number): number {
  const fullSize = collection === 'photos' ? PHOTOS_PER_BATCH : RECORDS_PER_BATCH;
  return Math.max(1, Math.floor(fullSize / BATCH_DIVISOR_PER_TIMEOUT ** timeoutCount));
}
