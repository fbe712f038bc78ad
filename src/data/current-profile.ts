import { isActive } from '../domain/records/record';
import { DEFAULT_PROFILE, PROFILE_ID, type Profile } from '../domain/records/schemas';
import type { Database } from './database';

/** `useProfile` for code outside React. */
export function getProfile(database: Database): Profile {
  const profile = database.profile.getSnapshot().byId.get(PROFILE_ID);
  return profile && isActive(profile) ? profile : DEFAULT_PROFILE;
}
