import { useState, type ReactElement } from 'react';
import { OptionSheet } from '../overlays/option-sheet';
import { ListRow } from '../primitives/list-row';
import type { ChoiceProps } from './option';

/** A form row that shows the current choice and opens the options in a sheet. */
export function MenuRow<T>({ hint, ...choice }: ChoiceProps<T> & { hint?: string }): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const chosenLabel = choice.options.find((option) => option.value === choice.value)?.label ?? '';
  return (
    <>
      <ListRow label={choice.label} value={chosenLabel} hint={hint} onPress={() => setIsOpen(true)} />
      {isOpen && <OptionSheet {...choice} onClose={() => setIsOpen(false)} />}
    </>
  );
}
