/**
 * Resolves to `nextBatch`, which is fetched while `work` handles the current one. Unlike `Promise.all`, it rejects
 * only once both have settled, so that neither outlives the sync lock.
 */
export async function waitForBoth<T>(work: Promise<unknown>, nextBatch: Promise<T>): Promise<T> {
  await Promise.allSettled([work, nextBatch]);
  await work;
  return nextBatch;
}
