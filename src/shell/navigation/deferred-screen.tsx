import {
  createContext,
  use,
  useEffect,
  useState,
  type ComponentType,
  type ReactElement,
  type ReactNode,
} from 'react';
import { useErrorBoundary } from 'react-error-boundary';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useIsFullyLoaded } from '../../data/hooks/use-records';
import { useTheme } from '../../ui/theme/theme-context';
import { useFocusRestoration } from '../../widgets/navigation/use-focus-restoration';

const ScreensContext = createContext<Record<string, ComponentType<never>>>({});

/** Loads the code of every screen but the journal's, once that one is showing. */
export function DeferredScreensProvider({ children }: { children: ReactNode }): ReactElement {
  const { showBoundary } = useErrorBoundary();
  const [screens, setScreens] = useState({});
  useEffect(() => {
    import('./screen-components').then(
      ({ SCREEN_COMPONENTS }) => setScreens(SCREEN_COMPONENTS),
      showBoundary,
    );
  }, [showBoundary]);
  return <ScreensContext value={screens}>{children}</ScreensContext>;
}

interface DeferredScreenProps {
  route: { name: string };
}

/** The screen of `route`, held back until its code and every record are in memory, so it shows no partial total. */
export function DeferredScreen({ route }: DeferredScreenProps): ReactElement {
  const { colors } = useTheme();
  useFocusRestoration();
  const isFullyLoaded = useIsFullyLoaded();
  const Screen = use(ScreensContext)[route.name] as ComponentType<DeferredScreenProps> | undefined;
  if (Screen && isFullyLoaded) return <Screen route={route} />;
  return <ActivityIndicator aria-label="Opening" color={colors.edge} style={styles.spinner} />;
}

const styles = StyleSheet.create({ spinner: { flex: 1 } });
