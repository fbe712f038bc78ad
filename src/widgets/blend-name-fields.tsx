import type { ReactElement } from 'react';
import type { Control } from 'react-hook-form';
import type { CustomBlendForm } from '../domain/blends/custom-blend-form';
import { MAX_NAME_LENGTH } from '../domain/catalog/blend-facts';
import { FormTextField } from '../ui/fields/form-text-field';

interface BlendNameFieldsProps {
  control: Control<CustomBlendForm>;
  onSubmitEditing?: () => void;
}

/** The name and house of a custom blend. */
export function BlendNameFields(props: BlendNameFieldsProps): ReactElement {
  const fieldProps = { ...props, autoCapitalize: 'words', lengthLimit: MAX_NAME_LENGTH } as const;
  return (
    <>
      <FormTextField {...fieldProps} name="name" label="Name" />
      <FormTextField
        {...fieldProps}
        name="house"
        label="House"
        hint="Optional. Its first letters go on new stamps."
      />
    </>
  );
}
