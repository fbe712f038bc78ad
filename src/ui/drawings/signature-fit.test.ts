import { describe, expect, it } from 'vitest';
import { fitSignaturePath } from './signature-fit';

const box = { x: 0, y: 0, width: 104, height: 54 };

describe('fitSignaturePath', () => {
  it('fits the strokes rather than the whole pad', () => {
    expect(fitSignaturePath('M100,100 Q200,140 300,120', box, 2)).toEqual({ x: -48, y: -33, scale: 0.5 });
  });

  it('fits a vertical stroke by its height', () => {
    expect(fitSignaturePath('M10 -0.5L10 199.5', box, 2).scale).toBe(0.25);
  });

  it('centers a single dot at a finite scale', () => {
    expect(fitSignaturePath('M10 10L10 10', box, 2)).toEqual({ x: 37, y: 12, scale: 1.5 });
  });
});
