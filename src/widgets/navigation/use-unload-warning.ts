/** Phones have no reload or tab to close, so there is nothing to warn about. */
export const useUnloadWarning: (isEnabled: boolean) => void = () => {};
