import { expect, type Page } from '@playwright/test';
import { expectAccessible } from './support/expect-accessible';
import { test } from './support/fixtures';
import { completeOnboarding, enterText, pressControl } from './support/journeys';

const US_SHEET_PATH = 'test/fixtures/import/sheet-us.csv';

async function previewFile(page: Page, path: string) {
  await page.goto('/import');
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    pressControl(page, 'Choose a file'),
  ]);
  await chooser.setFiles(path);
  await expect(page.getByRole('heading', { name: 'Preview' })).toBeVisible();
}

async function importUsSheet(page: Page) {
  await previewFile(page, US_SHEET_PATH);
  await pressControl(page, 'Import 15 containers');
  await expect(page.getByText('Added 15 containers')).toBeVisible();
}

test.use({ timezoneId: 'America/Los_Angeles' });
test.beforeEach(({ page }) => completeOnboarding(page));

test('a home-made sheet is previewed, answered and imported', async ({ page }) => {
  await previewFile(page, US_SHEET_PATH);
  await expect(page.getByText('$249.12')).toBeVisible();
  await expect(page.getByText('Your sheet agrees')).toHaveCount(2);
  await pressControl(page, 'Ounces', 'radio');
  await enterText(page, 'Or correct “2/30/2022” to', '2/28/2022');
  await pressControl(page, /^Show 2 more/);
  await expect(page.getByText('2 × 2 oz tin · $13.00 each · bought Feb 28, 2022')).toBeVisible();
  await pressControl(page, 'Import 15 containers');
  await expect(page.getByText('Added 15 containers')).toBeVisible();
});

test('the preview passes the accessibility checks', async ({ page }) => {
  await previewFile(page, US_SHEET_PATH);
  await expectAccessible(page);
});

test('an exported cellar adds nothing when it is imported again', async ({ page }) => {
  await importUsSheet(page);
  await page.goto('/export');
  const [download] = await Promise.all([page.waitForEvent('download'), pressControl(page, 'Export Cellar')]);
  await previewFile(page, await download.path());
  await expect(page.getByText('Everything here is already in your journal.')).toBeVisible();
});

test('an import undone after a reload can be made afresh', async ({ page }) => {
  await importUsSheet(page);
  await page.reload();
  await pressControl(page, 'Undo sheet-us.csv');
  await pressControl(page, 'Undo import');
  await expect(page.getByText('Everything that the import added has been removed.')).toBeVisible();
  await importUsSheet(page);
});

test("a workbook's date cell arrives exact at UTC−8", async ({ page }) => {
  await previewFile(page, 'test/fixtures/import/workbook.xlsx');
  await expect(page.getByText('tinned Nov 2018 · bought Mar 1, 2021')).toBeVisible();
});
