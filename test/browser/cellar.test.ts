import { expect, type Page } from '@playwright/test';
import { createSampleJournal } from '../../dev/demo/sample-journal';
import { buildCellarItem } from '../support/record-builders';
import { test } from './support/fixtures';
import { completeOnboarding, enterText, pickBlend, pressControl } from './support/journeys';
import { seedJournal } from './support/seed-journal';

const TODAY = '2027-06-15';

test.beforeEach(({ page }) => page.clock.setSystemTime(new Date(`${TODAY}T12:00`)));

async function addItem(page: Page, blend: string, fields: Record<string, string>) {
  await pressControl(page, 'Add Item');
  await pickBlend(page, blend);
  await pressControl(page, '50 g');
  for (const [label, text] of Object.entries(fields)) await enterText(page, label, text);
  await pressControl(page, 'Save');
  await expect(page).toHaveURL('/cellar');
}

/** Two rows beside the detail pane. */
async function openWideCellar(page: Page) {
  await page.setViewportSize({ width: 1280, height: 800 });
  const cellarItems = ['2019', '2020'].map((cellaredAt) => buildCellarItem({ cellaredAt }));
  await seedJournal(page, { ...createSampleJournal({ pageCount: 0 }, TODAY), cellarItems });
  await page.goto('/cellar');
}

function getRows(page: Page) {
  return page.getByRole('button', { name: /^\D.* \d × / });
}

test('Aging badge: an item cellared 366 days ago has the badge and sorts first under "Aged longest"', async ({
  page,
}) => {
  await completeOnboarding(page);
  await pressControl(page, 'Cellar', 'tab');
  await addItem(page, 'Peterson Nightcap', { 'Cellared date': '14 June 2026' });
  await addItem(page, 'SG FVF', { 'Cellared date': '16 June 2026' });
  await expect(page.getByRole('button', { name: 'Sort: Aged longest' })).toBeVisible();
  await expect(getRows(page)).toHaveText([/^Nightcap.*1 year\+/, /^Full Virginia Flake(?!.*1 year\+)/]);
});

test('Finishing: a finished item is out of the total and in the history after a reload', async ({ page }) => {
  await completeOnboarding(page);
  await pressControl(page, 'Cellar', 'tab');
  await addItem(page, 'Peterson Nightcap', { 'How many': '6', Cost: '12' });
  await expect(page.getByLabel('Total value: $72')).toBeVisible();
  await getRows(page).click();
  await pressControl(page, 'Open one');
  await pressControl(page, 'Finish');
  await pressControl(page, 'No');
  await pressControl(page, 'Back');
  // A reload during the history traversal that Back starts would be aborted.
  await expect(page).toHaveURL('/cellar');

  await page.reload();
  await expect(page.getByLabel('Total value: $60')).toBeVisible();
  await pressControl(page, 'History');
  await pressControl(page, /^Nightcap .*Finished/);
  await expect(page.getByRole('button', { name: 'Buy again: No', exact: true })).toBeVisible();
});

test('the header scrolls away, and a cellar of 4,000 tins scrolls to its last row', async ({ page }) => {
  const journal = createSampleJournal({ tinCount: 3999, yearCount: 26, pageCount: 0 }, TODAY);
  journal.cellarItems.push(buildCellarItem({ location: 'Undated shelf' }));
  await seedJournal(page, journal);
  await page.goto('/cellar');
  await getRows(page).first().hover();
  await expect(async () => {
    await page.mouse.wheel(0, 1_000_000);
    await expect(page.getByRole('button', { name: /Undated shelf/ })).toBeInViewport({ timeout: 1000 });
  }).toPass();
  await expect(page.getByText('Total value')).not.toBeInViewport();
});

test('on a wide window, a finished item stays in the detail pane for Undo', async ({ page }) => {
  await openWideCellar(page);
  await pressControl(page, 'Finish');
  await pressControl(page, 'Yes');
  await expect(getRows(page)).toHaveCount(1);
  await pressControl(page, 'Undo');
  await expect(getRows(page)).toHaveCount(2);
});

test('on a wide window, the keyboard moves from a row to its detail pane and back', async ({ page }) => {
  await openWideCellar(page);
  await getRows(page).first().press('Enter');
  await page.keyboard.press('Tab');
  await expect(page.getByRole('button', { name: 'Edit' })).toBeFocused();
  await page.keyboard.press('Escape');
  await expect(getRows(page).first()).toBeFocused();
});

test('the browser’s Back closes the sheet of the tab that it leaves', async ({ page }) => {
  await seedJournal(page, createSampleJournal({ pageCount: 0 }, TODAY));
  await page.goto('/rack');
  await pressControl(page, 'Cellar', 'tab');
  await expect(page).toHaveURL('/cellar');
  await pressControl(page, 'Sort: Aged longest');
  await expect(page.getByRole('dialog')).toBeVisible();
  await page.goBack();
  await expect(page.getByRole('dialog')).toBeHidden();
});

test('a cellar screen opened by its URL belongs to the Cellar tab', async ({ page }) => {
  await openWideCellar(page);
  await page.goto('/cellar-history');
  await expect(page.getByRole('tab', { name: 'Cellar', selected: true })).toBeVisible();
  await pressControl(page, 'Back');
  await expect(getRows(page)).toHaveCount(2);
  await expect(page).toHaveURL('/cellar');
});
