import type { CollectionName, RecordOf } from '../domain/records/collections';
import type { Stored } from '../domain/records/record';
import type { PushReply } from '../domain/sync/protocol';
import type { RequestResult } from './request-result';

interface SyncRequest<C extends CollectionName> {
  /** The account being synced. If another has signed in since, as in a second tab, the result is `signedOut`. */
  userId: string;
  collection: C;
  /** The mark of the latest reply for this account, from any collection. Null at first and after `unknownMark`. */
  mark: string | null;
  /** For each HTTP request. The default is `REQUEST_TIMEOUT_MS`. */
  timeoutMs?: number;
}

export interface PullRequest<C extends CollectionName> extends SyncRequest<C> {
  /** The checkpoint of the collection's previous pull, or 0. */
  since: number;
  /** From 1 to `MAX_BATCH_ROWS`. */
  limit: number;
}

export interface PulledBatch<C extends CollectionName> {
  /** Validated by the server's release, which may be newer than this one. */
  records: Stored<RecordOf<C>>[];
  checkpoint: number;
  /** A batch is also cut by size, so one shorter than `limit` need not be the last. */
  hasMore: boolean;
  mark: string | null;
}

export interface PushRequest<C extends CollectionName> extends SyncRequest<C> {
  records: Stored<RecordOf<C>>[];
  /** The collection's pull checkpoint. The reply advances it when the device would only pull back `records`. */
  since?: number;
}

export interface SyncClient {
  pull<C extends CollectionName>(request: PullRequest<C>): Promise<RequestResult<PulledBatch<C>>>;
  /**
   * Sends any number of records, in consecutive requests cut by count and size. The server merges each accepted
   * record and gives it a new revision, so the next pull returns it. Safe to repeat after a failure.
   */
  push<C extends CollectionName>(request: PushRequest<C>): Promise<RequestResult<PushReply>>;
  /** Deletes the signed-in account with all of its rows and sessions, then signs out. */
  deleteAccount(): Promise<RequestResult>;
}
