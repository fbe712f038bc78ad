import { NewerStorageFormatError } from '../ports/row-store';
import { MissingRecordError } from './record-writer';

/** IndexedDB and localStorage throw QuotaExceededError; SQLite reports SQLITE_FULL. */
const STORAGE_FULL_PATTERN = /QuotaExceededError|database or disk is full/i;
/** SQLITE_CORRUPT and SQLITE_NOTADB. */
const CORRUPT_FILE_PATTERN = /database disk image is malformed|file is not a database/i;

/** Explains to the collector why the journal could not be opened. */
export function getOpenFailureMessage(error: unknown): string {
  if (error instanceof NewerStorageFormatError) {
    return 'It was last saved by a newer version of this app, and has been left untouched. Update the app to open it.';
  }
  if (CORRUPT_FILE_PATTERN.test(String(error))) {
    return 'Its file on this device is damaged, and has been left untouched. Reinstalling the app erases it, so do that only if you can then sign in or restore a backup.';
  }
  return 'This device’s storage is full or blocked. Nothing has been changed. Free some space, or allow this site to store data if you are in a browser.';
}

/** Explains a failed write to the collector. */
export function getFailureMessage(error: unknown): string {
  if (error instanceof MissingRecordError)
    return 'This was deleted forever elsewhere, so it can no longer be changed.';
  if (STORAGE_FULL_PATTERN.test(String(error))) {
    return 'This device is out of storage, so that was not saved. Free some space, then try again.';
  }
  return 'That did not work, and nothing was lost. Try again. The error log in Settings has the details.';
}
