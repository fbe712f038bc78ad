import * as z from 'zod';
import { getPremiumChanges } from '../../domain/premium/subscription';
import { applyChanges } from '../../domain/records/edit';
import { isTombstone } from '../../domain/records/record';
import { DEFAULT_PROFILE, PROFILE_ID } from '../../domain/records/schemas';
import type { Entitlement } from '../../ports/purchase-client';
import type { Database } from '../database';
import { defineDeviceValue, type DeviceStore } from '../device-store';

/** Whether this device's store account had a subscription at its last answer. */
const HAS_STORE_SUBSCRIPTION = defineDeviceValue('hasStoreSubscription', z.boolean(), false);

/** Records the store's answer in the profile. Writes nothing if the profile already agrees. */
export async function saveEntitlement(
  database: Database,
  deviceStore: DeviceStore,
  entitlement: Entitlement,
): Promise<void> {
  const isActive = entitlement.kind === 'active';
  // A device on another store account always hears `none`, which must not end a subscription that synced to it.
  if (!isActive && !deviceStore.get(HAS_STORE_SUBSCRIPTION)) return;
  await database.profile.modify([PROFILE_ID], (profile = DEFAULT_PROFILE) => {
    if (isTombstone(profile)) return undefined;
    const changes = getPremiumChanges(profile, entitlement.store, isActive ? entitlement.expiresAt : null);
    return Object.keys(changes).length > 0 ? applyChanges(profile, changes, Date.now()) : undefined;
  });
  deviceStore.set(HAS_STORE_SUBSCRIPTION, isActive);
}
