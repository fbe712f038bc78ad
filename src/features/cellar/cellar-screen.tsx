import type { ReactElement } from 'react';
import { Column, Screen } from '../../ui/layout/screen';
import { TabHeader } from '../../ui/layout/tab-header';

export function CellarScreen(): ReactElement {
  return (
    <Screen isTab>
      <Column>
        <TabHeader title="Cellar"></TabHeader>
      </Column>
    </Screen>
  );
}
