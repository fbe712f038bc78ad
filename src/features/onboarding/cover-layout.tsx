import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { FormScrollView } from '../../ui/layout/form-scroll-view';
import { Column, Screen } from '../../ui/layout/screen';
import { useIsWide } from '../../ui/layout/use-is-wide';
import { SPACING } from '../../ui/theme/tokens';
import { Cover } from './cover';

/** The passport's cover above `children`, or beside them on a wide window. */
export function CoverLayout({ children }: { children: ReactNode }): ReactElement {
  const isWide = useIsWide();
  return (
    <Screen statusBarColor="cover">
      <StatusBar style="light" />
      <FormScrollView role="main" contentContainerStyle={[styles.layout, isWide && styles.wideLayout]}>
        <Cover headingLevel={1} />
        <View style={isWide && styles.half}>
          <Column style={styles.content}>{children}</Column>
        </View>
      </FormScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  layout: { flexGrow: 1 },
  wideLayout: { flexDirection: 'row' },
  half: { flex: 1, justifyContent: 'center' },
  content: { maxWidth: 440, gap: SPACING.lg, paddingVertical: SPACING.xl },
});
