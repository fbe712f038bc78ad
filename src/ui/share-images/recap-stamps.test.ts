import { describe, expect, it } from 'vitest';
import { createStampCode } from '../../domain/journal/stamp';
import { arrangeRecapStamps } from './recap-stamps';

function buildStamps(count, house = 'Peterson', country = 'DK') {
  return Array.from({ length: count }, (_, index) => ({
    code: createStampCode(house, 2027, index + 1),
    house,
    country,
    tastedAt: '2027-11-18',
  }));
}

describe('arrangeRecapStamps', () => {
  it.each([
    [0, 0],
    [1, 1],
    [5, 5],
    [400, 6],
  ])('given %i stamps, places %i distinct ones', (count, expected) => {
    const codes = arrangeRecapStamps(buildStamps(count)).map(({ facts }) => facts.code);
    expect(new Set(codes).size).toBe(expected);
  });

  it('includes the one stamp that differs from the other 399', () => {
    const stamps = [...buildStamps(399), ...buildStamps(1, 'Esoterica', 'JE')];
    expect(arrangeRecapStamps(stamps).map(({ facts }) => facts.house)).toContain('Esoterica');
  });
});
