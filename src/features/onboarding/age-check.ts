import * as z from 'zod';
import { defineDeviceValue } from '../../data/device-store';

const ageCheckSchema = z.object({
  birthDate: z.iso.date(),
  /** The region at the time of the check, so that changing it cannot lift a refusal. */
  region: z.string().nullable(),
  /** Final once true, so that travel or a change of law never locks anyone out of their notes. */
  isAdmitted: z.boolean(),
});

/** The birth date is stored here alone, and is neither synced nor put in a backup file. */
export const AGE_CHECK = defineDeviceValue('ageCheck', ageCheckSchema.nullable(), null);
