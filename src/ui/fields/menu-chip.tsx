import { useState, type ReactElement } from 'react';
import { OptionSheet } from '../overlays/option-sheet';
import { Chip } from '../primitives/chip';
import type { ChoiceProps } from './option';

interface MenuChipProps<T> extends ChoiceProps<T> {
  /** Replaces the chosen option's label on the chip. */
  text?: string;
  /** Draws attention to a filter that is in effect. */
  isHighlighted?: boolean;
}

/** A chip that shows the current choice and opens the options in a sheet. */
export function MenuChip<T>({ text, isHighlighted, ...choice }: MenuChipProps<T>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const chipText =
    text ?? choice.options.find((option) => option.value === choice.value)?.label ?? choice.label;
  return (
    <>
      <Chip
        kind="menu"
        label={chipText}
        accessibleLabel={chipText.startsWith(choice.label) ? chipText : `${choice.label}: ${chipText}`}
        isSelected={isHighlighted}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <OptionSheet {...choice} onClose={() => setIsOpen(false)} />}
    </>
  );
}
