import { applyChanges, type Fields } from '../records/edit';
import type { Profile } from '../records/schemas';

function getExpiryTime(expiry: string | null | undefined): number {
  return expiry ? Date.parse(expiry) : 0;
}

/**
 * The profile that a device keeps at its first sign-in. Edit times are ignored, since a signature just drawn on a new
 * device is always the later one. The device contributes only what the account would otherwise lose or lack.
 */
export function adoptProfile(accountProfile: Profile, deviceProfile: Profile, now: number): Profile {
  const changes: Fields = {};
  const laterExpiries = Object.entries(deviceProfile.premiumExpiries).filter(
    ([store, expiry]) => getExpiryTime(expiry) > getExpiryTime(accountProfile.premiumExpiries[store]),
  );
  if (laterExpiries.length > 0) changes.premiumExpiries = Object.fromEntries(laterExpiries);
  if (deviceProfile.trialUsed && !accountProfile.trialUsed) changes.trialUsed = true;
  if (deviceProfile.signature && !accountProfile.signature) changes.signature = deviceProfile.signature;
  return Object.keys(changes).length > 0 ? applyChanges(accountProfile, changes, now) : accountProfile;
}
