import * as z from 'zod';
import { createQueuedWheel, queuedWheelSchema, type QueuedWheel } from '../../domain/community/sharing';
import type { Page } from '../../domain/records/schemas';
import type { Services } from '../../ports/services';
import type { Database } from '../database';
import { defineDeviceValue, type DeviceStore } from '../device-store';
import { logError } from '../error-log';
import { getProfile } from '../current-profile';

/** Keeps a server that never answers from slowing Save or using up the storage that drafts need. */
export const MAX_QUEUED_WHEELS = 500;

/** Oldest first. */
export const WHEEL_QUEUE = defineDeviceValue('wheelQueue', z.array(queuedWheelSchema), []);

/** Call once, after the first save of `page`. Never throws, because the page is already saved. */
export function enqueueWheel(
  page: Page,
  database: Database,
  deviceStore: DeviceStore,
  services: Pick<Services, 'persistence' | 'server'>,
): void {
  if (!services.server) return;
  try {
    const queuedWheel = createQueuedWheel(getProfile(database), page, services.persistence.createId());
    if (!queuedWheel) return;
    deviceStore.set(WHEEL_QUEUE, [...deviceStore.get(WHEEL_QUEUE), queuedWheel].slice(-MAX_QUEUED_WHEELS));
  } catch (error) {
    logError(deviceStore, 'Queue community wheel', error);
  }
}

/** Never throws. A wheel that a failed write leaves in storage counts once if it is sent again. */
export function removeWheels(
  deviceStore: DeviceStore,
  shouldRemove: (queuedWheel: QueuedWheel) => boolean,
): void {
  const queue = deviceStore.get(WHEEL_QUEUE);
  const remaining = queue.filter((queuedWheel) => !shouldRemove(queuedWheel));
  if (remaining.length === queue.length) return;
  try {
    deviceStore.set(WHEEL_QUEUE, remaining);
  } catch (error) {
    logError(deviceStore, 'Remove community wheels', error);
  }
}
