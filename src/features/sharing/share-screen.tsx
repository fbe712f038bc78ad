import Share from 'lucide-react-native/icons/share';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { HeaderBar } from '../../ui/layout/header-bar';
import { Column, Screen, ScreenFooter } from '../../ui/layout/screen';
import { Stack } from '../../ui/layout/stack';
import { useIsWide } from '../../ui/layout/use-is-wide';
import { Button } from '../../ui/primitives/button';
import { Notice } from '../../ui/primitives/notice';
import { IMAGE_SIZE } from '../../ui/share-images/image-frame';
import { SIZES, SPACING } from '../../ui/theme/tokens';
import { BackButton } from '../../widgets/navigation/back-button';
import { ImagePreview, type ImageSource } from './image-preview';
import { useSharedPng } from './use-shared-png';

/** See `ShareImageProps.width`. */
const PREVIEW_WIDTH_STEP = 4;

interface ShareScreenProps<Content> extends ImageSource<Content> {
  title: string;
  fileName: string;
  /** The switches that change `content`. */
  children: ReactNode;
}

/** Wider than the gutters allow, because iOS captures the preview at screen resolution. */
function getPreviewWidth(windowWidth: number): number {
  const width = Math.min(IMAGE_SIZE.width, windowWidth - SPACING.md);
  return Math.floor(width / PREVIEW_WIDTH_STEP) * PREVIEW_WIDTH_STEP;
}

export function ShareScreen<Content>({
  title,
  fileName,
  image,
  content,
  children,
}: ShareScreenProps<Content>): ReactElement {
  const isWide = useIsWide();
  const previewWidth = getPreviewWidth(useWindowDimensions().width);
  const { renderKey, isReady, hasRenderFailed, isDownloaded, setPng, retryRender, share } = useSharedPng(
    content,
    fileName,
  );
  const actions = (
    <Stack gap="sm" style={isWide && styles.wideActions}>
      {hasRenderFailed && (
        <Notice
          isError
          message="The image could not be drawn."
          action={{ label: 'Try again', onPress: retryRender }}
        />
      )}
      <Notice isError message={share.error} />
      {isDownloaded && <Notice message={`Downloaded as ${fileName}`} />}
      <Button icon={Share} label="Share" isDisabled={!isReady} onPress={share.run} />
    </Stack>
  );
  return (
    <Screen>
      <HeaderBar title={title} left={<BackButton />} maxWidth={isWide ? SIZES.twoColumns : undefined} />
      <ScrollView contentContainerStyle={[styles.content, isWide && styles.wideContent]}>
        <ImagePreview
          key={renderKey}
          image={image}
          content={content}
          width={previewWidth}
          onRendered={setPng}
        />
        <Column style={isWide && styles.sidePane}>
          {children}
          {isWide && actions}
        </Column>
      </ScrollView>
      {!isWide && <ScreenFooter>{actions}</ScreenFooter>}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { alignItems: 'center', gap: SPACING.sm, paddingBottom: SPACING.lg },
  wideContent: {
    flexDirection: 'row',
    width: '100%',
    maxWidth: SIZES.twoColumns,
    alignSelf: 'center',
    paddingTop: SPACING.sm,
    paddingLeft: SPACING.gutter,
  },
  sidePane: { flex: 1, alignSelf: 'flex-start' },
  wideActions: { marginTop: SPACING.xl },
});
