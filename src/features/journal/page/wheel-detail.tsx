import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import {
  getFamilyIntensity,
  getWheelIntensities,
  listScoredFamilies,
  listScoredNotes,
  type Flavors,
  type WheelId,
} from '../../../domain/flavors/flavor-wheels';
import { formatCount } from '../../../domain/text/format-text';
import { Button } from '../../../ui/primitives/button';
import { FamilyDot } from '../../../ui/primitives/family-legend';
import { FittedWheel } from '../../../ui/primitives/fitted-wheel';
import { Text } from '../../../ui/primitives/text';
import { createStylesHook } from '../../../ui/theme/theme-context';
import { SPACING } from '../../../ui/theme/tokens';

interface WheelDetailProps {
  wheel: WheelId;
  flavors: Flavors;
  /** How many families are listed until the rest are asked for. */
  initialRowCount?: number;
}

/** A labelled wheel over the notes found in each family. */
export function WheelDetail({ wheel, flavors, initialRowCount = Infinity }: WheelDetailProps): ReactElement {
  const styles = useStyles();
  const [rowCount, setRowCount] = useState(initialRowCount);
  const families = listScoredFamilies(wheel, flavors);
  const hiddenNoteCount = families
    .slice(rowCount)
    .flatMap((family) => listScoredNotes(family, flavors)).length;
  return (
    <View>
      <FittedWheel wheel={wheel} intensities={getWheelIntensities(wheel, flavors)} />
      {families.slice(0, rowCount).map((family) => (
        <View key={family.id} style={styles.row}>
          <FamilyDot familyId={family.id} />
          <Text variant="metaStrong" style={styles.familyLabel}>
            {family.label}
          </Text>
          <Text variant="excerpt" color="ink2" style={styles.notes}>
            {listScoredNotes(family, flavors)
              .map((note) => note.label.toLowerCase())
              .join(', ')}
          </Text>
          <Text variant="meta">{getFamilyIntensity(family, flavors)}</Text>
        </View>
      ))}
      {hiddenNoteCount > 0 && (
        <Button
          variant="plain"
          label={`Show ${formatCount(hiddenNoteCount, rowCount > 0 ? 'more note' : 'note')}`}
          onPress={() => setRowCount(Infinity)}
        />
      )}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingVertical: 3,
    borderBottomWidth: 1,
    borderColor: colors.rule,
  },
  familyLabel: { minWidth: 68 },
  notes: { flex: 1 },
}));
