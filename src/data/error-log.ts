import * as z from 'zod';
import { defineDeviceValue, type DeviceStore } from './device-store';

export const MAX_ERROR_LOG_ENTRIES = 50;
const MAX_DETAIL_LENGTH = 1000;

const entrySchema = z.object({ loggedAt: z.iso.datetime(), source: z.string(), detail: z.string() });

/** Newest first. It never leaves the device. */
export const ERROR_LOG = defineDeviceValue('errorLog', z.array(entrySchema), []);

function describeError(error: unknown): string {
  if (!(error instanceof Error)) return String(error);
  // The message of an RxDB error contains the whole document.
  if ('rxdb' in error && 'code' in error) return `RxDB error ${String(error.code)}`;
  const summary = `${error.name}: ${error.message}`;
  return error.stack?.includes(error.message) ? error.stack : `${summary}\n${error.stack ?? ''}`.trim();
}

/** `source` names the operation that failed. Never throws. */
export function logError(deviceStore: DeviceStore, source: string, error: unknown): void {
  const detail = describeError(error).slice(0, MAX_DETAIL_LENGTH);
  const entries = [{ loggedAt: new Date().toISOString(), source, detail }, ...deviceStore.get(ERROR_LOG)];
  try {
    deviceStore.set(ERROR_LOG, entries.slice(0, MAX_ERROR_LOG_ENTRIES));
  } catch {
    // Storage is full or unavailable. The entry stays in memory until the app closes.
  }
}
