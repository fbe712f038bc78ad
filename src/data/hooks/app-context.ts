import { createContext, use, type Context } from 'react';
import type { Services } from '../../ports/services';
import type { Database } from '../database';
import type { DeviceStore } from '../device-store';

/** Shown on a screen of its own once the device is erased, before the app restarts. */
export interface EraseConfirmation {
  title: string;
  message: string;
}

type EraseDevice = (confirmation?: EraseConfirmation) => Promise<void>;

export const ServicesContext = createContext<Services | null>(null);
export const DeviceStoreContext = createContext<DeviceStore | null>(null);
export const DatabaseContext = createContext<Database | null>(null);
export const EraseDeviceContext = createContext<EraseDevice | null>(null);

function useRequiredContext<T>(context: Context<T | null>, contextName: string): T {
  const value = use(context);
  if (value === null) throw new Error(`${contextName} has no provider`);
  return value;
}

export function useServices(): Services {
  return useRequiredContext(ServicesContext, 'ServicesContext');
}

export function useDeviceStore(): DeviceStore {
  return useRequiredContext(DeviceStoreContext, 'DeviceStoreContext');
}

export function useDatabase(): Database {
  return useRequiredContext(DatabaseContext, 'DatabaseContext');
}

/** Returns a function that signs out, deletes all data on this device, and restarts the app in every tab. */
export function useEraseDevice(): EraseDevice {
  return useRequiredContext(EraseDeviceContext, 'EraseDeviceContext');
}
