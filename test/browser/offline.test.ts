import { appendFileSync, cpSync } from 'node:fs';
import { join } from 'node:path';
import { expect, type Page, type Worker } from '@playwright/test';
import { createSampleJournal } from '../../dev/demo/sample-journal';
import { startProductionBackend } from '../support/server/production-backend';
import { test } from './support/fixtures';
import { completeOnboarding, enterText, pressControl, writePage } from './support/journeys';
import { seedJournal } from './support/seed-journal';

test.use({ serviceWorkers: 'allow' });

function waitUntilCached(page: Page) {
  return page.waitForFunction(() => navigator.serviceWorker.controller !== null);
}

function waitForState(worker: Worker, state: ServiceWorkerState) {
  return expect.poll(() => worker.evaluate('serviceWorker.state')).toBe(state);
}

test('after one visit, the app starts offline on a tab, a nested URL and the URL of a record', async ({
  page,
  context,
}) => {
  const journal = createSampleJournal();
  const paths = ['/cellar', '/settings/backup', `/pages/${journal.pages[0].id}`];
  await seedJournal(page, journal);
  await page.goto('/');
  await waitUntilCached(page);
  await context.setOffline(true);

  for (const path of paths) {
    await page.goto(path);
    await expect(page.getByRole('heading', { level: 1 }), path).not.toHaveText(
      /Not found|Something went wrong/,
    );
  }
});

test('a page can be written and shared as an image offline', async ({ page, context }) => {
  await completeOnboarding(page);
  await waitUntilCached(page);
  await context.setOffline(true);
  await page.goto('/journal');
  await writePage(page, { blend: 'penzance' });
  await pressControl(page, 'Share image');

  const download = page.waitForEvent('download');
  await pressControl(page, 'Share');

  expect((await download).suggestedFilename()).toMatch(/\.png$/);
});

test('the app is installable', async ({ page, context }) => {
  await page.goto('/');
  await waitUntilCached(page);
  const devtools = await context.newCDPSession(page);

  const { installabilityErrors } = await devtools.send('Page.getInstallabilityErrors');

  // A test context is a private window, from which nothing can be installed.
  expect(installabilityErrors.filter(({ errorId }) => errorId !== 'in-incognito')).toEqual([]);
});

test('an update neither interrupts a draft nor loses it', async ({ browser }, testInfo) => {
  const webDirectory = testInfo.outputPath('web');
  cpSync('dist/web', webDirectory, { recursive: true });
  const backend = await startProductionBackend({ WEB_DIRECTORY: webDirectory });
  const page = await browser.newPage({ baseURL: backend.url });
  const notes = page.getByRole('textbox', { name: 'Notes' });
  try {
    await completeOnboarding(page);
    await waitUntilCached(page);
    await pressControl(page, 'New Page');
    await enterText(page, 'Notes', 'Half a thou');

    appendFileSync(join(webDirectory, 'service-worker.js'), '// A new release.');
    const [newWorker] = await Promise.all([
      page.context().waitForEvent('serviceworker'),
      page.evaluate(async () => void (await navigator.serviceWorker.ready).update()),
    ]);
    await waitForState(newWorker, 'installed');
    await expect(notes).toBeFocused();
    // The new worker activates only while no document of the app is open.
    await page.goto('about:blank');
    await waitForState(newWorker, 'activated');
    await page.goto('/editor');

    await expect(notes).toHaveValue('Half a thou');
  } finally {
    await page.close();
    await backend.stop();
  }
});
