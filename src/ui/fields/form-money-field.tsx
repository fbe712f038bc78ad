import type { ReactElement } from 'react';
import { useController, type Control, type FieldPathByValue, type FieldValues } from 'react-hook-form';
import { changeCurrency, getEffectiveCurrency, type MoneyInput } from '../../domain/forms/money-input';
import type { Preferences } from '../../domain/preferences';
import { Row, Stack } from '../layout/stack';
import { Text } from '../primitives/text';
import { CURRENCY_OPTIONS } from './currency-options';
import { MenuChip } from './menu-chip';
import { TextField, type TextFieldProps } from './text-field';

interface FormMoneyFieldProps<Values extends FieldValues, Output> extends Pick<
  TextFieldProps,
  'label' | 'placeholder' | 'onSubmitEditing'
> {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, MoneyInput>;
  preferences: Preferences;
  /** Shown after the currency, such as "each". */
  suffix?: string;
}

/** An amount and its currency, bound to react-hook-form. */
export function FormMoneyField<Values extends FieldValues, Output>({
  control,
  name,
  preferences,
  suffix,
  ...textFieldProps
}: FormMoneyFieldProps<Values, Output>): ReactElement {
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name });
  const input: MoneyInput = value;
  return (
    <Stack gap="xs">
      <TextField
        {...textFieldProps}
        ref={ref}
        inputMode="decimal"
        value={input.amount}
        error={fieldState.error?.message}
        onChange={(amount) => onChange({ ...input, amount })}
      />
      <Row>
        <MenuChip
          label={`Currency of the ${textFieldProps.label.toLowerCase()}`}
          options={CURRENCY_OPTIONS}
          value={getEffectiveCurrency(input, preferences)}
          onChange={(currency) => onChange(changeCurrency(input, currency, preferences))}
        />
        {suffix !== undefined && (
          <Text variant="meta" color="ink2">
            {suffix}
          </Text>
        )}
      </Row>
    </Stack>
  );
}
