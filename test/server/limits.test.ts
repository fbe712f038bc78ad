import { once } from 'node:events';
import { request as createRequest } from 'node:http';
import { describe, expect, it } from 'vitest';
import { createTombstone } from '../../src/domain/records/record';
import { MAX_PHOTO_BASE64_LENGTH } from '../../src/domain/records/schemas';
import { MAX_BATCH_ROWS, MAX_PUSH_BODY_BYTES } from '../../src/domain/sync/limits';
import { createEmail, signInDevice } from '../support/server/signed-in-device';
import {
  buildList,
  buildPhoto,
  buildWheel,
  callApi,
  listSortedIds,
  startSecondServer,
  startSharedBackend,
} from './helpers';

const backend = await startSharedBackend();

describe('batch sizes', () => {
  it('syncs more records than one request may hold', async () => {
    const { pushRecords, pullAllRecords } = await signInDevice(backend);
    const tombstones = buildList(MAX_BATCH_ROWS + 1, (index) => createTombstone(`page-${index}`, ''));
    await pushRecords('pages', tombstones);
    expect(await pullAllRecords('pages')).toEqual(tombstones);
  });

  it('syncs more of the largest photos than one body may hold', async () => {
    const { pushRecords, pullAllRecords } = await signInDevice(backend);
    const photos = buildList(7, () => buildPhoto(MAX_PHOTO_BASE64_LENGTH));
    await pushRecords('photos', photos);
    expect(listSortedIds(await pullAllRecords('photos'))).toEqual(listSortedIds(photos));
  });

  it('cuts a pull by size', async () => {
    const { syncClient, pagesRequest, pushRecords } = await signInDevice(backend);
    await pushRecords(
      'photos',
      buildList(3, () => buildPhoto(900_000)),
    );
    const { value: batch } = await syncClient.pull({ ...pagesRequest, collection: 'photos' });
    expect([batch.records.length, batch.hasMore]).toEqual([2, true]);
  });

  it.each([
    [MAX_PUSH_BODY_BYTES, 200],
    [MAX_PUSH_BODY_BYTES + 1, 413],
  ])('answers a push body of %i bytes with %i', async (byteCount, expectedStatus) => {
    const { accessToken } = await (await signInDevice(backend)).readCredentials();
    const request = createRequest(`${backend.url}/sync/push`, {
      method: 'POST',
      headers: {
        authorization: `Bearer ${accessToken}`,
        'content-type': 'application/json',
        'content-length': byteCount,
      },
    });
    // An oversized body is refused by its declared length, before any of it is sent.
    if (byteCount > MAX_PUSH_BODY_BYTES) request.flushHeaders();
    else request.end('{"rows":[]}'.padEnd(byteCount));
    const [response] = await once(request, 'response');
    request.destroy();
    expect(response.statusCode).toBe(expectedStatus);
  });

  it('refuses too many rows with one message', async () => {
    const { accessToken } = await (await signInDevice(backend)).readCredentials();
    const rows = buildList(MAX_BATCH_ROWS + 1, () => null);
    const reply = await callApi(backend, 'POST /sync/push', { token: accessToken, body: { rows } });
    expect(reply.body.message).toBe('body/rows Too big: expected array to have <=5000 items');
  });

  it('names the smaller body limit of the other routes', async () => {
    const reply = await callApi(backend, 'POST /auth/otp', { body: { email: 'x'.repeat(16_000) } });
    expect(reply.body).toEqual({
      code: 'bodyTooLarge',
      message: 'The body is over the limit of 16000 bytes.',
    });
  });
});

describe('storage per account', () => {
  async function fillAccount() {
    const device = await signInDevice(await startSecondServer(backend, { ACCOUNT_STORAGE_MB: '1' }));
    const storedPhoto = buildPhoto(999_000);
    expect((await device.pushRecords('photos', [storedPhoto])).refusals).toEqual([]);
    return { ...device, storedPhoto };
  }

  it('refuses only the row that does not fit', async () => {
    const { pushRecords, storedPhoto } = await fillAccount();
    const largePhoto = buildPhoto(1000);
    const { refusals } = await pushRecords('photos', [largePhoto, buildPhoto(100), storedPhoto]);
    expect(refusals).toMatchObject([{ id: largePhoto.id, reason: 'storageFull' }]);
  });

  it('frees the space of a record deleted forever', async () => {
    const { pushRecords, storedPhoto } = await fillAccount();
    await pushRecords('photos', [createTombstone(storedPhoto.id, '')]);
    expect((await pushRecords('photos', [buildPhoto(999_000)])).refusals).toEqual([]);
  });
});

describe('requests per IP address', () => {
  it.each([
    ['REQUESTS_PER_MINUTE', 'GET /sync/pull', () => undefined, 401],
    ['SIGN_IN_REQUESTS_PER_HOUR', 'POST /auth/otp', () => ({ email: createEmail() }), 204],
    ['WHEELS_PER_HOUR', 'POST /community/wheels', () => buildWheel('cat-0001'), 204],
  ])('applies %s to %s', async (setting, route, buildBody, allowedStatus) => {
    const server = await startSecondServer(backend, { [setting]: '2' });
    const replies = await Promise.all(buildList(3, () => callApi(server, route, { body: buildBody() })));
    expect(replies.map(({ status }) => status).sort()).toEqual([allowedStatus, allowedStatus, 429]);
  });

  it.each([
    ['ignores X-Forwarded-For by default', '', 429],
    ['reads X-Forwarded-For from a trusted proxy', '127.0.0.1', 200],
  ])('%s', async (_, trustedProxies, expectedStatus) => {
    const server = await startSecondServer(backend, {
      REQUESTS_PER_MINUTE: '1',
      TRUSTED_PROXIES: trustedProxies,
    });
    await callApi(server, 'GET /health', { headers: { 'x-forwarded-for': '192.0.2.1' } });
    const reply = await callApi(server, 'GET /health', { headers: { 'x-forwarded-for': '192.0.2.2' } });
    expect(reply.status).toBe(expectedStatus);
  });
});
