import { useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import {
  FAMILIES,
  getWheelIntensities,
  listScoredFamilies,
  NOTES_BY_ID,
  WHEEL_IDS,
  WHEEL_LABELS,
  type FamilyId,
  type Flavors,
  type WheelId,
} from '../../../domain/flavors/flavor-wheels';
import { WheelPicker } from '../../../ui/drawings/wheel-picker';
import { SegmentedControl } from '../../../ui/fields/segmented-control';
import { HeaderBar } from '../../../ui/layout/header-bar';
import { Screen, ScrollColumn } from '../../../ui/layout/screen';
import { useIsWide } from '../../../ui/layout/use-is-wide';
import { Button } from '../../../ui/primitives/button';
import { SIZES, SPACING } from '../../../ui/theme/tokens';
import { FamilyNotes } from './family-notes';

const MAX_WHEEL_SIZE = 358;
const WIDE_WHEEL_SIZE = 440;
const WHEEL_OPTIONS = WHEEL_IDS.map((wheel) => ({ value: wheel, label: WHEEL_LABELS[wheel] }));

interface FlavorPickerProps {
  initialWheel: WheelId;
  flavors: Flavors;
  onChange: (flavors: Flavors) => void;
  onDone: () => void;
}

export function FlavorPicker({ initialWheel, flavors, onChange, onDone }: FlavorPickerProps): ReactElement {
  const isWide = useIsWide();
  const { width } = useWindowDimensions();
  const wheelSize = isWide ? WIDE_WHEEL_SIZE : Math.min(MAX_WHEEL_SIZE, width - 2 * SPACING.lg);
  const [wheel, setWheel] = useState(initialWheel);
  const [familyIds, setFamilyIds] = useState<Record<WheelId, FamilyId>>(() => ({
    aroma: listScoredFamilies('aroma', flavors)[0]?.id ?? 'smoky',
    tasteFeel: listScoredFamilies('tasteFeel', flavors)[0]?.id ?? 'sweetness',
  }));
  const [flavorsBeforeClear, setFlavorsBeforeClear] = useState<Flavors | null>(null);
  const family = FAMILIES[wheel].find(({ id }) => id === familyIds[wheel]);

  function changeFlavors(changedFlavors: Flavors): void {
    setFlavorsBeforeClear(null);
    onChange(changedFlavors);
  }

  function setIntensity(noteId: string, intensity: number): void {
    const { [noteId]: _previousIntensity, ...otherFlavors } = flavors;
    changeFlavors(intensity === 0 ? otherFlavors : { ...otherFlavors, [noteId]: intensity });
  }

  function clearWheel(): void {
    setFlavorsBeforeClear(flavors);
    onChange(
      Object.fromEntries(
        Object.entries(flavors).filter(([noteId]) => NOTES_BY_ID.get(noteId)?.wheel !== wheel),
      ),
    );
  }

  const clearAction = flavorsBeforeClear
    ? { label: 'Undo', onPress: () => changeFlavors(flavorsBeforeClear) }
    : { label: 'Clear', onPress: clearWheel, isDisabled: listScoredFamilies(wheel, flavors).length === 0 };
  return (
    <Screen>
      <HeaderBar
        title="Flavors"
        maxWidth={isWide ? SIZES.twoColumns : undefined}
        left={<Button variant="plain" {...clearAction} />}
        right={<Button variant="plain" label="Done" onPress={onDone} />}
      />
      <ScrollColumn contentContainerStyle={[styles.content, isWide && styles.wideContent]}>
        <SegmentedControl label="Wheel" options={WHEEL_OPTIONS} value={wheel} onChange={setWheel} />
        <View style={isWide ? styles.sideBySide : styles.content}>
          <View style={styles.wheel}>
            <WheelPicker
              wheel={wheel}
              intensities={getWheelIntensities(wheel, flavors)}
              selectedFamilyId={familyIds[wheel]}
              onSelectFamily={(familyId) => setFamilyIds({ ...familyIds, [wheel]: familyId })}
              size={wheelSize}
            />
          </View>
          <View style={isWide && styles.wideNotes}>
            {family && <FamilyNotes family={family} flavors={flavors} onChange={setIntensity} />}
          </View>
        </View>
      </ScrollColumn>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.sm },
  wideContent: { maxWidth: SIZES.twoColumns },
  sideBySide: { flexDirection: 'row', gap: 2 * SPACING.gutter, marginTop: SPACING.xl },
  wheel: { alignItems: 'center' },
  wideNotes: { flex: 1 },
});
