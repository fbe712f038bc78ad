import { useState, type ReactElement } from 'react';
import { OptionSheet } from '../overlays/option-sheet';
import { Chip } from '../primitives/chip';
import type { ChoiceProps } from './option';

interface MenuChipProps<T> extends ChoiceProps<T> {
  /** Highlights the chip while its value is not null. */
  isFilter?: boolean;
}

/** A chip that shows the current choice, or `label` while that is null, and opens the options in a sheet. */
export function MenuChip<T>({ isFilter, ...choice }: MenuChipProps<T>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const { label, options, value } = choice;
  const text = options.find((option) => option.value === value && value !== null)?.label ?? label;
  return (
    <>
      <Chip
        kind="menu"
        label={text}
        accessibleLabel={text.startsWith(label) ? text : `${label}: ${text}`}
        isSelected={isFilter && value !== null}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <OptionSheet {...choice} onClose={() => setIsOpen(false)} />}
    </>
  );
}
