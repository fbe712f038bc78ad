import { registerRootComponent } from 'expo';
import { loadAsync as loadFontsAsync } from 'expo-font';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactElement } from 'react';
import { enableScreens } from 'react-native-screens';
import { createDatabaseLifecycle } from '../data/database-lifecycle';
import { createDeviceStore } from '../data/device-store';
import { logError } from '../data/error-log';
import type { Services } from '../ports/services';
import { FONT_ASSETS } from '../ui/theme/font-assets';
import { App } from './app';
import { subscribeToUncaughtErrors } from './uncaught-errors';

/** Starts the app. Each entry point calls this with its own services. */
export function startApp(services: Services): void {
  const deviceStore = createDeviceStore(services.persistence.keyValueStore);
  const lifecycle = createDatabaseLifecycle(services.persistence, deviceStore);
  void lifecycle.open();
  // Started here to overlap with opening the database. `App` waits for the outcome.
  loadFontsAsync(FONT_ASSETS).catch((error) => logError(deviceStore, 'Load fonts', error));
  subscribeToUncaughtErrors((error) => logError(deviceStore, 'Uncaught error', error));
  // Without this, hidden tabs keep keyboard focus in browsers.
  enableScreens();
  void preventAutoHideAsync();
  registerRootComponent(function Root(): ReactElement {
    return <App services={services} deviceStore={deviceStore} lifecycle={lifecycle} />;
  });
}
