import { readFile } from 'node:fs/promises';
import { expect, type Page } from '@playwright/test';
import { PNG } from 'pngjs';
import { createSampleJournal } from '../../dev/demo/sample-journal';
import { applyChanges } from '../../src/domain/records/edit';
import { DEFAULT_PROFILE } from '../../src/domain/records/schemas';
import { LIGHT_THEME } from '../../src/ui/theme/themes';
import { buildCustomBlend, buildPage } from '../support/record-builders';
import { test } from './support/fixtures';
import { pressControl } from './support/journeys';
import { seedJournal } from './support/seed-journal';

const { colors, familyColors, stampInks } = LIGHT_THEME;
const SIGNATURE = { kind: 'drawn', path: 'M0 40Q30 0 60 20L120 10', width: 120, height: 40 };
const MARKUP = '<b>&amp;"</text>';
const NIGHTCAP_PAGE = buildPage({
  flavors: { 'smoky.tar': 3, 'body.full': 2 },
  notes: 'Tar and old cedar first.',
});

/** In pixels of the 1080 × 1350 image. */
const REGIONS = {
  blendName: { left: 84, top: 100, right: 644, bottom: 330 },
  besideBlendName: { left: 660, top: 100, right: 1050, bottom: 330 },
  stamp: { left: 660, top: 40, right: 1030, bottom: 410 },
  footer: { left: 30, top: 935, right: 1050, bottom: 1160 },
  besideNotes: { left: 696, top: 935, right: 1050, bottom: 1160 },
  belowNotes: { left: 30, top: 1160, right: 1050, bottom: 1285 },
  recapStamps: { left: 30, top: 230, right: 1050, bottom: 820 },
  recapChart: { left: 230, top: 920, right: 550, bottom: 1150 },
  recapSignature: { left: 670, top: 1035, right: 1000, bottom: 1155 },
};

function countPixels(image, { left, top, right, bottom }, hexColor: string) {
  const expectedRgb = parseInt(hexColor.slice(1), 16);
  let pixelCount = 0;
  for (let y = top; y < bottom; y += 1) {
    for (let x = left; x < right; x += 1) {
      if (image.data.readUIntBE((y * image.width + x) * 4, 3) === expectedRgb) pixelCount += 1;
    }
  }
  return pixelCount;
}

async function openWithRecords(
  page: Page,
  path: string,
  { pages, customBlends = [], signature = SIGNATURE },
) {
  const profile = [applyChanges(DEFAULT_PROFILE, { signature }, Date.now())];
  await seedJournal(page, { profile, pages, customBlends, cellarItems: [], pipes: [], photos: [] });
  await page.goto(path);
}

async function openPageOfCustomBlend(page: Page, { name, house = '', notes = '', signature = SIGNATURE }) {
  const blend = buildCustomBlend({ name, house });
  const journalPage = buildPage({ blendId: blend.id, flavors: NIGHTCAP_PAGE.flavors, notes });
  await openWithRecords(page, `/pages/${journalPage.id}/share`, {
    pages: [journalPage],
    customBlends: [blend],
    signature,
  });
}

/** Keeps the file under test-results, for inspection. */
async function downloadImage(page: Page) {
  const [download] = await Promise.all([page.waitForEvent('download'), pressControl(page, 'Share')]);
  const path = test.info().outputPath(download.suggestedFilename());
  await download.saveAs(path);
  return PNG.sync.read(await readFile(path));
}

test.describe('the image of a page', () => {
  test.beforeEach(({ page }) =>
    openWithRecords(page, `/pages/${NIGHTCAP_PAGE.id}/share`, { pages: [NIGHTCAP_PAGE] }),
  );

  test('by default is 1080 × 1350, with the stamp and signature but no notes', async ({ page }) => {
    const image = await downloadImage(page);
    expect([image.width, image.height]).toEqual([1080, 1350]);
    expect(countPixels(image, REGIONS.stamp, stampInks.carmine)).toBeGreaterThan(3000);
    expect(countPixels(image, REGIONS.footer, stampInks.blue)).toBeGreaterThan(200);
    expect(countPixels(image, REGIONS.footer, colors.ink)).toBe(0);
  });

  test('has the notes only while their switch is on', async ({ page }) => {
    await pressControl(page, 'Private notes', 'switch');
    expect(countPixels(await downloadImage(page), REGIONS.footer, colors.ink)).toBeGreaterThan(200);
    await pressControl(page, 'Private notes', 'switch');
    expect(countPixels(await downloadImage(page), REGIONS.footer, colors.ink)).toBe(0);
  });

  test('has no signature once its switch is off', async ({ page }) => {
    await pressControl(page, 'Signature', 'switch');
    expect(countPixels(await downloadImage(page), REGIONS.footer, stampInks.blue)).toBe(0);
  });
});

test.describe('Year recap', () => {
  test('with 1 page is 1080 × 1350, with its stamp, the chart and the signature', async ({ page }) => {
    await openWithRecords(page, '/passport?year=2025', { pages: [NIGHTCAP_PAGE] });
    await pressControl(page, /^Year recap/);
    const image = await downloadImage(page);
    expect([image.width, image.height]).toEqual([1080, 1350]);
    expect(countPixels(image, REGIONS.recapStamps, stampInks.carmine)).toBeGreaterThan(3000);
    expect(countPixels(image, REGIONS.recapChart, familyColors.smoky)).toBeGreaterThan(3000);
    expect(countPixels(image, REGIONS.recapSignature, stampInks.blue)).toBeGreaterThan(200);
  });

  test('has no signature once its switch is off', async ({ page }) => {
    await openWithRecords(page, '/recap/2025', { pages: [NIGHTCAP_PAGE] });
    await pressControl(page, 'Signature', 'switch');
    expect(countPixels(await downloadImage(page), REGIONS.recapSignature, stampInks.blue)).toBe(0);
  });

  test('with 400 pages shows stamps in several inks and counts the rest', async ({ page }) => {
    const { pages } = createSampleJournal(
      { pageCount: 400, tinCount: 0, pipeCount: 0, yearCount: 1 },
      '2026-01-01',
    );
    await openWithRecords(page, '/recap/2025', { pages });
    await expect(page.getByText('And 394 more stamps')).toBeVisible();
    const image = await downloadImage(page);
    const drawnInks = Object.values(stampInks).filter(
      (ink) => countPixels(image, REGIONS.recapStamps, ink) > 1000,
    );
    expect(drawnInks.length).toBeGreaterThanOrEqual(4);
  });
});

test.describe('text in an image', () => {
  test('a 60-letter blend name stays clear of the stamp', async ({ page }) => {
    await openPageOfCustomBlend(page, { name: 'W'.repeat(60), house: 'Workshop' });
    const image = await downloadImage(page);
    expect(countPixels(image, REGIONS.blendName, colors.ink)).toBeGreaterThan(1000);
    expect(countPixels(image, REGIONS.besideBlendName, colors.ink)).toBe(0);
  });

  test('4,000 characters of notes stay within their box', async ({ page }) => {
    await openPageOfCustomBlend(page, { name: 'Jar Ends', notes: 'Warm hay, then figs.'.repeat(200) });
    await pressControl(page, 'Private notes', 'switch');
    const image = await downloadImage(page);
    expect(countPixels(image, REGIONS.footer, colors.ink)).toBeGreaterThan(1000);
    expect(countPixels(image, REGIONS.besideNotes, colors.ink)).toBe(0);
    expect(countPixels(image, REGIONS.belowNotes, colors.ink)).toBe(0);
  });

  test('a system font draws the letters that the bundled fonts lack', async ({ page }) => {
    const customBlends = ['ЖЖЖ', 'ГГГ'].map((name) => buildCustomBlend({ name }));
    const pages = customBlends.map((blend) => buildPage({ blendId: blend.id }));
    await openWithRecords(page, `/pages/${pages[0].id}/share`, { pages, customBlends });
    const densePixelCount = countPixels(await downloadImage(page), REGIONS.blendName, colors.ink);
    await page.goto(`/pages/${pages[1].id}/share`);
    const sparsePixelCount = countPixels(await downloadImage(page), REGIONS.blendName, colors.ink);
    // Missing-glyph boxes would give both names the same pixel count.
    expect(densePixelCount).toBeGreaterThan(1.5 * sparsePixelCount);
  });

  test('<, & and " in any field are drawn as text', async ({ page }) => {
    const signature = { kind: 'typed', name: MARKUP };
    await openPageOfCustomBlend(page, { name: MARKUP, house: `A${MARKUP}`, notes: MARKUP, signature });
    await pressControl(page, 'Private notes', 'switch');
    const image = await downloadImage(page);
    const preview = page.getByRole('img', { name: /^Share image of/ });
    await expect(preview.getByText(MARKUP, { exact: true })).toHaveCount(3);
    expect(countPixels(image, REGIONS.blendName, colors.ink)).toBeGreaterThan(1000);
    expect(countPixels(image, REGIONS.footer, colors.ink)).toBeGreaterThan(100);
    expect(countPixels(image, REGIONS.footer, stampInks.blue)).toBeGreaterThan(100);
  });
});
