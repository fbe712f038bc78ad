import type { ReactElement } from 'react';
import { usePreferences } from '../../../data/hooks/use-preferences';
import { useStoredRecord } from '../../../data/hooks/use-records';
import { getContainerName } from '../../../domain/cellar/container-name';
import { formatAge, getTinAge } from '../../../domain/cellar/item-age';
import { isActive, isTombstone } from '../../../domain/records/record';
import type { Page } from '../../../domain/records/schemas';
import { capitalizeText } from '../../../domain/text/format-text';
import { Fact } from '../../../ui/primitives/fact';
import { useAppNavigation } from '../../../widgets/navigation/use-app-navigation';
import { FactColumns } from './fact-columns';

/** The page's tin, and its age on the day of the tasting. */
export function TinFacts({ page }: { page: Page }): ReactElement | null {
  const navigation = useAppNavigation();
  const preferences = usePreferences();
  const tin = useStoredRecord('cellarItems', page.cellarItemId);
  if (!tin) return null;
  const age = isTombstone(tin) ? null : getTinAge(tin, page.tastedAt);
  return (
    <FactColumns>
      <Fact
        label="Tin"
        value={getContainerName(tin, preferences)}
        onPress={isActive(tin) ? () => navigation.push('CellarItem', { itemId: tin.id }) : undefined}
      />
      <Fact label="Tin age" value={age && capitalizeText(formatAge(age))} />
    </FactColumns>
  );
}
