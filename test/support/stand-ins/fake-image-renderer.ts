import type { ImageRenderer, RenderOptions } from '../../../src/ports/image-renderer';

const PNG_SIGNATURE = [0x89, 0x50, 0x4e, 0x47, 0x0d, 0x0a, 0x1a, 0x0a];

export interface FakeImageRenderer extends ImageRenderer {
  requests: RenderOptions[];
  isFailing: boolean;
}

/** Draws nothing: it records each request and returns only the PNG signature. */
export function createFakeImageRenderer(): FakeImageRenderer {
  const renderer: FakeImageRenderer = {
    requests: [],
    isFailing: false,
    async renderPng(svgRef, options) {
      if (!svgRef.current) throw new Error('svgRef is not attached to a mounted <Svg>.');
      if (renderer.isFailing) throw new Error('renderPng failed because isFailing is set.');
      renderer.requests.push(options);
      return Uint8Array.from(PNG_SIGNATURE);
    },
  };
  return renderer;
}
