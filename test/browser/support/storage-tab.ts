import { join } from 'node:path';
import type { BrowserContext } from '@playwright/test';
import type { Interruption } from '../../data/support/interruptions';
import type { StoredRecords } from '../../data/support/stored-records';
import type { WorkloadName } from '../../data/support/workloads';
import { injectModule } from '../../support/inject-module';

declare const storageScript: typeof import('./storage-script');

/** A tab of the app's origin that has the real data layer, but does not start the app. */
async function openStorageTab(context: BrowserContext) {
  const tab = await context.newPage();
  await tab.goto('/health');
  await injectModule(tab, join(__dirname, 'storage-script.ts'), 'storageScript');
  return tab;
}

export async function readBrowserRecords(context: BrowserContext): Promise<Required<StoredRecords>> {
  const tab = await openStorageTab(context);
  return JSON.parse(await tab.evaluate(() => storageScript.readRecordsJson()).finally(() => tab.close()));
}

export async function damageBrowserPage(context: BrowserContext, pageId: string) {
  const tab = await openStorageTab(context);
  await tab.evaluate((id) => storageScript.truncateStoredPage(id), pageId);
  await tab.close();
}

/** Resolves to the name of the error with which the browser refused the write, if it did. */
export async function writeBrowserFiller(context: BrowserContext, byteCount: number) {
  const tab = await openStorageTab(context);
  return tab.evaluate((count) => storageScript.writeFiller(count), byteCount).finally(() => tab.close());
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
