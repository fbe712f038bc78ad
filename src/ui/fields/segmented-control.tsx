import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '../primitives/text';
import { Touchable } from '../primitives/touchable';
import { createStylesHook } from '../theme/theme-context';
import { RADII, SIZES, SPACING } from '../theme/tokens';
import type { ChoiceProps } from './option';

/** A radio group of two to four equal segments. */
export function SegmentedControl<T>({ label, options, value, onChange }: ChoiceProps<T>): ReactElement {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isChecked = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-checked={isChecked}
            label={option.label}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View style={[styles.segment, isChecked && styles.checkedSegment]}>
              <Text
                variant={isChecked ? 'controlStrong' : 'control'}
                color={isChecked ? 'ink' : 'ink2'}
                align="center"
                maxFontSizeMultiplier={1.4}
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  track: { flexDirection: 'row', borderRadius: RADII.field, backgroundColor: colors.well },
  target: { flex: 1, minHeight: SIZES.formRow, padding: 3, borderRadius: RADII.field },
  segment: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: SPACING.xs, borderRadius: RADII.chip },
  checkedSegment: { borderWidth: 1, borderColor: colors.edge, backgroundColor: colors.page },
}));
