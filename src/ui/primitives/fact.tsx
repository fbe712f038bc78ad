import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SIZES, SPACING } from '../theme/tokens';
import { Text } from './text';
import { Touchable } from './touchable';

interface FactProps {
  label: string;
  /** Nothing is rendered without a value. */
  value: string | null | undefined;
  onPress?: () => void;
}

/** A recorded value under its small-capitals label. */
export function Fact({ label, value, onPress }: FactProps): ReactElement | null {
  if (!value) return null;
  const content = (
    <>
      <Text variant="label" color="ink2">
        {label}
      </Text>
      <Text variant="prose">{value}</Text>
    </>
  );
  if (!onPress) return <View style={styles.fact}>{content}</View>;
  return (
    <Touchable label={`${label}: ${value}`} onPress={onPress} style={styles.fact}>
      {content}
    </Touchable>
  );
}

/** Facts side by side, wrapping when they do not fit. */
export function FactList({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.list}>{children}</View>;
}

const styles = StyleSheet.create({
  fact: { minHeight: SIZES.touchTarget, minWidth: SIZES.touchTarget, maxWidth: '100%' },
  list: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.gutter, rowGap: SPACING.sm },
});
