/** Registers the service worker that stores the whole app, once the first screen no longer needs the network. */
export function installOfflineCache(): void {
  // Some browsers have no service workers in private windows.
  if (!('serviceWorker' in navigator)) return;
  window.addEventListener('load', () => void navigator.serviceWorker.register('/service-worker.js'));
}
