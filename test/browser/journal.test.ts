import { expect } from '@playwright/test';
import { createSampleJournal } from '../../dev/demo/sample-journal';
import { test } from './support/fixtures';
import {
  completeOnboarding,
  enterText,
  passAgeGate,
  pickBlend,
  pressControl,
  writePage,
} from './support/journeys';
import { seedJournal } from './support/seed-journal';

test('a page written on first launch is there after a reload, stamped and signed', async ({ page }) => {
  await completeOnboarding(page);
  await writePage(page, { blend: 'SG FVF', aromas: [['Hay', 'Dry hay', 3]] });
  await expect(page).toHaveURL(/\/pages\//);

  await page.reload();

  await expect(page.getByRole('heading', { name: 'Full Virginia Flake' })).toBeVisible();
  await expect(page.getByRole('img', { name: /^Stamp SAM-\d{4}-001/ })).toBeVisible();
  await expect(page.getByRole('img', { name: 'Signature' })).toBeVisible();
  await expect(page.getByRole('img', { name: 'Aroma wheel: Hay 3 of 3' })).toBeVisible();
});

test('New Page to a stamped page takes four taps and a few letters', async ({ page }) => {
  await completeOnboarding(page);

  await pressControl(page, 'New Page');
  await expect(page.getByRole('searchbox', { name: 'Search for a blend' })).toBeFocused();
  await page.keyboard.type('penz');
  await pressControl(page, /^Penzance Esoterica/);
  await pressControl(page, '4 of 5', 'radio');
  await pressControl(page, 'Save');

  await expect(page.getByRole('img', { name: /^Stamp ESO-/ })).toBeVisible();
});

test('a half-written page returns after a reload', async ({ page }) => {
  await completeOnboarding(page);
  await pressControl(page, 'New Page');
  await pickBlend(page, 'penzance');
  await enterText(page, 'Notes', 'Incense and bri');
  await pressControl(page, /^Aroma: /);
  await pressControl(page, /^Tar 2/, 'radio');
  await expect(page).toHaveURL(/\/flavors/);

  await page.reload();
  await pressControl(page, 'Done');

  await expect(page.getByRole('textbox', { name: 'Notes' })).toHaveValue('Incense and bri');
  await expect(page.getByText('Penzance')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Aroma: Smoky' })).toBeVisible();
});

test('a draft survives another tab saving a page of its own', async ({ page, context }) => {
  await completeOnboarding(page);
  await pressControl(page, 'New Page');
  await enterText(page, 'Notes', 'From the first tab');
  const otherTab = await context.newPage();
  await otherTab.goto('/');

  await writePage(otherTab, { blend: 'penzance', notes: 'From the second tab' });
  await pressControl(otherTab, 'Back');
  await otherTab.getByText('You have an unfinished page.').waitFor();
  await page.reload();

  await expect(page.getByRole('textbox', { name: 'Notes' })).toHaveValue('From the first tab');
});

test('a double click on Save makes one page', async ({ page }) => {
  await completeOnboarding(page);
  await pressControl(page, 'New Page');
  await pickBlend(page, 'penzance');
  await pressControl(page, '4 of 5', 'radio');

  await page.getByRole('button', { name: 'Save' }).dblclick();
  await expect(page.getByRole('img', { name: /^Stamp / })).toBeVisible();
  await expect(page).toHaveURL(/\/pages\//);
  await page.goBack();

  await expect(page.getByRole('button', { name: /Volume I, 1 page$/ })).toBeVisible();
});

for (const timezoneId of ['America/Los_Angeles', 'Pacific/Auckland']) {
  test.describe(`in ${timezoneId}`, () => {
    test.use({ timezoneId });

    test('a page dated 1 January keeps its day and volume through three more saves', async ({ page }) => {
      await completeOnboarding(page);
      await pressControl(page, 'New Page');
      await pickBlend(page, 'penzance');
      await pressControl(page, /^When: /);
      await page.getByLabel('Date', { exact: true }).fill('2025-01-01');
      await page.getByLabel('Time', { exact: true }).fill('00:10');
      await pressControl(page, 'Done');

      for (const rating of [1, 2, 3, 4]) {
        if (rating > 1) await pressControl(page, 'Edit');
        await pressControl(page, `${rating} of 5`, 'radio');
        await pressControl(page, 'Save');
        await expect(page.getByRole('img', { name: /^Stamp ESO-2025-001.*, 1 JAN 2025$/ })).toBeVisible();
        await expect(page).toHaveURL(/\/pages\//);
      }
      await pressControl(page, 'Back');

      await expect(page.getByRole('button', { name: '2025, Volume I, 1 page' })).toBeVisible();
    });

    test('a page begun at 23:58 on 31 December and saved at 00:02 follows the date shown', async ({
      page,
    }) => {
      const offset = timezoneId === 'Pacific/Auckland' ? '+13:00' : '-08:00';
      await page.clock.setFixedTime(`2025-12-31T23:58:00${offset}`);
      await completeOnboarding(page);
      await pressControl(page, 'New Page');
      await pickBlend(page, 'penzance');

      await page.clock.setSystemTime(`2026-01-01T00:01:00${offset}`);
      // Runs the timer by which the app notices the new day.
      await page.clock.fastForward(60_000);
      await pressControl(page, '4 of 5', 'radio');
      await expect(page.getByRole('button', { name: /^When: Dec 31, 2025/ })).toBeVisible();
      await pressControl(page, 'Save');

      await expect(page.getByRole('img', { name: /^Stamp ESO-2025-001.*31 DEC 2025$/ })).toBeVisible();
    });
  });
}

test('signing with quick vertical strokes scrolls nothing', async ({ page, context }) => {
  // Short enough that the screen can scroll.
  await page.setViewportSize({ width: 320, height: 420 });
  await page.goto('/');
  await passAgeGate(page);
  const pad = page.getByRole('img', { name: 'Signature pad' });
  const padBox = (await pad.boundingBox())!;
  const devtools = await context.newCDPSession(page);

  for (const x of [80, 120, 160]) {
    const [start, ...moves] = [190, 140, 80, 20].map((y) => [{ x, y: padBox.y + y }]);
    await devtools.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: start });
    for (const touchPoints of moves)
      await devtools.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints });
    await devtools.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  }

  await expect(pad.locator('path')).toHaveAttribute('d', /^(M[^M]+Q[^M]+){3}$/);
  expect(await pad.boundingBox()).toEqual(padBox);
});

test('a URL does not get past the age gate', async ({ page }) => {
  await page.goto('/blends/cat-0001');

  await expect(page.getByRole('heading', { name: 'For adults only' })).toBeVisible();
  await expect(page.getByText('Nightcap')).toHaveCount(0);
});

test('Back retraces the visited tabs', async ({ page }) => {
  await completeOnboarding(page);
  await pressControl(page, 'Rack', 'tab');
  await expect(page).toHaveURL(/\/rack$/);
  await pressControl(page, 'Cellar', 'tab');
  await expect(page).toHaveURL(/\/cellar$/);

  await page.goBack();

  await expect(page.getByRole('tab', { name: 'Rack', selected: true })).toBeVisible();
});

test('on a wide window, the page selected beside the list survives a reload', async ({ page }) => {
  const journal = createSampleJournal({}, '2025-06-01');
  await page.setViewportSize({ width: 1280, height: 800 });
  await seedJournal(page, journal);
  await page.goto('/journal');
  await pressControl(page, 'Previous page');
  await expect(page).toHaveURL(/pageId=/);

  await page.reload();

  await expect(page.getByRole('img', { name: `Stamp ${journal.pages.at(-2)!.stampCode}` })).toBeVisible();
});

test('on a wide window, the rail marks Settings instead of the tab under it', async ({ page }) => {
  await page.setViewportSize({ width: 1280, height: 800 });
  await completeOnboarding(page);

  await pressControl(page, 'Settings');

  await expect(page.getByRole('button', { name: 'Settings' })).toHaveAttribute('aria-current', 'true');
  await expect(page.getByRole('tab', { selected: true })).toHaveCount(0);
});
