import type { ReactElement } from 'react';
import { useStoredRecord } from '../../../data/hooks/use-records';
import { getCountryName } from '../../../domain/catalog/countries';
import { getPipeName } from '../../../domain/rack/pipe-name';
import { isActive } from '../../../domain/records/record';
import type { Page } from '../../../domain/records/schemas';
import { Stack } from '../../../ui/layout/stack';
import { Fact } from '../../../ui/primitives/fact';
import { GlossaryFact, StrengthFact } from '../../../widgets/glossary-facts';
import { useAppNavigation } from '../../../widgets/navigation/use-app-navigation';
import { FactColumns } from './fact-columns';
import { TinFacts } from './tin-facts';

export function PageFacts({ page }: { page: Page }): ReactElement {
  const navigation = useAppNavigation();
  const pipe = useStoredRecord('pipes', page.pipeId);
  return (
    <Stack gap="sm">
      <GlossaryFact label="Leaf" terms={page.leaf} />
      <FactColumns>
        {page.country && (
          <Fact
            label="Made in"
            value={getCountryName(page.country)}
            onPress={() => navigation.push('Blend', { blendId: page.blendId })}
          />
        )}
        {page.cut && <GlossaryFact label="Cut" terms={[page.cut]} />}
        {page.strength !== null && <StrengthFact strength={page.strength} />}
      </FactColumns>
      {pipe && (
        <Fact
          label="Pipe"
          value={getPipeName(pipe)}
          onPress={isActive(pipe) ? () => navigation.push('Pipe', { pipeId: pipe.id }) : undefined}
        />
      )}
      <TinFacts page={page} />
    </Stack>
  );
}
