import { capitalizeText } from '../../domain/text/format-text';

export interface Option<T> {
  value: T;
  label: string;
  description?: string;
}

/** The props of every control that chooses one option. */
export interface ChoiceProps<T> {
  label: string;
  options: readonly Option<T>[];
  value: T;
  onChange: (value: T) => void;
}

/** Options whose labels are their capitalized values. */
export function createOptions<T extends string>(values: readonly T[]): Option<T>[] {
  return values.map((value) => ({ value, label: capitalizeText(value) }));
}
