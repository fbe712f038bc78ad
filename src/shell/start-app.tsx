import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactElement } from 'react';
import { enableScreens } from 'react-native-screens';
import { createDatabaseLifecycle } from '../data/database-lifecycle';
import { createDeviceStore } from '../data/device-store';
import { logError } from '../data/error-log';
import type { Services } from '../ports/services';
import { App } from './app';
import { subscribeToUncaughtErrors } from './uncaught-errors';

/** Starts the app. Each entry point calls this with its own services. */
export function startApp(services: Services): void {
  const deviceStore = createDeviceStore(services.persistence.keyValueStore);
  const lifecycle = createDatabaseLifecycle(services.persistence, deviceStore);
  void lifecycle.open();
  subscribeToUncaughtErrors((error) => logError(deviceStore, 'Uncaught error', error));
  // Without this, hidden tabs keep keyboard focus in browsers.
  enableScreens();
  void preventAutoHideAsync();
  registerRootComponent(function Root(): ReactElement {
    return <App services={services} deviceStore={deviceStore} lifecycle={lifecycle} />;
  });
}
