import { APPEARANCE } from '../../../src/data/appearance';
import { LAST_BACKUP_DATE, UNFINISHED_RESTORE_TIME } from '../../../src/data/backup/backup-status';
import { WHEEL_QUEUE } from '../../../src/data/community/wheel-queue';
import type { DeviceValue } from '../../../src/data/device-store';
import { ERROR_LOG } from '../../../src/data/error-log';
import {
  IMPORT_HEARTBEAT,
  RECENT_IMPORTS,
  WAS_IMPORT_INTERRUPTED,
} from '../../../src/data/import/import-log';
import { definePageDrafts } from '../../../src/data/page-drafts';
import { UNFINISHED_IMPORT_ID } from '../../../src/data/sync-hold';
import { createCommunityWheel } from '../../../src/domain/community/protocol';
import { createEmptyPageForm } from '../../../src/domain/journal/page-form';
import { AGE_CHECK } from '../../../src/features/onboarding/age-check';
import { REMINDER } from '../../../src/features/settings/reminder-setting';
import { buildPage } from '../record-builders';

const INSTANT = '2025-06-01T00:00:00.000Z';
const DRAFT_VALUES = {
  ...createEmptyPageForm('2025-06-01T20:00'),
  blend: { blendId: 'cat-0001', formerName: null },
  notes: 'Half written',
  flavors: { 'smoky.tar': 2 },
};

export function createSampleWheel() {
  return createCommunityWheel(crypto.randomUUID(), 'cat-0001', { 'smoky.tar': 2 })!;
}

/** Each exported device value, with a sample that differs from its default. */
export const DEVICE_VALUE_SAMPLES: [DeviceValue<unknown>, unknown][] = [
  [AGE_CHECK, { birthDate: '1978-04-23', region: 'US', isAdmitted: true }],
  [APPEARANCE, 'dark'],
  [REMINDER, { status: 'on', time: '21:30' }],
  [ERROR_LOG, [{ loggedAt: INSTANT, source: 'Save page', detail: 'Error: disk I/O error' }]],
  [definePageDrafts(undefined), [{ id: 'draft-1', base: null, values: DRAFT_VALUES }]],
  [
    definePageDrafts('page-1'),
    [{ id: 'draft-2', base: { ...buildPage(), id: 'page-1' }, values: DRAFT_VALUES }],
  ],
  [WHEEL_QUEUE, [{ wheel: createSampleWheel(), optInTime: Date.parse(INSTANT) }]],
  [LAST_BACKUP_DATE, '2025-06-01'],
  [UNFINISHED_RESTORE_TIME, Date.parse(INSTANT)],
  [UNFINISHED_IMPORT_ID, 'import-2'],
  [IMPORT_HEARTBEAT, Date.parse(INSTANT)],
  [WAS_IMPORT_INTERRUPTED, true],
  [
    RECENT_IMPORTS,
    [{ importId: 'import-1', sourceName: 'cellar.csv', summary: '1 container', importedOn: '2025-01-01' }],
  ],
];
