import { MAX_PHOTO_FILE_BYTES, type Photos, type PickPhotoResult } from '../ports/photos';
import { drawToCanvas } from './draw-to-canvas';
import { encodeWithinLimit, getScaledSize } from './photo-encoding';
import { pickBrowserFile } from './pick-browser-file';

const DATA_URL_PREFIX = 'data:image/jpeg;base64,';

/** Avoids expo-image-picker, whose web version decodes the file before its size can be checked. */
async function pickPhoto(): Promise<PickPhotoResult> {
  const file = await pickBrowserFile('image/*');
  if (!file) return { kind: 'cancelled' };
  if (file.size > MAX_PHOTO_FILE_BYTES) return { kind: 'too-large' };
  const bitmap = await createImageBitmap(file).catch(() => null);
  if (!bitmap) return { kind: 'not-an-image' };
  // A canvas holds the pixels alone, so the original's EXIF data, location included, is dropped.
  const canvas = drawToCanvas(bitmap, getScaledSize(bitmap));
  bitmap.close();
  return encodeWithinLimit((quality) =>
    canvas.toDataURL('image/jpeg', quality).slice(DATA_URL_PREFIX.length),
  );
}

export function createPhotos(): Photos {
  return { pickPhoto };
}
