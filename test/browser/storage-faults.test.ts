import { expect, type BrowserContext, type Page } from '@playwright/test';
import { HEARTBEAT_TIMEOUT_MS } from '../../src/data/import/undo-import';
import { isActive } from '../../src/domain/records/record';
import { COMPLETE_JOURNAL } from '../data/support/complete-journal';
import { sampleInterruptions } from '../data/support/interruptions';
import { buildPage } from '../support/record-builders';
import { test } from './support/fixtures';
import { enterText, pickBlend, pressControl } from './support/journeys';
import { seedJournal } from './support/seed-journal';
import {
  closeTabDuringWorkload,
  damageBrowserPage,
  readBrowserRecords,
  writeBrowserFiller,
} from './support/storage-tab';

const SMALL_QUOTA_BYTES = 500_000;
const [FIRST_PAGE, SECOND_PAGE] = [
  buildPage({ notes: 'First notes.' }),
  buildPage({ notes: 'Second notes.' }),
];

function seedTwoPages({ page }: { page: Page }) {
  const emptyCollections = { customBlends: [], pipes: [], cellarItems: [], photos: [] };
  return seedJournal(page, {
    ...emptyCollections,
    profile: COMPLETE_JOURNAL.profile,
    pages: [FIRST_PAGE, SECOND_PAGE],
  });
}

test.describe('a tab closed at a random moment', () => {
  const [importInterruption, restoreInterruption, ...saveInterruptions] = sampleInterruptions(5);
  test.beforeEach(seedTwoPages);

  test('keeps every acknowledged save', async ({ context }) => {
    const savedIds = [FIRST_PAGE.id];
    for (const interruption of saveInterruptions) {
      savedIds.push(...(await closeTabDuringWorkload(context, 'saves', interruption)));
    }
    const { pages } = await readBrowserRecords(context);
    expect(pages.map(({ id }) => id)).toEqual(expect.arrayContaining(savedIds));
  });

  test('leaves an import that the next start undoes and reports', async ({ page, context }) => {
    await closeTabDuringWorkload(context, 'import', importInterruption);
    await page.clock.setSystemTime(Date.now() + HEARTBEAT_TIMEOUT_MS);
    await page.goto('/');
    await expect(page.getByText('Your last import was interrupted')).toBeVisible();
    const { pages, cellarItems } = await readBrowserRecords(context);
    expect(new Set([...pages, ...cellarItems].filter(isActive))).toEqual(new Set([FIRST_PAGE, SECOND_PAGE]));
  });

  test('leaves a restore that the next start reports', async ({ page, context }) => {
    await closeTabDuringWorkload(context, 'restore', restoreInterruption);
    await page.goto('/');
    await expect(page.getByText('A restore did not finish.')).toBeVisible();
    expect((await readBrowserRecords(context)).pages).toContainEqual(FIRST_PAGE);
  });
});

test('full storage refuses a save with the form left filled, until there is space', async ({
  page,
  context,
  backend,
}) => {
  const devTools = await context.newCDPSession(page);
  const setQuota = (quotaSize?: number) =>
    devTools.send('Storage.overrideQuotaForOrigin', { origin: backend.url, quotaSize });
  await setQuota(SMALL_QUOTA_BYTES);
  await seedTwoPages({ page });
  await setQuota(1);
  // Chromium caches the free space, and reads the quota again only when a write exceeds that.
  expect(await writeBrowserFiller(context, SMALL_QUOTA_BYTES)).toBe('QuotaExceededError');

  await page.goto('/');
  await pressControl(page, 'New Page');
  await pickBlend(page, 'nightcap');
  await pressControl(page, '4 of 5', 'radio');
  await enterText(page, 'Notes', 'Tar and cedar.');
  await pressControl(page, 'Save');
  await expect(page.getByRole('alert')).toContainText('This device is out of storage');
  await expect(page.getByRole('textbox', { name: 'Notes' })).toHaveValue('Tar and cedar.');

  await setQuota();
  await pressControl(page, 'Save');
  await expect(page.getByRole('img', { name: /^Stamp / })).toBeVisible();
});

test('blocked storage is explained, and opens once it is allowed', async ({ page }) => {
  await seedTwoPages({ page });
  await page.addInitScript(() => {
    indexedDB.open = () => {
      throw new DOMException('The user denied permission to access the database.', 'SecurityError');
    };
  });
  await page.goto('/');
  await expect(page.getByText('storage is full or blocked')).toBeVisible();
  await page.evaluate(() => Reflect.deleteProperty(indexedDB, 'open'));
  await pressControl(page, 'Try again');
  await expect(page.getByText('First notes.')).toBeVisible();
});

test('a damaged record is reported, and the rest open', async ({ page, context }) => {
  await seedTwoPages({ page });
  await damageBrowserPage(context, FIRST_PAGE.id);
  await page.goto('/');
  await expect(page.getByRole('alert')).toContainText('1 record on this device could not be read');
  await expect(page.getByText('Second notes.')).toBeVisible();
});

test.describe('two tabs', () => {
  test.beforeEach(seedTwoPages);

  async function openEditorTab(context: BrowserContext) {
    const tab = await context.newPage();
    await tab.goto(`/pages/${FIRST_PAGE.id}`);
    await pressControl(tab, 'Edit');
    return tab;
  }

  async function saveEditor(tab: Page) {
    await pressControl(tab, 'Save');
    await expect(tab.getByRole('img', { name: /^Stamp / })).toBeVisible();
  }

  test('that edit different fields of one page keep both edits', async ({ context }) => {
    const [firstTab, secondTab] = await Promise.all([openEditorTab(context), openEditorTab(context)]);
    await enterText(firstTab, 'Notes', 'From the first tab.');
    await pressControl(secondTab, '1 of 5', 'radio');
    await saveEditor(firstTab);
    await saveEditor(secondTab);
    await expect(secondTab.getByText('From the first tab.').last()).toBeVisible();
    const { pages } = await readBrowserRecords(context);
    expect(pages.find(({ id }) => id === FIRST_PAGE.id)).toMatchObject({ rating: 1 });
  });

  test('that rewrite the same notes both offer the other version', async ({ context }) => {
    const tabs = await Promise.all([openEditorTab(context), openEditorTab(context)]);
    await enterText(tabs[0], 'Notes', 'From the first tab.');
    await enterText(tabs[1], 'Notes', 'From the second tab.');
    for (const tab of tabs) await saveEditor(tab);
    for (const tab of tabs) {
      for (const text of ['Other version', 'From the first tab.', 'From the second tab.']) {
        await expect(tab.getByText(text).last()).toBeVisible();
      }
    }
  });

  test('both lose the database, drafts and queues when one deletes all data', async ({ page, context }) => {
    const editorTab = await openEditorTab(context);
    await enterText(editorTab, 'Notes', 'An unsaved draft.');
    await page.goto('/settings');
    await pressControl(page, 'Delete all data on this device');
    await pressControl(page, 'Delete everything');
    for (const tab of [page, editorTab]) await expect(tab.getByText('For adults only')).toBeVisible();
    await expect.poll(() => editorTab.evaluate(() => Object.keys(localStorage))).toEqual([]);
    expect(Object.values(await readBrowserRecords(context)).flat()).toEqual([]);
  });
});
