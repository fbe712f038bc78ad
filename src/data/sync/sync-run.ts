import { dequal as isDeepEqual } from 'dequal/lite';
import type { CollectionName, RecordOf } from '../../domain/records/collections';
import type { Stored } from '../../domain/records/record';
import type { PushReply } from '../../domain/sync/protocol';
import type { BatchSizer } from '../../domain/sync/retry-policy';
import type { RequestFailure, RequestResult } from '../../ports/request-result';
import type { PulledBatch, PullRequest, SyncClient } from '../../ports/sync-client';
import type { Database } from '../database';
import type { DeviceStore } from '../device-store';
import { UNFINISHED_IMPORT_ID } from '../sync-hold';
import { getProgress, type CollectionProgress, type SyncState } from './sync-state';

export type InterruptionReason = RequestFailure['kind'] | 'heldByImport' | 'cancelled' | 'superseded';

/** An expected end to a run. Its progress is stored, and the next run continues from there. */
export class SyncInterruption extends Error {
  override name = 'SyncInterruption';

  constructor(readonly reason: InterruptionReason) {
    super(`Sync was interrupted with reason ${reason}`);
  }
}

interface SyncRunOptions {
  deviceStore: DeviceStore;
  syncClient: SyncClient;
  userId: string;
  batchSizer: BatchSizer;
  signal: AbortSignal;
  hasQueuedRun: () => boolean;
}

/** The requests and stored state of one sync. It must be used only while the sync lock is held. */
export class SyncRun {
  /** Set when a tombstone is pushed, which frees storage on the server. */
  hasPushedTombstone = false;
  private readonly answeredCollections = new Set<CollectionName>();

  constructor(
    readonly database: Database,
    public state: SyncState,
    private readonly options: SyncRunOptions,
  ) {}

  getProgress(collection: CollectionName): CollectionProgress {
    return getProgress(this.state, collection);
  }

  getBatchSize(collection: CollectionName): number {
    return this.options.batchSizer.getBatchSize(collection);
  }

  /** Whether a reply in this run has shown that nothing was pushed since `collection` was last pulled. */
  isUpToDate(collection: CollectionName): boolean {
    return this.answeredCollections.size > 0 && this.getProgress(collection).pullMark === this.state.mark;
  }

  async saveState(changes: Partial<SyncState>): Promise<void> {
    const state = { ...this.state, ...changes };
    if (isDeepEqual(state, this.state)) return;
    await this.database.syncState.write(state);
    this.state = state;
  }

  saveProgress(
    collection: CollectionName,
    changes: Partial<CollectionProgress>,
    mark: string | null = this.state.mark,
  ): Promise<void> {
    const progress = {
      ...this.state.progress,
      [collection]: { ...this.getProgress(collection), ...changes },
    };
    return this.saveState({ progress, mark });
  }

  pullBatch<C extends CollectionName>(
    collection: C,
    since: number,
    mark: string | null = this.state.mark,
  ): Promise<PulledBatch<C>> {
    const request = { ...this.getScope(collection), since, mark, limit: this.getBatchSize(collection) };
    return this.sendRequest(collection, () => this.options.syncClient.pull(request));
  }

  pushBatch<C extends CollectionName>(collection: C, records: Stored<RecordOf<C>>[]): Promise<PushReply> {
    return this.sendRequest(collection, () =>
      this.options.syncClient.push({ ...this.getScope(collection), records }),
    );
  }

  private getScope<C extends CollectionName>(collection: C): Omit<PullRequest<C>, 'limit'> {
    const since = this.getProgress(collection).pullCheckpoint;
    const { userId, batchSizer } = this.options;
    return { userId, collection, mark: this.state.mark, since, timeoutMs: batchSizer.getTimeout(collection) };
  }

  private async sendRequest<T>(
    collection: CollectionName,
    send: () => Promise<RequestResult<T>>,
  ): Promise<T> {
    const { deviceStore, batchSizer, signal, hasQueuedRun } = this.options;
    if (signal.aborted) throw new SyncInterruption('cancelled');
    // Checked for each request, because an import can begin during a run.
    if (deviceStore.get(UNFINISHED_IMPORT_ID) !== null) throw new SyncInterruption('heldByImport');
    // The queued run sends what was saved meanwhile, which would otherwise wait for every remaining photo.
    if (collection === 'photos' && this.answeredCollections.has('photos') && hasQueuedRun())
      throw new SyncInterruption('superseded');
    const result = await send();
    if (signal.aborted) throw new SyncInterruption('cancelled');
    if (result.kind === 'timeout') batchSizer.recordTimeout(collection);
    if (result.kind !== 'ok') throw new SyncInterruption(result.kind);
    batchSizer.recordReply(collection);
    this.answeredCollections.add(collection);
    return result.value;
  }
}
