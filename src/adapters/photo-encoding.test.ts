import { expect, test } from 'vitest';
import { MAX_PHOTO_BASE64_LENGTH } from '../domain/records/schemas';
import { encodeWithinLimit, getScaledSize } from './photo-encoding';

const OVERSIZED_BASE64 = 'A'.repeat(MAX_PHOTO_BASE64_LENGTH + 1);

test.each([
  [4032, 3024, { width: 1024, height: 768 }],
  [3024, 4032, { width: 768, height: 1024 }],
  [300, 200, { width: 300, height: 200 }],
  [9000, 1, { width: 1024, height: 1 }],
])('scales %i x %i to %o', (width, height, expected) => {
  expect(getScaledSize({ width, height })).toEqual(expected);
});

test('lowers the quality until the photo fits in a record', async () => {
  const result = await encodeWithinLimit((quality) =>
    quality > 0.6 ? OVERSIZED_BASE64 : `quality ${quality}`,
  );
  expect(result).toEqual({ kind: 'picked', base64: 'quality 0.6' });
});

test('refuses a photo that fits at no quality', async () => {
  expect(await encodeWithinLimit(() => OVERSIZED_BASE64)).toEqual({ kind: 'too-large' });
});
