import { describe, expect, it } from 'vitest';
import { applyChanges } from '../../../src/domain/records/edit';
import { createTombstone } from '../../../src/domain/records/record';
import { MAX_ROW_BYTES } from '../../../src/domain/sync/limits';
import { buildPage } from '../../support/record-builders';
import { signInClients } from '../../support/server/signed-in-device';
import { buildList, buildRecordByCollection } from '../helpers';

export function describeSyncContract({ signIn, mailbox }) {
  describe('SyncClient', () => {
    it("delivers every collection to the account's other device", async () => {
      const phone = await signIn();
      const tablet = await signIn(phone.email);
      for (const [collection, record] of Object.entries(buildRecordByCollection())) {
        await phone.pushRecords(collection, [record]);
        expect(await tablet.pullAllRecords(collection)).toEqual([record]);
      }
    });

    it('pulls in batches of the limit', async () => {
      const { syncClient, pagesRequest, pushRecords } = await signIn();
      const pages = buildList(4, () => buildPage());
      await pushRecords('pages', pages);
      const first = await syncClient.pull({ ...pagesRequest, limit: 2 });
      const second = await syncClient.pull({ ...pagesRequest, limit: 2, since: first.value.checkpoint });
      expect(first.value).toMatchObject({ records: pages.slice(0, 2), hasMore: true });
      expect(second.value).toMatchObject({ records: pages.slice(2), hasMore: false });
    });

    it('keeps the checkpoint and the mark when nothing changed', async () => {
      const { syncClient, pagesRequest, pushRecords } = await signIn();
      const { mark } = await pushRecords('pages', [buildPage()]);
      const { checkpoint } = (await syncClient.pull(pagesRequest)).value;
      const result = await syncClient.pull({ ...pagesRequest, since: checkpoint, mark });
      expect(result.value).toEqual({ records: [], checkpoint, hasMore: false, mark });
    });

    it('advances the checkpoint of a device that would pull back only what it pushed', async () => {
      const { syncClient, pagesRequest } = await signIn();
      const { checkpoint } = (await syncClient.push({ ...pagesRequest, records: [buildPage()] })).value;
      expect(checkpoint).toBe((await syncClient.pull(pagesRequest)).value.checkpoint);
    });

    it("returns no checkpoint to a device that has yet to pull another device's record", async () => {
      const { syncClient, pagesRequest, pushRecords } = await signIn();
      await pushRecords('pages', [buildPage()]);
      const result = await syncClient.push({ ...pagesRequest, records: [buildPage()] });
      expect(result.value.checkpoint).toBeUndefined();
    });

    it('returns no checkpoint when the merge altered a pushed record', async () => {
      const { syncClient, pagesRequest, pushRecords } = await signIn();
      const page = buildPage();
      await pushRecords('pages', [applyChanges(page, { rating: 1 }, 1000)]);
      const since = (await syncClient.pull(pagesRequest)).value.checkpoint;
      const result = await syncClient.push({ ...pagesRequest, since, records: [page] });
      expect(result.value.checkpoint).toBeUndefined();
    });

    it('gives an unchanged pushed record a new revision', async () => {
      const { syncClient, pagesRequest, pushRecords } = await signIn();
      const page = buildPage();
      await pushRecords('pages', [page]);
      const { checkpoint } = (await syncClient.pull(pagesRequest)).value;
      await pushRecords('pages', [page]);
      expect((await syncClient.pull({ ...pagesRequest, since: checkpoint })).value.records).toEqual([page]);
    });

    it('merges per field, also when the earlier edit arrives last', async () => {
      const { pushRecords, pullAllRecords } = await signIn();
      const page = buildPage();
      await pushRecords('pages', [applyChanges(page, { rating: 5 }, 2000)]);
      await pushRecords('pages', [applyChanges(page, { rating: 1, strength: 1 }, 1000)]);
      expect(await pullAllRecords('pages')).toMatchObject([{ rating: 5, strength: 1 }]);
    });

    it("keeps a newer release's fields through a merge", async () => {
      const { pushRecords, pullAllRecords } = await signIn();
      const page = buildPage();
      await pushRecords('pages', [{ ...page, roomNote: { score: 3 } }]);
      await pushRecords('pages', [applyChanges(page, { rating: 5 }, 1000)]);
      expect(await pullAllRecords('pages')).toMatchObject([{ rating: 5, roomNote: { score: 3 } }]);
    });

    it('keeps a tombstone over a later edit', async () => {
      const { pushRecords, pullAllRecords } = await signIn();
      const page = buildPage();
      const tombstone = createTombstone(page.id, page.stampCode);
      await pushRecords('pages', [tombstone]);
      await pushRecords('pages', [applyChanges(page, { rating: 5 }, Date.now())]);
      expect(await pullAllRecords('pages')).toEqual([tombstone]);
    });

    it.each([
      { name: 'an invalid', reason: 'invalid', fields: { rating: 9 } },
      { name: 'a damaged', reason: 'invalid', fields: { editTimes: null, flavors: null } },
      { name: 'an oversized', reason: 'tooLarge', fields: { sketch: 'x'.repeat(MAX_ROW_BYTES) } },
    ])('refuses $name record alone', async ({ reason, fields }) => {
      const { pushRecords, pullAllRecords } = await signIn();
      const [refusedPage, validPage] = [buildPage(fields), buildPage()];
      const { refusals } = await pushRecords('pages', [refusedPage, validPage]);
      expect(refusals).toEqual([{ id: refusedPage.id, reason, detail: expect.any(String) }]);
      expect(await pullAllRecords('pages')).toEqual([validPage]);
    });

    it.each(['pull', 'push'])('refuses a %s with an unknown mark', async (method) => {
      const { syncClient, pagesRequest, pullAllRecords } = await signIn();
      const request = { ...pagesRequest, mark: crypto.randomUUID(), records: [buildPage()] };
      expect(await syncClient[method](request)).toEqual({ kind: 'unknownMark' });
      expect(await pullAllRecords('pages')).toEqual([]);
    });

    it('fails while offline and succeeds after reconnecting', async () => {
      const { syncClient, pagesRequest, setOnline } = await signIn();
      const request = { ...pagesRequest, records: [buildPage()] };
      setOnline(false);
      expect(await syncClient.push(request)).toEqual({ kind: 'unreachable' });
      setOnline(true);
      expect(await syncClient.push(request)).toMatchObject({ kind: 'ok' });
    });

    it('fails after signing out', async () => {
      const { authClient, syncClient, pagesRequest } = await signIn();
      await authClient.signOut();
      expect(await syncClient.pull(pagesRequest)).toEqual({ kind: 'signedOut' });
    });

    it("never pushes one account's records to another that signed in since", async () => {
      const first = await signIn();
      const second = await signInClients(first, mailbox);
      const result = await first.syncClient.push({ ...first.pagesRequest, records: [buildPage()] });
      expect(result).toEqual({ kind: 'signedOut' });
      expect(await second.pullAllRecords('pages')).toEqual([]);
    });

    it('signs out the device that deletes the account', async () => {
      const { authClient, syncClient } = await signIn();
      expect(await syncClient.deleteAccount()).toEqual({ kind: 'ok' });
      expect(await authClient.getSession()).toBeNull();
    });

    it('reports forbidden on the other device of a deleted account, and keeps its session', async () => {
      const phone = await signIn();
      const tablet = await signIn(phone.email);
      await phone.syncClient.deleteAccount();
      expect(await tablet.syncClient.pull(tablet.pagesRequest)).toEqual({ kind: 'forbidden' });
      expect(await tablet.authClient.getSession()).toMatchObject({ userId: phone.userId });
    });

    it('creates a different, empty account under the address of a deleted one', async () => {
      const deleted = await signIn();
      await deleted.pushRecords('pages', [buildPage()]);
      await deleted.syncClient.deleteAccount();
      const recreated = await signIn(deleted.email);
      expect(recreated.userId).not.toBe(deleted.userId);
      expect(await recreated.pullAllRecords('pages')).toEqual([]);
    });
  });
}
