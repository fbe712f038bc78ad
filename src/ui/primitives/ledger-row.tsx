import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { createStylesHook } from '../theme/theme-context';
import { SPACING } from '../theme/tokens';
import { Touchable } from './touchable';

interface LedgerRowProps {
  label: string;
  /** Whether the detail pane shows this row. */
  isSelected: boolean;
  onPress: () => void;
  children: ReactNode;
}

/** A ruled row of a `LongList`. */
export function LedgerRow({ label, isSelected, onPress, children }: LedgerRowProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable label={label} onPress={onPress} style={[styles.row, isSelected && styles.selected]}>
      <View style={styles.content}>{children}</View>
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
