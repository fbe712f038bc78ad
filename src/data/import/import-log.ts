import * as z from 'zod';
import { partialDateSchema } from '../../domain/dates/calendar-date';
import { recordIdSchema } from '../../domain/records/record';
import { defineDeviceValue } from '../device-store';

const finishedImportSchema = z.object({
  importId: recordIdSchema,
  sourceName: z.string(),
  /** What it added, such as "15 containers". */
  summary: z.string(),
  importedOn: partialDateSchema,
});
export type FinishedImport = z.infer<typeof finishedImportSchema>;

export const MAX_RECENT_IMPORT_COUNT = 5;

/** The imports that can be undone on this device, newest first. */
export const RECENT_IMPORTS = defineDeviceValue('recentImports', z.array(finishedImportSchema), []);

/** When the unfinished import last wrote, in milliseconds since the epoch. It tells other tabs that it still runs. */
export const IMPORT_HEARTBEAT = defineDeviceValue('importHeartbeat', z.number(), 0);

/** Set when an unfinished import was undone at launch, until the collector dismisses the notice. */
export const WAS_IMPORT_INTERRUPTED = defineDeviceValue('wasImportInterrupted', z.boolean(), false);
