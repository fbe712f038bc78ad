import { launchImageLibraryAsync } from 'expo-image-picker';
import { beforeEach, expect, test, vi } from 'vitest';
import {
  decodeImage,
  fileSystemMock,
  imageManipulatorMock,
  resetMediaMocks,
  storedFiles,
} from '../../test/support/expo-media-mocks';
import { MAX_PHOTO_FILE_BYTES } from '../ports/photos';
import { createPhotos } from './photos';

vi.mock('expo-file-system', () => fileSystemMock);
vi.mock('expo-image-manipulator', () => imageManipulatorMock);
vi.mock('expo-image-picker', () => ({
  launchImageLibraryAsync: vi.fn(),
  UIImagePickerPreferredAssetRepresentationMode: { Current: 'current' },
}));

beforeEach(resetMediaMocks);

function pickAsset({ uri = 'cache/picked.heic', type = 'image', byteCount = 100 } = {}) {
  storedFiles.set(uri, Buffer.alloc(byteCount));
  launchImageLibraryAsync.mockResolvedValue({ canceled: false, assets: [{ uri, type }] });
  return createPhotos().pickPhoto();
}

test('returns a scaled-down JPEG', async () => {
  expect(await pickAsset()).toEqual({ kind: 'picked', base64: btoa('jpeg 1024x768') });
});

test('leaves no copy in the cache', async () => {
  await pickAsset();
  expect(storedFiles.size).toBe(0);
});

test('accepts a file of exactly the size limit', async () => {
  expect(await pickAsset({ byteCount: MAX_PHOTO_FILE_BYTES })).toMatchObject({ kind: 'picked' });
});

test('refuses an oversized file before decoding it', async () => {
  expect(await pickAsset({ byteCount: MAX_PHOTO_FILE_BYTES + 1 })).toEqual({ kind: 'too-large' });
  expect(decodeImage).not.toHaveBeenCalled();
});

test('reports a file that cannot be decoded', async () => {
  decodeImage.mockRejectedValue(new Error('Could not load the image'));
  expect(await pickAsset()).toEqual({ kind: 'not-an-image' });
});

test("does not delete the user's own file when its type is unknown", async () => {
  expect(await pickAsset({ uri: 'content://original', type: null })).toEqual({ kind: 'not-an-image' });
  expect(storedFiles.has('content://original')).toBe(true);
});

test('reports a cancelled picker', async () => {
  launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });
  expect(await createPhotos().pickPhoto()).toEqual({ kind: 'cancelled' });
});
