import { expect, it, onTestFinished, vi } from 'vitest';
import { createHttpClients } from '../../src/adapters/http/http-clients';
import { applyChanges } from '../../src/domain/records/edit';
import { buildPage } from '../support/record-builders';
import { signInDevice, unwrapResult } from '../support/server/signed-in-device';
import { createTemporaryDatabase } from '../support/server/temporary-database';
import { startBlockedPush, startChildServer, WAIT_OPTIONS } from './child-server';
import { buildList, callApi, listSortedIds, startSecondServer, startSharedBackend } from './helpers';

const backend = await startSharedBackend();
const { database } = backend;

/** Pushes `records` as `device`, but through `server`. */
function pushPages(server, device, records) {
  const { syncClient } = createHttpClients({ baseUrl: server.url, tokenStore: device.tokenStore });
  return syncClient.push({ ...device.pagesRequest, records });
}

/** Pushes new pages from parallel writers, one for each of `servers`, until `stop` is called. */
function startPushLoad(servers, device) {
  const load = { acknowledgedPages: [], failureCount: 0, isRunning: true };
  const writers = servers.map(async (server) => {
    while (load.isRunning) {
      const pages = buildList(5, () => buildPage());
      if ((await pushPages(server, device, pages)).kind === 'ok') load.acknowledgedPages.push(...pages);
      else load.failureCount += 1;
    }
  });
  async function stop() {
    load.isRunning = false;
    await Promise.all(writers);
  }
  onTestFinished(stop);
  return Object.assign(load, { stop });
}

it('keeps acknowledged pages and accepts the retry after being killed mid-push', async () => {
  const [server, device] = await Promise.all([startChildServer(backend), signInDevice(backend)]);
  const [acknowledgedPage, interruptedPage] = [buildPage(), buildPage()];
  unwrapResult(await pushPages(server, device, [acknowledgedPage]));
  const push = await startBlockedPush(database, () => pushPages(server, device, [interruptedPage]));

  await server.stop('SIGKILL');
  await push.releaseLock();

  expect(await push.result).toEqual({ kind: 'unreachable' });
  expect(await device.pullAllRecords('pages')).toEqual([acknowledgedPage]);
  await device.pushRecords('pages', [interruptedPage]);
  expect(await device.pullAllRecords('pages')).toEqual([acknowledgedPage, interruptedPage]);
});

it('finishes a push in progress on SIGTERM, then exits with 0', async () => {
  const [server, device] = await Promise.all([startChildServer(backend), signInDevice(backend)]);
  const push = await startBlockedPush(database, () => pushPages(server, device, [buildPage()]));

  const exitCode = server.stop('SIGTERM');
  await vi.waitFor(() => expect(callApi(server, 'GET /health')).rejects.toThrow(), WAIT_OPTIONS);
  await push.releaseLock();

  expect(await push.result).toMatchObject({ kind: 'ok' });
  expect(await exitCode).toBe(0);
});

it('loses nothing acknowledged and stays up when its connections are dropped under load', async () => {
  const [server, device] = await Promise.all([startChildServer(backend), signInDevice(backend)]);
  const load = startPushLoad(
    buildList(8, () => server),
    device,
  );
  // A drop can fall between two requests, so rounds continue until one has interrupted a push.
  for (let round = 0; round < 5 || load.failureCount === 0; round++) {
    await database.dropConnections();
    const pageCount = load.acknowledgedPages.length;
    await vi.waitUntil(() => load.acknowledgedPages.length > pageCount + 50, WAIT_OPTIONS);
  }
  await load.stop();

  const storedIds = new Set(listSortedIds(await device.pullAllRecords('pages')));
  expect(load.failureCount).toBeGreaterThan(0);
  expect(load.acknowledgedPages.filter(({ id }) => !storedIds.has(id))).toEqual([]);
  expect(await server.stop()).toBe(0);
});

it('reports an unavailable database on /health, and recovers with it', async () => {
  onTestFinished(() => database.setConnectionsAllowed(true));
  await database.setConnectionsAllowed(false);
  await database.dropConnections();
  expect((await callApi(backend, 'GET /health')).status).toBe(503);
  await database.setConnectionsAllowed(true);
  await vi.waitFor(
    async () => expect((await callApi(backend, 'GET /health')).status).toBe(200),
    WAIT_OPTIONS,
  );
});

it('logs no address, code, token or note, even when a database error quotes the row', async () => {
  await database.query(`ALTER TABLE entries ADD CONSTRAINT fault CHECK (row_json NOT LIKE '%Private%')`);
  onTestFinished(async () => void (await database.query('ALTER TABLE entries DROP CONSTRAINT fault')));
  const server = await startChildServer(backend);
  const device = await signInDevice(server);
  await device.authClient.verifyOtp(device.email, '12345678');
  await device.authClient.signInWithOtp('not an address');
  expect(await pushPages(server, device, [buildPage({ notes: 'Private' })])).toEqual({ kind: 'serverError' });
  await server.stop();

  const [startLine, ...errorLines] = server.getOutput().trim().split('\n');
  expect(startLine).toBe(`Listening on ${server.url}`);
  expect(errorLines.map((line) => JSON.parse(line))).toEqual([
    { time: expect.any(String), source: 'POST /sync/push', code: '23514' },
  ]);
});

it('starts two servers at once on an empty database', async () => {
  const emptyDatabase = await createTemporaryDatabase();
  onTestFinished(() => emptyDatabase.drop());
  const servers = await Promise.all(
    buildList(2, () => startSecondServer(backend, { DATABASE_URL: emptyDatabase.url })),
  );
  const device = await signInDevice(servers[0]);
  expect(await pushPages(servers[1], device, [buildPage()])).toMatchObject({ kind: 'ok' });
});

it('skips no row for a device that pulls while two servers take pushes', async () => {
  const [secondServer, device] = await Promise.all([startSecondServer(backend), signInDevice(backend)]);
  const pulledPages = [];
  let since = 0;
  async function pullNextBatch() {
    const batch = unwrapResult(await device.syncClient.pull({ ...device.pagesRequest, since }));
    pulledPages.push(...batch.records);
    since = batch.checkpoint;
  }

  const load = startPushLoad(buildList(4, () => [backend, secondServer]).flat(), device);
  while (load.acknowledgedPages.length < 500) await pullNextBatch();
  await load.stop();
  await pullNextBatch();

  expect(listSortedIds(pulledPages)).toEqual(listSortedIds(load.acknowledgedPages));
});

it('keeps every parallel edit of one page across two servers', async () => {
  const [secondServer, device] = await Promise.all([startSecondServer(backend), signInDevice(backend)]);
  const page = buildPage();
  const versions = buildList(20, (index) => ({ [`version-${index}`]: `Text ${index}` }));
  await Promise.all(
    versions.map((notes, index) =>
      pushPages(index % 2 ? backend : secondServer, device, [applyChanges(page, { notes }, 1000)]),
    ),
  );
  const [mergedPage] = await device.pullAllRecords('pages');
  expect(mergedPage.notes).toEqual(Object.assign({}, ...versions));
});
