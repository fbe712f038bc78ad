import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../../ui/theme/tokens';

const MIN_COLUMN_WIDTHS = ['38%', '25%'] as const;

/** One row of facts, whose columns line up with those of the other rows. */
export function FactColumns({ children }: { children: ReactNode }): ReactElement | null {
  const facts = Children.toArray(children);
  if (facts.length === 0) return null;
  return (
    <View style={styles.row}>
      {facts.map((fact, index) => (
        <View key={index} style={[styles.column, { minWidth: MIN_COLUMN_WIDTHS[index] }]}>
          {fact}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.md, rowGap: SPACING.sm },
  column: { maxWidth: '100%' },
});
