import { expect, type Page } from '@playwright/test';

type Role = 'button' | 'link' | 'tab' | 'radio' | 'checkbox' | 'switch';

/** Presses a control. Of several with one name it takes the last, which is the one in an open sheet. */
export async function pressControl(page: Page, name: string | RegExp, role: Role = 'button') {
  await page.getByRole(role, { name, exact: true }).last().click();
}

export async function enterText(page: Page, name: string, text: string) {
  await page.getByRole('textbox', { name, exact: true }).fill(text);
}

export async function passAgeGate(page: Page) {
  await enterText(page, 'Month', '4');
  await enterText(page, 'Day', '23');
  await enterText(page, 'Year', '1978');
  await pressControl(page, 'Continue');
}

export async function drawSignature(page: Page) {
  const pad = (await page.getByRole('img', { name: 'Signature pad' }).boundingBox())!;
  await page.mouse.move(pad.x + 40, pad.y + 130);
  await page.mouse.down();
  for (let step = 1; step <= 8; step += 1) {
    await page.mouse.move(pad.x + 40 + step * 25, pad.y + (step % 2 ? 40 + step * 6 : 140));
  }
  await page.mouse.up();
}

/** From a fresh install to the empty Journal tab. */
export async function completeOnboarding(page: Page) {
  await page.goto('/');
  await passAgeGate(page);
  await drawSignature(page);
  await pressControl(page, 'Save');
  await expect(page.getByText('Your first page awaits')).toBeVisible();
}

/** Types `query` and takes the first result. */
export async function pickBlend(page: Page, query: string) {
  await page.getByRole('searchbox', { name: 'Search for a blend' }).fill(query);
  await page.getByRole('list', { name: 'Blends' }).getByRole('button').first().click();
}

interface PageContent {
  blend: string;
  rating?: number;
  notes?: string;
  /** Aroma notes, such as `[['Smoky', 'Tar', 3]]`. */
  aromas?: [family: string, note: string, intensity: number][];
}

/** From the Journal tab to the stamped page. */
export async function writePage(page: Page, { blend, rating = 4, notes, aromas }: PageContent) {
  await pressControl(page, 'New Page');
  await pickBlend(page, blend);
  await pressControl(page, `${rating} of 5`, 'radio');
  if (notes) await enterText(page, 'Notes', notes);
  if (aromas) {
    await pressControl(page, /^Aroma: /);
    for (const [family, note, intensity] of aromas) {
      await pressControl(page, family, 'tab');
      await pressControl(page, new RegExp(`^${note} ${intensity},`), 'radio');
    }
    await pressControl(page, 'Done');
    // The browser's history follows asynchronously, and must do so before the next navigation.
    await expect(page).toHaveURL(/\/editor/);
  }
  await pressControl(page, 'Save');
  await expect(page.getByRole('img', { name: /^Stamp / })).toBeVisible();
}
