import { openDatabase } from '../../src/data/database';
import { PROFILE_ID } from '../../src/domain/records/schemas';
import type { Persistence } from '../../src/ports/persistence';
import type { JournalRecords } from './sample-journal';

/** Writes `journal` into a database that has no profile yet, and leaves any other as it is. */
export async function seedDatabase(persistence: Persistence, journal: JournalRecords): Promise<void> {
  const database = await openDatabase(persistence);
  const [profile] = await database.profile.readByIds([PROFILE_ID]);
  if (!profile) {
    await database.photos.merge(journal.photos);
    await database.customBlends.merge(journal.customBlends);
    await database.pipes.merge(journal.pipes);
    await database.cellarItems.merge(journal.cellarItems);
    await database.pages.merge(journal.pages);
    await database.profile.merge(journal.profile);
  }
  await database.close();
}
