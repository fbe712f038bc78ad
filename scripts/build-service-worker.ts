import { generateSW } from 'workbox-build';

const WEB_DIRECTORY = 'dist/web';
const MAX_FILE_BYTES = 10 * 1024 * 1024;

/**
 * Precaches the whole web export, so that the app starts offline on any URL. A new version waits until every tab is
 * closed: it never reloads a page, nor removes a script that an open tab may still need.
 */
async function buildServiceWorker(): Promise<void> {
  const { warnings } = await generateSW({
    globDirectory: WEB_DIRECTORY,
    globPatterns: ['**/*'],
    // The default ignores node_modules, which is part of the path of every exported font.
    globIgnores: ['**/*.br'],
    maximumFileSizeToCacheInBytes: MAX_FILE_BYTES,
    dontCacheBustURLsMatching: /[.-][0-9a-f]{32}[.@]/,
    swDest: `${WEB_DIRECTORY}/service-worker.js`,
    inlineWorkboxRuntime: true,
    sourcemap: false,
    clientsClaim: true,
    navigateFallback: '/index.html',
    navigateFallbackDenylist: [/^\/(health|openapi\.json)$/],
  });
  if (warnings.length > 0) throw new Error(`The precache is incomplete: ${warnings.join(' ')}`);
}

void buildServiceWorker();
