import { use, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { CheckMark } from '../fields/option-row';
import { FocusDetailContext } from '../layout/split-view';
import { createStylesHook } from '../theme/theme-context';
import { SPACING } from '../theme/tokens';
import { Touchable } from './touchable';

interface LedgerRowProps {
  label: string;
  /** Whether the detail pane shows this row. */
  isSelected: boolean;
  /** Makes the row a checkbox, for selecting many. */
  isChecked?: boolean;
  onPress: () => void;
  onLongPress?: () => void;
  children: ReactNode;
}

/** A ruled row of a `LongList`. */
export function LedgerRow({
  isSelected,
  isChecked,
  onPress,
  children,
  ...touchableProps
}: LedgerRowProps): ReactElement {
  const styles = useStyles();
  const isCheckbox = isChecked !== undefined;
  const focusDetail = use(FocusDetailContext);

  function handlePress(): void {
    onPress();
    if (!isCheckbox) focusDetail();
  }

  return (
    <Touchable
      isNamedByContent
      {...touchableProps}
      role={isCheckbox ? 'checkbox' : 'button'}
      aria-checked={isChecked}
      aria-current={isSelected || undefined}
      onPress={handlePress}
      style={[styles.row, isSelected && styles.selected]}
    >
      <View style={styles.content}>
        {isCheckbox && <CheckMark role="checkbox" isChecked={isChecked} />}
        {children}
      </View>
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  row: { flex: 1, paddingHorizontal: SPACING.gutter, outlineOffset: -2 },
  selected: { backgroundColor: colors.well },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    borderBottomWidth: 1,
    borderColor: colors.rule,
  },
}));
