import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { afterAll, expect, it } from 'vitest';
import expectedRecords from '../fixtures/server/records-v1.json';
import { signInDevice } from '../support/server/signed-in-device';
import { createTemporaryDatabase } from '../support/server/temporary-database';
import { callApi, startSharedBackend } from './helpers';

// dump-v1.sql is `pg_dump --inserts` of format version 1. Every release must open it, so never regenerate it.
const database = await createTemporaryDatabase();
afterAll(() => database.drop());
await database.query(readFileSync(join(__dirname, '../fixtures/server/dump-v1.sql'), 'utf8'));
await database.query('TRUNCATE sessions, token_pairs, sign_in_codes');
const backend = await startSharedBackend({ DATABASE_URL: database.url });

it('serves every record of a version 1 dump', async () => {
  const { pullAllRecords } = await signInDevice(backend, 'collector@example.com');
  for (const [collection, records] of Object.entries(expectedRecords)) {
    expect(await pullAllRecords(collection)).toEqual(records);
  }
});

it('serves the community chart of a version 1 dump', async () => {
  const reply = await callApi(backend, 'GET /community/blends/cat-0001');
  expect(reply.body).toMatchObject({ pageCount: 5, means: { byNote: { 'smoky.tar': 2 } } });
});
