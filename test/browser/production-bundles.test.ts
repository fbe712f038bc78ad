// These need no browser, but they need the build that precedes the browser tests.
import { spawnSync } from 'node:child_process';
import { expect, test } from '@playwright/test';
import { build, type BuildOptions } from 'esbuild';

function checkBundles(...outputDirectories: string[]) {
  const parameters = ['--import', 'tsx', 'scripts/check-bundles.ts', ...outputDirectories];
  const { status, stdout } = spawnSync(process.execPath, parameters, { encoding: 'utf8' });
  return { status, stdout };
}

async function buildBundle(options: BuildOptions) {
  const outdir = test.info().outputPath();
  await build({ outdir, bundle: true, platform: 'node', format: 'esm', packages: 'external', ...options });
  return outdir;
}

test('the web and server bundles hold nothing from dev/ or test/', () => {
  expect(checkBundles('dist/web', 'dist/server')).toEqual({
    status: 0,
    stdout: 'Nothing from dev/ or test/ is in dist/web, dist/server.\n',
  });
});

test('the check finds the terminal mailer in a bundle of the dev server', async () => {
  expect(checkBundles(await buildBundle({ entryPoints: ['dev/server.ts'] }))).toEqual({
    status: 1,
    stdout: expect.stringContaining('holds dev/server/terminal-mailer.ts'),
  });
});

test('the check finds the local store in a minified bundle that has no paths', async () => {
  const entryPoints = ['src/shell/start-app.tsx', 'dev/stand-ins/local-purchase-client.ts'];
  expect(checkBundles(await buildBundle({ entryPoints, minify: true }))).toEqual({
    status: 1,
    stdout: expect.stringContaining('holds dev/stand-ins/local-purchase-client.ts'),
  });
});

test('the check fails on a directory without a bundle', () => {
  expect(checkBundles(test.info().outputPath())).toEqual({
    status: 1,
    stdout: expect.stringContaining('no readable JavaScript bundle'),
  });
});
