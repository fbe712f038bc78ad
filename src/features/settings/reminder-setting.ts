import * as z from 'zod';
import { defineDeviceValue } from '../../data/device-store';

const reminderSchema = z.object({
  /** `blocked` is off, because the system does not allow notifications. */
  status: z.enum(['off', 'on', 'blocked']),
  time: z.iso.time({ precision: -1 }),
});

export const REMINDER = defineDeviceValue('reminder', reminderSchema, { status: 'off', time: '20:00' });
