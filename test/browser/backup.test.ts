import { expect } from '@playwright/test';
import { expectAccessible } from './support/expect-accessible';
import { test } from './support/fixtures';
import { completeOnboarding, pressControl, writePage } from './support/journeys';

test('a downloaded backup restores the journal after all data is deleted', async ({ page }) => {
  await completeOnboarding(page);
  await writePage(page, { blend: 'nightcap', notes: 'Tar and crème brûlée.' });
  await page.goto('/settings/backup');
  const download = page.waitForEvent('download');
  await pressControl(page, 'Make a backup');
  const backupPath = await (await download).path();

  await page.goto('/settings');
  await pressControl(page, 'Delete all data on this device');
  await pressControl(page, 'Delete everything');
  await expect(page.getByText('For adults only')).toBeVisible();
  await completeOnboarding(page);

  await page.goto('/settings/backup');
  const fileChooser = page.waitForEvent('filechooser');
  await pressControl(page, 'Choose a backup file');
  await (await fileChooser).setFiles(backupPath);
  await expect(page.getByText('1 page', { exact: true })).toBeVisible();
  await pressControl(page, 'Restore');
  await expect(page.getByText('Your backup was restored.')).toBeVisible();
  await expectAccessible(page);

  await pressControl(page, 'Back');
  await pressControl(page, 'Journal', 'tab');
  await expect(page.getByText('Tar and crème brûlée.')).toBeVisible();
});
