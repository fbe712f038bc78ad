import type { ReactElement } from 'react';
import { getDateOrder } from '../../domain/dates/parse-date';
import type { BirthDateParts } from '../../domain/onboarding/birth-date';
import { FieldError } from '../../ui/fields/field';
import { TextField } from '../../ui/fields/text-field';
import { Fill, Row, Stack } from '../../ui/layout/stack';
import { Text } from '../../ui/primitives/text';

const DAY = { name: 'day', label: 'Day', placeholder: 'DD' } as const;
const MONTH = { name: 'month', label: 'Month', placeholder: 'MM' } as const;
const YEAR = { name: 'year', label: 'Year', placeholder: 'YYYY' } as const;
const INPUTS_BY_DATE_ORDER = { dmy: [DAY, MONTH, YEAR], mdy: [MONTH, DAY, YEAR], ymd: [YEAR, MONTH, DAY] };

interface BirthDateFieldProps {
  parts: BirthDateParts;
  locale: string;
  error?: string;
  onChange: (parts: BirthDateParts) => void;
  onSubmit: () => void;
}

export function BirthDateField({
  parts,
  locale,
  error,
  onChange,
  onSubmit,
}: BirthDateFieldProps): ReactElement {
  return (
    <Stack role="group" aria-label="Date of birth" gap="sm">
      <Text variant="row">Date of birth</Text>
      <Row>
        {INPUTS_BY_DATE_ORDER[getDateOrder(locale)].map(({ name, label, placeholder }) => (
          <Fill key={name}>
            <TextField
              label={label}
              placeholder={placeholder}
              inputMode="numeric"
              value={parts[name]}
              onChange={(text) => onChange({ ...parts, [name]: text })}
              onSubmitEditing={onSubmit}
            />
          </Fill>
        ))}
      </Row>
      <FieldError error={error} />
    </Stack>
  );
}
