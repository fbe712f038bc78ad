export function subscribeToUncaughtErrors(listener: (error: unknown) => void): void {
  const defaultHandler = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) => {
    listener(error);
    defaultHandler(error, isFatal);
  });
}
