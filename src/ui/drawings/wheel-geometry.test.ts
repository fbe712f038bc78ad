import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { WHEEL_IDS } from '../../domain/flavors/flavor-wheels';
import { getPolarPoint } from './geometry';
import { findFamilyAtPoint, getWedges } from './wheel-geometry';

describe('findFamilyAtPoint', () => {
  it.each([
    [{ x: 140, y: 10 }, 'smoky'],
    [{ x: 270, y: 130 }, 'hay'],
    [{ x: 95, y: 25 }, 'spirits'],
  ])('resolves %o to %s', (point, expected) => {
    expect(findFamilyAtPoint('aroma', point, 280)?.id).toBe(expected);
  });

  it.each([
    ['center', { x: 140, y: 140 }],
    ['corner', { x: 2, y: 2 }],
  ])('finds no family at the %s', (_, point) => {
    expect(findFamilyAtPoint('aroma', point, 280)).toBeUndefined();
  });

  it.each(WHEEL_IDS)('resolves any point in a wedge of the %s wheel to its family', (wheel) => {
    const wedges = getWedges(wheel);
    const maxOffset = Math.floor(180 / wedges.length);
    const offsetArbitrary = fc.integer({ min: -maxOffset, max: maxOffset });
    const radiusArbitrary = fc.integer({ min: 29, max: 178 });
    fc.assert(
      fc.property(fc.constantFrom(...wedges), offsetArbitrary, radiusArbitrary, (wedge, offset, radius) => {
        const { x, y } = getPolarPoint(radius, wedge.angle + offset);
        expect(findFamilyAtPoint(wheel, { x: x + 179, y: y + 179 }, 358)).toBe(wedge.family);
      }),
    );
  });
});
