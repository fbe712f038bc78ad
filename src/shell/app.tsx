import { useFonts } from 'expo-font';
import { useEffect, type ReactElement } from 'react';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import type { DatabaseLifecycle } from '../data/database-lifecycle';
import type { DeviceStore } from '../data/device-store';
import { DeviceStoreContext, ServicesContext } from '../data/hooks/app-context';
import { Gate } from '../features/onboarding/gate';
import type { Services } from '../ports/services';
import { FONT_ASSETS } from '../ui/theme/font-assets';
import { CrashBoundary } from './crash-boundary';
import { DatabaseProvider } from './database-provider';
import { RootNavigator } from './navigation/root-navigator';
import { SplashDismissal } from './splash-dismissal';
import { ThemeProvider } from './theme-provider';

interface AppProps {
  services: Services;
  deviceStore: DeviceStore;
  lifecycle: DatabaseLifecycle;
}

function OpenJournal({
  lifecycle,
  wasErased,
}: {
  lifecycle: DatabaseLifecycle;
  wasErased: boolean;
}): ReactElement {
  // After the first render, so that launch takes the same time however large the journal is.
  useEffect(() => void lifecycle.loadRemainingRecords(), [lifecycle]);
  return (
    <SplashDismissal>
      <CrashBoundary>
        {(hasCrashed) => (
          <Gate>
            <RootNavigator shouldIgnoreUrl={hasCrashed || wasErased} />
          </Gate>
        )}
      </CrashBoundary>
    </SplashDismissal>
  );
}

export function App({ services, deviceStore, lifecycle }: AppProps): ReactElement {
  const [hasFonts, fontError] = useFonts(FONT_ASSETS);
  return (
    <ServicesContext value={services}>
      <DeviceStoreContext value={deviceStore}>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <ThemeProvider>
            {(hasFonts || fontError) && (
              <DatabaseProvider lifecycle={lifecycle}>
                {(wasErased) => <OpenJournal lifecycle={lifecycle} wasErased={wasErased} />}
              </DatabaseProvider>
            )}
          </ThemeProvider>
        </SafeAreaProvider>
      </DeviceStoreContext>
    </ServicesContext>
  );
}
