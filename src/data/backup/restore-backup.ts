import { adoptBackupProfile, mergeBackupProfile } from '../../domain/backup/backup-profile';
import {
  CONTENT_COLLECTIONS,
  getLinkChanges,
  getRecordKey,
  mergeBackupRecord,
  relinkRecord,
  undeleteRecord,
  type CopyIds,
} from '../../domain/backup/restore-record';
import { splitIntoChunks } from '../../domain/lists';
import type { CollectionName } from '../../domain/records/collections';
import { isActive, isTombstone, type Stored } from '../../domain/records/record';
import { DEFAULT_PROFILE, PROFILE_ID, type Profile } from '../../domain/records/schemas';
import { getUntypedTable, type Database } from '../database';
import { purgeUnusedPhotos } from '../purge-records';
import { toDocument } from '../record-document';
import { writeDocuments } from '../write-documents';
import type { BackupContext, ProgressListener } from './backup-context';
import { UNFINISHED_RESTORE_TIME } from './backup-status';
import { planRestore } from './plan-restore';
import type { ValidBackup } from './validate-backup';

const RELINK_BATCH_SIZE = 250;

interface RestoreOptions {
  /** Whether to bring back the records that were deleted after the backup was made. */
  shouldUndelete: boolean;
  onProgress?: ProgressListener;
}

async function restoreProfile(database: Database, records: Stored[], shouldAdopt: boolean): Promise<void> {
  const backedUp = records.at(-1) as Stored<Profile> | undefined;
  if (!backedUp) return;
  await database.profile.modify([PROFILE_ID], (stored = DEFAULT_PROFILE) =>
    shouldAdopt ? adoptBackupProfile(stored, backedUp, Date.now()) : mergeBackupProfile(stored, backedUp),
  );
}

async function restoreRecords(
  database: Database,
  collection: CollectionName,
  records: Stored[],
  { copyIds, shouldUndelete }: { copyIds: CopyIds; shouldUndelete: boolean },
): Promise<void> {
  const backedUpById = new Map<string, Stored>();
  for (const record of records) {
    const copyId = isTombstone(record) ? undefined : copyIds.get(getRecordKey(collection, record.id));
    backedUpById.set(copyId ?? record.id, copyId ? { ...record, id: copyId } : record);
  }
  const table = getUntypedTable(database, collection);
  // Not `table.modify`, which would validate every record a second time.
  await writeDocuments(table.collection, [...backedUpById.keys()], [], (stored, id) => {
    const backedUp = backedUpById.get(id) as Stored;
    const merged = mergeBackupRecord(stored, backedUp);
    return toDocument(shouldUndelete && isActive(backedUp) ? undeleteRecord(merged, Date.now()) : merged);
  });
}

/** Points every link to a record that was deleted forever at its copy, also in records newer than the backup. */
async function relinkRecords(database: Database, copyIds: CopyIds): Promise<void> {
  for (const collection of CONTENT_COLLECTIONS) {
    const { byId } = await database[collection].load();
    const ids = [...byId.values()].filter((record) => getLinkChanges(record, copyIds)).map(({ id }) => id);
    for (const batchIds of splitIntoChunks(ids, RELINK_BATCH_SIZE)) {
      await getUntypedTable(database, collection).modify(batchIds, (stored) =>
        stored && !isTombstone(stored) ? relinkRecord(stored, copyIds, Date.now()) : undefined,
      );
    }
  }
}

/** A pipe may have lost or replaced its photo since the backup, and a photo that no pipe shows is not kept. */
async function purgeReplacedPhotos(database: Database, backup: ValidBackup, copyIds: CopyIds): Promise<void> {
  const photoIds = [...backup.photoIdByPipeId.values()].map(
    (id) => id && (copyIds.get(getRecordKey('photos', id)) ?? id),
  );
  await purgeUnusedPhotos(database, photoIds);
}

/**
 * Merges `backup` into the journal, one transaction a part. Every step is idempotent, so running it again
 * completes an interrupted restore.
 */
export async function restoreBackup(
  context: BackupContext,
  backup: ValidBackup,
  { shouldUndelete, onProgress }: RestoreOptions,
): Promise<void> {
  const { database, deviceStore } = context;
  const plan = await planRestore(context, backup);
  const copyIds = shouldUndelete ? plan.allCopyIds : plan.existingCopyIds;

  deviceStore.set(UNFINISHED_RESTORE_TIME, Date.now());
  for (const [index, part] of backup.parts.entries()) {
    const records = backup.readPart(part);
    if (part.collection === 'profile') await restoreProfile(database, records, plan.isJournalEmpty);
    else await restoreRecords(database, part.collection, records, { copyIds, shouldUndelete });
    onProgress?.((index + 1) / backup.parts.length);
  }
  if (copyIds.size > 0) await relinkRecords(database, copyIds);
  await purgeReplacedPhotos(database, backup, copyIds);
  deviceStore.remove(UNFINISHED_RESTORE_TIME);
}
