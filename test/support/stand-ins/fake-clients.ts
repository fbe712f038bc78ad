import type { Session } from '../../../src/domain/account/protocol';
import type { AuthClient, AuthStateListener } from '../../../src/ports/auth-client';
import type { CommunityClient } from '../../../src/ports/community-client';
import type { RequestResult } from '../../../src/ports/request-result';
import type { SyncClient } from '../../../src/ports/sync-client';
import type { FakeAccount } from './fake-account';
import { FakeServer, OK_RESULT } from './fake-server';

/** One device's three clients, in memory. Pass the same `server` again for a second device. */
export function createFakeClients(server = new FakeServer()) {
  const listeners = new Set<AuthStateListener>();
  let session: Session | null = null;
  let isOnline = true;

  function setSession(nextSession: Session | null) {
    session = nextSession;
    listeners.forEach((listener) => listener(nextSession));
    return OK_RESULT;
  }

  async function sendRequest<T>(handleRequest: () => RequestResult<T>): Promise<RequestResult<T>> {
    return isOnline ? handleRequest() : { kind: 'unreachable' };
  }

  async function sendAuthorized<T>(
    { userId, mark }: { userId: string; mark: string | null },
    handleRequest: (account: FakeAccount) => T,
  ): Promise<RequestResult<T>> {
    if (session?.userId !== userId) return { kind: 'signedOut' };
    const account = server.findSessionAccount(session);
    return sendRequest<T>(() => {
      if (!account) return { kind: 'forbidden' };
      return account.isMarkKnown(mark)
        ? { kind: 'ok', value: handleRequest(account) }
        : { kind: 'unknownMark' };
    });
  }

  const authClient: AuthClient = {
    signInWithOtp: (email) => sendRequest(() => server.mailCode(email)),
    async verifyOtp(email, code) {
      const result = await sendRequest(() => server.redeemCode(email, code));
      if (result.kind === 'ok') setSession(result.value);
      return result;
    },
    async getSession(options) {
      const isRefused = options?.shouldVerify && isOnline && session && !server.findSessionAccount(session);
      return isRefused ? null : session;
    },
    onAuthStateChange(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    signOut: async () => setSession(null),
  };

  const syncClient: SyncClient = {
    pull: ({ collection, since, limit, ...scope }) =>
      sendAuthorized(scope, (account) => account.pullRecords(collection, since, limit)),
    push: ({ collection, records, since, ...scope }) =>
      sendAuthorized(scope, (account) => account.pushRecords(collection, records, since)),
    async deleteAccount() {
      if (!session) return { kind: 'signedOut' };
      const { userId, email } = session;
      const result = await sendAuthorized({ userId, mark: null }, () => server.deleteAccount(email));
      return result.kind === 'ok' ? setSession(null) : result;
    },
  };

  const communityClient: CommunityClient = {
    submitWheel: (wheel) => sendRequest(() => server.receiveWheel(wheel)),
    getChart: (blendId) => sendRequest(() => ({ kind: 'ok', value: server.getChart(blendId) })),
  };

  function setOnline(isNowOnline: boolean) {
    isOnline = isNowOnline;
  }

  return { authClient, syncClient, communityClient, server, setOnline };
}
