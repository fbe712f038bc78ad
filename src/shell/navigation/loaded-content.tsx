import { Suspense, type ReactElement, type ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useIsFullyLoaded } from '../../data/hooks/use-records';
import { useTheme } from '../../ui/theme/theme-context';

/** Holds a screen back until its code and every record are in memory, so that no screen shows a partial total. */
export function LoadedContent({ children }: { children: ReactNode }): ReactElement {
  const spinner = (
    <ActivityIndicator aria-label="Opening" color={useTheme().colors.edge} style={styles.spinner} />
  );
  return useIsFullyLoaded() ? <Suspense fallback={spinner}>{children}</Suspense> : spinner;
}

const styles = StyleSheet.create({ spinner: { flex: 1 } });
