import type { Photos, PickPhotoResult } from '../../../src/ports/photos';

export interface FakePhotos extends Photos {
  /** What `pickPhoto` resolves to. */
  result: PickPhotoResult;
}

export function createFakePhotos(): FakePhotos {
  const photos: FakePhotos = {
    result: { kind: 'cancelled' },
    pickPhoto: async () => photos.result,
  };
  return photos;
}
