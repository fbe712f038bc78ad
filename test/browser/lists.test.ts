import { expect } from '@playwright/test';
import { createSampleJournal } from '../../dev/demo/sample-journal';
import { buildCustomBlend, buildPage } from '../support/record-builders';
import { test } from './support/fixtures';
import { pressControl } from './support/journeys';
import { seedJournal } from './support/seed-journal';

const SAMPLE_DATE = '2025-06-01';

test('a journal row without a house aligns its text like one with a house', async ({ page }) => {
  const blend = buildCustomBlend({ house: '' });
  const pages = [buildPage({ notes: 'Cedar' }), buildPage({ notes: 'Cedar', blendId: blend.id })];
  await seedJournal(page, {
    ...createSampleJournal({ pageCount: 0 }, SAMPLE_DATE),
    pages,
    customBlends: [blend],
  });
  await page.goto('/journal');
  const excerpts = page.getByText('Cedar');
  await expect(excerpts).toHaveCount(2);

  const [firstOffset, secondOffset] = await excerpts.evaluateAll((elements) =>
    elements.map(
      (element) => element.getBoundingClientRect().y - element.closest('button')!.getBoundingClientRect().y,
    ),
  );

  expect(firstOffset).toBe(secondOffset);
});

test('on a wide window, the list follows Previous and Next', async ({ page }) => {
  const journal = createSampleJournal({}, SAMPLE_DATE);
  await page.setViewportSize({ width: 1280, height: 400 });
  await seedJournal(page, journal);
  await page.goto(`/journal?pageId=${journal.pages.at(-50)!.id}`);
  const selectedRow = page.locator('button[aria-current]');
  await expect(selectedRow).toBeInViewport({ ratio: 0.9 });

  for (const buttonName of ['Previous page', 'Next page']) {
    for (let step = 0; step < 4; step += 1) await pressControl(page, buttonName);
    await expect(selectedRow).toBeInViewport({ ratio: 0.9 });
  }
});

test('a new search returns the cellar to its top', async ({ page }) => {
  await seedJournal(page, createSampleJournal({ pageCount: 0 }, SAMPLE_DATE));
  await page.goto('/cellar');
  const heading = page.getByRole('heading', { name: 'Cellar' });
  const searchField = page.getByRole('searchbox');
  // Retries, because the list also scrolls to its top as it mounts.
  await expect(async () => {
    await searchField.evaluate((element) => element.scrollIntoView());
    await expect(heading).not.toBeInViewport({ timeout: 1000 });
  }).toPass();

  await searchField.fill('s');

  await expect(heading).toBeInViewport();
});

test('a new sort order returns the rack to its top', async ({ page }) => {
  const journal = createSampleJournal({ pageCount: 0, pipeCount: 10 }, SAMPLE_DATE);
  journal.pipes[0].maker = 'Aardvark';
  await seedJournal(page, journal);
  await page.goto('/rack');
  await page.getByRole('button', { name: / · / }).nth(9).scrollIntoViewIfNeeded();

  await pressControl(page, 'Sort: Newest');
  await pressControl(page, 'Name', 'radio');

  await expect(page.getByRole('button', { name: /Aardvark/ })).toBeInViewport();
});
