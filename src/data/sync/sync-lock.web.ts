/** Runs `operation` after every earlier one for `databaseName`, in any tab. Closing a tab releases its lock. */
export async function runWithSyncLock<T>(databaseName: string, operation: () => Promise<T>): Promise<T> {
  return await navigator.locks.request(`${databaseName}/sync`, operation);
}
