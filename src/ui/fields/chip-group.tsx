import type { ReactElement } from 'react';
import { Row } from '../layout/stack';
import { Chip } from '../primitives/chip';
import type { ChoiceProps } from './option';

/** A radio group of wrapping chips. */
export function ChipGroup<T>({ label, options, value, onChange }: ChoiceProps<T>): ReactElement {
  return (
    <Row canWrap role="radiogroup" aria-label={label}>
      {options.map((option) => (
        <Chip
          key={option.label}
          kind="radio"
          label={option.label}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </Row>
  );
}
