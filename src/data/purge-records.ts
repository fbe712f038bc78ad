import { createTombstone, isTombstone, type Tombstone } from '../domain/records/record';
import type { CachedCollectionName, Database } from './database';

/** Deletes forever those of `photoIds` that no pipe refers to, not even one in Recently deleted. */
export async function purgeUnusedPhotos(database: Database, photoIds: (string | null)[]): Promise<void> {
  const { byId } = await database.pipes.load();
  const usedIds = new Set(Array.from(byId.values(), (pipe) => (isTombstone(pipe) ? null : pipe.photoId)));
  const unusedIds = photoIds.filter((id): id is string => id !== null && !usedIds.has(id));
  await database.photos.merge(unusedIds.map((id) => createTombstone(id, '')));
}

/** Delete forever: replaces records with `tombstones`, and takes the photos of pipes with them. */
export async function purgeRecords(
  database: Database,
  collection: CachedCollectionName,
  tombstones: Tombstone[],
): Promise<void> {
  const pipes = collection === 'pipes' ? await database.pipes.readByIds(tombstones.map(({ id }) => id)) : [];
  await database[collection].merge(tombstones);
  await purgeUnusedPhotos(
    database,
    pipes.map((pipe) => (isTombstone(pipe) ? null : pipe.photoId)),
  );
}
