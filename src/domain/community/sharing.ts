import * as z from 'zod';
import { findCatalogBlend } from '../catalog/catalog';
import type { Page, Profile } from '../records/schemas';
import { communityWheelSchema, createCommunityWheel } from './protocol';

export const queuedWheelSchema = z.object({
  wheel: communityWheelSchema,
  /** The edit time of the opt-in under which the page was saved. It stays on the device. */
  optInTime: z.number(),
});
export type QueuedWheel = z.infer<typeof queuedWheelSchema>;

function getOptInTime(profile: Profile): number | null {
  return profile.communityOptIn ? (profile.editTimes.communityOptIn ?? 0) : null;
}

/** Null unless sharing is on, the blend is in the catalog and a known note is scored. */
export function createQueuedWheel(
  profile: Profile,
  { blendId, flavors }: Pick<Page, 'blendId' | 'flavors'>,
  wheelId: string,
): QueuedWheel | null {
  const optInTime = getOptInTime(profile);
  if (optInTime === null || !findCatalogBlend(blendId)) return null;
  const wheel = createCommunityWheel(wheelId, blendId, flavors);
  return wheel && { wheel, optInTime };
}

/** False after an opt-out, even one that another device reversed before this device synced. */
export function hasConsent(profile: Profile, { optInTime }: QueuedWheel): boolean {
  return getOptInTime(profile) === optInTime;
}
