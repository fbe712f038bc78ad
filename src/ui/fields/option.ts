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
