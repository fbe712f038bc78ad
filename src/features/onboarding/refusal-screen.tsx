import type { ReactElement } from 'react';
import { HealthWarning } from '../../ui/primitives/health-warning';
import { Text } from '../../ui/primitives/text';
import { CoverLayout } from './cover-layout';

export function RefusalScreen(): ReactElement {
  return (
    <CoverLayout>
      <Text variant="section" headingLevel={2}>
        This app is for adults only
      </Text>
      <Text role="alert" color="ink2">
        You are under the legal age for tobacco in your region, so you cannot use this journal. Please close
        the app.
      </Text>
      <HealthWarning />
    </CoverLayout>
  );
}
