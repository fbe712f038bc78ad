import { useSyncExternalStore } from 'react';
import type { DeviceValue } from '../device-store';
import { useDeviceStore } from './app-context';

export function useDeviceValue<T>(definition: DeviceValue<T>): T {
  const deviceStore = useDeviceStore();
  return useSyncExternalStore(deviceStore.subscribe, () => deviceStore.get(definition));
}
