import { buildPageInput } from '../../support/record-builders';
import { createTestApp } from './test-app';

/** Launches the app with one page for each of `overrides`. */
export async function launchWithPages(...overrides: Parameters<typeof buildPageInput>[0][]) {
  const app = await createTestApp();
  const pages = await app.getDatabase().pages.saveMany({ creations: overrides.map(buildPageInput) });
  await app.launch();
  return { app, pages };
}
