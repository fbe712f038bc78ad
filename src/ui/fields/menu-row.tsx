import { useState, type ReactElement } from 'react';
import { OptionSheet } from '../overlays/option-sheet';
import type { IconComponent } from '../primitives/icon';
import { ListRow } from '../primitives/list-row';
import type { ChoiceProps } from './option';

interface MenuRowProps<T> extends ChoiceProps<T> {
  icon?: IconComponent;
  hint?: string;
}

/** A form row that shows the current choice and opens the options in a sheet. */
export function MenuRow<T>({ icon, hint, ...choice }: MenuRowProps<T>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const chosenLabel = choice.options.find((option) => option.value === choice.value)?.label ?? '';
  return (
    <>
      <ListRow
        icon={icon}
        label={choice.label}
        value={chosenLabel}
        hint={hint}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <OptionSheet {...choice} onClose={() => setIsOpen(false)} />}
    </>
  );
}
