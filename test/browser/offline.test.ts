import { expect, type Page } from '@playwright/test';
import { test } from './support/fixtures';
import { completeOnboarding, writePage } from './support/journeys';

test.use({ serviceWorkers: 'allow' });

async function visitOnce(page: Page) {
  await completeOnboarding(page);
  await page.evaluate(() => navigator.serviceWorker.ready.then(() => undefined));
}

test('after one visit, a page can be written offline from a fresh start', async ({ page, context }) => {
  await visitOnce(page);
  await context.setOffline(true);

  await page.goto('/journal');
  await writePage(page, { blend: 'penzance' });
  await page.reload();

  await expect(page.getByRole('heading', { name: 'Penzance' })).toBeVisible();
});
