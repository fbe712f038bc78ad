import { join } from 'node:path';
import type { BrowserContext } from '@playwright/test';
import { buildSync } from 'esbuild';
import type { Interruption } from '../../data/support/interruptions';
import type { WorkloadName } from '../../data/support/workloads';

declare const storageScript: typeof import('./storage-script');

let scriptSource: string | undefined;

/** A tab of the app's origin that has the real data layer, but does not start the app. */
async function openStorageTab(context: BrowserContext) {
  scriptSource ??= buildSync({
    entryPoints: [join(__dirname, 'storage-script.ts')],
    bundle: true,
    write: false,
    globalName: 'globalThis.storageScript',
  }).outputFiles[0]?.text;
  const tab = await context.newPage();
  await tab.goto('/health');
  await tab.evaluate(`${scriptSource}; undefined`);
  return tab;
}

export async function readBrowserRecords(context: BrowserContext) {
  const tab = await openStorageTab(context);
  return tab.evaluate(() => storageScript.readRecords()).finally(() => tab.close());
}

export async function damageBrowserPage(context: BrowserContext, pageId: string) {
  const tab = await openStorageTab(context);
  await tab.evaluate((id) => storageScript.truncateStoredPage(id), pageId);
  await tab.close();
}

/** Runs a workload in a new tab and closes that. Resolves to the steps that the workload had acknowledged. */
export async function closeTabDuringWorkload(
  context: BrowserContext,
  workloadName: WorkloadName,
  { acknowledgementCount, delayMs }: Interruption,
) {
  const tab = await openStorageTab(context);
  const acknowledgements: string[] = [];
  tab.on('console', (message) => {
    if (acknowledgements.push(message.text()) === acknowledgementCount)
      setTimeout(() => tab.close(), delayMs);
  });
  await Promise.all([
    tab.waitForEvent('close'),
    tab.evaluate((name) => storageScript.startWorkload(name), workloadName),
  ]);
  return acknowledgements;
}
