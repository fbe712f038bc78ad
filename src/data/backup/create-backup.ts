import { createArchiveWriter } from '../../domain/backup/archive-writer';
import { toPortableProfile } from '../../domain/backup/backup-profile';
import { CONTENT_COLLECTIONS } from '../../domain/backup/restore-record';
import { COLLECTION_NAMES } from '../../domain/records/collections';
import { getUntypedTable, type Database } from '../database';
import type { BackupContext, ProgressListener } from './backup-context';

const RECORD_BATCH_SIZE = 250;
const PHOTO_BATCH_SIZE = 5;

/** Photos are counted by their pipes, because counting them in storage would read them all. */
async function estimateBatchCount(database: Database): Promise<number> {
  const snapshots = await Promise.all(CONTENT_COLLECTIONS.map((collection) => database[collection].load()));
  const recordCount = snapshots.reduce((total, { byId }) => total + byId.size, 0);
  const photoCount = database.pipes.getSnapshot().active.filter((pipe) => pipe.photoId !== null).length;
  return recordCount / RECORD_BATCH_SIZE + photoCount / PHOTO_BATCH_SIZE + COLLECTION_NAMES.length;
}

/** Returns the backup file's content. Rejects with `BackupRefusedError` when the journal exceeds the size limit. */
export async function createBackup(
  { database, hasher }: BackupContext,
  onProgress?: ProgressListener,
): Promise<Uint8Array> {
  const writer = createArchiveWriter(hasher);
  const estimatedBatchCount = await estimateBatchCount(database);
  let batchCount = 0;

  await writer.addRecords('profile', (await database.profile.readAll()).map(toPortableProfile));
  for (const collection of COLLECTION_NAMES.filter((name) => name !== 'profile')) {
    const batchSize = collection === 'photos' ? PHOTO_BATCH_SIZE : RECORD_BATCH_SIZE;
    await getUntypedTable(database, collection).readInBatches(batchSize, async (records) => {
      await writer.addRecords(collection, records);
      batchCount += 1;
      onProgress?.(Math.min(batchCount / estimatedBatchCount, 1));
    });
  }
  return writer.finish(new Date().toISOString());
}
