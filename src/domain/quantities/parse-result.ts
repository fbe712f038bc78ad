/** A parsed value, or a refusal whose `message` can be shown to the collector as it is. */
export type ParseResult<T> = { isValid: true; value: T } | { isValid: false; message: string };

export function acceptValue<T>(value: T): ParseResult<T> {
  return { isValid: true, value };
}

export function rejectInput(message: string): ParseResult<never> {
  return { isValid: false, message };
}
