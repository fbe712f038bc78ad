import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { formatCount } from '../../../domain/text/format-text';
import { Column } from '../../../ui/layout/screen';
import { Row } from '../../../ui/layout/stack';
import { Button } from '../../../ui/primitives/button';
import { Text } from '../../../ui/primitives/text';
import { createStylesHook } from '../../../ui/theme/theme-context';
import { SPACING } from '../../../ui/theme/tokens';
import { DeleteSheet } from '../../../widgets/delete-sheet';
import { useAndroidBack } from '../../../widgets/navigation/use-android-back';
import { MoveSheet, RevalueSheet } from './bulk-edit-sheets';
import type { ItemSelection } from './use-item-selection';

const ACTIONS = ['Move', 'Revalue', 'Delete'] as const;

/** The actions on the selected items. `itemCount` is how many could be selected. */
export function SelectionBar({
  selection,
  itemCount,
}: {
  selection: ItemSelection;
  itemCount: number;
}): ReactElement {
  const styles = useStyles();
  const [openAction, setOpenAction] = useState<(typeof ACTIONS)[number] | null>(null);
  const { itemIds, endSelection } = selection;
  useAndroidBack(endSelection);
  const isAllSelected = itemIds.length === itemCount;
  const closeSheet = (): void => setOpenAction(null);
  const sheetProps = { itemIds, onSaved: endSelection, onCancel: closeSheet };
  return (
    <View style={styles.bar}>
      <Column>
        <Row canWrap gap="lg">
          <Text role="status" aria-live="polite" style={styles.growing}>
            {itemIds.length} selected
          </Text>
          <Button
            variant="plain"
            label={isAllSelected ? 'Select none' : 'Select all'}
            onPress={isAllSelected ? selection.selectNone : selection.selectAll}
          />
          <Button variant="plain" label="Done" onPress={endSelection} />
        </Row>
        <Row canWrap style={styles.actions}>
          {ACTIONS.map((action) => (
            <Button
              key={action}
              isCompact
              variant={action === 'Delete' ? 'danger' : 'outline'}
              label={action}
              isDisabled={itemIds.length === 0}
              onPress={() => setOpenAction(action)}
              style={styles.growing}
            />
          ))}
        </Row>
      </Column>
      {openAction === 'Move' && <MoveSheet {...sheetProps} />}
      {openAction === 'Revalue' && <RevalueSheet {...sheetProps} />}
      {openAction === 'Delete' && (
        <DeleteSheet
          title={`Delete ${formatCount(itemIds.length, 'item')}?`}
          collection="cellarItems"
          ids={itemIds}
          onDeleted={endSelection}
          onCancel={closeSheet}
        />
      )}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  bar: {
    paddingBottom: SPACING.md,
    borderTopWidth: 1,
    borderColor: colors.ink,
    backgroundColor: colors.page,
  },
  actions: { rowGap: SPACING.sm },
  growing: { flexGrow: 1 },
}));
