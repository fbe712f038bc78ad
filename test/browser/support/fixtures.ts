import { test as baseTest, expect, type BrowserContext } from '@playwright/test';
import { startProductionBackend, type ProductionBackend } from '../../support/server/production-backend';

/** Collects console warnings, page errors, and requests to any origin but the app's. */
function watchForProblems(context: BrowserContext, appUrl: string) {
  const problems: string[] = [];
  context.on('console', (message) => {
    const isFromTestRunner = message.text().includes('blocked by Playwright');
    if (['warning', 'error'].includes(message.type()) && !isFromTestRunner) problems.push(message.text());
  });
  context.on('weberror', (webError) => problems.push(String(webError.error())));
  context.on('request', (request) => {
    const { protocol, origin } = new URL(request.url());
    if (protocol !== 'data:' && origin !== appUrl)
      problems.push(`Request to another origin: ${request.url()}`);
  });
  return problems;
}

/**
 * Runs against the production build, served by the production server. A test fails on any problem that does not
 * match its `allowedProblems` option.
 */
export const test = baseTest.extend<
  { allowedProblems: RegExp | null; problemCheck: void },
  { backend: ProductionBackend }
>({
  backend: [
    // Playwright requires the empty pattern.
    // eslint-disable-next-line no-empty-pattern
    async ({}, provide) => {
      const backend = await startProductionBackend();
      await provide(backend);
      await backend.stop();
    },
    { scope: 'worker' },
  ],
  baseURL: ({ backend }, provide) => provide(backend.url),
  allowedProblems: [null, { option: true }],
  problemCheck: [
    async ({ context, backend, allowedProblems }, provide) => {
      const problems = watchForProblems(context, backend.url);
      await provide();
      expect(problems.filter((problem) => !allowedProblems?.test(problem))).toEqual([]);
    },
    { auto: true },
  ],
});
