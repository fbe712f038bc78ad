import CloudOff from 'lucide-react-native/icons/cloud-off';
import Lock from 'lucide-react-native/icons/lock';
import Users from 'lucide-react-native/icons/users';
import { useCallback, type ReactElement } from 'react';
import { WHEEL_QUEUE } from '../../data/community/wheel-queue';
import { useServices } from '../../data/hooks/app-context';
import { useDeviceValue } from '../../data/hooks/use-device-value';
import { useRemoteResult } from '../../data/hooks/use-remote-result';
import { useActiveSubscription } from '../../data/premium/use-active-subscription';
import { MIN_COMMUNITY_PAGE_COUNT } from '../../domain/community/protocol';
import type { Page } from '../../domain/records/schemas';
import type { CommunityClient } from '../../ports/community-client';
import { useAppNavigation } from '../../widgets/navigation/use-app-navigation';
import { ChartPlaceholder } from './community/chart-placeholder';
import { CommunityChart } from './community/community-chart';

const CHART_TITLE = 'Community aroma chart';

interface CommunitySectionProps {
  blendId: string;
  pages: Page[];
}

/** Mounted only with premium, so that no one else's device tells the server which blend is open. */
function UnlockedSection({
  blendId,
  pages,
  communityClient,
}: CommunitySectionProps & { communityClient: CommunityClient }): ReactElement {
  const { result, retry } = useRemoteResult(
    useCallback(() => communityClient.getChart(blendId), [communityClient, blendId]),
  );
  if (!result) return <ChartPlaceholder icon={Users} title={CHART_TITLE} message="Loading…" />;
  if (result.kind !== 'ok') {
    return (
      <ChartPlaceholder
        icon={CloudOff}
        title="Community chart needs a connection"
        message="The server could not be reached."
        action={{ label: 'Try again', onPress: retry }}
      />
    );
  }
  const { means, pageCount } = result.value;
  if (!means) {
    return (
      <ChartPlaceholder
        icon={Users}
        title="Not enough community pages yet"
        message={`A chart needs ${MIN_COMMUNITY_PAGE_COUNT} shared pages. This blend has ${pageCount || 'none'}.`}
      />
    );
  }
  return <CommunityChart means={means} pageCount={pageCount} ownPages={pages} />;
}

export function CommunitySection(props: CommunitySectionProps): ReactElement | null {
  const navigation = useAppNavigation();
  const { server } = useServices();
  const subscription = useActiveSubscription();
  const queuedCount = useDeviceValue(WHEEL_QUEUE).filter(
    ({ wheel }) => wheel.blendId === props.blendId,
  ).length;
  if (!server) return null;
  if (subscription) {
    // The key reloads the chart once the collector's own wheel has been sent.
    return <UnlockedSection key={queuedCount} {...props} communityClient={server.communityClient} />;
  }
  return (
    <ChartPlaceholder
      icon={Lock}
      title={CHART_TITLE}
      message="What other collectors found in this blend, shared anonymously."
      action={{ label: 'See Premium', onPress: () => navigation.navigate('Paywall') }}
    />
  );
}
