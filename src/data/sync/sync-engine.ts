import { BehaviorSubject } from 'rxjs';
import type { Session } from '../../domain/account/protocol';
import { BatchSizer } from '../../domain/sync/retry-policy';
import type { Persistence } from '../../ports/persistence';
import type { RequestResult } from '../../ports/request-result';
import type { ServerClients } from '../../ports/services';
import type { Database } from '../database';
import type { DeviceStore } from '../device-store';
import { logError } from '../error-log';
import { syncJournal } from './sync-journal';
import { runWithSyncLock } from './sync-lock';
import { SyncInterruption, SyncRun, type InterruptionReason } from './sync-run';
import { createSyncState, type SyncState } from './sync-state';
import { createStatus, INITIAL_STATUS, summarizeState, type SyncPhase, type SyncStatus } from './sync-status';

interface SyncDependencies {
  database: Database;
  deviceStore: DeviceStore;
  persistence: Pick<Persistence, 'databaseName' | 'createId'>;
  server: Pick<ServerClients, 'authClient' | 'syncClient'>;
}

const PHASE_BY_REASON: Partial<Record<InterruptionReason, SyncPhase>> = {
  unreachable: 'unreachable',
  timeout: 'unreachable',
  signedOut: 'signedOut',
  forbidden: 'signInRequired',
  tokenStoreError: 'deviceError',
  heldByImport: 'heldByImport',
  superseded: 'syncing',
};

/** Syncs when asked, and reports through `status`. `startSyncScheduler` decides when to ask. */
export class SyncEngine {
  readonly status = new BehaviorSubject(INITIAL_STATUS);
  private abortController = new AbortController();
  private queuedRun: Promise<void> | null = null;
  private readonly batchSizer = new BatchSizer();
  /** True at launch, since the app or the server may have been updated. */
  private isFullSyncDue = true;

  constructor(readonly dependencies: SyncDependencies) {}

  /** Resolves when a run that began after this call has ended. A failure becomes the status. */
  requestSync(): Promise<void> {
    const { signal } = this.abortController;
    this.queuedRun ??= runWithSyncLock(this.dependencies.persistence.databaseName, async () => {
      if (signal.aborted) return;
      this.queuedRun = null;
      await this.runSync(signal).catch((error: unknown) => this.reportFailure(error, signal));
    });
    return this.queuedRun;
  }

  /** As `requestSync`, and also verifies the session and retries refused and unreadable records. */
  requestFullSync(): Promise<void> {
    this.isFullSyncDue = true;
    return this.requestSync();
  }

  /** Abandons the runs of the previous session and syncs as the current one. */
  async reloadSession(): Promise<void> {
    this.cancelRuns();
    const { signal } = this.abortController;
    // Outside the lock, which another tab may hold for the length of a first upload.
    await this.readAccount(signal).catch((error: unknown) => this.reportFailure(error, signal));
    if (!signal.aborted) await this.requestSync();
  }

  /** Records the collector's consent to merge this journal into `session`'s account, and syncs. */
  async mergeIntoAccount(session: Session): Promise<void> {
    const { database, persistence } = this.dependencies;
    await runWithSyncLock(persistence.databaseName, () =>
      database.syncState.write(createSyncState(session, persistence.createId())),
    );
    await this.requestSync();
  }

  /** Deletes the account between runs, so that no request of any tab is refused for its absence. */
  async deleteAccount(): Promise<RequestResult> {
    const { persistence, server } = this.dependencies;
    this.cancelRuns();
    const result = await runWithSyncLock(persistence.databaseName, () => server.syncClient.deleteAccount());
    if (result.kind !== 'ok') void this.requestFullSync();
    return result;
  }

  /** The current run and any queued one send nothing more, and discard the reply that they are waiting for. */
  cancelRuns(): void {
    this.abortController.abort();
    this.abortController = new AbortController();
    this.queuedRun = null;
  }

  /** Reads the stored session and state, and publishes them. */
  private async readAccount(signal: AbortSignal): Promise<{ status: SyncStatus; state: SyncState | null }> {
    const { database, server } = this.dependencies;
    const session = await server.authClient.getSession();
    const state = session && (await database.syncState.read());
    const status = createStatus(session, state);
    this.updateStatus(status, signal);
    return { status, state };
  }

  /** Detects a revoked session even when nothing may sync, as during an import or in a different account. */
  private async verifySession(): Promise<void> {
    const session = await this.dependencies.server.authClient.getSession({ shouldVerify: true });
    if (!session) throw new SyncInterruption('forbidden');
  }

  private async createRun(
    session: Session,
    storedState: SyncState | null,
    signal: AbortSignal,
  ): Promise<SyncRun> {
    const { database, deviceStore, persistence, server } = this.dependencies;
    const state = storedState ?? createSyncState(session, persistence.createId());
    if (!storedState) await database.syncState.write(state);
    return new SyncRun(database, state, {
      deviceStore,
      syncClient: server.syncClient,
      userId: session.userId,
      batchSizer: this.batchSizer,
      signal,
      hasQueuedRun: () => this.queuedRun !== null,
    });
  }

  private async runSync(signal: AbortSignal): Promise<void> {
    if (this.status.getValue().phase === 'signInRequired') return;
    const { isFullSyncDue } = this;
    const { status, state } = await this.readAccount(signal);
    if (!status.session || signal.aborted) return;
    if (isFullSyncDue) await this.verifySession();
    if (status.phase === 'differentAccount') return;

    const run = await this.createRun(status.session, state, signal);
    await this.syncWithRestoreRecovery(run, isFullSyncDue);
    if (isFullSyncDue) this.isFullSyncDue = false;
    this.updateStatus({ ...summarizeState(run.state), phase: 'synced' }, signal);
  }

  /** A server that does not know the device's mark was restored from a backup, so everything is sent again. */
  private async syncWithRestoreRecovery(run: SyncRun, shouldRetrySkipped: boolean): Promise<void> {
    try {
      await syncJournal(run, shouldRetrySkipped);
    } catch (error) {
      if (!(error instanceof SyncInterruption) || error.reason !== 'unknownMark') throw error;
      await run.saveState({ epoch: this.dependencies.persistence.createId(), mark: null, progress: {} });
      await syncJournal(run, false);
    }
  }

  private reportFailure(error: unknown, signal: AbortSignal): void {
    // A cancelled run may fail on the closed database, which is no fault.
    if (signal.aborted) return;
    if (error instanceof SyncInterruption) {
      this.updateStatus({ phase: PHASE_BY_REASON[error.reason] ?? 'serverError' }, signal);
    } else {
      logError(this.dependencies.deviceStore, 'Sync', error);
      this.updateStatus({ phase: 'deviceError' }, signal);
    }
  }

  private updateStatus(changes: Partial<SyncStatus>, signal: AbortSignal): void {
    if (!signal.aborted) this.status.next({ ...this.status.getValue(), ...changes });
  }
}
