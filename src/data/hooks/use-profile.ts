import { DEFAULT_PROFILE, PROFILE_ID, type Profile } from '../../domain/records/schemas';
import { useRecord } from './use-records';

export function useProfile(): Profile {
  return useRecord('profile', PROFILE_ID) ?? DEFAULT_PROFILE;
}
