import { isTombstone, type Stored } from '../../domain/records/record';
import type { Pipe } from '../../domain/records/schemas';
import { purgeUnusedPhotos } from '../purge-records';
import type { SyncRun } from './sync-run';

function getPhotoId(pipe: Stored<Pipe> | undefined): string | null {
  return pipe && !isTombstone(pipe) ? pipe.photoId : null;
}

/**
 * Records the photos that merging `pulledPipes` may leave unused. Only these are ever purged: any other photo without
 * a pipe may belong to one that has not arrived yet.
 */
export async function trackReplacedPhotos(run: SyncRun, pulledPipes: Stored<Pipe>[]): Promise<void> {
  const { byId } = await run.database.pipes.load();
  const photoIds = new Set(run.state.replacedPhotoIds);
  for (const pulledPipe of pulledPipes) {
    const photoId = getPhotoId(byId.get(pulledPipe.id));
    if (photoId !== null && photoId !== getPhotoId(pulledPipe)) photoIds.add(photoId);
  }
  await run.saveState({ replacedPhotoIds: [...photoIds] });
}

/** Call once every pipe has been pulled. It waits while any pipe cannot be read, as that one may use the photo. */
export async function purgeReplacedPhotos(run: SyncRun): Promise<void> {
  const { database, state } = run;
  if (state.replacedPhotoIds.length === 0) return;
  // Loading is what detects a damaged pipe.
  await database.pipes.load();
  if (run.getProgress('pipes').unreadable || database.countDamagedRecords('pipes') > 0) return;
  await purgeUnusedPhotos(database, state.replacedPhotoIds);
  await run.saveState({ replacedPhotoIds: [] });
}
