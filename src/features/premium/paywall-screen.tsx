import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useServices } from '../../data/hooks/app-context';
import { usePreferences } from '../../data/hooks/use-preferences';
import { useActiveSubscription } from '../../data/premium/use-active-subscription';
import type { Subscription } from '../../domain/premium/subscription';
import { describeSubscription } from '../../domain/premium/subscription-text';
import type { Services } from '../../ports/services';
import { Row, Stack } from '../../ui/layout/stack';
import { Button } from '../../ui/primitives/button';
import { Notice } from '../../ui/primitives/notice';
import { Rule } from '../../ui/primitives/rule';
import { Text } from '../../ui/primitives/text';
import { DetailScreen } from '../../widgets/navigation/detail-screen';
import { useAppNavigation } from '../../widgets/navigation/use-app-navigation';
import { OfferPanel } from './offer-panel';
import { PremiumSummary } from './premium-summary';
import { usePurchase } from './use-purchase';

function ActiveStatus({ subscription }: { subscription: Subscription }): ReactElement {
  const navigation = useAppNavigation();
  const { locale } = usePreferences();
  return (
    <Stack>
      <Stack gap="xs" role="status" aria-live="polite">
        <Text variant="section" align="center">
          Premium is active
        </Text>
        <Text variant="meta" color="ink2" align="center">
          {describeSubscription(subscription, locale)}
        </Text>
      </Stack>
      <Button label="Done" onPress={() => navigation.goBack()} />
    </Stack>
  );
}

/** Why this build cannot sell premium, or null if it can. */
function getUnavailableMessage({ purchaseClient, server }: Services): string | null {
  if (!server) return 'This version of the app has no community server, so Premium is not for sale.';
  if (purchaseClient.store !== null) return null;
  return 'Subscribe in the phone app. Sign in there and here with the same email address, and Premium works in this browser too.';
}

export function PaywallScreen(): ReactElement {
  const navigation = useAppNavigation();
  const unavailableMessage = getUnavailableMessage(useServices());
  const subscription = useActiveSubscription();
  const purchase = usePurchase();
  const isForSale = !subscription && !unavailableMessage;
  return (
    <DetailScreen title="Premium">
      <PremiumSummary />
      <Rule variant="double" />
      <Stack gap="xs">
        {subscription ? (
          <ActiveStatus subscription={subscription} />
        ) : (
          <Notice message={unavailableMessage} />
        )}
        {isForSale && <OfferPanel purchase={purchase} />}
        <Row canWrap gap="xl" style={styles.links}>
          {isForSale && (
            <Button
              variant="plain"
              label="Restore"
              isDisabled={purchase.isRunning}
              onPress={purchase.restore}
            />
          )}
          <Button variant="plain" label="Terms of use" onPress={() => navigation.navigate('PremiumTerms')} />
          <Button variant="plain" label="Privacy" onPress={() => navigation.navigate('Privacy')} />
        </Row>
      </Stack>
    </DetailScreen>
  );
}

const styles = StyleSheet.create({ links: { justifyContent: 'center' } });
