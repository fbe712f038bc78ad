import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { fitText, measureText, splitCharacters, toSingleLine, wrapText, type TextSizes } from './text-layout';

const options = { fontSize: 10, maxWidth: 80, maxLines: 3 };
const textArbitrary = fc.oneof(fc.lorem({ maxCount: 40 }), fc.string({ unit: 'grapheme', size: 'medium' }));

describe('splitCharacters', () => {
  it('keeps combining marks, flags and joined emoji whole', () => {
    const characters = ['e\u0301', '🇩🇰', '👨‍👩‍👧', '👍🏽'];
    expect(splitCharacters(characters.join(''))).toEqual(characters);
  });
});

describe('toSingleLine', () => {
  it('replaces line breaks and characters that XML forbids', () => {
    expect(toSingleLine(' tar\n\ncedar\u0001fig\ud800 ')).toBe('tar cedar fig');
  });

  it('keeps markup characters and emoji', () => {
    expect(toSingleLine('<b> & "fig" 🙂')).toBe('<b> & "fig" 🙂');
  });
});

describe('wrapText', () => {
  it('breaks between words', () => {
    expect(wrapText('Tar and old cedar first, then fig', options)).toEqual([
      'Tar and old cedar',
      'first, then fig',
    ]);
  });

  it('breaks after a hyphen', () => {
    expect(wrapText('Then a saddle-leather end', options)).toEqual(['Then a saddle-', 'leather end']);
  });

  it('breaks a word that is longer than a line', () => {
    expect(wrapText('W'.repeat(10), options)).toEqual(['WWWWWWW', 'WWW']);
  });

  it('breaks between Japanese characters', () => {
    expect(wrapText('甘くて香ばしい味わい', options)).toEqual(['甘くて香ばしい', '味わい']);
  });

  it('ends overflowing text with an ellipsis on the last line', () => {
    expect(wrapText('cedar '.repeat(666), options)).toEqual([
      expect.any(String),
      expect.any(String),
      expect.stringMatching(/…$/),
    ]);
  });

  it('returns no lines for blank text', () => {
    expect(wrapText(' \n ', options)).toEqual([]);
  });

  it('keeps every line within maxWidth', () => {
    fc.assert(
      fc.property(textArbitrary, (text) => {
        const widths = wrapText(text, options).map((line) => measureText(line) * options.fontSize);
        expect(Math.max(0, ...widths)).toBeLessThan(options.maxWidth + 1e-6);
      }),
    );
  });

  it('loses no character when there are enough lines', () => {
    fc.assert(
      fc.property(textArbitrary, (text) => {
        const lines = wrapText(text, { ...options, maxLines: 1000 });
        expect(lines.join('').replaceAll(' ', '')).toBe(toSingleLine(text).replaceAll(' ', ''));
      }),
    );
  });
});

describe('fitText', () => {
  const sizes: TextSizes = [
    { fontSize: 20, maxLines: 2 },
    { fontSize: 10, maxLines: 2 },
  ];

  it('uses the largest size that fits', () => {
    expect(fitText('Navy Flake', 80, sizes)).toEqual({ fontSize: 20, lines: ['Navy', 'Flake'] });
  });

  it('reduces the size instead of breaking a word', () => {
    expect(fitText('Westminster', 80, sizes)).toEqual({ fontSize: 10, lines: ['Westminster'] });
  });

  it('truncates at the smallest size', () => {
    expect(fitText('W'.repeat(60), 80, sizes)).toEqual({ fontSize: 10, lines: ['WWWWWWW', 'WWWWWWW…'] });
  });
});
