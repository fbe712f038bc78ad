import { toCalendarDate } from '../dates/calendar-date';
import { formatDate } from '../dates/format-date';
import type { Subscription } from './subscription';

const STORE_NAMES = new Map([
  ['apple', 'the App Store'],
  ['google', 'Google Play'],
]);

/** For the middle of a sentence. A newer release may sync a `store` that this one does not know. */
export function getStoreName(store: string | null): string {
  return STORE_NAMES.get(store ?? '') ?? 'the store';
}

/** Only Apple reports the real expiry. Google's is a lease, which would read as a wrong renewal date. */
export function describeSubscription({ store, expiresAt }: Subscription, locale: string): string {
  const source = `Subscribed through ${getStoreName(store)}.`;
  if (store !== 'apple') return source;
  return `${source} The current period ends on ${formatDate(toCalendarDate(new Date(expiresAt)), locale)}.`;
}
