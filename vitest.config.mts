import { playwright } from '@vitest/browser-playwright';
import { defineConfig } from 'vitest/config';
import { getLaunchOptions } from './test/support/chromium';

const PURE_TESTS = 'src/{domain,ui}/**/*.test.ts';
const setupFiles = ['test/support/seed-property-tests.ts'];

export default defineConfig({
  test: {
    maxWorkers: '100%',
    projects: [
      // Pure code shares no state, so its test files can share their modules.
      { test: { name: 'domain', include: [PURE_TESTS], isolate: false, setupFiles, testTimeout: 60_000 } },
      {
        test: {
          name: 'unit',
          include: ['{src,server}/**/*.test.ts', 'test/{data,build}/**/*.test.ts'],
          exclude: [PURE_TESTS, '**/*.chromium.test.ts'],
          setupFiles,
          testTimeout: 60_000,
        },
      },
      {
        test: {
          name: 'server',
          include: ['test/{server,sync}/**/*.test.ts'],
          globalSetup: ['test/support/check-postgres.ts'],
          setupFiles,
          testTimeout: 90_000,
          hookTimeout: 90_000,
        },
      },
      {
        test: {
          name: 'chromium',
          include: ['test/data/**/*.chromium.test.ts'],
          testTimeout: 60_000,
          browser: {
            enabled: true,
            headless: true,
            screenshotFailures: false,
            provider: playwright({ launchOptions: getLaunchOptions() }),
            instances: [{ browser: 'chromium' }],
          },
        },
      },
    ],
  },
});
