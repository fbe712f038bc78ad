import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { createHttpClients } from '../../src/adapters/http/http-clients';
import { advanceTime } from '../support/server/advance-time';
import { createEmail, signInClients, signInDevice } from '../support/server/signed-in-device';
import { createFakeTokenStore } from '../support/stand-ins/fake-token-store';
import { buildWheel, startSharedBackend } from './helpers';
import { startProxy } from './http-proxy';

const backend = await startSharedBackend();

async function signInWithExpiredToken() {
  const proxy = await startProxy(backend);
  const device = await signInDevice(proxy);
  await advanceTime(backend.database, '2 hours');
  proxy.requests.length = 0;
  const otherTab = createHttpClients({ baseUrl: backend.url, tokenStore: device.tokenStore });
  const pullPages = async (clients = device) => (await clients.syncClient.pull(device.pagesRequest)).kind;
  return { proxy, device, otherTab, pullPages };
}

function interceptPath(proxy, path, handleRequest) {
  proxy.handleRequest = (exchange) =>
    exchange.path === path ? handleRequest(exchange) : exchange.forwardRequest();
}

describe('an expired access token', () => {
  it('is refreshed once, and the request retried', async () => {
    const { proxy, pullPages } = await signInWithExpiredToken();
    expect([await pullPages(), await pullPages()]).toEqual(['ok', 'ok']);
    expect(proxy.requests.map(({ path }) => path)).toEqual([
      '/sync/pull',
      '/auth/refresh',
      '/sync/pull',
      '/sync/pull',
    ]);
  });

  it('is not refreshed again when the retry gets 401 too', async () => {
    const { proxy, pullPages } = await signInWithExpiredToken();
    interceptPath(proxy, '/sync/pull', ({ response }) => response.writeHead(401).end());
    expect(await pullPages()).toBe('forbidden');
    expect(proxy.requests).toHaveLength(3);
  });

  it('survives a lost refresh reply', async () => {
    const { proxy, pullPages } = await signInWithExpiredToken();
    interceptPath(proxy, '/auth/refresh', ({ forwardRequest, response }) =>
      forwardRequest(() => response.destroy()),
    );
    expect(await pullPages()).toBe('unreachable');
    proxy.handleRequest = ({ forwardRequest }) => forwardRequest();
    expect(await pullPages()).toBe('ok');
  });

  it('can be refreshed by two tabs at once, time after time', async () => {
    const { otherTab, pullPages } = await signInWithExpiredToken();
    for (let round = 0; round < 10; round++) {
      expect(await Promise.all([pullPages(), pullPages(otherTab)])).toEqual(['ok', 'ok']);
      await advanceTime(backend.database, '2 hours');
    }
  });

  it("is replaced by another tab's token when that tab's refresh revoked its own", async () => {
    const { proxy, otherTab, pullPages } = await signInWithExpiredToken();
    interceptPath(proxy, '/auth/refresh', ({ forwardRequest }) =>
      pullPages(otherTab).then(() => forwardRequest()),
    );
    expect(await pullPages()).toBe('ok');
  });

  it('does not undo a sign-out that happened during the refresh', async () => {
    const { proxy, device, pullPages } = await signInWithExpiredToken();
    interceptPath(proxy, '/auth/refresh', ({ forwardRequest }) =>
      device.tokenStore.clear().then(() => forwardRequest()),
    );
    expect(await pullPages()).toBe('signedOut');
    expect(await device.authClient.getSession()).toBeNull();
  });
});

it("notifies a listener of another tab's sign-in and sign-out, but not of its refresh", async () => {
  const { device, pullPages } = await signInWithExpiredToken();
  const onExternalChange = vi.fn();
  const listener = vi.fn();
  const tokenStore = { ...device.tokenStore, onExternalChange };
  createHttpClients({ baseUrl: backend.url, tokenStore }).authClient.onAuthStateChange(listener);
  const emitStorageEvent = async () => onExternalChange.mock.calls[0][0](await tokenStore.read());

  await pullPages();
  await emitStorageEvent();
  await device.authClient.signOut();
  await emitStorageEvent();
  const { userId, email } = await signInClients(device, backend.smtp);
  await emitStorageEvent();

  expect(listener.mock.calls).toEqual([[null], [{ userId, email }]]);
});

describe('failures', () => {
  async function createClientsWithHandler(handleRequest) {
    const proxy = Object.assign(await startProxy(backend), { handleRequest });
    return createHttpClients({ baseUrl: proxy.url, tokenStore: createFakeTokenStore() });
  }

  it('times out after 10 seconds, even once the reply has begun', async () => {
    let handleRequest;
    const requestArrival = new Promise((resolve) => (handleRequest = resolve));
    const { communityClient } = await createClientsWithHandler(handleRequest);
    vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
    onTestFinished(() => void vi.useRealTimers());

    const result = communityClient.getChart('cat-0001');
    const { response } = await requestArrival;
    await new Promise((resolve) => response.write('{', resolve));
    await vi.advanceTimersByTimeAsync(10_000);

    expect(await result).toEqual({ kind: 'timeout' });
  });

  it.each([
    [200, 'serverError'],
    [400, 'serverError'],
    [403, 'forbidden'],
    [409, 'serverError'],
    [429, 'rateLimited'],
    [502, 'serverError'],
  ])("reads a proxy's own page with status %i as %s", async (status, kind) => {
    const { communityClient } = await createClientsWithHandler(({ response }) =>
      response.writeHead(status).end('<html></html>'),
    );
    expect(await communityClient.submitWheel(buildWheel('cat-0001'))).toEqual({ kind });
  });

  it('reports a token store that cannot be written', async () => {
    const tokenStore = {
      ...createFakeTokenStore(),
      write: () => Promise.reject(new Error('Storage is full.')),
    };
    const { authClient } = createHttpClients({ baseUrl: backend.url, tokenStore });
    const email = createEmail();
    await authClient.signInWithOtp(email);
    expect(await authClient.verifyOtp(email, backend.smtp.getMailedCode(email))).toEqual({
      kind: 'tokenStoreError',
    });
  });

  it('reads damaged credentials as signed out', async () => {
    const { authClient, tokenStore } = await signInDevice(backend);
    await tokenStore.write('{"userId":');
    expect(await authClient.getSession()).toBeNull();
  });
});
