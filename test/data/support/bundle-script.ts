import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { buildSync } from 'esbuild';
import { afterAll } from 'vitest';

/** The environment in which a bundled script finds the SQLite package, which loads a file beside itself. */
export const SCRIPT_ENVIRONMENT = { ...process.env, NODE_PATH: join(__dirname, '../../../node_modules') };

/** Bundles a script of this directory, so that a child process starts quickly. Returns the bundle's path. */
export function bundleScript(fileName: string) {
  const outputDirectory = mkdtempSync(join(tmpdir(), 'tasting-journal-script-'));
  afterAll(() => rmSync(outputDirectory, { recursive: true }));
  const outfile = join(outputDirectory, 'script.cjs');
  buildSync({
    entryPoints: [join(__dirname, fileName)],
    outfile,
    bundle: true,
    platform: 'node',
    external: ['node-sqlite3-wasm'],
  });
  return outfile;
}
