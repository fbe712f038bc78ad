import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { pageSchema } from '../records/schemas';
import { createStampCode, getNextStampSequence, getStampLetters, parseStampCode } from './stamp';

const houseArbitrary = fc.string({ unit: 'grapheme' });
const yearArbitrary = fc.integer({ min: 1000, max: 2999 });
const sequenceArbitrary = fc.integer({ min: 1, max: 99_999 });

describe('getStampLetters', () => {
  it.each([
    ['G.L. Pease', 'GLP'],
    ['4noggins', 'NOG'],
    ['W.Ø. Larsen', 'WOL'],
    ['Écume', 'ECU'],
    ['F&K', 'FKX'],
    ['桃山', 'XXX'],
    ['', 'XXX'],
  ])('abbreviates "%s" as %s', (house, expected) => {
    expect(getStampLetters(house)).toBe(expected);
  });
});

describe('createStampCode', () => {
  it('pads the sequence to three digits', () => {
    expect(createStampCode('Peterson', 2025, 14)).toBe('PET-2025-014');
  });

  it('keeps every digit of a longer sequence', () => {
    expect(createStampCode('Peterson', 2025, 1000)).toBe('PET-2025-1000');
  });

  it('satisfies the page schema for any house', () => {
    fc.assert(
      fc.property(houseArbitrary, yearArbitrary, sequenceArbitrary, (house, year, sequence) => {
        expect(pageSchema.shape.stampCode.safeParse(createStampCode(house, year, sequence)).success).toBe(
          true,
        );
      }),
    );
  });
});

describe('parseStampCode', () => {
  it('returns the parts of any created code', () => {
    fc.assert(
      fc.property(houseArbitrary, yearArbitrary, sequenceArbitrary, (house, year, sequence) => {
        const parts = parseStampCode(createStampCode(house, year, sequence));
        expect(parts).toEqual({ letters: getStampLetters(house), year, sequence });
      }),
    );
  });

  it('names a malformed code in its error', () => {
    expect(() => parseStampCode('PET-25-1')).toThrow('Invalid stamp code "PET-25-1"');
  });
});

describe('getNextStampSequence', () => {
  it('starts each year at 1', () => {
    expect(getNextStampSequence(['PET-2024-031'], 2025)).toBe(1);
  });

  it('does not fill a gap in the sequence', () => {
    expect(getNextStampSequence(['SAM-2025-013', 'PET-2025-002'], 2025)).toBe(14);
  });

  it('compares sequences as numbers', () => {
    expect(getNextStampSequence(new Set(['PET-2025-1000', 'PET-2025-999']), 2025)).toBe(1001);
  });

  it('never returns a sequence in use', () => {
    fc.assert(
      fc.property(fc.array(fc.integer({ min: 1, max: 12 })), (sequences) => {
        const codes = sequences.map((sequence) => createStampCode('Peterson', 2025, sequence));
        expect(sequences).not.toContain(getNextStampSequence(codes, 2025));
      }),
    );
  });
});
