import { describe, expect, it } from 'vitest';
import { choosePipeShape } from './pipe-shapes';

describe('choosePipeShape', () => {
  it.each([
    ['1/2 Bent Billiard', 'bent'],
    ['Bent Dublin', 'dublin'],
    ['RHODESIAN', 'bulldog'],
    ['Prince', 'apple'],
    ['Cherrywood', 'poker'],
    ['Church warden', 'churchwarden'],
    ['Shape 320', 'billiard'],
    ['', 'billiard'],
  ])('draws "%s" as %s', (shape, expected) => {
    expect(choosePipeShape(shape, 'briar')).toBe(expected);
  });

  it('draws a cob by its material', () => {
    expect(choosePipeShape('Poker', 'cob')).toBe('cob');
  });
});
