import { dequal as isDeepEqual } from 'dequal/lite';
import { applyChanges, type Fields } from '../records/edit';
import { mergeRecords } from '../records/merge';
import { isTombstone, type Stored } from '../records/record';
import { DEFAULT_PROFILE, type Profile } from '../records/schemas';

const { communityOptIn, premiumExpiries, trialUsed } = DEFAULT_PROFILE;
const EXCLUDED_FIELD_DEFAULTS = { communityOptIn, premiumExpiries, trialUsed };
const EXCLUDED_FIELDS = Object.keys(EXCLUDED_FIELD_DEFAULTS);

/** Resets premium and sharing consent to defaults without edit times, which change nothing in a merge. */
export function toPortableProfile(profile: Stored<Profile>): Profile {
  if (isTombstone(profile)) return DEFAULT_PROFILE;
  const editTimes = Object.entries(profile.editTimes).filter(
    ([fieldKey]) => !EXCLUDED_FIELDS.includes(fieldKey.split('.')[0] ?? ''),
  );
  return {
    ...profile,
    ...EXCLUDED_FIELD_DEFAULTS,
    isDeleted: false,
    editTimes: Object.fromEntries(editTimes),
  };
}

/** Merges by the sync rule. Whatever the file says, premium and sharing consent stay as they are. */
export function mergeBackupProfile(stored: Stored<Profile>, backedUp: Stored<Profile>): Stored<Profile> {
  return mergeRecords(stored, toPortableProfile(backedUp));
}

/** Like `mergeBackupProfile`, but the backup's signature and settings win even over later ones. */
export function adoptBackupProfile(
  stored: Stored<Profile>,
  backedUp: Stored<Profile>,
  now: number,
): Stored<Profile> {
  const merged = mergeBackupProfile(stored, backedUp);
  if (isTombstone(merged)) return merged;
  const { signature, weightSystem, currency } = toPortableProfile(backedUp);
  const mergedFields: Fields = merged;
  const changes = Object.entries({ signature: signature ?? merged.signature, weightSystem, currency }).filter(
    ([field, value]) => !isDeepEqual(value, mergedFields[field]),
  );
  return changes.length > 0 ? applyChanges(merged, Object.fromEntries(changes), now) : merged;
}
