/** Set when the phone app is built. Without it, the app says that sync is not set up. */
export function getServerUrl(): string | null {
  return process.env.EXPO_PUBLIC_SERVER_URL ?? null;
}
