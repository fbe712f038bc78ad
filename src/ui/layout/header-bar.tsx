import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../primitives/text';
import { SIZES, SPACING } from '../theme/tokens';
import { Column } from './screen';

interface HeaderBarProps {
  title?: string;
  left?: ReactNode;
  right?: ReactNode;
  /** The width of the content below, gutters included. */
  maxWidth?: number;
}

/** The bar at the top of a pushed screen. */
export function HeaderBar({ title, left, right, maxWidth = SIZES.column }: HeaderBarProps): ReactElement {
  return (
    <Column style={[styles.bar, { maxWidth }]}>
      <View style={[styles.side, title !== undefined && styles.equalSide]}>{left}</View>
      {title !== undefined && (
        <Text variant="row" align="center" headingLevel={1} maxFontSizeMultiplier={1.4} style={styles.title}>
          {title}
        </Text>
      )}
      <View style={[styles.side, styles.right, title !== undefined && styles.equalSide]}>{right}</View>
    </Column>
  );
}

const styles = StyleSheet.create({
  bar: { minHeight: 56, flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  side: { flexGrow: 1, flexDirection: 'row', alignItems: 'center' },
  equalSide: { flexBasis: 0 },
  right: { justifyContent: 'flex-end' },
  title: { maxWidth: '46%' },
});
