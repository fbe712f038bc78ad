import { expect, it } from 'vitest';
import { NOTES_BY_ID } from '../../src/domain/flavors/flavor-wheels';
import { signInDevice } from '../support/server/signed-in-device';
import { buildList, buildWheel, callApi, startSharedBackend } from './helpers';
import { startProxy } from './http-proxy';

const backend = await startSharedBackend();

const postWheel = (wheel) => callApi(backend, 'POST /community/wheels', { body: wheel });
const getChart = (blendId) => callApi(backend, `GET /community/blends/${blendId}`);

it('has no column that could name a person or a time of day', async () => {
  const columns = await backend.database.query(
    `SELECT concat(table_name, '.', column_name, ' ', data_type) AS definition FROM information_schema.columns
     WHERE table_name LIKE 'community%' ORDER BY table_name, ordinal_position`,
  );
  expect(columns.map(({ definition }) => definition)).toEqual([
    'community_totals.blend_id text',
    'community_totals.page_count bigint',
    'community_totals.intensity_sums jsonb',
    'community_wheels.id uuid',
    'community_wheels.blend_id text',
    'community_wheels.flavors jsonb',
    'community_wheels.submitted_at date',
  ]);
});

it('gets only the wheel from a signed-in device', async () => {
  const proxy = await startProxy(backend);
  const { communityClient } = await signInDevice(proxy);
  const wheel = buildWheel('cat-0001');
  await communityClient.submitWheel({ ...wheel, pageId: 'page-1', queuedAt: Date.now() });
  await communityClient.getChart('cat-0001');

  const [submission, chartRequest] = proxy.requests.filter(({ path }) => path.startsWith('/community'));
  expect(JSON.parse(submission.body)).toEqual(wheel);
  const headerNames = Object.keys({ ...submission.headers, ...chartRequest.headers });
  expect(headerNames.join()).not.toMatch(/authorization|cookie|referer/);
});

it('refuses a wheel with any other field', async () => {
  expect((await postWheel({ ...buildWheel('cat-0001'), notes: 'Private' })).status).toBe(400);
});

it('accepts a wheel with every note scored', async () => {
  const flavors = Object.fromEntries([...NOTES_BY_ID.keys()].map((noteId) => [noteId, 3]));
  expect((await postWheel(buildWheel('cat-0001', flavors))).status).toBe(204);
});

it('keeps exact totals under parallel submissions and retries', async () => {
  const wheels = buildList(30, (index) => buildWheel('cat-0002', { 'smoky.tar': (index % 3) + 1 }));
  await Promise.all(wheels.flatMap((wheel) => [postWheel(wheel), postWheel(wheel)]));
  expect((await getChart('cat-0002')).body).toEqual({
    pageCount: 30,
    means: { byNote: { 'smoky.tar': 2 }, byFamily: { smoky: 2 } },
  });
});

it('lets caches keep a chart, but not its absence', async () => {
  expect((await getChart('cat-0003')).headers.get('cache-control')).toBe('public, max-age=0');
  await Promise.all(buildList(5, () => postWheel(buildWheel('cat-0003'))));
  expect((await getChart('cat-0003')).headers.get('cache-control')).toBe('public, max-age=300');
});
