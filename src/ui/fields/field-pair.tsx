import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useWrappingStyle } from '../layout/use-wrapping-style';
import { SPACING } from '../theme/tokens';

const MIN_FIELD_WIDTH = 130;

/** Two fields side by side, or one above the other when the text is too large for that. */
export function FieldPair({
  children: [first, second],
}: {
  children: [ReactElement, ReactElement];
}): ReactElement {
  const fieldStyle = useWrappingStyle(MIN_FIELD_WIDTH);
  return (
    <View style={styles.pair}>
      <View style={fieldStyle}>{first}</View>
      <View style={fieldStyle}>{second}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  pair: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.md, rowGap: SPACING.lg },
});
