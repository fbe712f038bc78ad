import { MissingRecordError } from './record-writer';

/** IndexedDB and localStorage throw QuotaExceededError; SQLite reports SQLITE_FULL. */
const STORAGE_FULL_PATTERN = /QuotaExceededError|database or disk is full/i;

/** Explains a failed write to the collector. */
export function getFailureMessage(error: unknown): string {
  if (error instanceof MissingRecordError)
    return 'This was deleted forever elsewhere, so it can no longer be changed.';
  if (STORAGE_FULL_PATTERN.test(String(error))) {
    return 'This device is out of storage, so that was not saved. Free some space, then try again.';
  }
  return 'That did not work, and nothing was lost. Try again. The error log in Settings has the details.';
}
