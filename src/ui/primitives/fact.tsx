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

/** The known `facts`, by label, in three columns. A long value takes the width that it needs. */
export function FactGrid({ facts }: { facts: Record<string, FactProps['value']> }): ReactElement | null {
  const knownFacts = Object.entries(facts).filter(([, value]) => value);
  if (knownFacts.length === 0) return null;
  return (
    <View style={styles.grid}>
      {knownFacts.map(([label, value]) => (
        <View key={label} style={styles.cell}>
          <Fact label={label} value={value} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  fact: { minHeight: SIZES.touchTarget, minWidth: SIZES.touchTarget, maxWidth: '100%' },
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACING.sm, marginRight: -SPACING.lg },
  cell: { minWidth: '33%', maxWidth: '100%', paddingRight: SPACING.lg },
  list: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.gutter, rowGap: SPACING.sm },
});
