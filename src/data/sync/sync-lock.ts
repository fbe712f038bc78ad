import pLimit, { type LimitFunction } from 'p-limit';

const queuesByDatabaseName = new Map<string, LimitFunction>();

/** Runs `operation` after every earlier one for `databaseName`, including those of an engine since replaced. */
export function runWithSyncLock<T>(databaseName: string, operation: () => Promise<T>): Promise<T> {
  const enqueue = queuesByDatabaseName.get(databaseName) ?? pLimit(1);
  queuesByDatabaseName.set(databaseName, enqueue);
  return enqueue(operation);
}
