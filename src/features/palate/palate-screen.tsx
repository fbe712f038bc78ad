import type { ReactElement } from 'react';
import { Column, Screen } from '../../ui/layout/screen';
import { TabHeader } from '../../ui/layout/tab-header';

export function PalateScreen(): ReactElement {
  return (
    <Screen isTab>
      <Column>
        <TabHeader title="Palate"></TabHeader>
      </Column>
    </Screen>
  );
}
