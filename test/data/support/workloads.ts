// Work that a test interrupts by killing its process or closing its tab. Runs in Node and in a browser.
import { restoreBackup } from '../../../src/data/backup/restore-backup';
import { validateBackup } from '../../../src/data/backup/validate-backup';
import { openDatabase, type Database } from '../../../src/data/database';
import { createDeviceStore, type DeviceStore } from '../../../src/data/device-store';
import { writeImport } from '../../../src/data/import/write-import';
import { createArchiveWriter } from '../../../src/domain/backup/archive-writer';
import type { TextHasher } from '../../../src/domain/backup/backup-format';
import type { Persistence } from '../../../src/ports/persistence';
import { buildCellarItemInput, buildPage, buildPageInput } from '../../support/record-builders';

/** Fewer writes than any workload needs, so that each is unfinished however late the interruption comes. */
const MAX_WRITE_COUNT = 9;
const LONG_NOTES = 'Hay and fig. '.repeat(300);

export const BACKED_UP_PAGES = Array.from({ length: 640 }, (_, index) => ({
  ...buildPage({ notes: LONG_NOTES }),
  id: `backed-up-${index}`,
}));

interface Device {
  persistence: Persistence;
  hasher: TextHasher;
  database: Database;
  deviceStore: DeviceStore;
}

/** Called after each step that the collector would see as done. */
type Acknowledge = (detail: string) => void;

export async function buildWorkloadBackup(hasher: TextHasher) {
  const writer = createArchiveWriter(hasher);
  await writer.addRecords('pages', BACKED_UP_PAGES);
  return writer.finish(new Date().toISOString());
}

const WORKLOADS = {
  /** Acknowledges the id of each saved page. */
  async saves({ database }: Device, acknowledge: Acknowledge) {
    while (true) acknowledge((await database.pages.create(buildPageInput({ notes: LONG_NOTES }))).id);
  },

  async import(device: Device, acknowledge: Acknowledge) {
    const drafts = Array.from({ length: 5000 }, (_, index) =>
      index < 1000
        ? { collection: 'cellarItems' as const, rowKey: `row-${index}`, input: buildCellarItemInput() }
        : { collection: 'pages' as const, rowKey: `row-${index}`, input: buildPageInput() },
    );
    await writeImport(device, {
      drafts,
      sourceName: 'journal.csv',
      summary: '5,000 records',
      signal: new AbortController().signal,
      onProgress: () => acknowledge('batch'),
    });
  },

  async restore(device: Device, acknowledge: Acknowledge) {
    const backup = await validateBackup(await buildWorkloadBackup(device.hasher), device.hasher);
    await restoreBackup(device, backup, { shouldUndelete: false, onProgress: () => acknowledge('part') });
  },
};

export type WorkloadName = keyof typeof WORKLOADS;

/** Never resolves. */
export async function runWorkload(name: WorkloadName, persistence: Persistence, acknowledge: Acknowledge) {
  const rowStore = await persistence.openRowStore(() => {});
  let remainingWriteCount = Infinity;
  const writeRows: typeof rowStore.writeRows = (...parameters) =>
    remainingWriteCount-- > 0 ? rowStore.writeRows(...parameters) : new Promise(() => {});
  const database = await openDatabase({
    ...persistence,
    openRowStore: async () => ({ ...rowStore, writeRows }),
  });
  if (name !== 'saves') remainingWriteCount = MAX_WRITE_COUNT;
  const deviceStore = createDeviceStore(persistence.keyValueStore);
  await WORKLOADS[name]({ persistence, hasher: persistence, database, deviceStore }, acknowledge);
}
