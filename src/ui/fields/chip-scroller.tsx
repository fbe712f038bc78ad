import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useIsWide } from '../layout/use-is-wide';
import { SPACING } from '../theme/tokens';

/** Lets a wrapping row of chips scroll sideways to the screen's edges instead, except on a wide window. */
export function ChipScroller({ children }: { children: ReactElement }): ReactElement {
  if (useIsWide()) return children;
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.scroller}
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { marginHorizontal: -SPACING.gutter },
  content: { paddingHorizontal: SPACING.gutter },
});
