import * as z from 'zod';
import { defineDeviceValue } from './device-store';

export const APPEARANCE = defineDeviceValue('appearance', z.enum(['system', 'light', 'dark']), 'system');
