import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat, type ImageRef } from 'expo-image-manipulator';
import { launchImageLibraryAsync, UIImagePickerPreferredAssetRepresentationMode } from 'expo-image-picker';
import { MAX_PHOTO_FILE_BYTES, type Photos, type PickPhotoResult } from '../ports/photos';
import { encodeWithinLimit, getScaledSize } from './photo-encoding';

/** Returns null if the file at `uri` cannot be decoded. */
async function loadScaledImage(uri: string): Promise<ImageRef | null> {
  const context = ImageManipulator.manipulate(uri);
  try {
    // The decoded size has the EXIF orientation applied.
    const original = await context.renderAsync();
    const size = getScaledSize(original);
    original.release();
    return await context.resize(size).renderAsync();
  } catch {
    return null;
  } finally {
    context.release();
  }
}

/** Encodes the pixels alone, so the original's EXIF data, location included, is dropped. */
async function encodeJpeg(image: ImageRef, quality: number): Promise<string> {
  const { uri } = await image.saveAsync({ format: SaveFormat.JPEG, compress: quality });
  const file = new File(uri);
  return file.base64().finally(() => file.delete());
}

async function readPhoto(file: File): Promise<PickPhotoResult> {
  if (file.size > MAX_PHOTO_FILE_BYTES) return { kind: 'too-large' };
  const image = await loadScaledImage(file.uri);
  if (!image) return { kind: 'not-an-image' };
  return encodeWithinLimit((quality) => encodeJpeg(image, quality)).finally(() => image.release());
}

/** The system pickers grant access to the selected photo alone, so there is no permission to request. */
async function pickPhoto(): Promise<PickPhotoResult> {
  // With these options both platforms copy the file to the cache without decoding it.
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: 'images',
    quality: 1,
    preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Current,
  });
  const asset = assets?.[0];
  if (!asset) return { kind: 'cancelled' };
  // For an unknown type Android returns the URI of the user's own file, which must not be deleted.
  if (asset.type !== 'image') return { kind: 'not-an-image' };
  const cachedCopy = new File(asset.uri);
  return readPhoto(cachedCopy).finally(() => cachedCopy.delete());
}

export function createPhotos(): Photos {
  return { pickPhoto };
}
