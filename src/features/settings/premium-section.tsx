import Award from 'lucide-react-native/icons/award';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { WHEEL_QUEUE } from '../../data/community/wheel-queue';
import { useDatabase, useServices } from '../../data/hooks/app-context';
import { useAction } from '../../data/hooks/use-action';
import { useDeviceValue } from '../../data/hooks/use-device-value';
import { usePreferences } from '../../data/hooks/use-preferences';
import { useProfile } from '../../data/hooks/use-profile';
import { useActiveSubscription } from '../../data/premium/use-active-subscription';
import { describeSubscription } from '../../domain/premium/subscription-text';
import { PROFILE_ID } from '../../domain/records/schemas';
import { formatCount } from '../../domain/text/format-text';
import { SwitchRow } from '../../ui/fields/switch-row';
import { Stack } from '../../ui/layout/stack';
import { ListRow } from '../../ui/primitives/list-row';
import { Notice } from '../../ui/primitives/notice';
import { Text } from '../../ui/primitives/text';
import { useAppNavigation } from '../../widgets/navigation/use-app-navigation';
import { SettingsSection } from './settings-section';

const SHARING_STATEMENT =
  'Each new page on a catalog blend sends the blend, its two flavor wheels and a random number, so that a retry counts once. Never your name, account, rating, notes or the page’s date. Earlier pages and edits are not sent, and a wheel cannot be recalled.';

function SharingSetting(): ReactElement {
  const database = useDatabase();
  const { communityOptIn } = useProfile();
  const queuedCount = useDeviceValue(WHEEL_QUEUE).length;
  const toggle = useAction('Toggle community sharing', (isOn: boolean) =>
    database.profile.setFields([PROFILE_ID], { communityOptIn: isOn }),
  );
  return (
    <Stack gap="sm">
      <SwitchRow
        icon={Users}
        label="Community sharing"
        description={
          queuedCount > 0
            ? `${formatCount(queuedCount, 'wheel')} waiting to be sent`
            : 'Anonymous, and needs no account.'
        }
        isOn={communityOptIn}
        onChange={toggle.run}
      />
      <Text variant="meta" color="ink2">
        {SHARING_STATEMENT}
      </Text>
      <Notice isError message={toggle.error} />
    </Stack>
  );
}

function PremiumStatus(): ReactElement {
  const navigation = useAppNavigation();
  const { purchaseClient } = useServices();
  const { premiumExpiries } = useProfile();
  const { locale } = usePreferences();
  const subscription = useActiveSubscription();
  const manage = useAction('Open subscription page', () => purchaseClient.openManagementPage());
  // Also after expiry, since the store may still be retrying a failed payment.
  const canManage = purchaseClient.store !== null && purchaseClient.store in premiumExpiries;
  return (
    <Stack gap="sm">
      <View>
        <ListRow
          icon={Award}
          label="Subscription"
          hint={subscription ? 'Active' : 'Not subscribed'}
          onPress={() => navigation.navigate('Paywall')}
        />
        {canManage && <ListRow icon={CreditCard} label="Manage subscription" onPress={manage.run} />}
      </View>
      {subscription && (
        <Text variant="meta" color="ink2">
          {describeSubscription(subscription, locale)}
        </Text>
      )}
      <Notice isError message={manage.error} />
    </Stack>
  );
}

export function PremiumSection(): ReactElement {
  const { server } = useServices();
  return (
    <>
      {server && (
        <SettingsSection title="Community">
          <SharingSetting />
        </SettingsSection>
      )}
      <SettingsSection title="Premium">
        <PremiumStatus />
      </SettingsSection>
    </>
  );
}
