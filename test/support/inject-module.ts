import type { Page } from '@playwright/test';
import { buildSync } from 'esbuild';

const bundlesByPath = new Map<string, string>();

/** Bundles the module at `modulePath`, and makes its exports the global `globalName` of `page`. */
export async function injectModule(page: Page, modulePath: string, globalName: string) {
  if (!bundlesByPath.has(modulePath)) {
    const { outputFiles } = buildSync({
      entryPoints: [modulePath],
      bundle: true,
      write: false,
      globalName,
      resolveExtensions: ['.web.ts', '.ts', '.js'],
    });
    bundlesByPath.set(modulePath, outputFiles[0].text);
  }
  await page.evaluate(`${bundlesByPath.get(modulePath)}; void (globalThis.${globalName} = ${globalName})`);
}
