import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { FamilyId, FlavorFamily } from '../../domain/flavors/flavor-wheels';
import { useTheme } from '../theme/theme-context';
import { SPACING } from '../theme/tokens';
import { Text } from './text';

export function FamilyDot({ familyId }: { familyId: FamilyId }): ReactElement {
  return <View style={[styles.dot, { backgroundColor: useTheme().familyColors[familyId] }]} />;
}

/** Flavor families by name, each after a dot of its color. */
export function FamilyLegend({
  families,
  isCentered,
}: {
  families: FlavorFamily[];
  isCentered?: boolean;
}): ReactElement {
  return (
    <View style={[styles.legend, isCentered && styles.centered]}>
      {families.map((family) => (
        <View key={family.id} style={styles.entry}>
          <FamilyDot familyId={family.id} />
          <Text variant="meta">{family.label}</Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  dot: { width: 8, height: 8, borderRadius: 4 },
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.md },
  centered: { justifyContent: 'center' },
  entry: { flexDirection: 'row', alignItems: 'center', gap: 5 },
});
