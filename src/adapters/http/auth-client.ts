import { credentialsSchema, sessionSchema } from '../../domain/account/protocol';
import type { AuthClient } from '../../ports/auth-client';
import { toSession, type CredentialStore } from './credential-store';
import type { SendAuthorized } from './send-authorized';
import type { SendRequest } from './send-request';

export function createAuthClient(
  sendRequest: SendRequest,
  sendAuthorized: SendAuthorized,
  store: CredentialStore,
): AuthClient {
  return {
    signInWithOtp: (email) =>
      sendRequest({ method: 'POST', path: '/auth/otp', body: JSON.stringify({ email }) }),

    async verifyOtp(email, code) {
      const result = await sendRequest({
        method: 'POST',
        path: '/auth/verify',
        body: JSON.stringify({ email, code }),
        replySchema: credentialsSchema,
      });
      return result.kind === 'ok' ? store.saveSignIn(result.value) : result;
    },

    async getSession(options) {
      const stored = await store.read();
      if (stored.kind !== 'ok') return null;
      const session = toSession(stored.value);
      if (!options?.shouldVerify) return session;
      const { kind } = await sendAuthorized(
        { method: 'GET', path: '/auth/session', replySchema: sessionSchema },
        session.userId,
      );
      return kind === 'forbidden' ? null : session;
    },

    onAuthStateChange: (listener) => store.subscribe(listener),

    async signOut() {
      const stored = await store.read();
      const result = await store.clear();
      // If this request is lost, no device holds the session's tokens any more and it expires unused.
      if (stored.kind === 'ok')
        void sendRequest({ method: 'POST', path: '/auth/signout' }, stored.value.accessToken);
      return result;
    },
  };
}
