import { credentialsSchema, type Credentials } from '../../domain/account/protocol';
import type { RequestResult } from '../../ports/request-result';
import type { CredentialStore } from './credential-store';
import type { ApiRequest, SendRequest } from './send-request';

/** Sends `request` as `userId` and never as another account. A 401 leads to one refresh and one retry. */
export type SendAuthorized = <T = void>(request: ApiRequest<T>, userId: string) => Promise<RequestResult<T>>;

export function createAuthorizedSender(sendRequest: SendRequest, store: CredentialStore): SendAuthorized {
  async function refreshCredentials(expired: Credentials): Promise<RequestResult<Credentials>> {
    const refreshed = await sendRequest({
      method: 'POST',
      path: '/auth/refresh',
      body: JSON.stringify({ refreshToken: expired.refreshToken }),
      replySchema: credentialsSchema,
    });
    // New tokens are stored before their first use, which revokes the old ones.
    const saved = refreshed.kind === 'ok' ? await store.saveRefresh(expired, refreshed.value) : refreshed;
    // If another tab or request refreshed first, its tokens are in the store and this refresh may have been refused.
    const stored = await store.read(expired.userId);
    const isStillExpired = stored.kind === 'ok' && stored.value.refreshToken === expired.refreshToken;
    return isStillExpired && saved.kind !== 'ok' ? saved : stored;
  }

  return async (request, userId) => {
    const stored = await store.read(userId);
    if (stored.kind !== 'ok') return stored;
    const result = await sendRequest(request, stored.value.accessToken);
    if (result.kind !== 'signedOut') return result;

    const refreshed = await refreshCredentials(stored.value);
    if (refreshed.kind !== 'ok') return refreshed;
    const retryResult = await sendRequest(request, refreshed.value.accessToken);
    return retryResult.kind === 'signedOut' ? { kind: 'forbidden' } : retryResult;
  };
}
