import type { ValidPipeForm } from '../domain/rack/pipe-form';
import type { Pipe } from '../domain/records/schemas';
import type { Database } from './database';
import { purgeUnusedPhotos } from './purge-records';

/** Creates a pipe, or updates `base`. A new photo is stored first, so that no pipe refers to a missing one. */
export async function savePipe(
  database: Database,
  base: Pipe | undefined,
  { newPhotoBase64, ...fields }: ValidPipeForm,
): Promise<void> {
  const newPhoto = newPhotoBase64 === null ? null : await database.photos.create({ base64: newPhotoBase64 });
  const input = { ...fields, photoId: newPhoto?.id ?? fields.photoId };
  try {
    if (base) await database.pipes.update(base, input);
    else await database.pipes.create({ ...input, disposal: null });
  } finally {
    await purgeUnusedPhotos(database, [base?.photoId ?? null, input.photoId]);
  }
}
