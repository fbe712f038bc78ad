import { createContext, use, useSyncExternalStore } from 'react';
import type { RecordOf } from '../../domain/records/collections';
import { isActive, type Stored } from '../../domain/records/record';
import type { CachedCollectionName, CachedTables } from '../database';
import type { RecordSnapshot } from '../record-cache';
import { useDatabase } from './app-context';

/** True inside a tab that is hidden or covered. Its screen then does no work on a save, and catches up when shown. */
export const IsPausedContext = createContext(false);

function subscribeToNothing(): () => void {
  return () => {};
}

/** `select` must return the same value for as long as the snapshot is the same. */
function useSelection<C extends CachedCollectionName, T>(
  collection: C,
  select: (snapshot: RecordSnapshot<RecordOf<C>>) => T,
): T {
  const tables: CachedTables = useDatabase();
  const { subscribe, getSnapshot } = tables[collection];
  return useSyncExternalStore(use(IsPausedContext) ? subscribeToNothing : subscribe, () =>
    select(getSnapshot()),
  );
}

export function useRecords<C extends CachedCollectionName>(collection: C): RecordSnapshot<RecordOf<C>> {
  return useSelection(collection, (snapshot) => snapshot);
}

/** The record with `id` in any state: active, deleted or a tombstone. */
export function useStoredRecord<C extends CachedCollectionName>(
  collection: C,
  id: string | null | undefined,
): Stored<RecordOf<C>> | undefined {
  const tables: CachedTables = useDatabase();
  return useSelection(collection, () => (id ? tables[collection].recordsById.get(id) : undefined));
}

/** The record with `id`, unless it is deleted. */
export function useRecord<C extends CachedCollectionName>(
  collection: C,
  id: string | null | undefined,
): RecordOf<C> | undefined {
  const record = useStoredRecord(collection, id);
  return record && isActive(record) ? record : undefined;
}

/** False for a moment after launch, while only the newest pages have been read. */
export function useIsFullyLoaded(): boolean {
  const hasPages = useSelection('pages', ({ isLoaded }) => isLoaded);
  const hasCellarItems = useSelection('cellarItems', ({ isLoaded }) => isLoaded);
  const hasPipes = useSelection('pipes', ({ isLoaded }) => isLoaded);
  return hasPages && hasCellarItems && hasPipes;
}
