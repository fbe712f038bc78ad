import { NavigationContext } from '@react-navigation/native';
import { use, useEffect, type ReactElement, type ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsWide } from '../layout/use-is-wide';
import { Button } from '../primitives/button';
import { Text } from '../primitives/text';
import { createStylesHook } from '../theme/theme-context';
import { RADII, SPACING } from '../theme/tokens';

interface SheetProps {
  title: string;
  /** Also called for Android's Back, Escape and a tap outside. */
  onClose: () => void;
  /** Called when the browser's history moves away from the sheet's screen. Defaults to `onClose`. */
  onScreenBlur?: () => void;
  closeLabel?: string;
  /** Pinned above the scrolling content, such as a search field. */
  header?: ReactNode;
  children: ReactNode;
}

/** A modal sheet, open while it is mounted: at the bottom on a phone, centered on a wide window. */
export function Sheet({
  title,
  onClose,
  onScreenBlur = onClose,
  closeLabel = 'Done',
  header,
  children,
}: SheetProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isWide = useIsWide();
  // A tab stays mounted when the browser's Back leaves it, so its sheet would cover the next screen.
  const navigation = use(NavigationContext);
  useEffect(() => navigation?.addListener('blur', onScreenBlur), [navigation, onScreenBlur]);
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      animationType="fade"
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={[styles.scrim, isWide && styles.centered]}>
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
        <View
          style={[
            styles.sheet,
            isWide && styles.dialog,
            header !== undefined && styles.fullHeight,
            { marginTop: insets.top + SPACING.xl * 2 },
          ]}
        >
          <View style={styles.titleRow}>
            <Text variant="section" headingLevel={2} maxFontSizeMultiplier={1.4} style={styles.title}>
              {title}
            </Text>
            <Button variant="plain" label={closeLabel} onPress={onClose} style={styles.closeButton} />
          </View>
          {header !== undefined && <View style={styles.header}>{header}</View>}
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + SPACING.gutter }]}
          >
            {children}
          </ScrollView>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  scrim: { flex: 1, alignItems: 'center', justifyContent: 'flex-end', backgroundColor: colors.scrim },
  centered: { justifyContent: 'center' },
  sheet: {
    width: '100%',
    maxWidth: 520,
    flexShrink: 1,
    borderTopLeftRadius: RADII.page,
    borderTopRightRadius: RADII.page,
    borderWidth: 1,
    borderColor: colors.rule,
    backgroundColor: colors.paper,
    overflow: 'hidden',
  },
  // A sheet that shrank with its search results would move the field that is being typed in.
  fullHeight: { flexGrow: 1 },
  dialog: { marginBottom: SPACING.xl * 2, borderRadius: RADII.page },
  titleRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.gutter,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.xs,
  },
  title: { flex: 1 },
  closeButton: { maxWidth: '42%', justifyContent: 'flex-end' },
  header: { paddingHorizontal: SPACING.gutter, paddingBottom: SPACING.xs },
  content: { gap: SPACING.lg, paddingHorizontal: SPACING.gutter, paddingTop: SPACING.xs },
}));
