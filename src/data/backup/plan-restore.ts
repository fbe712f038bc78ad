import {
  CONTENT_COLLECTIONS,
  getRecordKey,
  mapContentCollections,
  type ContentCounts,
  type CopyIds,
} from '../../domain/backup/restore-record';
import type { CollectionName } from '../../domain/records/collections';
import { isTombstone, type BaseRecord, type Stored } from '../../domain/records/record';
import type { Database } from '../database';
import type { BackupContext } from './backup-context';
import type { ValidBackup } from './validate-backup';

const COPY_ID_LENGTH = 32;

export interface RestorePlan {
  /** An empty journal adopts the backup's signature and settings. */
  isJournalEmpty: boolean;
  /** How many of the backup's records the journal has never held. */
  missingCounts: ContentCounts;
  /** How many of the backup's records were deleted since, forever or not. */
  deletedCounts: ContentCounts;
  /** The copies that an earlier restore made. */
  existingCopyIds: CopyIds;
  /** Those, and the copies that bringing back the deleted records would make. */
  allCopyIds: CopyIds;
}

interface Successor {
  id: string;
  record: BaseRecord | undefined;
  /** The keys of the original and of earlier copies, all deleted forever. */
  purgedKeys: string[];
}

async function readRecord(
  database: Database,
  collection: CollectionName,
  id: string,
): Promise<Stored | undefined> {
  if (collection === 'photos') return (await database.photos.readByIds([id]))[0];
  return (await database[collection].load()).byId.get(id);
}

/**
 * Finds the record that stands for `originalId`: itself or, since a tombstone is final, a copy. The id of a copy
 * derives from the id that it replaces, so a repeated restore, on any device, makes no second copy.
 */
async function findSuccessor(
  { database, hasher }: BackupContext,
  collection: CollectionName,
  originalId: string,
): Promise<Successor> {
  const purgedKeys: string[] = [];
  let id = originalId;
  let record = await readRecord(database, collection, id);
  while (record && isTombstone(record)) {
    purgedKeys.push(getRecordKey(collection, id));
    id = (await hasher.hashText(`restored/${id}`)).slice(0, COPY_ID_LENGTH);
    record = await readRecord(database, collection, id);
  }
  return { id, record, purgedKeys };
}

function toCopyIds(successors: Successor[]): CopyIds {
  return new Map(successors.flatMap(({ id, purgedKeys }) => purgedKeys.map((key) => [key, id] as const)));
}

/** Compares `backup` with the journal, and writes nothing. */
export async function planRestore(context: BackupContext, backup: ValidBackup): Promise<RestorePlan> {
  const missingCounts = mapContentCollections(() => 0);
  const deletedCounts = mapContentCollections(() => 0);
  const existingCopies: Successor[] = [];
  const newCopies: Successor[] = [];
  let isJournalEmpty = true;

  for (const collection of CONTENT_COLLECTIONS) {
    const { byId, active } = await context.database[collection].load();
    for (const id of backup.activeIds[collection]) {
      const stored = byId.get(id);
      if (!stored) {
        missingCounts[collection] += 1;
      } else if (isTombstone(stored)) {
        const copy = await findSuccessor(context, collection, id);
        const copies = copy.record ? existingCopies : newCopies;
        const photoId = collection === 'pipes' && backup.photoIdByPipeId.get(id);
        copies.push(copy);
        if (photoId) copies.push(await findSuccessor(context, 'photos', photoId));
        if (!copy.record || copy.record.isDeleted) deletedCounts[collection] += 1;
      } else if (stored.isDeleted) {
        deletedCounts[collection] += 1;
      }
    }
    if (active.length > 0 || deletedCounts[collection] > 0) isJournalEmpty = false;
  }

  return {
    isJournalEmpty,
    missingCounts,
    deletedCounts,
    existingCopyIds: toCopyIds(existingCopies),
    allCopyIds: toCopyIds([...existingCopies, ...newCopies]),
  };
}
