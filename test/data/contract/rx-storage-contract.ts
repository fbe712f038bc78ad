import { getChangedDocumentsSince } from 'rxdb/plugins/core';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { toDocument } from '../../../src/data/record-document';
import type { Persistence } from '../../../src/ports/persistence';
import { buildPage } from '../../support/record-builders';
import { openTestDevice } from '../support/test-device';

export function describeRxStorageContract(createPersistence: () => Persistence) {
  async function openCollection(years: string[] = []) {
    const { collection } = (await openTestDevice(createPersistence())).database.pages;
    const { success } = await collection.bulkInsert(
      years.map((tastedAt) => toDocument(buildPage({ tastedAt }))),
    );
    return { collection, storage: collection.storageInstance, documents: success };
  }

  describe('the RxDB storage', () => {
    it('refuses a stale write alone, and stores the rest of its batch', async () => {
      const { collection, storage, documents } = await openCollection(['2021', '2022']);
      const previousStates = documents.map((document) => document.toJSON(true));
      await documents[0].patch({ sortKey: '2023' });
      const { error } = await storage.bulkWrite(
        previousStates.map((previous) => ({ previous, document: { ...previous, sortKey: '2030' } })),
        'test',
      );
      expect(error).toMatchObject([{ status: 409, documentId: documents[0].id }]);
      expect(await collection.count({ selector: { sortKey: '2030' } }).exec()).toBe(1);
    });

    it.each([
      [
        'the sort index',
        { sort: [{ sortKey: 'desc' }, { id: 'desc' }], skip: 1, limit: 2 },
        ['2023', '2022'],
      ],
      [
        'a scan',
        { selector: { sortKey: { $gt: '2021' } }, sort: [{ sortKey: 'asc' }], skip: 1 },
        ['2023', '2024'],
      ],
    ])('answers a query by %s', async (_, query, expectedKeys) => {
      const { collection } = await openCollection(['2022', '2024', '2021', '2023']);
      expect((await collection.find(query).exec()).map(({ sortKey }) => sortKey)).toEqual(expectedKeys);
    });

    it('returns a removed document only on request', async () => {
      const { storage, documents } = await openCollection(['2021']);
      const { id } = await documents[0].remove();
      expect(await storage.findDocumentsById([id], false)).toEqual([]);
      expect(await storage.findDocumentsById([id], true)).toMatchObject([{ id, _deleted: true }]);
    });

    it('cleans up removed documents alone', async () => {
      const { storage, documents } = await openCollection(['2021', '2022']);
      await documents[0].remove();
      await storage.cleanup(0);
      expect((await getChangedDocumentsSince(storage, 9)).documents).toMatchObject([{ sortKey: '2022' }]);
    });

    it('lists a write made after the clock was set back', async () => {
      const { collection, storage } = await openCollection(['2021']);
      const { checkpoint } = await getChangedDocumentsSince(storage, 9);
      vi.setSystemTime('2001-01-01');
      onTestFinished(() => void vi.useRealTimers());
      const { id } = await collection.insert(toDocument(buildPage()));
      expect((await getChangedDocumentsSince(storage, 9, checkpoint)).documents).toMatchObject([{ id }]);
    });
  });
}
