import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { createTextMatcher } from '../../domain/text/text-matcher';
import type { ChoiceProps } from '../fields/option';
import { OptionRow } from '../fields/option-row';
import { SearchField } from '../fields/search-field';
import { Text } from '../primitives/text';
import { Sheet } from './sheet';

const MIN_OPTIONS_FOR_SEARCH = 14;
const MAX_VISIBLE_OPTIONS = 60;

interface OptionSheetProps<T> extends ChoiceProps<T> {
  onClose: () => void;
  /** Shown below the options. */
  children?: ReactNode;
}

/** Chooses one option and closes. A long list gains a search field, and starts with the current choice. */
export function OptionSheet<T>({
  label,
  options,
  value,
  onChange,
  onClose,
  children,
}: OptionSheetProps<T>): ReactElement {
  const [query, setQuery] = useState('');
  const { matchesText } = createTextMatcher(query);
  const matches = options.filter((option) => matchesText(`${option.label} ${option.description ?? ''}`));
  const isLong = options.length >= MIN_OPTIONS_FOR_SEARCH;
  if (isLong) matches.sort((left, right) => Number(right.value === value) - Number(left.value === value));

  function chooseOption(chosenValue: T): void {
    onChange(chosenValue);
    onClose();
  }

  function chooseOnlyMatch(): void {
    if (matches[0] && matches.length === 1) chooseOption(matches[0].value);
  }

  const searchField = (
    <SearchField label="Search the list" value={query} onChange={setQuery} onSubmit={chooseOnlyMatch} />
  );
  return (
    <Sheet title={label} onClose={onClose} header={isLong ? searchField : undefined}>
      <View role="radiogroup" aria-label={label}>
        {matches.slice(0, MAX_VISIBLE_OPTIONS).map((option) => (
          <OptionRow
            key={String(option.value)}
            role="radio"
            label={option.label}
            description={option.description}
            isChecked={option.value === value}
            onPress={() => chooseOption(option.value)}
          />
        ))}
      </View>
      {matches.length === 0 && <Text color="ink2">Nothing matches. Try fewer letters.</Text>}
      {matches.length > MAX_VISIBLE_OPTIONS && (
        <Text color="ink2">Search to find the other {matches.length - MAX_VISIBLE_OPTIONS}.</Text>
      )}
      {children}
    </Sheet>
  );
}
