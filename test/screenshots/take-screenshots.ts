// Writes the README's pictures from the production build and the sample journal.
import { chromium, type Browser } from '@playwright/test';
import { createSampleJournal } from '../../dev/demo/sample-journal';
import { seedJournal } from '../browser/support/seed-journal';
import { getLaunchOptions } from '../support/chromium';
import { startProductionBackend } from '../support/server/production-backend';

const OUTPUT_DIRECTORY = 'docs/screenshots';
const TODAY = '2026-11-20';
const SETTLE_TIME_MS = 1000;
const PHONE = { viewport: { width: 390, height: 800 }, deviceScaleFactor: 2 };
const WIDE_DARK = {
  viewport: { width: 1280, height: 800 },
  deviceScaleFactor: 1.5,
  colorScheme: 'dark',
} as const;

const journal = createSampleJournal({}, TODAY);
journal.profile[0].weightSystem = 'metric';

async function captureScreens(browser: Browser, options: object, pathsByName: Record<string, string>) {
  const page = await browser.newPage({ ...options, locale: 'en-US' });
  await page.clock.setSystemTime(`${TODAY}T20:00:00`);
  await seedJournal(page, journal);
  for (const [name, path] of Object.entries(pathsByName)) {
    await page.goto(path);
    await page.getByRole('heading').first().waitFor();
    await page.waitForTimeout(SETTLE_TIME_MS);
    await page.screenshot({ path: `${OUTPUT_DIRECTORY}/${name}.png` });
  }
}

async function takeScreenshots() {
  const backend = await startProductionBackend();
  const browser = await chromium.launch(getLaunchOptions());
  const baseURL = backend.url;
  try {
    const pagePath = `/pages/${journal.pages.at(-1)!.id}`;
    await captureScreens(
      browser,
      { ...PHONE, baseURL },
      { journal: '/journal', page: pagePath, cellar: '/cellar', passport: '/passport' },
    );
    await captureScreens(browser, { ...WIDE_DARK, baseURL }, { wide: '/journal' });
  } finally {
    await browser.close();
    await backend.stop();
  }
}

void takeScreenshots();
