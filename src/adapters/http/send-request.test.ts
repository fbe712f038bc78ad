import { once } from 'node:events';
import { afterEach, expect, test, vi } from 'vitest';
import * as z from 'zod';
import { createRequestSender } from './send-request';

afterEach(() => void vi.unstubAllGlobals());

test('reports a timeout when an aborted body resolves truncated, as on Android', async () => {
  vi.stubGlobal('fetch', async (_url, { signal }) => ({
    ok: true,
    status: 200,
    text: () => once(signal, 'abort').then(() => '{"rows":['),
  }));
  const sendRequest = createRequestSender('');

  const result = await sendRequest({ method: 'GET', path: '/', replySchema: z.object({}), timeoutMs: 0 });

  expect(result).toEqual({ kind: 'timeout' });
});
