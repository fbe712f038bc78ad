import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { FamilyScore } from '../../domain/palate/palate';
import { FamilyBar } from '../../ui/drawings/bar-chart';
import { Row } from '../../ui/layout/stack';
import { Text } from '../../ui/primitives/text';
import { SIZES, SPACING } from '../../ui/theme/tokens';

export function formatScore(score: number): string {
  return `${Math.round(score * 100)}%`;
}

/** One row of a bar chart, as tall as a touch target: the label and score above a bar in the family's color. */
export function LabelledBar({ label, family, score }: FamilyScore & { label: string }): ReactElement {
  return (
    <View style={styles.row}>
      <Row>
        <Text variant="meta" style={styles.label}>
          {label}
        </Text>
        <Text variant="caption" color="ink2">
          {formatScore(score)}
        </Text>
      </Row>
      <FamilyBar family={family} score={score} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: SIZES.touchTarget, justifyContent: 'center', gap: 3, paddingVertical: SPACING.xs },
  label: { flex: 1 },
});
