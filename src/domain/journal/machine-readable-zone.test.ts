import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { buildPage } from '../../../test/support/record-builders';
import { buildPageZoneLines, buildRecapZoneLines } from './machine-readable-zone';

const blendName = { house: 'Peterson', name: 'Nightcap' };

describe('buildPageZoneLines', () => {
  it('encodes the blend, stamp, date and scores', () => {
    const page = buildPage({ stampCode: 'PET-2027-014', tastedAt: '2027-11-18T21:41', strength: 4 });
    expect(buildPageZoneLines({ page, blendName }, 40)).toEqual([
      'P<DNKPETERSON<<NIGHTCAP<<<<<<<<<<<<<<<<<',
      'PET2027014<271118<RIBBON<S4<R4<<<<<<<<<<',
    ]);
  });

  it('uses fillers for unknown facts', () => {
    const page = buildPage({ tastedAt: '2025', country: null, cut: null, strength: null, rating: null });
    expect(buildPageZoneLines({ page, blendName }, 24)).toEqual([
      'P<<<<PETERSON<<NIGHTCAP<',
      'PET2025001<25<<<<<<<<<<<',
    ]);
  });

  it('removes accents and apostrophes', () => {
    const facts = { page: buildPage(), blendName: { house: 'W.Ø. Larsen', name: 'Mélange d’Été' } };
    expect(buildPageZoneLines(facts, 30)[0]).toBe('P<DNKW<O<LARSEN<<MELANGE<DETE<');
  });

  it('gives lines of the exact length and alphabet for any name', () => {
    const textArbitrary = fc.string({ unit: 'grapheme', maxLength: 120, size: 'max' });
    fc.assert(
      fc.property(textArbitrary, fc.lorem({ maxCount: 20 }), (house, name) => {
        const lines = buildPageZoneLines({ page: buildPage(), blendName: { house, name } }, 44);
        expect(lines.join('\n')).toMatch(/^[A-Z\d<]{44}\n[A-Z\d<]{44}$/);
      }),
    );
  });
});

describe('buildRecapZoneLines', () => {
  const recap = { year: 2027, volumeLabel: 'Volume III', leafCount: 7, houseCount: 10 };

  it('encodes the volume, distinct countries and counts', () => {
    expect(buildRecapZoneLines({ ...recap, countries: ['DK', 'GB', 'DK'] }, 30)).toEqual([
      'VOLUME<III<2027<<YEAR<RECAP<<<',
      'DNK<GBR<<L07<H10<<<<<<<<<<<<<<',
    ]);
  });

  it('keeps the counts when the countries do not all fit', () => {
    const countries = ['DK', 'GB', 'US', 'DE', 'JE', 'BE', 'FR', 'IT', 'NL', 'IE', 'JP', 'BR'];
    expect(buildRecapZoneLines({ ...recap, countries }, 44)[1]).toContain('<<L07<H10');
  });
});
