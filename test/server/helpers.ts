import { afterAll, onTestFinished } from 'vitest';
import { createCommunityWheel } from '../../src/domain/community/protocol';
import { createRecord } from '../../src/domain/records/edit';
import { DEFAULT_PROFILE } from '../../src/domain/records/schemas';
import { buildCellarItem, buildCustomBlend, buildPage, buildPipe } from '../support/record-builders';
import { startInProcessServer, startTestBackend } from '../support/server/in-process-server';

/** A backend that the calling file's tests share. Each test uses addresses and blends of its own. */
export async function startSharedBackend(overrides = {}) {
  const backend = await startTestBackend(overrides);
  afterAll(() => backend.stop());
  return backend;
}

/** A second server on `backend`'s database, with other settings, for the running test alone. */
export async function startSecondServer(backend, overrides = {}) {
  const server = await startInProcessServer({ ...backend.environment, ...overrides });
  onTestFinished(() => server.stop());
  return { ...backend, ...server };
}

/** Sends a raw request. `route` is a method and a path, such as `GET /health`. */
export async function callApi(
  server,
  route: string,
  { body, token, headers }: { body?; token?; headers? } = {},
) {
  const [method, path] = route.split(' ');
  const response = await fetch(server.url + path, {
    method,
    body: body && JSON.stringify(body),
    headers: {
      ...(body && { 'content-type': 'application/json' }),
      ...(token && { authorization: `Bearer ${token}` }),
      ...headers,
    },
  });
  const isJson = response.headers.get('content-type')?.includes('json');
  return {
    status: response.status,
    headers: response.headers,
    body: await (isJson ? response.json() : response.text()),
  };
}

export function buildList<T>(length: number, buildItem: (index: number) => T) {
  return Array.from({ length }, (_, index) => buildItem(index));
}

export function listSortedIds(records) {
  return records.map(({ id }) => id).sort();
}

export function buildPhoto(base64Length = 100) {
  return createRecord(crypto.randomUUID(), { base64: 'A'.repeat(base64Length) }, 0);
}

export function buildRecordByCollection() {
  return {
    profile: DEFAULT_PROFILE,
    customBlends: buildCustomBlend(),
    pipes: buildPipe(),
    cellarItems: buildCellarItem(),
    pages: buildPage({ notes: 'Tar and fig', flavors: { 'smoky.tar': 2 } }),
    photos: buildPhoto(),
  };
}

export function buildWheel(blendId: string, flavors: Record<string, number> = { 'smoky.tar': 2 }) {
  return createCommunityWheel(crypto.randomUUID(), blendId, flavors);
}

/** The text of every row of every table, with bytea columns in hex. */
export async function dumpDatabase(database) {
  const tables = await database.query(`SELECT tablename FROM pg_tables WHERE schemaname = 'public'`);
  const selects = tables.map(({ tablename }) => `SELECT stored::text FROM ${tablename} AS stored`);
  return JSON.stringify(await database.query(selects.join(' UNION ALL ')));
}
