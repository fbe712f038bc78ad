import type { ReactElement } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { ChipGroup } from './chip-group';
import { Field } from './field';
import type { Option } from './option';

interface FormChipFieldProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  label: string;
  options: Option<unknown>[];
}

/** A labelled `ChipGroup` bound to react-hook-form. */
export function FormChipField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  options,
}: FormChipFieldProps<Values, Output>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  return (
    <Field label={label} error={fieldState.error?.message}>
      <ChipGroup label={label} options={options} value={field.value} onChange={field.onChange} />
    </Field>
  );
}
