import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Emblem } from '../../ui/drawings/emblem';
import { FormScrollView } from '../../ui/layout/form-scroll-view';
import { Column, Screen } from '../../ui/layout/screen';
import { useIsWide } from '../../ui/layout/use-is-wide';
import { Text } from '../../ui/primitives/text';
import { createStylesHook, ThemeContext } from '../../ui/theme/theme-context';
import { COVER_THEME } from '../../ui/theme/themes';
import { SPACING } from '../../ui/theme/tokens';

const SHORT_WINDOW_HEIGHT = 760;

/** The passport's cover above `children`, or beside them on a wide window. */
export function CoverLayout({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  const isWide = useIsWide();
  const phoneEmblemSize = useWindowDimensions().height < SHORT_WINDOW_HEIGHT ? 96 : 156;
  return (
    <Screen statusBarColor="cover">
      <StatusBar style="light" />
      <FormScrollView role="main" contentContainerStyle={[styles.layout, isWide && styles.wideLayout]}>
        <ThemeContext value={COVER_THEME}>
          <View style={[styles.cover, isWide && styles.half]}>
            <Emblem size={isWide ? 240 : phoneEmblemSize} />
            <Text
              variant="title"
              color="foil"
              align="center"
              headingLevel={1}
              maxFontSizeMultiplier={1.4}
              style={styles.title}
            >
              Tasting Journal
            </Text>
            <Text
              variant="subtitle"
              color="foil"
              align="center"
              maxFontSizeMultiplier={1.4}
              style={styles.subtitle}
            >
              & Cellar Ledger
            </Text>
          </View>
        </ThemeContext>
        <View style={isWide && styles.half}>
          <Column style={styles.content}>{children}</Column>
        </View>
      </FormScrollView>
    </Screen>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  layout: { flexGrow: 1 },
  wideLayout: { flexDirection: 'row' },
  half: { flex: 1, justifyContent: 'center' },
  cover: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: SPACING.xl,
    backgroundColor: colors.cover,
  },
  title: { marginTop: SPACING.lg },
  subtitle: { fontSize: 24, lineHeight: 28 },
  content: { maxWidth: 440, gap: SPACING.lg, paddingVertical: SPACING.xl },
}));
