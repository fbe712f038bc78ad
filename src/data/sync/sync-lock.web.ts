/** Runs `operation` after every earlier one for `databaseName`, in any tab. Closing a tab releases its lock. */
export async function runWithSyncLock(databaseName: string, operation: () => Promise<void>): Promise<void> {
  await navigator.locks.request(`${databaseName}/sync`, operation);
}
