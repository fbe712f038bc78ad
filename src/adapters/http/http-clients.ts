import type { ServerClients } from '../../ports/services';
import type { TokenStore } from '../../ports/token-store';
import { createAuthClient } from './auth-client';
import { createCommunityClient } from './community-client';
import { createCredentialStore } from './credential-store';
import { createAuthorizedSender } from './send-authorized';
import { createRequestSender } from './send-request';
import { createSyncClient } from './sync-client';

interface HttpClientOptions {
  /** The server's URL. In a browser, an empty string means the page's own origin. */
  baseUrl: string;
  tokenStore: TokenStore;
}

export function createHttpClients({ baseUrl, tokenStore }: HttpClientOptions): ServerClients {
  const sendRequest = createRequestSender(baseUrl);
  const store = createCredentialStore(tokenStore);
  const sendAuthorized = createAuthorizedSender(sendRequest, store);
  return {
    authClient: createAuthClient(sendRequest, sendAuthorized, store),
    syncClient: createSyncClient(sendAuthorized, store),
    communityClient: createCommunityClient(sendRequest),
  };
}
