import { join } from 'node:path';
import type { Page } from '@playwright/test';
import type { JournalRecords } from '../../../dev/demo/sample-journal';
import { injectModule } from '../../support/inject-module';

declare const seedScript: typeof import('./seed-script');

/** Passes the age gate and stores `journal` through the real data layer. Call it before opening the app. */
export async function seedJournal(page: Page, journal: JournalRecords) {
  // Any document of the app's origin that does not start the app.
  await page.goto('/health');
  await injectModule(page, join(__dirname, 'seed-script.ts'), 'seedScript');
  await page.evaluate((journalJson) => seedScript.seedBrowser(journalJson), JSON.stringify(journal));
}
