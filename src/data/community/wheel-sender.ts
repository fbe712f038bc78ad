import { hasConsent, type QueuedWheel } from '../../domain/community/sharing';
import { mergeRecords } from '../../domain/records/merge';
import { isTombstone, type Stored } from '../../domain/records/record';
import type { Profile } from '../../domain/records/schemas';
import { getRetryDelay } from '../../domain/sync/retry-policy';
import type { RequestResult } from '../../ports/request-result';
import type { ServerClients } from '../../ports/services';
import { getProfile } from '../current-profile';
import type { Database } from '../database';
import type { DeviceStore } from '../device-store';
import { removeWheels, WHEEL_QUEUE } from './wheel-queue';

const NO_ACCOUNT_PROFILE = { kind: 'ok', value: undefined } as const;

export interface WheelSender {
  /** Sends without waiting for the retry delay. */
  retryNow(this: void): void;
  stop(): void;
}

async function fetchAccountProfile({
  authClient,
  syncClient,
}: ServerClients): Promise<RequestResult<Stored<Profile> | undefined>> {
  const session = await authClient.getSession();
  if (!session) return NO_ACCOUNT_PROFILE;
  const { userId } = session;
  const result = await syncClient.pull({ userId, collection: 'profile', mark: null, since: 0, limit: 1 });
  if (result.kind === 'ok') return { kind: 'ok', value: result.value.records[0] };
  return result.kind === 'forbidden' ? NO_ACCOUNT_PROFILE : result;
}

/** Resolves to `done` once `queuedWheel` is delivered, or must never be. */
async function sendWheel(
  queuedWheel: QueuedWheel,
  database: Database,
  server: ServerClients,
  signal: AbortSignal,
): Promise<'done' | 'retry'> {
  // After a reconnect, sync may not yet have pulled an opt-out that was made on another device.
  const account = await fetchAccountProfile(server);
  if (account.kind !== 'ok' || signal.aborted) return 'retry';
  const localProfile = getProfile(database);
  const profile = mergeRecords(localProfile, account.value ?? localProfile);
  if (isTombstone(profile) || !hasConsent(profile, queuedWheel)) return 'done';

  const { kind } = await server.communityClient.submitWheel(queuedWheel.wheel);
  return kind === 'ok' || kind === 'invalidRequest' ? 'done' : 'retry';
}

/** Sends queued wheels one at a time with exponential backoff, and empties the queue on an opt-out. */
export function startWheelSender(
  database: Database,
  deviceStore: DeviceStore,
  server: ServerClients,
): WheelSender {
  const controller = new AbortController();
  let isSending = false;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;

  async function sendNextWheel(): Promise<void> {
    const [queuedWheel] = deviceStore.get(WHEEL_QUEUE);
    if (!queuedWheel || isSending || retryTimer !== undefined) return;
    isSending = true;
    const outcome = await sendWheel(queuedWheel, database, server, controller.signal);
    if (controller.signal.aborted) return;
    if (outcome === 'done') {
      failureCount = 0;
      removeWheels(deviceStore, ({ wheel }) => wheel.id === queuedWheel.wheel.id);
    } else {
      failureCount += 1;
      retryTimer = setTimeout(retryNow, getRetryDelay(failureCount, Math.random()));
    }
    isSending = false;
    await sendNextWheel();
  }

  function retryNow(): void {
    clearTimeout(retryTimer);
    retryTimer = undefined;
    void sendNextWheel();
  }

  function removeWheelsWithoutConsent(): void {
    const profile = getProfile(database);
    removeWheels(deviceStore, (queuedWheel) => !hasConsent(profile, queuedWheel));
  }

  removeWheelsWithoutConsent();
  const unsubscribeFromProfile = database.profile.subscribe(removeWheelsWithoutConsent);
  const unsubscribeFromQueue = deviceStore.subscribe(() => void sendNextWheel());
  void sendNextWheel();

  return {
    retryNow,
    stop() {
      controller.abort();
      clearTimeout(retryTimer);
      unsubscribeFromProfile();
      unsubscribeFromQueue();
    },
  };
}
