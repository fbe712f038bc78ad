import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { Platform } from 'react-native';
import type { Svg } from 'react-native-svg';
import type { ImageRenderer, RenderOptions } from '../ports/image-renderer';

/** `toDataURL` never calls back for a view that is not drawn. */
const CAPTURE_TIMEOUT_MS = 15_000;

type Size = Pick<RenderOptions, 'width' | 'height'>;

/**
 * Returns a base64 PNG. Android fits the viewBox to a given size. iOS would only pad or crop to it,
 * so there the capture has the view's own size times the pixel ratio. With no size at all, iOS captures nothing
 * before the view's first draw.
 */
function captureSvg(svg: Svg, size: Size): Promise<string> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new Error(`toDataURL did not call back within ${CAPTURE_TIMEOUT_MS} ms.`)),
      CAPTURE_TIMEOUT_MS,
    );
    function handleCapture(base64?: string): void {
      clearTimeout(timer);
      if (base64) resolve(base64);
      else reject(new Error('toDataURL returned no image.'));
    }
    const viewSize = { width: Number(svg.props.width), height: Number(svg.props.height) };
    svg.toDataURL(handleCapture, Platform.OS === 'android' ? size : viewSize);
  });
}

async function resizePng(base64: string, size: Size): Promise<Uint8Array> {
  const context = ImageManipulator.manipulate(`data:image/png;base64,${base64}`).resize(size);
  const image = await context.renderAsync().finally(() => context.release());
  const { uri } = await image.saveAsync({ format: SaveFormat.PNG }).finally(() => image.release());
  const file = new File(uri);
  return file.bytes().finally(() => file.delete());
}

/** Ignores `fonts`: the native view draws with the fonts that the app has loaded. */
export function createImageRenderer(): ImageRenderer {
  return {
    async renderPng(svgRef, { width, height }) {
      if (!svgRef.current) throw new Error('svgRef is not attached to a mounted <Svg>.');
      const size = { width, height };
      return resizePng(await captureSvg(svgRef.current, size), size);
    },
  };
}
