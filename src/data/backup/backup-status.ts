import * as z from 'zod';
import { defineDeviceValue } from '../device-store';

/** The calendar date on which this device last made a backup. */
export const LAST_BACKUP_DATE = defineDeviceValue('lastBackupDate', z.iso.date().nullable(), null);

/** When a restore began, in milliseconds since the epoch. Set from before its first write until after its last. */
export const UNFINISHED_RESTORE_TIME = defineDeviceValue(
  'unfinishedRestoreTime',
  z.number().nullable(),
  null,
);
