import { describe, expect, it, vi } from 'vitest';
import { APPEARANCE } from '../../../src/data/appearance';
import { createDeviceStore } from '../../../src/data/device-store';
import type { Persistence } from '../../../src/ports/persistence';
import { COMPLETE_JOURNAL } from '../support/complete-journal';
import { readStoredRecords, sortRecords, storeRecords } from '../support/stored-records';
import { openTestLifecycle } from '../support/test-device';

export function describeLifecycleContract(createPersistence: () => Persistence) {
  describe('deleting all data', () => {
    it('leaves no record and no tombstone', async () => {
      const { lifecycle, getDatabase } = await openTestLifecycle(createPersistence());
      await storeRecords(getDatabase(), COMPLETE_JOURNAL);
      await lifecycle.erase();
      expect(await readStoredRecords(getDatabase())).toEqual(sortRecords({}));
    });

    it('leaves no device value', async () => {
      const { lifecycle, deviceStore } = await openTestLifecycle(createPersistence());
      deviceStore.set(APPEARANCE, 'dark');
      await lifecycle.erase();
      expect(deviceStore.get(APPEARANCE)).toBe('system');
    });
  });

  describe('an open that fails halfway', () => {
    it('closes its connection, which would block the next attempt', async () => {
      const persistence = createPersistence();
      const rowStore = await persistence.openRowStore(() => {});
      const close = vi.fn(rowStore.close);
      const writeRows = () => Promise.reject(new Error('I/O error'));
      const { lifecycle } = await openTestLifecycle({
        ...persistence,
        openRowStore: async () => ({ ...rowStore, writeRows, close }),
      });
      expect(lifecycle.state.getValue().status).toBe('failed');
      expect(close).toHaveBeenCalledOnce();
    });
  });

  describe('a device value', () => {
    it('survives a restart', () => {
      const { keyValueStore } = createPersistence();
      createDeviceStore(keyValueStore).set(APPEARANCE, 'dark');
      expect(createDeviceStore(keyValueStore).get(APPEARANCE)).toBe('dark');
    });

    it.each(['"dar', '7'])('reads as its default when it is stored as %s', (json) => {
      const { keyValueStore } = createPersistence();
      keyValueStore.setItem(APPEARANCE.key, json);
      expect(createDeviceStore(keyValueStore).get(APPEARANCE)).toBe('system');
    });
  });
}
