import { useEffect, type ReactNode } from 'react';
import { startWheelSender } from '../../data/community/wheel-sender';
import { useDatabase, useDeviceStore, useServices } from '../../data/hooks/app-context';
import { startEntitlementWatcher } from '../../data/premium/entitlement-watcher';
import { subscribeToResume } from '../../data/resume-events';

/** Keeps the premium status equal to the store's, and sends queued wheels. */
export function PremiumProvider({ children }: { children: ReactNode }): ReactNode {
  const { device, purchaseClient, server } = useServices();
  const database = useDatabase();
  const deviceStore = useDeviceStore();

  useEffect(() => {
    const watcher = startEntitlementWatcher(database, deviceStore, purchaseClient);
    void watcher.checkStore();
    const unsubscribe = subscribeToResume(device, () => void watcher.checkStore());
    return () => {
      unsubscribe();
      watcher.stop();
    };
  }, [database, deviceStore, device, purchaseClient]);

  useEffect(() => {
    if (!server) return;
    const sender = startWheelSender(database, deviceStore, server);
    const unsubscribe = subscribeToResume(device, sender.retryNow);
    return () => {
      unsubscribe();
      sender.stop();
    };
  }, [database, deviceStore, device, server]);

  return children;
}
