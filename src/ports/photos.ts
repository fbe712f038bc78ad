export const MAX_PHOTO_FILE_BYTES = 30 * 1024 * 1024;

export type PickPhotoResult =
  /** `base64` is a scaled-down JPEG without metadata, at most `MAX_PHOTO_BASE64_LENGTH` long. */
  | { kind: 'picked'; base64: string }
  | { kind: 'cancelled' }
  | { kind: 'denied' }
  | { kind: 'not-an-image' }
  /** The file exceeds `MAX_PHOTO_FILE_BYTES` and was not decoded. */
  | { kind: 'too-large' };

export interface Photos {
  /** Opens the system photo picker. Browsers allow this only in response to a tap. */
  pickPhoto(): Promise<PickPhotoResult>;
}
