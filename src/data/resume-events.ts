import { AppState } from 'react-native';
import type { Device } from '../ports/device';

/** Calls `listener` when the app returns to the foreground or the network returns. Returns the unsubscribe function. */
export function subscribeToResume(device: Device, listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', (state) => state === 'active' && listener());
  const unsubscribeFromReconnect = device.subscribeToReconnect(listener);
  return () => {
    subscription.remove();
    unsubscribeFromReconnect();
  };
}
