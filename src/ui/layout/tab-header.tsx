import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../primitives/text';
import { SPACING } from '../theme/tokens';

/** A tab's large title. `children` are its actions. */
export function TabHeader({ title, children }: { title: string; children?: ReactNode }): ReactElement {
  return (
    <View style={styles.header}>
      <Text variant="title" headingLevel={1} maxFontSizeMultiplier={1.4} style={styles.title}>
        {title}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.sm,
  },
  title: { flexGrow: 1 },
});
