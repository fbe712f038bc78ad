/** A phone app is installed whole, so it has nothing to cache. */
export function installOfflineCache(): void {}
