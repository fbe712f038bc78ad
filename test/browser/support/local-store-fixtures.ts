import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { build, type Plugin } from 'esbuild';
import { buildServerEnvironment } from '../../support/server/server-environment';
import { startServerProcess } from '../../support/server/server-process';
import { test } from './fixtures';

const INDEX_HTML = `<!doctype html><html lang="en"><meta charset="utf-8"><link rel="icon" href="data:,">
  <body style="margin: 0"><div id="root" style="display: flex; height: 100vh"></div>
  <script src="/local-store-entry.js"></script></body></html>`;

/** expo-font imports one for server rendering. Metro also leaves them empty in a browser bundle. */
const EMPTY_NODE_BUILTINS: Plugin = {
  name: 'empty-node-builtins',
  setup({ onResolve, onLoad }) {
    onResolve({ filter: /^node:/ }, ({ path }) => ({ path, namespace: 'builtin' }));
    onLoad({ filter: /./, namespace: 'builtin' }, () => ({ contents: '' }));
  },
};

/**
 * Uses esbuild because Metro keys its cache by paths relative to the project root, so an export of dev/ would
 * transform every module again.
 */
async function buildLocalStoreApp(outputDirectory: string) {
  await build({
    entryPoints: [join(__dirname, 'local-store-entry.ts')],
    outdir: outputDirectory,
    bundle: true,
    minify: true,
    jsx: 'automatic',
    alias: { 'react-native': 'react-native-web' },
    resolveExtensions: ['.web.tsx', '.web.ts', '.web.js', '.tsx', '.ts', '.js', '.json'],
    loader: { '.js': 'jsx', '.ttf': 'file', '.png': 'file' },
    publicPath: '/',
    define: { __DEV__: 'false', global: 'globalThis', 'process.env': '{"EXPO_OS":"web"}' },
    plugins: [EMPTY_NODE_BUILTINS],
    logLevel: 'error',
  });
  await writeFile(join(outputDirectory, 'index.html'), INDEX_HTML);
}

/** Like `test`, but the production server serves the app with the local store, since a browser has no real one. */
export const localStoreTest = test.extend({
  backend: [
    async ({ backend }, provide) => {
      const webDirectory = await mkdtemp(join(tmpdir(), 'local-store-app-'));
      await buildLocalStoreApp(webDirectory);
      const environment = buildServerEnvironment(backend.database, backend.smtp, {
        WEB_DIRECTORY: webDirectory,
      });
      const server = await startServerProcess(environment, { entryPath: 'dist/server/main.mjs' });
      await provide({ ...backend, url: server.url });
      await server.stop();
      await rm(webDirectory, { recursive: true });
    },
    { scope: 'worker' },
  ],
});
