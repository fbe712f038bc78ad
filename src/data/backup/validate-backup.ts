import { openArchive, type BackupArchive } from '../../domain/backup/archive-reader';
import type { TextHasher } from '../../domain/backup/backup-format';
import { mapContentCollections, type ContentCollection } from '../../domain/backup/restore-record';
import { isActive } from '../../domain/records/record';
import type { Pipe } from '../../domain/records/schemas';
import type { ProgressListener } from './backup-context';

/** A backup of which every record has passed validation. It keeps their ids alone in memory. */
export interface ValidBackup extends BackupArchive {
  /** The records that were not deleted when the backup was made. */
  activeIds: Record<ContentCollection, Set<string>>;
  photoIdByPipeId: Map<string, string | null>;
}

/** Reads the whole file and writes nothing. Rejects with `BackupRefusedError`. */
export async function validateBackup(
  bytes: Uint8Array,
  hasher: TextHasher,
  onProgress?: ProgressListener,
): Promise<ValidBackup> {
  const archive = await openArchive(bytes, hasher);
  const activeIds = mapContentCollections(() => new Set<string>());
  const photoIdByPipeId = new Map<string, string | null>();

  for (const [index, part] of archive.parts.entries()) {
    const records = await archive.validatePart(part);
    onProgress?.((index + 1) / archive.parts.length);
    // Hashing in a browser does not yield to the event loop, so the screen would freeze until the last part.
    await new Promise((resolve) => setTimeout(resolve, 0));
    if (part.collection === 'profile' || part.collection === 'photos') continue;
    for (const record of records.filter(isActive)) {
      activeIds[part.collection].add(record.id);
      if (part.collection === 'pipes') photoIdByPipeId.set(record.id, (record as Pipe).photoId);
    }
  }
  return { ...archive, activeIds, photoIdByPipeId };
}
