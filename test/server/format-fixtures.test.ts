import { expect, it, onTestFinished } from 'vitest';
import { COLLECTION_NAMES } from '../../src/domain/records/collections';
import { sortRecords, type StoredRecords } from '../data/support/stored-records';
import { listFormatFixtures } from '../support/format-fixtures/list-fixtures';
import { startTestBackend } from '../support/server/in-process-server';
import { signInDevice, unwrapResult } from '../support/server/signed-in-device';
import { createTemporaryDatabase } from '../support/server/temporary-database';

it.each(listFormatFixtures())('serves the whole server dump of $name', async ({ readFile, expected }) => {
  const database = await createTemporaryDatabase();
  onTestFinished(() => database.drop());
  await database.query(readFile('server.sql').toString());
  // Otherwise the pause between two sign-in codes would make this test depend on the clock.
  await database.query('TRUNCATE sign_in_codes');
  const backend = await startTestBackend({ DATABASE_URL: database.url });
  onTestFinished(() => backend.stop());

  const device = await signInDevice(backend, expected.syncState.owner.email);
  const records: StoredRecords = {};
  for (const collection of COLLECTION_NAMES) records[collection] = await device.pullAllRecords(collection);
  expect(sortRecords(records)).toEqual(expected.records);
  const { blendId, chart } = expected.community;
  expect(unwrapResult(await device.communityClient.getChart(blendId))).toEqual(chart);
});
