import { describe, expect, it, onTestFinished } from 'vitest';
import { createHttpClients } from '../../src/adapters/http/http-clients';
import { applyChanges } from '../../src/domain/records/edit';
import { createTombstone } from '../../src/domain/records/record';
import { toWireRow } from '../../src/domain/sync/wire-row';
import { buildPage } from '../support/record-builders';
import { signInDevice, unwrapResult } from '../support/server/signed-in-device';
import { createTemporaryDatabase } from '../support/server/temporary-database';
import {
  buildList,
  buildRecordByCollection,
  callApi,
  startSecondServer,
  startSharedBackend,
} from './helpers';

const backend = await startSharedBackend();

describe('isolation', () => {
  it.each(Object.entries(buildRecordByCollection()))(
    "lets no account read or overwrite another's row with the same id in %s",
    async (collection, record) => {
      const [owner, other] = await Promise.all([signInDevice(backend), signInDevice(backend)]);
      await owner.pushRecords(collection, [record]);
      expect(await other.pullAllRecords(collection)).toEqual([]);
      await other.pushRecords(collection, [{ ...createTombstone(record.id, ''), userId: owner.userId }]);
      expect(await owner.pullAllRecords(collection)).toEqual([record]);
    },
  );

  it("merges nothing of another account's row with the same id", async () => {
    const [owner, other] = await Promise.all([signInDevice(backend), signInDevice(backend)]);
    const page = buildPage({ notes: 'Private' });
    const otherPage = { ...buildPage(), id: page.id };
    await owner.pushRecords('pages', [page]);
    await other.pushRecords('pages', [otherPage]);
    expect(await other.pullAllRecords('pages')).toEqual([otherPage]);
  });

  it("does not know another account's mark", async () => {
    const [owner, other] = await Promise.all([signInDevice(backend), signInDevice(backend)]);
    const { mark } = await owner.pushRecords('pages', [buildPage()]);
    expect(await other.syncClient.pull({ ...other.pagesRequest, mark })).toEqual({ kind: 'unknownMark' });
  });
});

describe('push', () => {
  it.each([
    ['NUL', 'before\u0000after'],
    ['lone surrogates', '\ud83d and \udc00'],
    ['line breaks and emoji', 'one\ntwo\r\nthree\u2028🍂'],
    ['SQL and JSON syntax', `'); DROP TABLE entries; -- \\ {"__proto__": "$1"}`],
  ])('keeps %s in notes, on insert and on merge', async (_, notes) => {
    const { pushRecords, pullAllRecords } = await signInDevice(backend);
    const page = buildPage({ notes });
    for (const version of [page, applyChanges(page, { rating: 5 }, 1000)]) {
      await pushRecords('pages', [version]);
      expect(await pullAllRecords('pages')).toEqual([version]);
    }
  });

  it('never rewrites an edit time in the future', async () => {
    const { pushRecords, pullAllRecords } = await signInDevice(backend);
    const page = applyChanges(buildPage(), { rating: 5 }, Date.parse('2999-01-01'));
    await pushRecords('pages', [page]);
    expect(await pullAllRecords('pages')).toEqual([page]);
  });

  it('merges two versions of a record within one request', async () => {
    const { pushRecords, pullAllRecords } = await signInDevice(backend);
    const page = buildPage();
    await pushRecords('pages', [
      applyChanges(page, { rating: 1 }, 1),
      applyChanges(page, { strength: 1 }, 1),
    ]);
    expect(await pullAllRecords('pages')).toMatchObject([{ rating: 1, strength: 1 }]);
  });

  it('stores none of the content that comes with a tombstone', async () => {
    const { pushRecords, pullAllRecords } = await signInDevice(backend);
    const page = buildPage({ notes: 'Deleted forever' });
    const tombstone = createTombstone(page.id, page.stampCode);
    await pushRecords('pages', [{ ...page, ...tombstone }]);
    expect(await pullAllRecords('pages')).toEqual([tombstone]);
  });

  it('refuses malformed rows one by one', async () => {
    const device = await signInDevice(backend);
    const page = buildPage();
    const row = toWireRow('pages', page);
    const malformedRows = [{}, { ...row, id: 'a\u0000' }, { ...row, id: 7 }, { ...row, flavors: [null] }];
    const reply = await callApi(backend, 'POST /sync/push?collection=entries', {
      token: (await device.readCredentials()).accessToken,
      body: { rows: [...malformedRows, row] },
    });
    expect(reply.body.refusals).toMatchObject(malformedRows.map(() => ({ reason: 'invalid' })));
    expect(await device.pullAllRecords('pages')).toEqual([page]);
  });
});

describe('pull', () => {
  it.each(['collection=users', 'since=-1', 'since=yesterday', 'limit=0', 'limit=5001', 'mark=x'])(
    'refuses %s',
    async (query) => {
      const { accessToken } = await (await signInDevice(backend)).readCredentials();
      const reply = await callApi(backend, `GET /sync/pull?${query}`, { token: accessToken });
      expect(reply).toMatchObject({
        status: 400,
        body: { message: expect.stringContaining(query.split('=')[0]) },
      });
    },
  );
});

describe('a server restored from an older backup', () => {
  async function restoreAfterSecondPush() {
    const device = await signInDevice(backend);
    const { mark: backedUpMark } = await device.pushRecords('pages', [buildPage()]);
    const backup = await createTemporaryDatabase(backend.database);
    onTestFinished(() => backup.drop());
    const { mark: lostMark } = await device.pushRecords('pages', [buildPage()]);
    const restored = await startSecondServer(backend, { DATABASE_URL: backup.url });
    const { syncClient } = createHttpClients({ baseUrl: restored.url, tokenStore: device.tokenStore });
    return { syncClient, pagesRequest: device.pagesRequest, backedUpMark, lostMark };
  }

  it('refuses a mark from after the backup, even once its revisions have caught up', async () => {
    const { syncClient, pagesRequest, lostMark } = await restoreAfterSecondPush();
    unwrapResult(await syncClient.push({ ...pagesRequest, records: buildList(3, () => buildPage()) }));
    expect(await syncClient.pull({ ...pagesRequest, mark: lostMark })).toEqual({ kind: 'unknownMark' });
  });

  it('accepts a mark from before the backup', async () => {
    const { syncClient, pagesRequest, backedUpMark } = await restoreAfterSecondPush();
    unwrapResult(await syncClient.push({ ...pagesRequest, records: [buildPage()] }));
    expect(await syncClient.pull({ ...pagesRequest, mark: backedUpMark })).toMatchObject({ kind: 'ok' });
  });
});
