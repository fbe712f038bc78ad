import { describe, expect, it } from 'vitest';
import { MissingRecordError } from '../../../src/data/record-writer';
import { applyChanges } from '../../../src/domain/records/edit';
import { createTombstone } from '../../../src/domain/records/record';
import type { Page } from '../../../src/domain/records/schemas';
import { getText, listOtherVersions } from '../../../src/domain/records/versioned-text';
import type { Persistence } from '../../../src/ports/persistence';
import { buildPage, buildPageInput } from '../../support/record-builders';
import { COMPLETE_JOURNAL } from '../support/complete-journal';
import { readStoredRecords, storeRecords } from '../support/stored-records';
import { openTestDevice } from '../support/test-device';

export function describeDatabaseContract(createPersistence: () => Persistence) {
  async function openPages(...initialPages: Page[]) {
    const { pages } = (await openTestDevice(createPersistence())).database;
    await pages.merge(initialPages);
    return pages;
  }

  describe('the database', () => {
    it('returns every field of every collection after a restart', async () => {
      const device = await openTestDevice(createPersistence());
      await storeRecords(device.database, COMPLETE_JOURNAL);
      await device.close();
      const { database } = await openTestDevice(device.persistence);
      expect(await readStoredRecords(database)).toEqual(COMPLETE_JOURNAL);
    });

    it('reads the newest pages that are not deleted first', async () => {
      const [oldest, middle, newest] = ['2021', '2022', '2023'].map((tastedAt) => buildPage({ tastedAt }));
      const pages = await openPages(middle, newest, oldest);
      await pages.setDeleted([newest.id], true);
      expect(await pages.readNewest(2)).toEqual([middle, oldest]);
    });

    it('reads more records than one batch holds', async () => {
      const pages = await openPages(...Array.from({ length: 1001 }, () => buildPage()));
      expect(await pages.readAll()).toHaveLength(1001);
    });

    it('keeps concurrent edits of different fields', async () => {
      const page = buildPage();
      const pages = await openPages(page);
      await Promise.all([pages.update(page, { rating: 1 }), pages.update(page, { cut: 'plug' })]);
      expect(await pages.readAll()).toMatchObject([{ rating: 1, cut: 'plug' }]);
    });

    it('keeps both of two concurrent rewrites of the notes', async () => {
      const page = buildPage({ notes: 'Original' });
      const pages = await openPages(page);
      await Promise.all([pages.update(page, { notes: 'First' }), pages.update(page, { notes: 'Second' })]);
      const [stored] = (await pages.load()).active;
      const texts = [getText(stored, 'notes'), ...listOtherVersions(stored, 'notes').map(({ text }) => text)];
      expect(texts.sort()).toEqual(['First', 'Second']);
    });

    it('merges two copies of one record that arrive in one call', async () => {
      const page = buildPage();
      const pages = await openPages(
        applyChanges(page, { rating: 1 }, 2),
        applyChanges(page, { cut: 'plug' }, 1),
      );
      expect(await pages.readAll()).toMatchObject([{ rating: 1, cut: 'plug' }]);
    });

    it('stores nothing of a batch that holds an invalid record', async () => {
      const pages = await openPages();
      const creations = [buildPageInput(), buildPageInput({ rating: 9 })];
      await expect(pages.saveMany({ creations })).rejects.toThrow('rating');
      expect(await pages.readAll()).toEqual([]);
    });

    it('refuses to edit a record that was deleted forever', async () => {
      const page = buildPage();
      const pages = await openPages(page);
      await pages.merge([createTombstone(page.id, page.stampCode)]);
      await expect(pages.update(page, { rating: 1 })).rejects.toThrow(MissingRecordError);
    });

    it('has patched the snapshot when a write resolves, and keeps the identity of other records', async () => {
      const [older, newer] = ['2021', '2022'].map((tastedAt) => buildPage({ tastedAt }));
      const pages = await openPages(older, newer);
      const [unchanged] = (await pages.load()).active;
      await pages.update(older, { tastedAt: '2023' });
      expect(pages.getSnapshot().active[1]).toBe(unchanged);
    });

    it('keeps a write made while the collection loads', async () => {
      const page = buildPage();
      const device = await openTestDevice(createPersistence());
      await device.database.pages.merge([page]);
      await device.close();
      const { pages } = (await openTestDevice(device.persistence)).database;
      await Promise.all([pages.load(), pages.update(page, { rating: 1 })]);
      expect(pages.getSnapshot().active).toMatchObject([{ rating: 1 }]);
    });
  });
}
