import Plus from 'lucide-react-native/icons/plus';
import { useCallback, useState, type ReactElement } from 'react';
import { useRecord, useRecords } from '../../data/hooks/use-records';
import type { CellarItem } from '../../domain/records/schemas';
import { TinIcon } from '../../ui/drawings/glyphs';
import { MenuChip } from '../../ui/fields/menu-chip';
import { Screen } from '../../ui/layout/screen';
import { SplitView } from '../../ui/layout/split-view';
import { Stack } from '../../ui/layout/stack';
import { TabHeader } from '../../ui/layout/tab-header';
import { useIsWide } from '../../ui/layout/use-is-wide';
import { Button } from '../../ui/primitives/button';
import { EmptyState } from '../../ui/primitives/empty-state';
import { EmptyTab } from '../../widgets/empty-tab';
import type { TabProps } from '../../widgets/navigation/feature';
import { useAppNavigation } from '../../widgets/navigation/use-app-navigation';
import { ItemDetail } from './item/item-detail';
import { ItemFilters } from './list/item-filters';
import { ItemList } from './list/item-list';
import { ItemsByYear } from './list/items-by-year';
import { TotalsHeader } from './list/totals-header';
import { useLedger } from './list/use-ledger';

const STATE_OPTIONS = [
  { value: null, label: 'Sealed or open' },
  { value: 'sealed', label: 'Sealed' },
  { value: 'open', label: 'Open' },
] as const;

const EMPTY_STATE = {
  icon: TinIcon,
  title: 'Your cellar is empty',
  message: 'Keep each tin, jar and bag with its cost, its value and its age.',
};

/** The item of `itemId`, or else `defaultItem`, which then stays selected when it moves in the list or leaves it. */
function useDetailItem(
  itemId: string | undefined,
  defaultItem: CellarItem | undefined,
): CellarItem | undefined {
  const [fallbackId, setFallbackId] = useState(defaultItem?.id);
  const fallbackItem = useRecord('cellarItems', fallbackId);
  if (!fallbackItem && fallbackId !== defaultItem?.id) setFallbackId(defaultItem?.id);
  return useRecord('cellarItems', itemId) ?? fallbackItem;
}

export function CellarScreen({ route }: TabProps<'Cellar'>): ReactElement {
  const navigation = useAppNavigation();
  const isWide = useIsWide();
  const hasItems = useRecords('cellarItems').active.length > 0;
  const ledger = useLedger('cellar');
  const detailItem = useDetailItem(route.params?.itemId, ledger.groups[0]?.[0]);
  const addItem = (): void => navigation.navigate('CellarItemEditor');
  const openItem = useCallback(
    (itemId: string) =>
      isWide ? navigation.setParams({ itemId }) : navigation.navigate('CellarItem', { itemId }),
    [isWide, navigation],
  );

  if (!hasItems) return <EmptyTab tabTitle="Cellar" {...EMPTY_STATE} addLabel="Add Item" onAdd={addItem} />;
  const header = (
    <>
      <TabHeader title="Cellar">
        <Button isCompact variant="outline" icon={Plus} label="Add Item" onPress={addItem} />
      </TabHeader>
      <Stack gap="sm">
        <ItemFilters ledger={ledger} searchLabel="Search the cellar">
          <MenuChip
            isFilter
            label="State"
            options={STATE_OPTIONS}
            value={ledger.filter.state}
            onChange={(state) => ledger.updateFilter({ state })}
          />
        </ItemFilters>
        <TotalsHeader ledger={ledger}>
          <Button variant="plain" label="History" onPress={() => navigation.navigate('CellarHistory')} />
        </TotalsHeader>
        {/* Hidden during a search, so that the first results fit above the keyboard. */}
        {ledger.filter.query === '' && <ItemsByYear items={ledger.matchingItems} />}
      </Stack>
    </>
  );
  return (
    <Screen isTab>
      <SplitView
        list={
          <ItemList
            ledger={ledger}
            header={header}
            emptyState={<EmptyState {...EMPTY_STATE} />}
            detailItem={isWide ? detailItem : undefined}
            onOpenItem={openItem}
          />
        }
        detail={detailItem && <ItemDetail key={detailItem.id} item={detailItem} />}
      />
    </Screen>
  );
}
