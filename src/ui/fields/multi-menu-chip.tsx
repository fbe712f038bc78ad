import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { toggleItem } from '../../domain/lists';
import { Sheet } from '../overlays/sheet';
import { Chip } from '../primitives/chip';
import type { Option } from './option';
import { OptionRow } from './option-row';

interface MultiMenuChipProps {
  label: string;
  options: readonly Option<string>[];
  values: string[];
  onChange: (values: string[]) => void;
}

/** A chip that lists the chosen values and opens checkboxes in a sheet. */
export function MultiMenuChip({ label, options, values, onChange }: MultiMenuChipProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const text = values.join(', ');
  // An imported record can hold values that are not among the options.
  const extraOptions = values
    .filter((value) => !options.some((option) => option.value === value))
    .map((value): Option<string> => ({ value, label: value }));

  return (
    <>
      <Chip
        kind="menu"
        label={text || label}
        accessibleLabel={text ? `${label}: ${text}` : label}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={label} onClose={() => setIsOpen(false)}>
          <View role="group" aria-label={label}>
            {[...extraOptions, ...options].map((option) => (
              <OptionRow
                key={option.value}
                role="checkbox"
                label={option.label}
                description={option.description}
                isChecked={values.includes(option.value)}
                onPress={() => onChange(toggleItem(values, option.value))}
              />
            ))}
          </View>
        </Sheet>
      )}
    </>
  );
}
