import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SIZES, SPACING } from '../theme/tokens';
import { Rule } from './rule';
import { Text } from './text';

/** A serif heading over a rule. `children` sit at its right end. */
export function SectionHeading({ title, children }: { title: string; children?: ReactNode }): ReactElement {
  return (
    <View>
      <View style={styles.row}>
        <Text variant="section" headingLevel={2} style={styles.title}>
          {title}
        </Text>
        {children}
      </View>
      <Rule variant="strong" />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: SIZES.touchTarget, flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  title: { flex: 1 },
});
