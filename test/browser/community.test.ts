import { randomUUID } from 'node:crypto';
import { expect, type Page } from '@playwright/test';
import { createCommunityWheel } from '../../src/domain/community/protocol';
import { applyChanges } from '../../src/domain/records/edit';
import { DEFAULT_PROFILE } from '../../src/domain/records/schemas';
import { TOKEN_STORE_KEY } from '../../src/ports/token-store';
import { signInDevice } from '../support/server/signed-in-device';
import { expectAccessible } from './support/expect-accessible';
import { test } from './support/fixtures';
import { completeOnboarding, pressControl, writePage } from './support/journeys';
import { localStoreTest } from './support/local-store-fixtures';

const NIGHTCAP_ID = 'cat-0001';
const WESTMINSTER_ID = 'cat-0034';

/** Gives the browser the session of `device`, from its next page load. */
async function copySession(page: Page, device: Awaited<ReturnType<typeof signInDevice>>) {
  const entry = [TOKEN_STORE_KEY, JSON.stringify(await device.readCredentials())] as const;
  await page.evaluate(([key, value]) => localStorage.setItem(key, value), entry);
}

async function enableSharing(page: Page) {
  await page.goto('/settings');
  await pressControl(page, 'Community sharing', 'switch');
  await expect(page.getByRole('switch', { name: 'Community sharing' })).toBeChecked();
  await pressControl(page, 'Back');
  await pressControl(page, 'Journal', 'tab');
}

localStoreTest(
  'after the trial starts, four wheels give no chart and the fifth gives the means',
  async ({ page }) => {
    const otherWheels = [
      { 'smoky.tar': 3, 'smoky.peat': 1 },
      { 'smoky.tar': 2, 'woody.cedar': 2 },
      { 'smoky.peat': 1, 'woody.cedar': 1 },
      { 'smoky.tar': 2 },
    ];
    for (const flavors of otherWheels) {
      const data = createCommunityWheel(randomUUID(), NIGHTCAP_ID, flavors);
      await expect(await page.request.post('/community/wheels', { data })).toBeOK();
    }
    await completeOnboarding(page);
    await page.goto(`/blends/${NIGHTCAP_ID}`);
    await pressControl(page, /See Premium$/);
    await expect(page.getByText('$2.99 a month', { exact: true })).toBeVisible();
    await expectAccessible(page);
    await pressControl(page, 'Start free trial');
    await pressControl(page, 'Done');
    await expect(page.getByText('Not enough community pages yet')).toBeVisible();
    await expect(page.getByText('This blend has 4.')).toBeVisible();

    await enableSharing(page);
    await Promise.all([
      page.waitForResponse('**/community/wheels'),
      writePage(page, {
        blend: 'Peterson Nightcap',
        aromas: [
          ['Smoky', 'Tar', 3],
          ['Spice', 'Pepper', 1],
        ],
      }),
    ]);
    await pressControl(page, 'About Peterson Nightcap', 'link');
    await expect(page.getByRole('list', { name: 'Community aromas' })).toMatchAriaSnapshot(`
    - list:
      - /children: equal
      - 'listitem "Smoky: community 2.2 of 3; tar, peat; you 3.0"'
      - 'listitem "Woody: community 0.6 of 3; cedar; you 0.0"'
      - 'listitem "Spice: community 0.2 of 3; pepper; you 1.0"'
  `);
    await expect(page.getByRole('img', { name: /^Community aroma chart/ })).toBeVisible();
    await expectAccessible(page);
  },
);

localStoreTest(
  'a signed-in browser sends a wheel with no token, cookie, page id, note or time',
  async ({ page, context, backend }) => {
    await context.addCookies([{ name: 'proxy-session', value: 'identifying', url: backend.url }]);
    await completeOnboarding(page);
    await copySession(page, await signInDevice(backend));
    await enableSharing(page);

    const [wheelRequest, syncRequest] = await Promise.all([
      page.waitForRequest('**/community/wheels'),
      page.waitForRequest(/\/sync\//),
      writePage(page, { blend: 'Pease Westminster', notes: 'A private note', aromas: [['Smoky', 'Tar', 2]] }),
    ]);

    expect(await syncRequest.headerValue('authorization')).toMatch(/^Bearer /);
    const { authorization, cookie, referer } = await wheelRequest.allHeaders();
    expect([authorization, cookie, referer]).toEqual([undefined, undefined, undefined]);
    const body = wheelRequest.postDataJSON();
    expect(body).toEqual({
      id: expect.any(String),
      blendId: WESTMINSTER_ID,
      flavors: [{ noteId: 'smoky.tar', intensity: 2 }],
    });
    await expect(page).toHaveURL(/\/pages\/[0-9a-f-]{36}$/);
    expect(page.url()).not.toContain(body.id);
  },
);

test('the production web app says to subscribe in the phone app', async ({ page }) => {
  await completeOnboarding(page);
  await page.goto('/premium');
  await expect(page.getByText('Subscribe in the phone app.')).toBeVisible();
  await expect(page.getByRole('button', { name: /Subscribe|Restore|trial/ })).toHaveCount(0);
});

test('the production web app follows an expiry that syncs from a phone', async ({ page, backend }) => {
  const expiresAt = new Date(Date.now() + 600_000).toISOString();
  const phone = await signInDevice(backend);
  const changes = { signature: { kind: 'typed', name: 'Collector' }, premiumExpiries: { apple: expiresAt } };
  await phone.pushRecords('profile', [applyChanges(DEFAULT_PROFILE, changes, Date.now())]);
  await page.clock.install();
  await completeOnboarding(page);
  await copySession(page, phone);

  await page.goto(`/blends/${WESTMINSTER_ID}`);
  await expect(page.getByText('Not enough community pages yet')).toBeVisible();
  await page.clock.fastForward('11:00');
  await expect(page.getByRole('button', { name: /See Premium$/ })).toBeVisible();
});
