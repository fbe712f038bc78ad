import { expect, type Page } from '@playwright/test';
import axeCore, { type RunOptions } from 'axe-core';

declare const axe: typeof axeCore;

const COLOR_RULES = ['color-contrast', 'link-in-text-block'];

function listViolations(page: Page, options: RunOptions = {}) {
  return page.evaluate(async (runOptions) => {
    const { violations } = await axe.run({ ...runOptions, resultTypes: ['violations'] });
    return violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
  }, options);
}

/** Runs axe in both themes. The dark theme changes only colors, so it needs only the rules about color. */
export async function expectAccessible(page: Page) {
  await expect(page.getByRole('heading').first()).toBeVisible();
  if (await page.evaluate(() => typeof axe === 'undefined')) await page.evaluate(axeCore.source);
  expect.soft(await listViolations(page), `${page.url()} in light`).toEqual([]);
  await page.emulateMedia({ colorScheme: 'dark' });
  await expect(page.locator('body')).toHaveAttribute('style', /rgb\(22, 20, 17\)/);
  expect.soft(await listViolations(page, { runOnly: COLOR_RULES }), `${page.url()} in dark`).toEqual([]);
  await page.emulateMedia({ colorScheme: 'light' });
  await expect(page.locator('body')).toHaveAttribute('style', /rgb\(245, 239, 226\)/);
}
