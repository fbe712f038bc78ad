import * as z from 'zod';
import { sessionSchema, type Session } from '../../domain/account/protocol';
import type { CollectionName } from '../../domain/records/collections';
import { parseJson } from '../../domain/sync/parse-json';
import { refusalSchema } from '../../domain/sync/protocol';
import type { RowStore } from '../../ports/row-store';

const TABLE_NAME = 'sync';
const ROW_ID = 'state';

const progressSchema = z.object({
  /** The server revision up to which rows have been pulled. */
  pullCheckpoint: z.int(),
  /** The account's mark when the last pull ended. While it is still current, there is nothing to pull. */
  pullMark: z.string().nullish(),
  /** The local write sequence up to which changes have been pushed. */
  pushCheckpoint: z.int(),
  refusals: z.array(refusalSchema),
  /** The pulled records that this release cannot validate, and a pull checkpoint that precedes them all. */
  unreadable: z.object({ ids: z.array(z.string()), since: z.int() }).nullable(),
  /** How many damaged local records the last repair left, because the server has no copy of them. */
  unrepairedCount: z.int().optional(),
});

const syncStateSchema = z.object({
  /** The account that this journal belongs to. It outlives a sign-out, and is null when unknown. */
  owner: sessionSchema.nullable(),
  /** Random, and replaced when sync starts over, so that records pulled earlier count as unsent again. */
  epoch: z.string(),
  mark: z.string().nullable(),
  hasAdoptedProfile: z.boolean(),
  lastSyncedAt: z.number().nullable(),
  progress: z.record(z.string(), progressSchema),
  /** Photos that a pipe referred to until a pull replaced them. */
  replacedPhotoIds: z.array(z.string()),
});

export type CollectionProgress = z.infer<typeof progressSchema>;
export type SyncState = z.infer<typeof syncStateSchema>;

export interface SyncStateStore {
  /** Resolves to null if nobody has signed in on this journal. */
  read(): Promise<SyncState | null>;
  write(state: SyncState): Promise<void>;
}

const NO_PROGRESS: CollectionProgress = {
  pullCheckpoint: 0,
  pushCheckpoint: 0,
  refusals: [],
  unreadable: null,
};

export function createSyncState(owner: Session | null, epoch: string): SyncState {
  return {
    owner,
    epoch,
    mark: null,
    hasAdoptedProfile: false,
    lastSyncedAt: null,
    progress: {},
    replacedPhotoIds: [],
  };
}

export function getProgress(state: SyncState, collection: CollectionName): CollectionProgress {
  return state.progress[collection] ?? NO_PROGRESS;
}

/** The state is stored beside the records, so that a checkpoint can never outlive the rows that it describes. */
export function createSyncStateStore(rowStore: RowStore, createId: () => string): SyncStateStore {
  return {
    async read() {
      const [json] = await rowStore.readByIds(TABLE_NAME, [ROW_ID]);
      if (json === undefined) return null;
      // A damaged state has no owner, so nothing is uploaded until the collector agrees.
      return parseJson(syncStateSchema, json) ?? createSyncState(null, createId());
    },
    write: (state) =>
      rowStore.writeRows(TABLE_NAME, [], () => [{ id: ROW_ID, sortKey: null, json: JSON.stringify(state) }]),
  };
}
