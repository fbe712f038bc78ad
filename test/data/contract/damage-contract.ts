import { describe, expect, it } from 'vitest';
import type { Persistence } from '../../../src/ports/persistence';
import { buildPage } from '../../support/record-builders';
import { damageStoredPage } from '../support/damage-row';
import { openTestDevice } from '../support/test-device';

const [DAMAGED_PAGE, INTACT_PAGE] = [buildPage({ rating: 1 }), buildPage({ rating: 5 })];

function replaceFields(fields: object) {
  return (json: string) => JSON.stringify({ ...JSON.parse(json), ...fields });
}

const DAMAGE_KINDS: [string, (json: string) => string][] = [
  ['truncated JSON', (json) => json.slice(0, -20)],
  ['JSON that is no document', () => 'null'],
  ['no record', replaceFields({ record: null })],
  ['a field of the wrong type', replaceFields({ record: { ...DAMAGED_PAGE, notes: 7 } })],
  ['the id of another record', replaceFields({ record: { ...DAMAGED_PAGE, id: INTACT_PAGE.id } })],
  ['an invalid revision', replaceFields({ _rev: 'garbled' })],
];

export function describeDamageContract(createPersistence: () => Persistence) {
  describe.each(DAMAGE_KINDS)('a stored page with %s', (_, damageJson) => {
    async function openDamagedDatabase() {
      const { persistence, database, close } = await openTestDevice(createPersistence());
      await database.pages.merge([DAMAGED_PAGE]);
      await close();
      await damageStoredPage(persistence, DAMAGED_PAGE.id, damageJson);
      const reopened = (await openTestDevice(persistence)).database;
      await reopened.pages.merge([INTACT_PAGE]);
      return reopened;
    }

    it('is skipped and counted once, and the pages after it still open', async () => {
      const { pages, damagedRecordCount } = await openDamagedDatabase();
      const readPages: unknown[] = [];
      await pages.readNewest(9);
      await pages.readInBatches(1, (batch) => void readPages.push(...batch));
      expect(readPages).toEqual([INTACT_PAGE]);
      expect(damagedRecordCount.getValue()).toBe(1);
    });

    it('is repaired by a good copy', async () => {
      const { pages } = await openDamagedDatabase();
      await pages.merge([DAMAGED_PAGE]);
      expect(await pages.readAll()).toEqual([INTACT_PAGE, DAMAGED_PAGE]);
    });

    it('is no longer counted once it is repaired', async () => {
      const { pages, damagedRecordCount } = await openDamagedDatabase();
      await pages.load();
      await pages.merge([DAMAGED_PAGE]);
      expect(damagedRecordCount.getValue()).toBe(0);
    });
  });
}
