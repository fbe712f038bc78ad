// Writes test/fixtures/format-<version>: one small journal in every form in which this release stores it.
// Needs PostgreSQL, pg_dump and Chromium. Every later release must open each set, so none is ever overwritten.
import { execFileSync } from 'node:child_process';
import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { chromium } from '@playwright/test';
import { createBackup } from '../../../src/data/backup/create-backup';
import { createDeviceStore } from '../../../src/data/device-store';
import { SyncEngine } from '../../../src/data/sync/sync-engine';
import type { SyncState } from '../../../src/data/sync/sync-state';
import type { ServerClients } from '../../../src/ports/services';
import { STORAGE_FORMAT_VERSION } from '../../../src/ports/row-store';
import { createDurablePersistence } from '../../data/support/durable-persistence';
import { readStoredRecords } from '../../data/support/stored-records';
import { getLaunchOptions } from '../chromium';
import { injectModule } from '../inject-module';
import { startTestBackend } from '../server/in-process-server';
import { signInDevice, unwrapResult } from '../server/signed-in-device';
import { createSampleWheel, DEVICE_VALUE_SAMPLES } from './device-value-samples';
import { openFixtureDatabase } from './fixture-device-script';

declare const fixtureDevice: typeof import('./fixture-device-script');

const WHEEL_COUNT = 5;
const outputDirectory = join(__dirname, `../../fixtures/format-${process.argv[2] ?? STORAGE_FORMAT_VERSION}`);

function writeJson(fileName: string, value: unknown) {
  writeFileSync(join(outputDirectory, fileName), `${JSON.stringify(value, null, 2)}\n`);
}

/** Writes the SQLite database, synced to `server`, its backup and the device values. Returns what the database holds. */
async function writePhoneFiles(server: ServerClients) {
  const persistence = createDurablePersistence(outputDirectory);
  const database = await openFixtureDatabase(persistence);
  const deviceStore = createDeviceStore(persistence.keyValueStore);
  await new SyncEngine({ persistence, database, deviceStore, server }).reloadSession();

  const backup = await createBackup({ database, deviceStore, hasher: persistence });
  writeFileSync(join(outputDirectory, 'backup.pipejournal'), backup);
  for (const [definition, sample] of DEVICE_VALUE_SAMPLES) deviceStore.set(definition, sample);
  const content = {
    records: await readStoredRecords(database),
    syncState: (await database.syncState.read())!,
  };
  await database.close();
  return content;
}

async function writeIndexedDbDump(serverUrl: string, syncState: SyncState) {
  const browser = await chromium.launch(getLaunchOptions());
  try {
    const page = await browser.newPage();
    await page.goto(`${serverUrl}/health`);
    await injectModule(page, join(__dirname, 'fixture-device-script.ts'), 'fixtureDevice');
    writeJson(
      'indexeddb.json',
      await page.evaluate((state) => fixtureDevice.createIndexedDbDump(state), syncState),
    );
  } finally {
    await browser.close();
  }
}

function writeServerDump(databaseUrl: string) {
  const sql = execFileSync('pg_dump', ['--inserts', '--no-owner', '--no-privileges', databaseUrl], {
    encoding: 'utf8',
  });
  // Drops blank lines, comments, and psql's own backslash commands, which `pg` cannot run.
  writeFileSync(join(outputDirectory, 'server.sql'), sql.replace(/^(--.*|\\.*|)\n/gm, ''));
}

async function writeFixtures() {
  mkdirSync(outputDirectory);
  const backend = await startTestBackend();
  try {
    const server = await signInDevice(backend, 'collector@example.com');
    const { records, syncState } = await writePhoneFiles(server);
    const wheels = Array.from({ length: WHEEL_COUNT }, createSampleWheel);
    for (const wheel of wheels) unwrapResult(await server.communityClient.submitWheel(wheel));
    const chart = unwrapResult(await server.communityClient.getChart(wheels[0].blendId));

    writeJson('expected.json', { records, syncState, community: { blendId: wheels[0].blendId, chart } });
    await writeIndexedDbDump(backend.url, syncState);
    writeServerDump(backend.database.url);
  } finally {
    await backend.stop();
  }
}

void writeFixtures();
