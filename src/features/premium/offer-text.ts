import { getStoreName } from '../../domain/premium/subscription-text';
import { formatCount } from '../../domain/text/format-text';
import type { Offer, Period, StoreId } from '../../ports/purchase-client';

function formatPeriod({ count, unit }: Period): string {
  return formatCount(count, unit);
}

/** "$2.99 a month" or "$7.99 every 3 months". */
export function formatPrice({ price, period }: Offer): string {
  return period.count === 1 ? `${price} a ${period.unit}` : `${price} every ${formatPeriod(period)}`;
}

export function describeTrial({ period, isAutomatic }: NonNullable<Offer['trial']>): string {
  return isAutomatic
    ? `Subscribing starts with a one-time free trial of ${formatPeriod(period)}.`
    : `Try it free for ${formatPeriod(period)}, once.`;
}

/** The disclosure that both stores require beside the purchase buttons. */
export function describeRenewal(offer: Offer, store: StoreId | null): string {
  const start = offer.trial ? ', starting when the trial ends if you take it' : '';
  return `You are charged ${formatPrice(offer)} through ${getStoreName(store)}${start}. The subscription renews automatically unless you cancel there at least 24 hours before the ${offer.trial ? 'trial or ' : ''}period ends.`;
}
