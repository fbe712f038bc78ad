import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import {
  getWheelIntensities,
  listScoredFamilies,
  WHEEL_IDS,
  WHEEL_LABELS,
  type Flavors,
  type WheelId,
} from '../../../domain/flavors/flavor-wheels';
import { capitalizeText } from '../../../domain/text/format-text';
import { FlavorWheel } from '../../../ui/drawings/flavor-wheel';
import { Fill } from '../../../ui/layout/stack';
import { useWrappingStyle } from '../../../ui/layout/use-wrapping-style';
import { Text } from '../../../ui/primitives/text';
import { Touchable } from '../../../ui/primitives/touchable';
import { SPACING } from '../../../ui/theme/tokens';
import type { PageForm } from './use-page-form';

const MIN_BUTTON_WIDTH = 160;

/** "Smoky, woody and 6 more", which never wraps inside its last three words. */
function summarizeWheel(wheel: WheelId, flavors: Flavors): string {
  const labels = listScoredFamilies(wheel, flavors).map((family) => family.label.toLowerCase());
  if (labels.length === 0) return 'Add flavors';
  const remainder = labels.length > 2 ? ` and\u00a0${labels.length - 2}\u00a0more` : '';
  return capitalizeText(labels.slice(0, 2).join(', ')) + remainder;
}

export function WheelButtons({
  form,
  onOpen,
}: {
  form: PageForm;
  onOpen: (wheel: WheelId) => void;
}): ReactElement {
  const flavors = useWatch({ control: form.control, name: 'flavors' });
  const buttonStyle = useWrappingStyle(MIN_BUTTON_WIDTH);
  return (
    <View style={styles.buttons}>
      {WHEEL_IDS.map((wheel) => {
        const summary = summarizeWheel(wheel, flavors);
        return (
          <Touchable
            key={wheel}
            label={`${WHEEL_LABELS[wheel]}: ${summary}`}
            onPress={() => onOpen(wheel)}
            style={[styles.button, buttonStyle]}
          >
            <FlavorWheel wheel={wheel} intensities={getWheelIntensities(wheel, flavors)} size={64} />
            <Fill>
              <Text variant="label" color="ink2">
                {WHEEL_LABELS[wheel]}
              </Text>
              <Text variant="meta">{summary}</Text>
            </Fill>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm, paddingVertical: SPACING.lg },
  button: { flexDirection: 'row', alignItems: 'center', gap: 10 },
});
