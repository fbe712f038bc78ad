import { useSyncExternalStore } from 'react';
import { findLatestSubscription, type Subscription } from '../../domain/premium/subscription';
import { useProfile } from '../hooks/use-profile';
import { subscribeToClock } from '../hooks/use-today';

/** Null without premium. It turns null when the subscription expires while the app is open. */
export function useActiveSubscription(): Subscription | null {
  const subscription = findLatestSubscription(useProfile().premiumExpiries);
  const isActive = useSyncExternalStore(
    subscribeToClock,
    () => subscription !== null && Date.parse(subscription.expiresAt) > Date.now(),
  );
  return isActive ? subscription : null;
}
