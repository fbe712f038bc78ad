/** Phones keep a covered screen's focus themselves. */
export function useFocusRestoration(): void {}
