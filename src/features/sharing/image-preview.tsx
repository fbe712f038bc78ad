import { useEffect, useEffectEvent, useRef, useState, type ComponentType, type ReactElement } from 'react';
import { View } from 'react-native';
import type { Svg } from 'react-native-svg';
import { useDeviceStore, useServices } from '../../data/hooks/app-context';
import { logError } from '../../data/error-log';
import { IMAGE_SIZE, type ShareImageProps } from '../../ui/share-images/image-frame';
import { FONT_ASSETS } from '../../ui/theme/font-assets';

const PNG_SCALE = 2;
const RENDER_OPTIONS = {
  width: IMAGE_SIZE.width * PNG_SCALE,
  height: IMAGE_SIZE.height * PNG_SCALE,
  fonts: FONT_ASSETS,
};

export interface ImageSource<Content> {
  image: ComponentType<NoInfer<Content> & ShareImageProps>;
  /** The props of `image`. They must be JSON-serializable, because their JSON identifies the rendered PNG. */
  content: Content;
}

interface ImagePreviewProps<Content> extends ImageSource<Content> {
  width: number;
  /** Receives null if rendering failed. Never called after unmount. */
  onRendered: (png: Uint8Array | null) => void;
}

/** Shows the image and renders it to a PNG once, after layout. Change its `key` to render again. */
export function ImagePreview<Content>({
  image: Image,
  content,
  width,
  onRendered,
}: ImagePreviewProps<Content>): ReactElement {
  const { imageRenderer } = useServices();
  const deviceStore = useDeviceStore();
  const svgRef = useRef<Svg>(null);
  const [isLaidOut, setIsLaidOut] = useState(false);
  const reportResult = useEffectEvent(onRendered);

  useEffect(() => {
    if (!isLaidOut) return;
    let isMounted = true;
    imageRenderer.renderPng(svgRef, RENDER_OPTIONS).then(
      (png) => {
        if (isMounted) reportResult(png);
      },
      (error) => {
        if (!isMounted) return;
        logError(deviceStore, 'Render image', error);
        reportResult(null);
      },
    );
    return () => {
      isMounted = false;
    };
  }, [isLaidOut, imageRenderer, deviceStore]);

  return (
    <View onLayout={() => setIsLaidOut(true)}>
      <Image {...content} ref={svgRef} width={width} />
    </View>
  );
}
