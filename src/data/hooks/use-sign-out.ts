import { useCallback } from 'react';
import { useServices } from './app-context';

/** Returns a function that signs out, and rejects if the stored session could not be removed. */
export function useSignOut(): () => Promise<void> {
  const { server } = useServices();
  return useCallback(async () => {
    const result = await server?.authClient.signOut();
    if (result && result.kind !== 'ok') throw new Error(`Sign-out failed with result ${result.kind}`);
  }, [server]);
}
