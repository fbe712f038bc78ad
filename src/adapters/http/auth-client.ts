import { credentialsSchema } from '../../domain/account/protocol';
import type { AuthClient } from '../../ports/auth-client';
import { toSession, type CredentialStore } from './credential-store';
import type { SendRequest } from './send-request';

export function createAuthClient(sendRequest: SendRequest, store: CredentialStore): AuthClient {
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

    async getSession() {
      const stored = await store.read();
      return stored.kind === 'ok' ? toSession(stored.value) : null;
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
