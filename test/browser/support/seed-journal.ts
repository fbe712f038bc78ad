import { join } from 'node:path';
import type { Page } from '@playwright/test';
import { buildSync } from 'esbuild';
import type { JournalRecords } from '../../../dev/demo/sample-journal';

declare const seedScript: typeof import('./seed-script');

let seedScriptSource: string | undefined;

/** Passes the age gate and stores `journal` through the real data layer. Call it before opening the app. */
export async function seedJournal(page: Page, journal: JournalRecords) {
  seedScriptSource ??= buildSync({
    entryPoints: [join(__dirname, 'seed-script.ts')],
    bundle: true,
    write: false,
    globalName: 'seedScript',
  }).outputFiles[0]?.text;
  // Any document of the app's origin that does not start the app.
  await page.goto('/health');
  await page.evaluate(`${seedScriptSource}; void (globalThis.seedScript = seedScript)`);
  await page.evaluate((journalJson) => seedScript.seedBrowser(journalJson), JSON.stringify(journal));
}
