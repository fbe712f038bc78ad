import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { chromium } from '@playwright/test';
import { build } from 'esbuild';
import { afterAll, expect, it, onTestFinished } from 'vitest';
import { getLaunchOptions } from '../support/chromium';
import { advanceTime } from '../support/server/advance-time';
import { REPOSITORY_ROOT } from '../support/server/server-environment';
import { createEmail } from '../support/server/signed-in-device';
import { WAIT_OPTIONS } from './child-server';
import { buildWheel, startSharedBackend } from './helpers';
import { startProxy } from './http-proxy';

const PAGE_SCRIPT = `
  import { createHttpClients } from './src/adapters/http/http-clients';
  import { createTokenStore } from './src/adapters/token-store.web';
  Object.assign(window, createHttpClients({ baseUrl: '', tokenStore: createTokenStore() }), { authStates: [] });
  authClient.onAuthStateChange((session) => authStates.push(session));`;

const webDirectory = mkdtempSync(join(tmpdir(), 'pipe-journal-'));
afterAll(() => rmSync(webDirectory, { recursive: true }));
writeFileSync(join(webDirectory, 'index.html'), '<!doctype html><script src="/page.js"></script>');
await build({
  stdin: { contents: PAGE_SCRIPT, resolveDir: REPOSITORY_ROOT },
  bundle: true,
  outfile: join(webDirectory, 'page.js'),
});

const backend = await startSharedBackend({ WEB_DIRECTORY: webDirectory });
const browser = await chromium.launch(getLaunchOptions());
afterAll(() => browser.close());

async function signInWithTwoTabs() {
  const proxy = await startProxy(backend);
  const context = await browser.newContext();
  onTestFinished(() => context.close());
  const tabs = [await context.newPage(), await context.newPage()];
  await Promise.all(tabs.map((tab) => tab.goto(`${proxy.url}/journal/page-1`)));
  const email = createEmail();
  await tabs[0].evaluate((email) => window.authClient.signInWithOtp(email), email);
  const { value: session } = await tabs[0].evaluate(
    ([email, code]) => window.authClient.verifyOtp(email, code),
    [email, backend.smtp.getMailedCode(email)],
  );
  await expect
    .poll(() => tabs[1].evaluate(() => window.authClient.getSession()), WAIT_OPTIONS)
    .toEqual(session);
  return { proxy, context, tabs, session };
}

it("tells a tab of another tab's sign-in and sign-out", async () => {
  const { tabs, session } = await signInWithTwoTabs();
  await tabs[0].evaluate(() => window.authClient.signOut());
  await expect.poll(() => tabs[1].evaluate(() => window.authStates), WAIT_OPTIONS).toEqual([session, null]);
});

/** Holds the reply to a refresh until a second refresh has been answered, so that the two always overlap. */
function pairRefreshReplies(proxy) {
  const heldRelays = [];
  proxy.handleRequest = ({ path, forwardRequest, relayReply }) => {
    if (path !== '/auth/refresh') return forwardRequest();
    forwardRequest((reply) => {
      heldRelays.push(() => relayReply(reply));
      if (heldRelays.length === 2) heldRelays.splice(0).forEach((relay) => relay());
    });
  };
}

it('keeps two tabs signed in when both refresh at once', async () => {
  const { proxy, tabs, session } = await signInWithTwoTabs();
  pairRefreshReplies(proxy);
  const request = { userId: session.userId, collection: 'pages', mark: null, since: 0, limit: 1 };
  const pullPages = (tab) => tab.evaluate((request) => window.syncClient.pull(request), request);
  for (let round = 0; round < 10; round++) {
    await advanceTime(backend.database, '2 hours');
    expect(await Promise.all(tabs.map(pullPages))).toMatchObject([{ kind: 'ok' }, { kind: 'ok' }]);
  }
});

it('shares a wheel without the token, cookie or URL of a signed-in tab', async () => {
  const { proxy, context, tabs } = await signInWithTwoTabs();
  await context.addCookies([{ name: 'visitor', value: '1', url: proxy.url }]);
  await tabs[0].evaluate((wheel) => window.communityClient.submitWheel(wheel), buildWheel('cat-0001'));
  const { headers } = proxy.requests.find(({ path }) => path === '/community/wheels');
  expect(Object.keys(headers).join()).not.toMatch(/authorization|cookie|referer/);
});
