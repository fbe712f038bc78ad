import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { SPACING } from '../theme/tokens';

interface StackProps extends ViewProps {
  gap?: keyof typeof SPACING;
}

/** Children in a column. */
export function Stack({ gap = 'md', style, ...props }: StackProps): ReactElement {
  return <View {...props} style={[{ gap: SPACING[gap] }, style]} />;
}

/** Children in a vertically centered row. */
export function Row({
  gap = 'sm',
  canWrap,
  style,
  ...props
}: StackProps & { canWrap?: boolean }): ReactElement {
  return <View {...props} style={[styles.row, canWrap && styles.wrap, { columnGap: SPACING[gap] }, style]} />;
}

/** Takes the space that its siblings leave. */
export function Fill({ style, ...props }: ViewProps): ReactElement {
  return <View {...props} style={[styles.fill, style]} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
  fill: { flex: 1 },
});
