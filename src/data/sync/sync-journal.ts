import { COLLECTION_NAMES, findRecordError, type CollectionName } from '../../domain/records/collections';
import { isTombstone } from '../../domain/records/record';
import { PROFILE_ID } from '../../domain/records/schemas';
import { adoptProfile } from '../../domain/sync/adopt-profile';
import { pullChanges, repairDamagedRecords, rewindToUnreadableRecords } from './pull-changes';
import { pushChanges, retryRefusedRecords } from './push-changes';
import { purgeReplacedPhotos } from './replaced-photos';
import type { SyncRun } from './sync-run';

async function adoptAccountProfile(run: SyncRun): Promise<void> {
  const { records, mark } = await run.pullBatch('profile', 0);
  await run.saveState({ mark });
  const [accountProfile] = records;
  if (accountProfile) {
    if (findRecordError('profile', accountProfile) || isTombstone(accountProfile)) {
      return run.saveProgress('profile', { unreadable: { ids: [PROFILE_ID], since: 0 } });
    }
    await run.database.profile.modify([PROFILE_ID], (stored) =>
      stored && !isTombstone(stored) ? adoptProfile(accountProfile, stored, Date.now()) : accountProfile,
    );
  }
  await run.saveState({ hasAdoptedProfile: true });
}

async function syncCollection(run: SyncRun, collection: CollectionName): Promise<void> {
  const hasPushed = await pushChanges(run, collection);
  if (!hasPushed && !run.isUpToDate(collection)) await pullChanges(run, collection);
  await repairDamagedRecords(run, collection);
  if (collection === 'pipes') await purgeReplacedPhotos(run);
}

/** One complete sync. With `shouldRetrySkipped`, refused and unreadable records get another attempt. */
export async function syncJournal(run: SyncRun, shouldRetrySkipped: boolean): Promise<void> {
  if (!run.state.hasAdoptedProfile) await adoptAccountProfile(run);
  // Until the account's profile is adopted, pushing this device's would replace the account's signature.
  const collections = COLLECTION_NAMES.filter((name) => name !== 'profile' || run.state.hasAdoptedProfile);
  for (const collection of collections) {
    if (shouldRetrySkipped) await rewindToUnreadableRecords(run, collection);
    await syncCollection(run, collection);
  }
  for (const collection of collections) {
    if (shouldRetrySkipped || run.hasPushedTombstone) await retryRefusedRecords(run, collection);
    // Sends what was saved meanwhile, and moves the push checkpoint past the pulled records.
    await pushChanges(run, collection);
  }
  await run.saveState({ lastSyncedAt: Date.now() });
}
