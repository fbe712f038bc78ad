import type { Device } from '../../../src/ports/device';

export interface FakeDevice extends Device {
  region: string | null;
  currency: string;
  emitReconnect(): void;
}

export function createFakeDevice(region: string | null = 'US', currency = 'USD'): FakeDevice {
  const listeners = new Set<() => void>();
  const device: FakeDevice = {
    region,
    currency,
    emitReconnect: () => listeners.forEach((listener) => listener()),
    getRegion: () => device.region,
    getLanguageTag: () => 'en',
    getCurrency: () => device.currency,
    subscribeToReconnect(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
  return device;
}
