import fc from 'fast-check';
import { expect, test } from 'vitest';
import { findRecordError } from '../records/collections';
import { DEFAULT_PROFILE } from '../records/schemas';
import { createDrawnSignature, extendStroke, startStroke } from './signature-strokes';

function drawStroke(strokes, [start, ...rest]) {
  return rest.reduce(extendStroke, startStroke(strokes, start));
}

function findSignatureError(strokes) {
  return findRecordError('profile', { ...DEFAULT_PROFILE, signature: createDrawnSignature(strokes) });
}

test.each([
  ['an empty pad', []],
  ['a dot', [[{ x: 5, y: 5 }]]],
  [
    'a dot with a tremor',
    [
      [
        { x: 5, y: 5 },
        { x: 9, y: 8 },
      ],
    ],
  ],
  ['two distant dots', [[{ x: 5, y: 5 }], [{ x: 200, y: 90 }]]],
])('%s is not a signature', (_description, strokes) => {
  expect(createDrawnSignature(strokes)).toBeNull();
});

test('a signature is cropped to its strokes', () => {
  const signature = createDrawnSignature([
    [
      { x: 50, y: 20 },
      { x: 50, y: 120 },
    ],
  ]);

  expect(signature).toEqual({ kind: 'drawn', path: 'M0 0L0 100', width: 1, height: 100 });
});

test('any drawing can be stored', () => {
  const coordinate = fc.double({ min: -500, max: 2000, noNaN: true });
  const stroke = fc.array(fc.record({ x: coordinate, y: coordinate }), { minLength: 1 });
  fc.assert(
    fc.property(fc.array(stroke), (strokes) => {
      expect(findSignatureError(strokes.reduce(drawStroke, []))).toBeNull();
    }),
  );
});

test('an endless scribble stays within the stored length', () => {
  const points = Array.from({ length: 5000 }, (_, index) => ({ x: index * 1.77, y: 9000 - index * 1.73 }));

  expect(findSignatureError(drawStroke([], points))).toBeNull();
});
