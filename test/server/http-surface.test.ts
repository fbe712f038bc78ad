import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { afterAll, describe, expect, it } from 'vitest';
import { callApi, startSecondServer, startSharedBackend } from './helpers';

const HASH = '0123456789abcdef0123456789abcdef';
const INDEX_HTML = '<!doctype html><title>Journal</title>';
const SCRIPT_PATH = `/_expo/static/js/web/main-${HASH}.js`;
const SCRIPT = 'void 0;\n'.repeat(1000);
const FONT_PATH = `/assets/node_modules/@expo-google-fonts/newsreader/Newsreader.${HASH}.ttf`;
const FILES = {
  '/index.html': INDEX_HTML,
  '/sw.js': SCRIPT,
  [SCRIPT_PATH]: SCRIPT,
  [FONT_PATH]: 'font',
  '/../outside.txt': 'Private',
};

const rootDirectory = mkdtempSync(join(tmpdir(), 'pipe-journal-'));
const webDirectory = join(rootDirectory, 'web');
afterAll(() => rmSync(rootDirectory, { recursive: true }));
for (const [path, content] of Object.entries(FILES)) {
  mkdirSync(dirname(join(webDirectory, path)), { recursive: true });
  writeFileSync(join(webDirectory, path), content);
}

const backend = await startSharedBackend({ WEB_DIRECTORY: webDirectory });

describe('the web app', () => {
  it.each(['/', '/journal/pages/abc', '/settings/account?tab=a.b'])('gets index.html at %s', async (path) => {
    expect(await callApi(backend, `GET ${path}`)).toMatchObject({ status: 200, body: INDEX_HTML });
  });

  it.each(['/auth', '/auth/otp', '/sync/other', '/community/', '/account', '/health/other', '/missing.js'])(
    'gets a JSON 404 at %s',
    async (path) => {
      expect(await callApi(backend, `GET ${path}`)).toMatchObject({
        status: 404,
        body: { code: 'notFound' },
      });
    },
  );

  it('gets no file from outside its directory', async () => {
    expect((await callApi(backend, 'GET /..%2foutside.txt')).status).toBeOneOf([400, 404]);
  });

  it.each([
    [SCRIPT_PATH, 'public, max-age=31536000, immutable'],
    [FONT_PATH, 'public, max-age=31536000, immutable'],
    ['/', 'no-cache'],
    ['/sw.js', 'no-cache'],
    ['/health', 'no-store'],
    [`/missing-${HASH}.js`, 'no-store'],
  ])('gets %s with Cache-Control: %s', async (path, expected) => {
    expect((await callApi(backend, `GET ${path}`)).headers.get('cache-control')).toBe(expected);
  });

  it.each(['br', 'gzip'])('gets scripts compressed with %s', async (encoding) => {
    const reply = await callApi(backend, `GET ${SCRIPT_PATH}`, { headers: { 'accept-encoding': encoding } });
    expect([reply.headers.get('content-encoding'), reply.body]).toEqual([encoding, SCRIPT]);
  });

  it('may run only its own scripts, and may show blob: images over plain HTTP', async () => {
    const directives = (await callApi(backend, 'GET /')).headers.get('content-security-policy').split(';');
    expect(directives).toEqual(expect.arrayContaining(["script-src 'self'", "img-src 'self' data: blob:"]));
    expect(directives).not.toContain('upgrade-insecure-requests');
  });
});

describe('the API', () => {
  async function listOperations() {
    const { paths } = (await callApi(backend, 'GET /openapi.json')).body;
    return Object.entries(paths).flatMap(([path, operations]) =>
      Object.entries(operations).map(([method, operation]) => ({
        route: `${method.toUpperCase()} ${path}`,
        ...operation,
      })),
    );
  }

  it('opens only the listed routes', async () => {
    const publicOperations = (await listOperations()).filter(({ security }) => security?.length === 0);
    expect(publicOperations.map(({ route }) => route).sort()).toEqual([
      'GET /community/blends/{blendId}',
      'GET /health',
      'POST /auth/otp',
      'POST /auth/refresh',
      'POST /auth/signout',
      'POST /auth/verify',
      'POST /community/wheels',
    ]);
  });

  it.each([undefined, 'unknown'])('answers 401 on every other route when the token is %s', async (token) => {
    const closedOperations = (await listOperations()).filter(({ security }) => security === undefined);
    const replies = await Promise.all(
      closedOperations.map(({ route }) => callApi(backend, route, { token })),
    );
    expect(new Set(replies.map(({ status }) => status))).toEqual(new Set([401]));
  });

  it('describes request bodies from their schemas', async () => {
    const { requestBody } = (await listOperations()).find(({ route }) => route === 'POST /auth/verify');
    expect(requestBody.content['application/json'].schema.required).toEqual(['email', 'code']);
  });

  it('allows DELETE from a listed origin, and nothing from another', async () => {
    const server = await startSecondServer(backend, { CORS_ORIGINS: 'https://app.example.com/' });
    const sendPreflight = async (origin) =>
      (
        await callApi(server, 'OPTIONS /account', {
          headers: { origin, 'access-control-request-method': 'DELETE' },
        })
      ).headers;
    const allowed = await sendPreflight('https://app.example.com');
    expect(allowed.get('access-control-allow-origin')).toBe('https://app.example.com');
    expect(allowed.get('access-control-allow-methods')).toContain('DELETE');
    expect((await sendPreflight('https://other.example.com')).has('access-control-allow-origin')).toBe(false);
  });
});
