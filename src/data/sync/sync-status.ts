import type { Session } from '../../domain/account/protocol';
import { COLLECTION_NAMES, type CollectionName } from '../../domain/records/collections';
import type { Refusal } from '../../domain/sync/protocol';
import { getProgress, type SyncState } from './sync-state';

/** The phases that end by themselves, through a retry with backoff. */
const FAILURE_PHASES = ['unreachable', 'serverError', 'deviceError'] as const;

export type SyncPhase =
  /** The stored session has not been read yet. */
  | 'starting'
  | 'signedOut'
  | 'syncing'
  | 'synced'
  | 'heldByImport'
  /** The server refused the session. */
  | 'signInRequired'
  /** The journal belongs to another account, and the collector has yet to choose between merging and clearing. */
  | 'differentAccount'
  | (typeof FAILURE_PHASES)[number];

export interface RefusedRecord extends Refusal {
  collection: CollectionName;
}

interface StateSummary {
  owner: Session | null;
  /** Milliseconds since the epoch. */
  lastSyncedAt: number | null;
  refusedRecords: RefusedRecord[];
  /** How many of the account's records need a newer release. */
  unreadableCount: number;
}

export interface SyncStatus extends StateSummary {
  phase: SyncPhase;
  session: Session | null;
}

export const INITIAL_STATUS: SyncStatus = {
  phase: 'starting',
  session: null,
  owner: null,
  lastSyncedAt: null,
  refusedRecords: [],
  unreadableCount: 0,
};

export function isFailurePhase(phase: SyncPhase): boolean {
  return FAILURE_PHASES.some((failurePhase) => failurePhase === phase);
}

/** Whether sync waits for the collector to sign in again or to make a choice. */
export function isStoppedPhase(phase: SyncPhase): boolean {
  return phase === 'signInRequired' || phase === 'differentAccount';
}

export function summarizeState(state: SyncState): StateSummary {
  return {
    owner: state.owner,
    lastSyncedAt: state.lastSyncedAt,
    refusedRecords: COLLECTION_NAMES.flatMap((collection) =>
      getProgress(state, collection).refusals.map((refusal) => ({ ...refusal, collection })),
    ),
    unreadableCount: Object.values(state.progress).flatMap(({ unreadable }) => unreadable?.ids ?? []).length,
  };
}

/** The status at the start of a run. A journal without a `state` belongs to whoever signs in first. */
export function createStatus(session: Session | null, state: SyncState | null): SyncStatus {
  if (!session) return { ...INITIAL_STATUS, phase: 'signedOut' };
  if (!state) return { ...INITIAL_STATUS, session, owner: session, phase: 'syncing' };
  const isOwner = state.owner?.userId === session.userId;
  return { ...summarizeState(state), session, phase: isOwner ? 'syncing' : 'differentAccount' };
}
