import pLimit from 'p-limit';
import * as z from 'zod';
import { credentialsSchema, type Credentials, type Session } from '../../domain/account/protocol';
import type { AuthStateListener } from '../../ports/auth-client';
import type { RequestResult } from '../../ports/request-result';
import type { TokenStore } from '../../ports/token-store';
import { parseJson } from '../../domain/sync/parse-json';

/** `isRefreshed` lets another tab tell a token refresh, which is no auth state change, from a sign-in. */
const storedCredentialsSchema = credentialsSchema.extend({ isRefreshed: z.boolean().optional() });

export interface CredentialStore {
  /** Fails with `signedOut` when no credentials are stored, or when they are not those of `userId`. */
  read(userId?: string): Promise<RequestResult<Credentials>>;
  saveSignIn(credentials: Credentials): Promise<RequestResult<Session>>;
  /** Stores nothing if `previous` was replaced meanwhile, by a sign-out, a sign-in or another tab's refresh. */
  saveRefresh(previous: Credentials, next: Credentials): Promise<RequestResult>;
  clear(): Promise<RequestResult>;
  subscribe(listener: AuthStateListener): () => void;
}

export function toSession({ userId, email }: Credentials): Session {
  return { userId, email };
}

function subscribeToOtherTabs(tokenStore: TokenStore, listener: AuthStateListener): (() => void) | undefined {
  return tokenStore.onExternalChange?.((value) => {
    const credentials = parseJson(storedCredentialsSchema, value);
    if (!credentials?.isRefreshed) listener(credentials && toSession(credentials));
  });
}

/** Caches nothing, since browser tabs share `tokenStore`. */
export function createCredentialStore(tokenStore: TokenStore): CredentialStore {
  const listeners = new Set<AuthStateListener>();
  const enqueue = pLimit(1);

  const readStored = async (): Promise<Credentials | null> =>
    parseJson(credentialsSchema, await tokenStore.read());

  function runExclusively<T>(operation: () => Promise<T>): Promise<RequestResult<T>> {
    return enqueue(operation).then(
      (value) => ({ kind: 'ok', value }),
      () => ({ kind: 'tokenStoreError' }),
    );
  }

  return {
    async read(userId) {
      const result = await runExclusively(readStored);
      if (result.kind !== 'ok') return result;
      const { value } = result;
      if (!value || (userId !== undefined && value.userId !== userId)) return { kind: 'signedOut' };
      return { kind: 'ok', value };
    },
    async saveSignIn(credentials) {
      const result = await runExclusively(() => tokenStore.write(JSON.stringify(credentials)));
      if (result.kind !== 'ok') return result;
      const session = toSession(credentials);
      listeners.forEach((listener) => listener(session));
      return { kind: 'ok', value: session };
    },
    saveRefresh: (previous, next) =>
      runExclusively(async () => {
        if ((await readStored())?.refreshToken !== previous.refreshToken) return;
        await tokenStore.write(JSON.stringify({ ...next, isRefreshed: true }));
      }),
    async clear() {
      const result = await runExclusively(() => tokenStore.clear());
      if (result.kind === 'ok') listeners.forEach((listener) => listener(null));
      return result;
    },
    subscribe(listener) {
      listeners.add(listener);
      const unsubscribeFromOtherTabs = subscribeToOtherTabs(tokenStore, listener);
      return () => {
        listeners.delete(listener);
        unsubscribeFromOtherTabs?.();
      };
    },
  };
}
