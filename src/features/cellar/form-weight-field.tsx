import type { ReactElement } from 'react';
import { useController, type Control, type FieldPathByValue, type FieldValues } from 'react-hook-form';
import { INPUT_UNITS, type WeightInput } from '../../domain/cellar/weight-input';
import { ChipScroller } from '../../ui/fields/chip-scroller';
import { Field } from '../../ui/fields/field';
import { FieldPair } from '../../ui/fields/field-pair';
import { SegmentedControl } from '../../ui/fields/segmented-control';
import { TextField } from '../../ui/fields/text-field';
import { Row, Stack } from '../../ui/layout/stack';
import { Chip } from '../../ui/primitives/chip';

const UNIT_OPTIONS = INPUT_UNITS.map((unit) => ({ value: unit, label: unit }));

interface FormWeightFieldProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, WeightInput>;
  label: string;
  /** Weights that one tap fills in. */
  sizes?: WeightInput[];
  placeholder?: string;
}

/** An amount and its unit, bound to react-hook-form. */
export function FormWeightField<Values extends FieldValues, Output>({
  control,
  name,
  sizes,
  ...textFieldProps
}: FormWeightFieldProps<Values, Output>): ReactElement {
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name });
  const input: WeightInput = value;
  return (
    <Stack gap="xs">
      <FieldPair>
        <TextField
          {...textFieldProps}
          ref={ref}
          inputMode="decimal"
          value={input.amount}
          error={fieldState.error?.message}
          onChange={(amount) => onChange({ ...input, amount })}
        />
        <Field label="Unit">
          <SegmentedControl
            label="Unit"
            options={UNIT_OPTIONS}
            value={input.unit}
            onChange={(unit) => onChange({ ...input, unit })}
          />
        </Field>
      </FieldPair>
      {sizes && (
        <ChipScroller>
          <Row canWrap>
            {sizes.map((size) => (
              <Chip
                key={size.amount + size.unit}
                label={`${size.amount} ${size.unit}`}
                isSelected={size.amount === input.amount && size.unit === input.unit}
                onPress={() => onChange(size)}
              />
            ))}
          </Row>
        </ChipScroller>
      )}
    </Stack>
  );
}
