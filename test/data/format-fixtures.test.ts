import { writeFileSync } from 'node:fs';
import { describe, expect, it } from 'vitest';
import { createDeviceStore } from '../../src/data/device-store';
import { toPortableProfile } from '../../src/domain/backup/backup-profile';
import { STORAGE_FORMAT_VERSION } from '../../src/ports/row-store';
import { DEVICE_VALUE_SAMPLES } from '../support/format-fixtures/device-value-samples';
import { listFormatFixtures } from '../support/format-fixtures/list-fixtures';
import { createMemoryKeyValueStore } from '../support/sqlite-persistence';
import { restoreFile } from './support/backup-helpers';
import { createTemporaryPersistence, openSqliteDevice } from './support/sqlite-device';
import { readStoredRecords } from './support/stored-records';
import { openTestDevice } from './support/test-device';

it('has fixtures of the current format version', () => {
  expect(listFormatFixtures().map(({ name }) => name)).toContain(`format-${STORAGE_FORMAT_VERSION}`);
});

describe.each(listFormatFixtures())('$name', ({ readFile, expected }) => {
  it('opens the SQLite database whole', async () => {
    const persistence = createTemporaryPersistence();
    writeFileSync(persistence.filePath, readFile('journal.db'));
    const { database } = await openTestDevice(persistence);
    expect(await readStoredRecords(database)).toEqual(expected.records);
    expect(await database.syncState.read()).toMatchObject(expected.syncState);
  });

  it('restores the backup whole', async () => {
    const device = await openSqliteDevice();
    await restoreFile(device, new Uint8Array(readFile('backup.pipejournal')));
    expect(await readStoredRecords(device.database)).toEqual({
      ...expected.records,
      profile: expected.records.profile.map(toPortableProfile),
    });
  });

  const storedValues = Object.entries<string>(JSON.parse(readFile('device-values.json').toString()));
  it.each(storedValues)('reads the device value %s', (storedKey, json) => {
    const keyValueStore = createMemoryKeyValueStore();
    keyValueStore.setItem(storedKey, json);
    const [definition] = DEVICE_VALUE_SAMPLES.find(([{ key }]) => key === storedKey)!;
    expect(createDeviceStore(keyValueStore).get(definition)).toEqual(JSON.parse(json));
  });
});
