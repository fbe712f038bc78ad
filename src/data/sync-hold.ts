import { recordIdSchema } from '../domain/records/record';
import { defineDeviceValue } from './device-store';

/** Set from before an import's first write until it is finished or undone. Sync sends nothing meanwhile. */
export const UNFINISHED_IMPORT_ID = defineDeviceValue('unfinishedImportId', recordIdSchema.nullable(), null);
