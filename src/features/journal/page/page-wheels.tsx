import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  getWheelIntensities,
  listScoredFamilies,
  WHEEL_IDS,
  WHEEL_LABELS,
  type Flavors,
  type WheelId,
} from '../../../domain/flavors/flavor-wheels';
import { describeWheel, FlavorWheel } from '../../../ui/drawings/flavor-wheel';
import { useWrappingStyle } from '../../../ui/layout/use-wrapping-style';
import { Sheet } from '../../../ui/overlays/sheet';
import { FamilyLegend } from '../../../ui/primitives/family-legend';
import { Text } from '../../../ui/primitives/text';
import { Touchable } from '../../../ui/primitives/touchable';
import { SPACING } from '../../../ui/theme/tokens';
import { WheelDetail } from './wheel-detail';

const WHEEL_SIZE = 116;

/** Both wheels, small. A tap opens the labelled wheel and its notes. */
export function PageWheels({ flavors }: { flavors: Flavors }): ReactElement {
  const [openWheel, setOpenWheel] = useState<WheelId | null>(null);
  const wheelStyle = useWrappingStyle(WHEEL_SIZE);
  return (
    <View style={styles.wheels}>
      {WHEEL_IDS.map((wheel) => {
        const intensities = getWheelIntensities(wheel, flavors);
        const families = listScoredFamilies(wheel, flavors).slice(0, 2);
        return (
          <Touchable
            isNamedByContent
            key={wheel}
            label={describeWheel({ wheel, intensities })}
            onPress={() => setOpenWheel(wheel)}
            style={[styles.wheel, wheelStyle]}
          >
            <Text variant="label" color="ink2">
              {WHEEL_LABELS[wheel]}
            </Text>
            <FlavorWheel wheel={wheel} intensities={intensities} size={WHEEL_SIZE} />
            {families.length > 0 ? (
              <FamilyLegend isCentered families={families} />
            ) : (
              <Text variant="meta" color="ink2">
                Nothing noted
              </Text>
            )}
          </Touchable>
        );
      })}
      {openWheel && (
        <Sheet title={WHEEL_LABELS[openWheel]} onClose={() => setOpenWheel(null)}>
          <WheelDetail wheel={openWheel} flavors={flavors} />
        </Sheet>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  wheels: { flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACING.lg },
  wheel: { alignItems: 'center', gap: SPACING.sm },
});
