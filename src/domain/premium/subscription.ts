import type { Fields } from '../records/edit';
import type { Profile } from '../records/schemas';

type PremiumFields = Pick<Profile, 'premiumExpiries' | 'trialUsed'>;

export interface Subscription {
  store: string;
  /** An ISO instant. */
  expiresAt: string;
}

/** The subscription that ends last, whether or not it has ended. */
export function findLatestSubscription(premiumExpiries: Profile['premiumExpiries']): Subscription | null {
  const subscriptions = Object.entries(premiumExpiries)
    .flatMap(([store, expiresAt]) => (expiresAt ? [{ store, expiresAt }] : []))
    .sort((left, right) => Date.parse(right.expiresAt) - Date.parse(left.expiresAt));
  return subscriptions[0] ?? null;
}

/** The profile changes that record what `store` reported. `expiresAt` is null for no subscription. */
export function getPremiumChanges(profile: PremiumFields, store: string, expiresAt: string | null): Fields {
  const changes: Fields = {};
  if (expiresAt !== (profile.premiumExpiries[store] ?? null))
    changes.premiumExpiries = { [store]: expiresAt };
  // The trial is for first-time subscribers, so any subscription uses it up.
  if (expiresAt !== null && !profile.trialUsed) changes.trialUsed = true;
  return changes;
}
