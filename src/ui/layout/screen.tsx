import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View, type ScrollViewProps, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Rule } from '../primitives/rule';
import { useTheme } from '../theme/theme-context';
import type { ColorName } from '../theme/themes';
import { SIZES, SPACING } from '../theme/tokens';
import { FormScrollView } from './form-scroll-view';
import { useIsWide } from './use-is-wide';

interface ScreenProps {
  children: ReactNode;
  /** The color behind the status bar. */
  statusBarColor?: ColorName;
  /** The tab bar already clears the home indicator. */
  isTab?: boolean;
}

/** The root of every screen: keeps its content clear of the system bars and the keyboard. */
export function Screen({ children, statusBarColor = 'paper', isTab }: ScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  const { colors } = useTheme();
  const padding = {
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingBottom: isTab ? 0 : insets.bottom,
  };
  return (
    <View style={[styles.fill, padding, { backgroundColor: colors.paper }]}>
      <View style={{ height: insets.top, backgroundColor: colors[statusBarColor] }} />
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        {children}
      </KeyboardAvoidingView>
    </View>
  );
}

/** Content within the gutters, centered and limited in width on a large window. */
export function Column({ style, ...props }: ViewProps): ReactElement {
  return <View {...props} style={[styles.column, style]} />;
}

/** A scrolling `Column`. */
export function ScrollColumn({ contentContainerStyle, ...props }: ScrollViewProps): ReactElement {
  return (
    <FormScrollView
      {...props}
      contentContainerStyle={[styles.column, styles.scrollContent, contentContainerStyle]}
    />
  );
}

/** The main action of a screen, pinned below its scrolling content and above the keyboard. */
export function ScreenFooter({ children }: { children: ReactNode }): ReactElement {
  return <Column style={styles.footer}>{children}</Column>;
}

/** Scrolling content over its `footer`. On a wide window the footer follows short content, to stay near it. */
export function ScreenBody({ footer, children }: { footer?: ReactNode; children: ReactNode }): ReactElement {
  const isWide = useIsWide();
  const hasFooter = Boolean(footer);
  return (
    <>
      <ScrollColumn style={hasFooter && isWide && styles.contentHeight}>{children}</ScrollColumn>
      {hasFooter && (
        <>
          <Column style={styles.footerRule}>
            <Rule />
          </Column>
          <ScreenFooter>{footer}</ScreenFooter>
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: { width: '100%', maxWidth: SIZES.column, alignSelf: 'center', paddingHorizontal: SPACING.gutter },
  scrollContent: { flexGrow: 1, gap: SPACING.lg, paddingTop: SPACING.xs, paddingBottom: SPACING.xl },
  contentHeight: { flexGrow: 0 },
  footerRule: { paddingBottom: SPACING.xs },
  footer: { gap: SPACING.sm, paddingTop: SPACING.sm, paddingBottom: SPACING.md },
});
