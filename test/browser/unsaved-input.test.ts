import { expect, type Page } from '@playwright/test';
import { createSampleJournal } from '../../dev/demo/sample-journal';
import { buildCellarItem } from '../support/record-builders';
import { test } from './support/fixtures';
import { enterText, pickBlend, pressControl } from './support/journeys';
import { seedJournal } from './support/seed-journal';

/** Opens the Cellar tab, with the Rack tab before it in the browser's history. */
test.beforeEach(async ({ page }) => {
  const journal = createSampleJournal({ pageCount: 0, pipeCount: 0 }, '2025-06-01');
  await seedJournal(page, { ...journal, cellarItems: [buildCellarItem()] });
  await page.goto('/rack');
  await pressControl(page, 'Cellar', 'tab');
  await expect(page).toHaveURL('/cellar');
});

async function startItemForm(page: Page) {
  await pressControl(page, 'Add Item');
  await pickBlend(page, 'penzance');
  await enterText(page, 'Cost', '12');
}

async function startCustomBlend(page: Page) {
  await page.getByRole('searchbox', { name: 'Search for a blend' }).fill('Jar Ends');
  await pressControl(page, 'Add as a custom blend');
  await enterText(page, 'House', 'Home mix');
  await expect(page).toHaveURL('/item-editor');
}

test('the browser’s Back asks before it discards a sheet on a tab', async ({ page }) => {
  await pressControl(page, 'Select');
  await pressControl(page, 'Select all');
  await pressControl(page, 'Move');
  await enterText(page, 'New location', 'Top shelf');

  await page.goBack();
  await pressControl(page, 'Keep editing');

  await expect(page.getByRole('textbox', { name: 'New location' })).toHaveValue('Top shelf');
  await expect(page).toHaveURL('/cellar');
});

test('the browser’s Back leaves a pushed screen once its sheet is discarded', async ({ page }) => {
  await pressControl(page, 'Add Item');
  await startCustomBlend(page);

  await page.goBack();
  await expect(page.getByRole('dialog', { name: 'Discard your changes?' })).toBeVisible();
  // The blocked traversal is reverted asynchronously, which must end before the next navigation.
  await expect(page).toHaveURL('/item-editor');
  await pressControl(page, 'Discard');

  await expect(page).toHaveURL('/cellar');
});

test('a filled sheet over a filled form asks once', async ({ page }) => {
  await startItemForm(page);
  await pressControl(page, 'Change blend');
  await startCustomBlend(page);

  await page.goBack();
  await pressControl(page, 'Keep editing');

  await expect(page.getByText('Discard your changes?')).toHaveCount(0);
  await expect(page.getByRole('textbox', { name: 'House' })).toHaveValue('Home mix');
});

test('closing the tab on a filled form asks first', async ({ page }) => {
  await startItemForm(page);

  const [dialog] = await Promise.all([page.waitForEvent('dialog'), page.close({ runBeforeUnload: true })]);
  await dialog.dismiss();

  expect(dialog.type()).toBe('beforeunload');
  await expect(page.getByRole('textbox', { name: 'Cost', exact: true })).toHaveValue('12');
});
