import type { CollectionName, RecordOf } from '../../../src/domain/records/collections';
import type { Stored } from '../../../src/domain/records/record';
import { planPush } from '../../../src/domain/sync/plan-push';
import type { PushReply } from '../../../src/domain/sync/protocol';
import { fromWireRow, toWireRow } from '../../../src/domain/sync/wire-row';
import type { PulledBatch } from '../../../src/ports/sync-client';

interface StoredRow {
  collection: CollectionName;
  id: string;
  json: string;
  revision: number;
}

/** One account's rows in a `FakeServer`. It validates and merges with the real server's `planPush`. */
export class FakeAccount {
  readonly userId: string = crypto.randomUUID();
  /** Lower it to have rows refused with `storageFull`. */
  freeBytes = Infinity;
  private rows: StoredRow[] = [];
  private marks: string[] = [];

  isMarkKnown(mark: string | null) {
    return mark === null || this.marks.includes(mark);
  }

  pullRecords<C extends CollectionName>(collection: C, since = 0, limit = Infinity): PulledBatch<C> {
    const changedRows = this.rows.filter((row) => row.collection === collection && row.revision > since);
    const batch = changedRows.slice(0, limit);
    return {
      records: batch.map(({ json }) => fromWireRow(collection, JSON.parse(json))),
      checkpoint: batch.at(-1)?.revision ?? since,
      hasMore: changedRows.length > batch.length,
      mark: this.marks.at(-1) ?? null,
    };
  }

  pushRecords<C extends CollectionName>(
    collection: C,
    records: Stored<RecordOf<C>>[],
    since?: number,
  ): PushReply {
    const collectionRows = this.rows.filter((row) => row.collection === collection);
    const { jsonById, addedBytes, hasAlteredRows, refusals } = planPush({
      collection,
      rows: records.map((record) => toWireRow(collection, record)),
      storedJsonById: new Map(collectionRows.map(({ id, json }) => [id, json])),
      freeBytes: this.freeBytes,
      countBytes: (text) => new TextEncoder().encode(text).length,
    });
    const firstRevision = (this.rows.at(-1)?.revision ?? 0) + 1;
    this.rows = [
      ...this.rows.filter((row) => row.collection !== collection || !jsonById.has(row.id)),
      ...[...jsonById].map(([id, json], index) => ({
        collection,
        id,
        json,
        revision: firstRevision + index,
      })),
    ];
    this.freeBytes -= addedBytes;
    if (jsonById.size > 0) this.marks = [...this.marks, crypto.randomUUID()];
    const isUpToDate = since !== undefined && collectionRows.every(({ revision }) => revision <= since);
    const canSkipPull = isUpToDate && !hasAlteredRows && jsonById.size > 0;
    const checkpoint = canSkipPull ? this.rows.at(-1)?.revision : undefined;
    return { refusals, mark: this.marks.at(-1) ?? null, checkpoint };
  }

  /** Returns a function that restores the rows and marks as they are now. */
  createBackup() {
    const { rows, marks } = this;
    return () => {
      this.rows = rows;
      this.marks = marks;
    };
  }
}
