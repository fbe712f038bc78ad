import type { RefObject } from 'react';
import type { Svg } from 'react-native-svg';

export interface RenderOptions {
  /** The PNG's exact size in pixels, in the aspect ratio of the `viewBox`. */
  width: number;
  height: number;
  /** Bundled font assets by family name, as in `FONT_ASSETS`. */
  fonts: Record<string, number | string>;
}

export interface ImageRenderer {
  /**
   * Returns the PNG bytes of a mounted `<Svg>`, and rejects if it cannot be drawn.
   *
   * The `<Svg>` needs a `viewBox` and its own background shape; its size on screen does not matter.
   * It must be visible and past `onLayout`, because Android exports only a view that it has drawn.
   * Render before the tap that shares the image: Web Share refuses once the tap has expired.
   */
  renderPng(svgRef: RefObject<Svg | null>, options: RenderOptions): Promise<Uint8Array>;
}
