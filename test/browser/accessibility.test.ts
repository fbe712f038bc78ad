import { expect, type Locator, type Page } from '@playwright/test';
import { expectAccessible } from './support/expect-accessible';
import { test } from './support/fixtures';
import { drawSignature, passAgeGate, pressControl } from './support/journeys';
import { createJournalWithPaths, SAMPLE_DATE } from './support/screen-paths';
import { seedJournal } from './support/seed-journal';

const MAX_TAB_PRESS_COUNT = 60;

/** Opens `path` as the browser's Forward button would, without loading the app again. */
async function openInPlace(page: Page, path: string) {
  const previousTitle = await page.title();
  await page.evaluate((url) => {
    history.pushState(null, '', url);
    dispatchEvent(new PopStateEvent('popstate'));
  }, path);
  await expect(page).not.toHaveTitle(previousTitle);
  await expect(page).toHaveURL(path);
  await expect(page.getByRole('heading', { level: 1 })).not.toHaveText(/Not found|Something went wrong/);
}

async function tabToControl(page: Page, control: Locator) {
  await control.waitFor();
  for (let count = 0; count < MAX_TAB_PRESS_COUNT; count += 1) {
    if (await control.evaluate((element) => element === document.activeElement)) break;
    await page.keyboard.press('Tab');
  }
  await expect(control).toBeFocused();
}

// What the screens show depends on the date.
test.beforeEach(({ page }) => page.clock.setSystemTime(`${SAMPLE_DATE}T12:00:00`));

test('axe reports nothing on any screen of a full journal', async ({ page }) => {
  test.slow();
  const { journal, paths } = createJournalWithPaths();
  await seedJournal(page, journal);
  await page.goto('/settings');
  await page.getByRole('heading', { name: 'Settings' }).waitFor();
  await expect(page).toHaveTitle(/^Settings/);
  const titles = new Set();
  for (const path of paths) {
    await openInPlace(page, path);
    await expectAccessible(page);
    titles.add(await page.title());
  }
  // Each path showed a screen of its own, but for the two blends.
  expect(titles.size).toBe(paths.length - 1);
});

test('axe reports nothing on the tabs of a wide window', async ({ page }) => {
  await page.setViewportSize({ width: 1280, height: 800 });
  await seedJournal(page, createJournalWithPaths().journal);
  await page.goto('/');
  for (const tabName of ['Journal', 'Cellar', 'Rack', 'Palate', 'Passport']) {
    await pressControl(page, tabName, 'tab');
    await page.getByRole('heading', { name: tabName, exact: true }).waitFor();
    await expectAccessible(page);
  }
});

test('axe reports nothing from first launch to an open sheet', async ({ page }) => {
  await page.goto('/');
  await expectAccessible(page);
  await passAgeGate(page);
  await drawSignature(page);
  await expectAccessible(page);
  await pressControl(page, 'Save');
  await page.getByText('Your first page awaits').waitFor();
  await expectAccessible(page);
  await pressControl(page, 'New Page');
  await pressControl(page, /^When: /);
  await page.getByRole('dialog').waitFor();
  await expectAccessible(page);
});

test('a whole page, wheels included, can be written by keyboard alone', async ({ page }) => {
  async function pressByKeyboard(role: 'button' | 'tab' | 'radio', name: string | RegExp) {
    await tabToControl(page, page.getByRole(role, { name, exact: true }));
    await page.keyboard.press('Space');
  }
  await page.setViewportSize({ width: 1280, height: 800 });
  await seedJournal(page, createJournalWithPaths().journal);
  await page.goto('/');

  await pressByKeyboard('button', 'New Page');
  await tabToControl(page, page.getByRole('searchbox', { name: 'Search for a blend' }));
  await page.keyboard.type('SG FVF\n');
  await pressByKeyboard('radio', '5 of 5');
  await pressByKeyboard('button', /^Aroma: /);
  await pressByKeyboard('tab', 'Hay');
  await pressByKeyboard('radio', /^Dry hay 3/);
  await pressByKeyboard('button', 'Done');
  await expect(page).toHaveURL('/editor');
  await expect(page.getByRole('button', { name: 'Aroma: Hay' })).toBeFocused();
  await tabToControl(page, page.getByRole('textbox', { name: 'Notes' }));
  await page.keyboard.type('No pointer was used.');
  await pressByKeyboard('button', 'Save');

  await expect(page.getByRole('heading', { name: 'Full Virginia Flake' })).toBeVisible();
  await expect(page.getByRole('img', { name: 'Aroma wheel: Hay 3 of 3' })).toBeVisible();
  await expect(page.getByText('No pointer was used.').last()).toBeVisible();
});
