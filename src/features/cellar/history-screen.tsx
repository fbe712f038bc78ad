import { useCallback, type ReactElement } from 'react';
import { TinIcon } from '../../ui/drawings/glyphs';
import { ChipGroup } from '../../ui/fields/chip-group';
import { HeaderBar } from '../../ui/layout/header-bar';
import { Screen } from '../../ui/layout/screen';
import { Stack } from '../../ui/layout/stack';
import { EmptyState } from '../../ui/primitives/empty-state';
import { BackButton } from '../../widgets/navigation/back-button';
import { useAppNavigation } from '../../widgets/navigation/use-app-navigation';
import { ItemFilters } from './list/item-filters';
import { ItemList } from './list/item-list';
import { TotalsHeader } from './list/totals-header';
import { useLedger } from './list/use-ledger';

const STATE_OPTIONS = [
  { value: null, label: 'All' },
  { value: 'finished', label: 'Finished' },
  { value: 'buyAgain', label: 'Buy again' },
  { value: 'disposed', label: 'Parted with' },
] as const;

export function HistoryScreen(): ReactElement {
  const navigation = useAppNavigation();
  const ledger = useLedger('history');
  const openItem = useCallback((itemId: string) => navigation.push('CellarItem', { itemId }), [navigation]);
  const header = (
    <Stack gap="sm">
      <ItemFilters ledger={ledger} searchLabel="Search the history" />
      <ChipGroup
        label="State"
        options={STATE_OPTIONS}
        value={ledger.filter.state}
        onChange={(state) => ledger.updateFilter({ state })}
      />
      <TotalsHeader ledger={ledger} />
    </Stack>
  );
  const emptyState = (
    <EmptyState
      icon={TinIcon}
      title="No history yet"
      message="Items that you finish, sell, trade or give away are kept here."
    />
  );
  return (
    <Screen>
      <HeaderBar title="History" left={<BackButton />} />
      <ItemList
        ledger={ledger}
        header={ledger.items.length > 0 && header}
        emptyState={emptyState}
        onOpenItem={openItem}
      />
    </Screen>
  );
}
