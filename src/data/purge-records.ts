import {
  createTombstone,
  isActive,
  isTombstone,
  type Stored,
  type Tombstone,
} from '../domain/records/record';
import type { CachedCollectionName, Database } from './database';

/** Deletes forever those of `photoIds` that no pipe refers to, not even one in Recently deleted. */
export async function purgeUnusedPhotos(database: Database, photoIds: (string | null)[]): Promise<void> {
  const { byId } = await database.pipes.load();
  const usedIds = new Set(Array.from(byId.values(), (pipe) => (isTombstone(pipe) ? null : pipe.photoId)));
  const unusedIds = photoIds.filter((id): id is string => id !== null && !usedIds.has(id));
  await database.photos.merge(unusedIds.map((id) => createTombstone(id, '')));
}

/** Delete forever: replaces deleted records with `tombstones`, and takes the photos of pipes with them. */
export async function purgeRecords(
  database: Database,
  collection: CachedCollectionName,
  tombstones: Tombstone[],
): Promise<void> {
  const pipes = collection === 'pipes' ? await database.pipes.readByIds(tombstones.map(({ id }) => id)) : [];
  const tombstonesById = new Map(tombstones.map((tombstone) => [tombstone.id, tombstone]));
  // A record that an edit from another device has restored meanwhile is spared.
  await database[collection].modify([...tombstonesById.keys()], (stored: Stored | undefined, id: string) =>
    stored && isActive(stored) ? undefined : tombstonesById.get(id),
  );
  await purgeUnusedPhotos(
    database,
    pipes.map((pipe) => (isTombstone(pipe) ? null : pipe.photoId)),
  );
}
