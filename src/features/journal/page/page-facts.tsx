import type { ReactElement } from 'react';
import { useStoredRecord } from '../../../data/hooks/use-records';
import { getCountryName } from '../../../domain/catalog/countries';
import { getPipeName } from '../../../domain/rack/pipe-name';
import { isActive } from '../../../domain/records/record';
import type { Page } from '../../../domain/records/schemas';
import { Fact, FactList } from '../../../ui/primitives/fact';
import { GlossaryFacts } from '../../../widgets/glossary-facts';
import { useAppNavigation } from '../../../widgets/navigation/use-app-navigation';
import { TinFacts } from './tin-facts';

export function PageFacts({ page }: { page: Page }): ReactElement {
  const navigation = useAppNavigation();
  const pipe = useStoredRecord('pipes', page.pipeId);
  return (
    <FactList>
      <GlossaryFacts leaf={page.leaf} cut={page.cut} strength={page.strength} />
      <Fact
        label="Made in"
        value={page.country && getCountryName(page.country)}
        onPress={() => navigation.push('Blend', { blendId: page.blendId })}
      />
      {pipe && (
        <Fact
          label="Pipe"
          value={getPipeName(pipe)}
          onPress={isActive(pipe) ? () => navigation.push('Pipe', { pipeId: pipe.id }) : undefined}
        />
      )}
      <TinFacts page={page} />
    </FactList>
  );
}
