import SearchX from 'lucide-react-native/icons/search-x';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useBlendLookup } from '../../../data/hooks/use-blend-lookup';
import { usePreferences } from '../../../data/hooks/use-preferences';
import { useToday } from '../../../data/hooks/use-today';
import type { CellarItem } from '../../../domain/records/schemas';
import { LongList } from '../../../ui/layout/long-list';
import { Column } from '../../../ui/layout/screen';
import { useIsNarrow } from '../../../ui/layout/use-is-narrow';
import { EmptyState } from '../../../ui/primitives/empty-state';
import { RecentlyDeletedLink } from '../../../widgets/recently-deleted-link';
import { ITEM_ROW_HEIGHTS, ItemRow } from './item-row';
import { ListToolbar } from './list-toolbar';
import { SelectionBar } from './selection-bar';
import { useItemSelection } from './use-item-selection';
import type { Ledger } from './use-ledger';
import { getValueColumnWidth } from './value-cell';

const NO_MATCHES = (
  <EmptyState icon={SearchX} title="No items match" message="Try fewer words, or clear the filters." />
);

interface ItemListProps {
  ledger: Ledger;
  header: ReactNode;
  /** Shown when `ledger` has no items, even before filtering. */
  emptyState: ReactElement;
  /** The item in the detail pane. */
  detailItem?: CellarItem;
  onOpenItem: (itemId: string) => void;
}

export function ItemList({
  ledger,
  header,
  emptyState,
  detailItem,
  onOpenItem,
}: ItemListProps): ReactElement {
  const { getBlendName } = useBlendLookup();
  const preferences = usePreferences();
  const today = useToday();
  const selection = useItemSelection(ledger.groups);
  const layout = useIsNarrow() ? 'stacked' : 'regular';
  const rowHeight = ITEM_ROW_HEIGHTS[layout];
  const valueColumnWidth = useMemo(
    () => getValueColumnWidth(ledger.groups, preferences.locale),
    [ledger.groups, preferences.locale],
  );
  const hasItems = ledger.items.length > 0;
  return (
    <View style={styles.container}>
      {selection.isActive && <SelectionBar selection={selection} itemCount={ledger.matchingItems.length} />}
      <LongList
        header={
          <Column>
            {header}
            {hasItems && (
              <ListToolbar
                ledger={ledger}
                onStartSelection={selection.isActive ? undefined : selection.selectNone}
              />
            )}
          </Column>
        }
        rows={ledger.groups}
        getKey={([item]) => item.id}
        getRowLayout={(index) => ({ length: rowHeight, offset: index * rowHeight })}
        renderRow={(group) => (
          <ItemRow
            group={group}
            blendName={getBlendName(group[0])}
            preferences={preferences}
            today={today}
            layout={layout}
            valueColumnWidth={valueColumnWidth}
            isSelected={detailItem !== undefined && group.includes(detailItem)}
            isChecked={selection.isActive ? selection.isChecked(group) : undefined}
            onOpen={onOpenItem}
            onToggle={selection.toggleGroup}
          />
        )}
        scrollResetKey={ledger.filter}
        ListEmptyComponent={hasItems ? NO_MATCHES : emptyState}
        ListFooterComponent={<RecentlyDeletedLink collection="cellarItems" />}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // The selection bar is drawn last but comes first, so that focus reaches it without passing every row.
  container: { flex: 1, flexDirection: 'column-reverse' },
});
