import { expect, type Page } from '@playwright/test';
import { createSampleJournal } from '../../dev/demo/sample-journal';
import { getPipeName } from '../../src/domain/rack/pipe-name';
import { createRecord } from '../../src/domain/records/edit';
import type { Photo } from '../../src/domain/records/schemas';
import { test } from './support/fixtures';
import { completeOnboarding, enterText, pressControl } from './support/journeys';
import { seedJournal } from './support/seed-journal';

const PIPE_COUNT = 40;

/** A JPEG of one hue, in base64. */
function createJpeg(page: Page, hue: number) {
  return page.evaluate((fillHue) => {
    const context = document.createElement('canvas').getContext('2d')!;
    context.fillStyle = `hsl(${fillHue} 80% 50%)`;
    context.fillRect(0, 0, 300, 150);
    return context.canvas.toDataURL('image/jpeg').split(',')[1];
  }, hue);
}

async function chooseFile(page: Page, buttonName: string, buffer: Buffer) {
  const fileChooser = page.waitForEvent('filechooser');
  await pressControl(page, buttonName);
  await (await fileChooser).setFiles({ name: 'pipe.jpg', mimeType: 'image/jpeg', buffer });
}

test('with 40 pipes, replacing one photo changes no other, and all survive a reload', async ({ page }) => {
  const journal = createSampleJournal({ pipeCount: PIPE_COUNT }, '2025-06-01');
  for (const [index, pipe] of journal.pipes.entries()) {
    pipe.photoId = `photo-${index}`;
    journal.photos.push(createRecord<Photo>(pipe.photoId, { base64: await createJpeg(page, index * 8) }, 0));
  }
  // Tall enough that the list mounts every row.
  await page.setViewportSize({ width: 390, height: 5400 });
  await seedJournal(page, journal);
  await page.goto(`/pipe-editor/${journal.pipes[0].id}`);
  const preview = page.locator('img').last();

  await chooseFile(page, 'Replace photo', Buffer.from(await createJpeg(page, 340), 'base64'));
  await expect(preview).not.toHaveAttribute('src', `data:image/jpeg;base64,${journal.photos[0].base64}`);
  const newSource = (await preview.getAttribute('src'))!;
  await pressControl(page, 'Save');
  await expect(page).toHaveURL(/\/rack$/);
  await page.reload();

  for (const [index, pipe] of journal.pipes.entries()) {
    const expectedSource = index === 0 ? newSource : `data:image/jpeg;base64,${journal.photos[index].base64}`;
    await expect(
      page.locator('button', { has: page.getByText(getPipeName(pipe), { exact: true }) }).locator('img'),
    ).toHaveAttribute('src', expectedSource);
  }
});

test('a file that is no image is refused, and the pipe is saved without it', async ({ page }) => {
  await completeOnboarding(page);
  await pressControl(page, 'Rack', 'tab');
  await pressControl(page, 'Add Pipe');
  await enterText(page, 'Maker', 'Stanwell');

  await chooseFile(page, 'Add a photo', Buffer.from('plain text'));
  await expect(page.getByRole('alert')).toContainText('not an image');
  await pressControl(page, 'Save');

  await expect(page.getByRole('button', { name: 'Stanwell' })).toBeVisible();
});

test('the browser’s Back asks before it discards a filled form', async ({ page }) => {
  await completeOnboarding(page);
  await pressControl(page, 'Rack', 'tab');
  await pressControl(page, 'Add Pipe');
  await enterText(page, 'Maker', 'Stanwell');
  await expect(page).toHaveURL('/pipe-editor');

  await page.goBack();
  await pressControl(page, 'Keep editing');

  await expect(page.getByRole('textbox', { name: 'Maker' })).toHaveValue('Stanwell');
});
