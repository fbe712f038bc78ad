import { newRxError } from 'rxdb/plugins/core';
import { expect, test } from 'vitest';
import { createMemoryKeyValueStore } from '../../test/support/sqlite-persistence';
import { createDeviceStore } from './device-store';
import { ERROR_LOG, logError, MAX_ERROR_LOG_ENTRIES } from './error-log';

test('the log keeps only the newest entries', () => {
  const deviceStore = createDeviceStore(createMemoryKeyValueStore());

  for (let index = 1; index <= 60; index += 1) logError(deviceStore, `Source ${index}`, new Error('Failure'));

  expect(deviceStore.get(ERROR_LOG)).toHaveLength(MAX_ERROR_LOG_ENTRIES);
  expect(deviceStore.get(ERROR_LOG)[0].source).toBe('Source 60');
});

test('an RxDB error is logged by its code, without the document', () => {
  const deviceStore = createDeviceStore(createMemoryKeyValueStore());

  logError(deviceStore, 'Save', newRxError('CONFLICT', { data: { notes: 'Private words' } }));

  expect(deviceStore.get(ERROR_LOG)[0].detail).toBe('RxDB error CONFLICT');
});
