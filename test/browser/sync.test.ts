import { expect, type Page } from '@playwright/test';
import { advanceTime } from '../support/server/advance-time';
import { createEmail } from '../support/server/signed-in-device';
import { expectAccessible } from './support/expect-accessible';
import { test } from './support/fixtures';
import {
  completeOnboarding,
  drawSignature,
  enterText,
  passAgeGate,
  pressControl,
  writePage,
} from './support/journeys';

async function completeSignIn(page: Page, backend, email: string) {
  await advanceTime(backend.database, '1 minute');
  await enterText(page, 'Email', email);
  await pressControl(page, 'Send code');
  await expect(page.getByText('Check your email')).toBeVisible();
  await enterText(page, 'Code', backend.smtp.getMailedCode(email));
  await page.keyboard.press('Enter');
}

async function signInFromSettings(page: Page, backend, email = createEmail()) {
  await page.goto('/settings');
  await pressControl(page, /^Sign in/);
  await completeSignIn(page, backend, email);
  await expect(page.getByText(/^Last synced /)).toBeVisible();
}

const getSignaturePath = (page: Page) =>
  page.getByRole('img', { name: 'Signature', exact: true }).locator('path').getAttribute('d');
const getPhotoSource = (page: Page) =>
  page.locator('img[src^="data:image/jpeg"]').first().getAttribute('src');

async function addPipeWithPhoto(page: Page) {
  await page.goto('/rack');
  await pressControl(page, 'Add Pipe');
  await enterText(page, 'Maker', 'Castello');
  await pressControl(page, 'Dublin');
  const fileChooser = page.waitForEvent('filechooser');
  await pressControl(page, 'Add a photo');
  await (
    await fileChooser
  ).setFiles({ name: 'pipe.png', mimeType: 'image/png', buffer: await page.screenshot() });
  const photoSource = await getPhotoSource(page);
  await pressControl(page, 'Save');
  await expect(page.getByRole('button', { name: /Castello/ })).toBeVisible();
  return photoSource;
}

test('two browser profiles share pages, a photo and the signature', async ({ page, browser, backend }) => {
  const email = createEmail();
  await completeOnboarding(page);
  await writePage(page, { blend: 'Peterson Nightcap', notes: 'From the first profile' });
  const signaturePath = await getSignaturePath(page);
  const photoSource = await addPipeWithPhoto(page);
  await signInFromSettings(page, backend, email);

  const secondPage = await browser.newPage();
  await secondPage.goto('/');
  await passAgeGate(secondPage);
  // Two strokes, so that this signature differs from the first profile's.
  await drawSignature(secondPage);
  await drawSignature(secondPage);
  await pressControl(secondPage, 'Save');
  await writePage(secondPage, { blend: 'Penzance', notes: 'From the second profile' });
  expect(await getSignaturePath(secondPage)).not.toBe(signaturePath);
  await signInFromSettings(secondPage, backend, email);

  await secondPage.goto('/rack');
  expect(await getPhotoSource(secondPage)).toBe(photoSource);
  await pressControl(secondPage, 'Journal', 'tab');
  await secondPage.getByText('From the first profile').click();
  expect(await getSignaturePath(secondPage)).toBe(signaturePath);
  await secondPage.close();
  await page.goto('/');
  await expect(page.getByText('From the second profile')).toBeVisible();
});

test("a second tab waits for the first tab's request", async ({ page, context, backend }) => {
  await completeOnboarding(page);
  await signInFromSettings(page, backend);
  // Without this, the request's timeout would release the lock if the second tab is slow to load.
  await page.evaluate(() => void (AbortController.prototype.abort = () => {}));
  await page.route('**/sync/pull?*', () => {});
  await Promise.all([page.waitForRequest('**/sync/pull?*'), pressControl(page, 'Sync now')]);

  const secondTab = await context.newPage();
  await secondTab.goto('/settings');
  await expect
    .poll(() => secondTab.evaluate(async () => (await navigator.locks.query()).pending?.length))
    .toBeGreaterThan(0);
  await expect(secondTab.getByText('Syncing…')).toBeVisible();

  await page.close();
  await expect(secondTab.getByText(/^Last synced /)).toBeVisible();
});

test('/delete-account lets a visitor without the app delete an account', async ({ page, backend }) => {
  const email = createEmail();
  const listUsers = () => backend.database.query('SELECT id FROM users WHERE email = $1', [email]);
  await page.goto('/delete-account');
  await passAgeGate(page);
  await drawSignature(page);
  await pressControl(page, 'Save');
  await pressControl(page, 'Sign in to delete your account');
  await completeSignIn(page, backend, email);
  await expect(page.getByText(email, { exact: true })).toBeVisible();
  expect(await listUsers()).toHaveLength(1);
  await expectAccessible(page);

  await pressControl(page, 'Delete account and data');
  await pressControl(page, 'Delete my account');

  await expect(page.getByRole('heading', { name: 'Your account is deleted' })).toBeVisible();
  expect(await listUsers()).toEqual([]);
  await expectAccessible(page);
  await pressControl(page, 'Done');
  await expect(page.getByText('For adults only')).toBeVisible();
  await passAgeGate(page);
  await drawSignature(page);
  await pressControl(page, 'Save');
  await expect(page).toHaveURL('/journal');
});
