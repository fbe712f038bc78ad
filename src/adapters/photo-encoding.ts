import { MAX_PHOTO_BASE64_LENGTH } from '../domain/records/schemas';
import type { PickPhotoResult } from '../ports/photos';

const MAX_EDGE_PIXELS = 1024;
const JPEG_QUALITIES = [0.8, 0.6, 0.4];

interface Size {
  width: number;
  height: number;
}

/** Fits a size within `MAX_EDGE_PIXELS`, keeping its aspect ratio and never enlarging it. */
export function getScaledSize({ width, height }: Size): Size {
  const scale = Math.min(1, MAX_EDGE_PIXELS / Math.max(width, height));
  return { width: Math.max(1, Math.round(width * scale)), height: Math.max(1, Math.round(height * scale)) };
}

/** Returns the highest-quality result of `encodeJpeg` that fits in a photo record. */
export async function encodeWithinLimit(
  encodeJpeg: (quality: number) => string | Promise<string>,
): Promise<PickPhotoResult> {
  for (const quality of JPEG_QUALITIES) {
    const base64 = await encodeJpeg(quality);
    if (base64.length <= MAX_PHOTO_BASE64_LENGTH) return { kind: 'picked', base64 };
  }
  return { kind: 'too-large' };
}
