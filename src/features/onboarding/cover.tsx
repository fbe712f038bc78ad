import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Emblem } from '../../ui/drawings/emblem';
import { useIsWide } from '../../ui/layout/use-is-wide';
import { Text, type TextProps } from '../../ui/primitives/text';
import { createStylesHook, ThemeContext } from '../../ui/theme/theme-context';
import { COVER_THEME } from '../../ui/theme/themes';
import { SPACING } from '../../ui/theme/tokens';

const SHORT_WINDOW_HEIGHT = 760;

/** The passport's cover, with the app's name. On a wide window it takes half of a row. */
export function Cover({ headingLevel }: Pick<TextProps, 'headingLevel'>): ReactElement {
  const styles = useStyles();
  const isWide = useIsWide();
  const phoneEmblemSize = useWindowDimensions().height < SHORT_WINDOW_HEIGHT ? 96 : 156;
  return (
    <ThemeContext value={COVER_THEME}>
      <View style={[styles.cover, isWide && styles.half]}>
        <Emblem size={isWide ? 240 : phoneEmblemSize} />
        <Text
          variant="title"
          color="foil"
          align="center"
          headingLevel={headingLevel}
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
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  half: { flex: 1 },
  cover: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: SPACING.xl,
    backgroundColor: colors.cover,
  },
  title: { marginTop: SPACING.lg },
  subtitle: { fontSize: 24, lineHeight: 28 },
}));
