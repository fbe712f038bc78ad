import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { dirname } from 'node:path';
import { createInterface } from 'node:readline';
import { describe, expect, it } from 'vitest';
import { UNFINISHED_RESTORE_TIME } from '../../src/data/backup/backup-status';
import { WAS_IMPORT_INTERRUPTED } from '../../src/data/import/import-log';
import { undoInterruptedImport } from '../../src/data/import/undo-import';
import { buildPage } from '../support/record-builders';
import { restoreFile } from './support/backup-helpers';
import { bundleScript, SCRIPT_ENVIRONMENT } from './support/bundle-script';
import { createDurablePersistence } from './support/durable-persistence';
import { sampleInterruptions, type Interruption } from './support/interruptions';
import { createTemporaryPersistence } from './support/sqlite-device';
import { openTestDevice } from './support/test-device';
import { BACKED_UP_PAGES, buildWorkloadBackup, type WorkloadName } from './support/workloads';

const EARLIER_PAGE = buildPage({ notes: 'Written before the workload.' });
const scriptPath = bundleScript('workload-script.ts');

/** Runs a workload on a journal of one page in a child process, kills that, and opens what it left. */
async function killWorkload(name: WorkloadName, { acknowledgementCount, delayMs }: Interruption) {
  const persistence = createTemporaryPersistence();
  const { database, close } = await openTestDevice(persistence);
  await database.pages.merge([EARLIER_PAGE]);
  await close();

  const directory = dirname(persistence.filePath);
  const child = spawn(process.execPath, [scriptPath, name, directory], {
    env: SCRIPT_ENVIRONMENT,
    stdio: ['pipe', 'pipe', 'inherit'],
  });
  const acknowledgements: string[] = [];
  createInterface(child.stdout).on('line', (line) => {
    if (acknowledgements.push(line) === acknowledgementCount)
      setTimeout(() => child.kill('SIGKILL'), delayMs);
  });
  const [, signal] = await once(child, 'close');
  expect(signal).toBe('SIGKILL');
  return { acknowledgements, device: await openTestDevice(createDurablePersistence(directory)) };
}

describe.each(sampleInterruptions(3))(
  'a process killed $delayMs ms after step $acknowledgementCount',
  (interruption) => {
    it('keeps every acknowledged save', async () => {
      const { acknowledgements, device } = await killWorkload('saves', interruption);
      const ids = (await device.database.pages.readAll()).map(({ id }) => id);
      expect(ids).toEqual(expect.arrayContaining([EARLIER_PAGE.id, ...acknowledgements]));
      expect(device.database.damagedRecordCount.getValue()).toBe(0);
    });

    it('leaves an import that the next start undoes and reports', async () => {
      const { device } = await killWorkload('import', interruption);
      await undoInterruptedImport(device);
      expect((await device.database.pages.load()).active).toEqual([EARLIER_PAGE]);
      expect((await device.database.cellarItems.load()).active).toEqual([]);
      expect(device.deviceStore.get(WAS_IMPORT_INTERRUPTED)).toBe(true);
    });

    it('leaves a restore marked as unfinished, and a second run completes it', async () => {
      const { device } = await killWorkload('restore', interruption);
      expect(device.deviceStore.get(UNFINISHED_RESTORE_TIME)).not.toBeNull();
      await restoreFile(device, await buildWorkloadBackup(device.hasher));
      expect(await device.database.pages.readAll()).toEqual([EARLIER_PAGE, ...BACKED_UP_PAGES]);
      expect(device.deviceStore.get(UNFINISHED_RESTORE_TIME)).toBeNull();
    });
  },
);
