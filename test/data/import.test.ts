import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { createPage } from '../../src/data/create-page';
import { openDatabase } from '../../src/data/database';
import { createDeviceStore } from '../../src/data/device-store';
import { IMPORT_HEARTBEAT, RECENT_IMPORTS, WAS_IMPORT_INTERRUPTED } from '../../src/data/import/import-log';
import { loadJournal } from '../../src/data/import/load-journal';
import { HEARTBEAT_TIMEOUT_MS, undoImport, undoInterruptedImport } from '../../src/data/import/undo-import';
import { writeImport } from '../../src/data/import/write-import';
import { UNFINISHED_IMPORT_ID } from '../../src/data/sync-hold';
import { createSyncState } from '../../src/data/sync/sync-state';
import { omitTombstones } from '../../src/domain/import/import-context';
import { previewLines } from '../support/import-previews';
import { buildPageInput } from '../support/record-builders';
import { createSqlitePersistence } from '../support/sqlite-persistence';

const SMALL_CELLAR = ['Blend,Qty', 'Escudo,2', 'Jar Ends,1'];
const TWO_BATCH_CELLAR = ['Blend,Qty', 'Escudo,500', 'Orlik Golden Sliced,100'];
const LOG = ['Date,Blend,Pipe', '2024-01-14,Escudo,Aran 999'];

let storage;

beforeEach(async () => {
  const persistence = createSqlitePersistence();
  storage = {
    persistence,
    deviceStore: createDeviceStore(persistence.keyValueStore),
    database: await openDatabase(persistence),
  };
});

afterEach(async () => {
  vi.useRealTimers();
  await storage.database.close();
  storage.persistence.removeFiles();
});

async function importLines(lines, overrides = {}) {
  const { drafts } = previewLines(lines, { journal: await loadJournal(storage.database) });
  const job = {
    drafts,
    sourceName: 'cellar.csv',
    summary: '',
    signal: new AbortController().signal,
    onProgress() {},
  };
  return writeImport(storage, { ...job, ...overrides });
}

/** Every record that is not deleted forever, so those in Recently deleted too. */
async function listRecords() {
  return Object.values(await loadJournal(storage.database)).flatMap(omitTombstones);
}

/** Lets the first batch of cellar items through, and replaces the write of the second. */
function replaceSecondBatch(implementation) {
  const { merge } = storage.database.cellarItems;
  vi.spyOn(storage.database.cellarItems, 'merge')
    .mockImplementationOnce(merge)
    .mockImplementationOnce(implementation);
}

/** Leaves an import stuck after its first batch, then opens the database again as a new launch does. */
async function interruptImport() {
  await new Promise((resolve) => {
    replaceSecondBatch(() => new Promise(() => resolve(null)));
    void importLines(TWO_BATCH_CELLAR);
  });
  await storage.database.close();
  storage.database = await openDatabase(storage.persistence);
}

describe('writeImport', () => {
  it('reports progress after each batch', async () => {
    const onProgress = vi.fn();
    await importLines(TWO_BATCH_CELLAR, { onProgress });
    expect(onProgress.mock.calls).toEqual([[500], [600]]);
  });

  it('holds sync only while it writes', async () => {
    const heldIds = new Set();
    const { importId } = await importLines(SMALL_CELLAR, {
      onProgress: () => heldIds.add(storage.deviceStore.get(UNFINISHED_IMPORT_ID)),
    });
    expect([...heldIds, storage.deviceStore.get(UNFINISHED_IMPORT_ID)]).toEqual([importId, null]);
  });

  it('leaves nothing when it is cancelled', async () => {
    const controller = new AbortController();
    const entry = await importLines(TWO_BATCH_CELLAR, {
      signal: controller.signal,
      onProgress: () => controller.abort(),
    });
    expect([entry, await listRecords()]).toEqual([null, []]);
  });

  it('leaves nothing when a batch fails', async () => {
    replaceSecondBatch(() => Promise.reject(new Error('database or disk is full')));
    await expect(importLines(TWO_BATCH_CELLAR)).rejects.toThrow('disk is full');
    expect(await listRecords()).toEqual([]);
  });
});

describe('undoImport', () => {
  it('removes every record, also one in Recently deleted', async () => {
    const { importId } = await importLines(SMALL_CELLAR);
    await storage.database.cellarItems.setDeleted(
      [storage.database.cellarItems.getSnapshot().active[0].id],
      true,
    );
    await undoImport(storage, importId);
    expect(await listRecords()).toEqual([]);
  });

  it('lets the file be imported afresh into a journal that syncs', async () => {
    await storage.database.syncState.write(createSyncState(null, 'epoch'));
    await undoImport(storage, (await importLines(SMALL_CELLAR)).importId);
    await importLines(SMALL_CELLAR);
    expect(storage.database.cellarItems.getSnapshot().active).toHaveLength(3);
  });

  it('takes only that import off the list', async () => {
    const { importId } = await importLines(SMALL_CELLAR);
    const laterImport = await importLines(LOG);
    await undoImport(storage, importId);
    expect(storage.deviceStore.get(RECENT_IMPORTS)).toEqual([laterImport]);
  });

  it('spares an edited tin, which the same file then does not add again', async () => {
    const { cellarItems } = storage.database;
    const { importId } = await importLines(SMALL_CELLAR);
    await cellarItems.update(cellarItems.getSnapshot().active[0], { location: 'Desk' });
    await undoImport(storage, importId);
    await importLines(SMALL_CELLAR);
    expect(
      cellarItems
        .getSnapshot()
        .active.map(({ location }) => location)
        .sort(),
    ).toEqual(['', '', 'Desk']);
  });

  it('spares a tin that a page links to, and its custom blend', async () => {
    const { importId } = await importLines(SMALL_CELLAR);
    const [blend] = storage.database.customBlends.getSnapshot().active;
    const item = storage.database.cellarItems
      .getSnapshot()
      .active.find(({ blendId }) => blendId === blend.id);
    const page = await storage.database.pages.create(buildPageInput({ cellarItemId: item.id }));
    expect(await undoImport(storage, importId)).toBe(2);
    expect(await listRecords()).toEqual([blend, item, page]);
  });

  it('frees the stamp numbers of its pages', async () => {
    await undoImport(storage, (await importLines(LOG)).importId);
    const page = await createPage(storage.database, buildPageInput({ tastedAt: '2024-06-01' }), 'Peterson');
    expect(page.stampCode).toBe('PET-2024-001');
  });
});

describe('undoInterruptedImport', () => {
  it('undoes a half-written import and says so', async () => {
    await interruptImport();
    expect(await listRecords()).toHaveLength(500);
    await undoInterruptedImport(storage);
    expect([await listRecords(), storage.deviceStore.get(WAS_IMPORT_INTERRUPTED)]).toEqual([[], true]);
  });

  it('undoes the import of a tab whose heartbeat has stopped', async () => {
    await interruptImport();
    storage.deviceStore.set(IMPORT_HEARTBEAT, Date.now() - HEARTBEAT_TIMEOUT_MS);
    await undoInterruptedImport({ ...storage, persistence: { isMultiInstance: true } });
    expect(await listRecords()).toEqual([]);
  });

  it('leaves an import that another tab is still writing', async () => {
    // With the clock stopped, the heartbeat cannot expire on a slow machine.
    vi.setSystemTime(Date.now());
    let recovery;
    const otherTab = { ...storage, persistence: { isMultiInstance: true } };
    await importLines(TWO_BATCH_CELLAR, { onProgress: () => (recovery ??= undoInterruptedImport(otherTab)) });
    await recovery;
    expect(await listRecords()).toHaveLength(600);
  });
});
