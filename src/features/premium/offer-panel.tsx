import { useCallback, type ReactElement } from 'react';
import { useServices } from '../../data/hooks/app-context';
import { useProfile } from '../../data/hooks/use-profile';
import { useRemoteResult } from '../../data/hooks/use-remote-result';
import type { Offer } from '../../ports/purchase-client';
import { Stack } from '../../ui/layout/stack';
import { Button } from '../../ui/primitives/button';
import { Notice } from '../../ui/primitives/notice';
import { Text } from '../../ui/primitives/text';
import { describeRenewal, describeTrial, formatPrice } from './offer-text';
import type { Purchase } from './use-purchase';

function OfferDetails({ storeOffer, purchase }: { storeOffer: Offer; purchase: Purchase }): ReactElement {
  const { store } = useServices().purchaseClient;
  const { trialUsed } = useProfile();
  const offer = trialUsed ? { ...storeOffer, trial: null } : storeOffer;
  const hasOptionalTrial = offer.trial?.isAutomatic === false;
  return (
    <Stack gap="sm">
      <Stack gap="xs">
        <Text variant="section" align="center">
          {formatPrice(offer)}
        </Text>
        {(offer.trial ?? trialUsed) && (
          <Text variant="meta" color="ink2" align="center">
            {offer.trial ? describeTrial(offer.trial) : 'The free trial is for first-time subscribers.'}
          </Text>
        )}
      </Stack>
      {hasOptionalTrial && (
        <Button
          label="Start free trial"
          isDisabled={purchase.isRunning}
          onPress={() => purchase.subscribe({ hasTrial: true })}
        />
      )}
      <Button
        label="Subscribe"
        variant={hasOptionalTrial ? 'outline' : 'primary'}
        isDisabled={purchase.isRunning}
        onPress={() => purchase.subscribe({ hasTrial: offer.trial?.isAutomatic ?? false })}
      />
      {purchase.notice && <Notice {...purchase.notice} />}
      <Text variant="meta" color="ink2" align="center">
        {describeRenewal(offer, store)}
      </Text>
    </Stack>
  );
}

/** The store's price and trial, and the outcome of the last purchase or restore. */
export function OfferPanel({ purchase }: { purchase: Purchase }): ReactElement {
  const { purchaseClient } = useServices();
  const { result, retry } = useRemoteResult(useCallback(() => purchaseClient.getOffer(), [purchaseClient]));
  if (result?.kind === 'available') return <OfferDetails storeOffer={result.offer} purchase={purchase} />;
  return (
    <Stack gap="sm">
      {result ? (
        <Notice
          message="The price needs a connection to the store."
          action={{ label: 'Try again', onPress: retry }}
        />
      ) : (
        <Notice message="Asking the store for the price…" />
      )}
      {purchase.notice && <Notice {...purchase.notice} />}
    </Stack>
  );
}
