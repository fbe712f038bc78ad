import {
  BACKUP_FILE_EXTENSION,
  MAX_UNPACKED_BYTES,
  type RefusalReason,
} from '../../domain/backup/backup-format';
import { CONTENT_COLLECTIONS, type ContentCounts } from '../../domain/backup/restore-record';
import { formatCount } from '../../domain/text/format-text';

const SIZE_LIMIT = `${MAX_UNPACKED_BYTES / 1_000_000} MB`;
const NOUNS = { pages: 'page', cellarItems: 'container', pipes: 'pipe', customBlends: 'custom blend' };

export const JOURNAL_TOO_LARGE_MESSAGE = `Your journal is over the ${SIZE_LIMIT} that a backup can hold, so none was made. Remove some photos or empty Recently deleted, then try again.`;

export const REFUSAL_MESSAGES: Record<RefusalReason, string> = {
  foreign: `That file is not a backup from this app, so nothing was changed. A backup’s name ends in .${BACKUP_FILE_EXTENSION}; if yours is inside a ZIP file, unzip it first. For a spreadsheet, use Import.`,
  damaged: 'That backup is damaged or incomplete, so nothing was changed. Try another copy of it.',
  'newer-version':
    'That backup was made by a newer version of this app, so nothing was changed. Update the app, then try again.',
  'too-large': `That file is over the ${SIZE_LIMIT} that a backup can hold, so nothing was changed.`,
};

/** "1,200 pages, 1 pipe". Empty when every count is zero. */
export function formatContentCounts(counts: ContentCounts): string {
  return CONTENT_COLLECTIONS.filter((collection) => counts[collection] > 0)
    .map((collection) => formatCount(counts[collection], NOUNS[collection]))
    .join(', ');
}
