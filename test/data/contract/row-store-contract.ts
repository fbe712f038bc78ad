import { describe, expect, it, onTestFinished } from 'vitest';
import type { Persistence } from '../../../src/ports/persistence';
import type { Row, RowStore } from '../../../src/ports/row-store';

function buildRow(id: string, json = id, sortKey: string | null = null): Row {
  return { id, json, sortKey };
}

function putRows(store: RowStore, rows: Row[], table = 'pages') {
  return store.writeRows(
    table,
    rows.map(({ id }) => id),
    () => rows,
  );
}

export function describeRowStoreContract(createPersistence: () => Persistence) {
  async function openStore(persistence = createPersistence()) {
    const store = await persistence.openRowStore(() => {});
    onTestFinished(() => store.close());
    return store;
  }

  describe('the row store', () => {
    it('keeps any text across a restart', async () => {
      const json = JSON.stringify("crème 干し草 🍂 \0 \ud800 '; DROP TABLE documents");
      const persistence = createPersistence();
      const store = await persistence.openRowStore(() => {});
      await putRows(store, [buildRow('a', json)]);
      await store.close();
      expect(await (await openStore(persistence)).readByIds('pages', ['a', 'missing'])).toEqual([json]);
    });

    it('keeps tables apart, even when one name begins with the other', async () => {
      const store = await openStore();
      await putRows(store, [buildRow('a', 'first')], 'pages');
      await putRows(store, [buildRow('a', 'second')], 'pages/0');
      expect(await store.readAll('pages')).toEqual(['first']);
    });

    it('runs concurrent read-modify-write transactions one at a time', async () => {
      const store = await openStore();
      const incrementCounter = () =>
        store.writeRows('pages', ['counter'], ([json = '0']) => [buildRow('counter', `${Number(json) + 1}`)]);
      await Promise.all(Array.from({ length: 10 }, incrementCounter));
      expect(await store.readAll('pages')).toEqual(['10']);
    });

    it('stores nothing of a write whose last row fails', async () => {
      const store = await openStore();
      const rows = Array.from({ length: 250 }, (_, index) => buildRow(`row-${index}`));
      await expect(
        store.writeRows('pages', [], () => [...rows, buildRow(Symbol() as never, '')]),
      ).rejects.toThrow();
      expect(await store.readAll('pages')).toEqual([]);
    });

    it('accepts writes after a failed one', async () => {
      const store = await openStore();
      const failure = new Error('Failure in buildRows');
      const failedWrite = store.writeRows('pages', [], () => {
        throw failure;
      });
      await expect(failedWrite).rejects.toBe(failure);
      await putRows(store, [buildRow('a')]);
      expect(await store.readAll('pages')).toEqual(['a']);
    });

    it('reads the highest sort keys, breaks ties by id, and skips rows without a key', async () => {
      const store = await openStore();
      await putRows(store, [
        buildRow('a', 'a', '2025'),
        buildRow('b', 'b', '2024'),
        buildRow('c', 'c', '2025'),
        buildRow('d'),
      ]);
      expect(await store.readHighestSorted('pages', 2)).toEqual(['c', 'a']);
      expect(await store.readHighestSorted('pages', 9)).toEqual(['c', 'a', 'b']);
    });

    it('reads changes in write order, with a rewritten row last', async () => {
      const store = await openStore();
      await putRows(store, [buildRow('c'), buildRow('b'), buildRow('a')]);
      const [first] = await store.readChangedSince('pages', 0, 1);
      await putRows(store, [buildRow('c', 'c2')]);
      const rows = await store.readChangedSince('pages', first.sequence, 9);
      expect(rows.map(({ json }) => json)).toEqual(['b', 'a', 'c2']);
    });

    it('raises the last sequence by one for each row written to any table', async () => {
      const store = await openStore();
      expect(await store.readLastSequence()).toBe(0);
      await putRows(store, [buildRow('a'), buildRow('b')]);
      await putRows(store, [buildRow('a')]);
      await putRows(store, [buildRow('a')], 'pipes');
      expect(await store.readLastSequence()).toBe(4);
    });

    it('deletes only the matching rows', async () => {
      const store = await openStore();
      await putRows(store, [buildRow('a'), buildRow('b')]);
      await store.deleteRows('pages', (json) => json === 'a');
      expect(await store.readAll('pages')).toEqual(['b']);
    });

    it('never reuses the sequence number of a deleted row', async () => {
      const store = await openStore();
      await putRows(store, [buildRow('a')]);
      const [deleted] = await store.readChangedSince('pages', 0, 1);
      await store.deleteRows('pages', () => true);
      await putRows(store, [buildRow('b')]);
      expect(await store.readChangedSince('pages', deleted.sequence, 9)).toMatchObject([{ json: 'b' }]);
    });

    it('finishes a pending write when it is closed', async () => {
      const persistence = createPersistence();
      const store = await persistence.openRowStore(() => {});
      await Promise.all([putRows(store, [buildRow('a')]), store.close()]);
      expect(await (await openStore(persistence)).readAll('pages')).toEqual(['a']);
    });
  });
}
