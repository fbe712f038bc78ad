import { describe } from 'vitest';
import { createHttpClients } from '../../src/adapters/http/http-clients';
import { advanceTime } from '../support/server/advance-time';
import { signInClients } from '../support/server/signed-in-device';
import { createFakeClients } from '../support/stand-ins/fake-clients';
import { FakeServer } from '../support/stand-ins/fake-server';
import { createFakeTokenStore } from '../support/stand-ins/fake-token-store';
import { describeAuthContract } from './contract/auth-contract';
import { describeCommunityContract } from './contract/community-contract';
import { describeSyncContract } from './contract/sync-contract';
import { startSharedBackend } from './helpers';
import { startProxy } from './http-proxy';

const backend = await startSharedBackend();
const fakeServer = new FakeServer();

async function createRealClients() {
  const proxy = await startProxy(backend);
  return {
    ...createHttpClients({ baseUrl: proxy.url, tokenStore: createFakeTokenStore() }),
    setOnline(isOnline) {
      proxy.handleRequest = ({ forwardRequest, response }) =>
        isOnline ? forwardRequest() : response.destroy();
    },
  };
}

describe.each([
  {
    name: 'the stand-in',
    mailbox: fakeServer,
    createClients: async () => createFakeClients(fakeServer),
    signIn: (email?) => signInClients(createFakeClients(fakeServer), fakeServer, email),
  },
  {
    name: 'the HTTP clients and the server',
    mailbox: backend.smtp,
    createClients: createRealClients,
    async signIn(email?) {
      if (email) await advanceTime(backend.database, '1 minute');
      return signInClients(await createRealClients(), backend.smtp, email);
    },
  },
])('$name', (implementation) => {
  describeAuthContract(implementation);
  describeSyncContract(implementation);
  describeCommunityContract(implementation);
});
