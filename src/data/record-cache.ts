import { getHeightOfRevision } from 'rxdb/plugins/core';
import { Subject } from 'rxjs';
import { mergeSortedLists, type Comparator } from '../domain/lists';
import { isActive, type BaseRecord, type Stored } from '../domain/records/record';
import type { RecordCollection } from './record-document';
import type { RecordReader } from './record-reader';

/** An immutable view of a collection. A record keeps its identity until it changes. */
export interface RecordSnapshot<T extends BaseRecord> {
  /** False while the snapshot holds only the newest records. */
  isLoaded: boolean;
  /** The records that are not deleted, newest first. */
  active: readonly T[];
  /** Every record, deleted ones and tombstones included. Copied at its first use, so that a save need not copy it. */
  readonly byId: ReadonlyMap<string, Stored<T>>;
}

/** A collection held in memory as plain objects and patched from its change events. */
export interface RecordCache<T extends BaseRecord> {
  /** As a snapshot's `byId`, but changed in place. */
  recordsById: ReadonlyMap<string, Stored<T>>;
  getSnapshot(this: void): RecordSnapshot<T>;
  subscribe(this: void, listener: () => void): () => void;
  loadNewest(limit: number): Promise<void>;
  /** Reads the whole collection on the first call. Resolves to the current snapshot. */
  load(): Promise<RecordSnapshot<T>>;
}

function createSnapshot<T extends BaseRecord>(
  isLoaded: boolean,
  active: readonly T[],
  recordsById: ReadonlyMap<string, Stored<T>>,
): RecordSnapshot<T> {
  let copy: ReadonlyMap<string, Stored<T>> | undefined;
  return {
    isLoaded,
    active,
    get byId() {
      return (copy ??= new Map(recordsById));
    },
  };
}

export function createRecordCache<T extends BaseRecord>(
  collection: RecordCollection<T>,
  reader: RecordReader<T>,
  compare: Comparator<T>,
): RecordCache<T> {
  const changes = new Subject<void>();
  // Another tab's event can arrive after a later write of this tab.
  const revisionHeights = new Map<string, number>();
  const recordsById = new Map<string, Stored<T>>();
  let snapshot = createSnapshot<T>(false, [], recordsById);
  let pendingLoad: Promise<void> | null = null;

  function putRecords(records: Stored<T>[], isLoaded: boolean): void {
    const replaced = new Set<Stored<T>>();
    for (const record of records) {
      const previous = recordsById.get(record.id);
      if (previous) replaced.add(previous);
      recordsById.set(record.id, record);
    }
    const unchanged =
      replaced.size === 0 ? snapshot.active : snapshot.active.filter((record) => !replaced.has(record));
    const added = records.filter(isActive).sort(compare);
    snapshot = createSnapshot(isLoaded, mergeSortedLists(unchanged, added, compare), recordsById);
    changes.next();
  }

  // The subscription ends when the database closes.
  collection.eventBulks$.subscribe(({ events }) => {
    const records: Stored<T>[] = [];
    for (const { documentId, documentData } of events) {
      const { _rev: revision, record } = documentData as { _rev: string; record: Stored<T> };
      const revisionHeight = getHeightOfRevision(revision);
      if (revisionHeight <= (revisionHeights.get(documentId) ?? 0)) continue;
      revisionHeights.set(documentId, revisionHeight);
      records.push(record);
    }
    putRecords(records, snapshot.isLoaded);
  });

  /** A record that is already cached is kept current by events, and may be newer than the one just read. */
  function addReadRecords(records: Stored<T>[], isComplete: boolean): void {
    const uncached = records.filter((record) => !recordsById.has(record.id));
    putRecords(uncached, snapshot.isLoaded || isComplete);
  }

  return {
    recordsById,
    getSnapshot: () => snapshot,
    subscribe(listener) {
      const subscription = changes.subscribe(listener);
      return () => subscription.unsubscribe();
    },
    async loadNewest(limit) {
      addReadRecords(await reader.readNewest(limit), false);
    },
    async load() {
      if (snapshot.isLoaded) return snapshot;
      pendingLoad ??= reader
        .readAll()
        .then((records) => addReadRecords(records, true))
        .finally(() => (pendingLoad = null));
      await pendingLoad;
      return snapshot;
    },
  };
}
