import type { ReactElement, Ref } from 'react';
import { ScrollView, StyleSheet, type TextInput } from 'react-native';
import { INPUT_UNITS, type WeightInput } from '../../domain/cellar/weight-input';
import { Field, type FieldProps } from '../../ui/fields/field';
import { FieldPair } from '../../ui/fields/field-pair';
import { SegmentedControl } from '../../ui/fields/segmented-control';
import { TextField } from '../../ui/fields/text-field';
import { Stack } from '../../ui/layout/stack';
import { Chip } from '../../ui/primitives/chip';
import { SPACING } from '../../ui/theme/tokens';

const UNIT_OPTIONS = INPUT_UNITS.map((unit) => ({ value: unit, label: unit }));

interface WeightFieldProps extends FieldProps {
  value: WeightInput;
  onChange: (weight: WeightInput) => void;
  /** Weights that one tap fills in. */
  sizes?: WeightInput[];
  placeholder?: string;
  ref?: Ref<TextInput>;
}

export function WeightField({ value, onChange, sizes, ...textFieldProps }: WeightFieldProps): ReactElement {
  return (
    <Stack gap="xs">
      <FieldPair>
        <TextField
          {...textFieldProps}
          inputMode="decimal"
          value={value.amount}
          onChange={(amount) => onChange({ ...value, amount })}
        />
        <Field label="Unit">
          <SegmentedControl
            label="Unit"
            options={UNIT_OPTIONS}
            value={value.unit}
            onChange={(unit) => onChange({ ...value, unit })}
          />
        </Field>
      </FieldPair>
      {sizes && (
        <ScrollView
          horizontal
          keyboardShouldPersistTaps="handled"
          showsHorizontalScrollIndicator={false}
          contentContainerStyle={styles.sizes}
        >
          {sizes.map((size) => (
            <Chip
              key={size.amount + size.unit}
              label={`${size.amount} ${size.unit}`}
              isSelected={size.amount === value.amount && size.unit === value.unit}
              onPress={() => onChange(size)}
            />
          ))}
        </ScrollView>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({ sizes: { gap: SPACING.sm } });
