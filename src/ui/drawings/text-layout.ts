/** SVG cannot measure or wrap text, so widths are estimated per character, erring on the wide side. */

const ELLIPSIS = '…';
const MONO_WIDTH = 0.6;
const FULL_WIDTH = 1.05;
const EMOJI_WIDTH = 1.4;

// Hermes has no Intl.Segmenter. This keeps flags, combining marks and joined emoji together.
const CHARACTER_PATTERN = /[\u{1F1E6}-\u{1F1FF}]{2}|.(?:\p{M}|[\u{1F3FB}-\u{1F3FF}]|\u200D.)*/gsu;
const EMOJI_PATTERN = /^[\u2300-\u2BFF\u{1F000}-\u{1FAFF}]/u;
/** A line may break after a space, a hyphen, or a Chinese or Japanese character. */
const WORD_PATTERN = /[^ \u3001-\u9FFF-]+-?|[^ ]/g;
/** Latin, Greek, Cyrillic and punctuation. */
const MONOSPACED_PATTERN = /^[ -\u052F\u1E00-\u2122]/;

/** Widths in em, rounded up, for Newsreader Medium and for the system fonts that draw Greek and Cyrillic. */
const SERIF_WIDTHS: [RegExp, number][] = [
  [/^[ .,'’‘]/, 0.25],
  [/^[ijl:;|!·()]/, 0.3],
  [/^[ftI[\]-]/, 0.37],
  [/^[rs"/]/, 0.42],
  [/^[acezJ“”?]/, 0.48],
  [/^[govxy<>]/, 0.54],
  [/^[mwH%]/, 0.85],
  [/^[a-z\dS$*]/, 0.59],
  [/^[BEFLPRTZ…–—]/, 0.69],
  [/^[MW]/, 1.01],
  [/^[A-Z&]/, 0.79],
  [/^[жмфшщыю]/, 0.95],
  [/^[а-яα-ω]/, 0.66],
];

/** Returns the width of one character, in em. */
type CharacterMeasure = (character: string) => number;

interface TextSize {
  fontSize: number;
  maxLines: number;
}

interface WrapOptions extends TextSize {
  maxWidth: number;
}

/** From the largest to the smallest. */
export type TextSizes = [TextSize, ...TextSize[]];

export function splitCharacters(text: string): string[] {
  return text.match(CHARACTER_PATTERN) ?? [];
}

/** Collapses whitespace, and replaces the characters that would make a serialized SVG invalid XML. */
export function toSingleLine(text: string): string {
  return text.replace(/[\s\p{Cc}\p{Cs}\uFFFE\uFFFF]+/gu, ' ').trim();
}

function measureFallbackCharacter(character: string): number {
  return EMOJI_PATTERN.test(character) ? EMOJI_WIDTH : FULL_WIDTH;
}

export function measureMonoCharacter(character: string): number {
  return MONOSPACED_PATTERN.test(character) ? MONO_WIDTH : measureFallbackCharacter(character);
}

function measureSerifCharacter(character: string): number {
  const decomposed = character.normalize('NFD');
  const [, width] = SERIF_WIDTHS.find(([pattern]) => pattern.test(decomposed)) ?? [];
  return width ?? measureFallbackCharacter(character);
}

/** The estimated width of `text`, in em. */
export function measureText(text: string, measure: CharacterMeasure = measureSerifCharacter): number {
  return splitCharacters(text).reduce((width, character) => width + measure(character), 0);
}

/** The longest prefix of `text` within `maxEms`, and at least one character. */
function takeFittingPrefix(text: string, maxEms: number, measure: CharacterMeasure): string {
  let prefix = '';
  let width = 0;
  for (const character of splitCharacters(text)) {
    width += measure(character);
    if (prefix && width > maxEms) break;
    prefix += character;
  }
  return prefix;
}

/** Ends `text` with an ellipsis if it is wider than `maxEms`. */
export function truncateText(
  text: string,
  maxEms: number,
  measure: CharacterMeasure = measureSerifCharacter,
): string {
  if (takeFittingPrefix(text, maxEms, measure) === text) return text;
  const prefix = takeFittingPrefix(text, maxEms - measure(ELLIPSIS), measure);
  return prefix.replace(/[ ,.;:&·-]+$/, '') + ELLIPSIS;
}

/** Breaks before the first word that does not fit, or inside it if no line could hold it. */
function takeLine(text: string, maxEms: number): string {
  const prefix = takeFittingPrefix(text, maxEms, measureSerifCharacter);
  for (const { 0: word, index } of text.matchAll(WORD_PATTERN)) {
    if (index + word.length <= prefix.length) continue;
    return index === 0 || measureText(word) > maxEms ? prefix : text.slice(0, index);
  }
  return prefix;
}

/** Wraps serif `text` as one paragraph. If it needs more than `maxLines`, the last line ends with an ellipsis. */
export function wrapText(text: string, { fontSize, maxWidth, maxLines }: WrapOptions): string[] {
  const maxEms = maxWidth / fontSize;
  const lines: string[] = [];
  let remainder = toSingleLine(text);
  while (remainder && lines.length < maxLines - 1) {
    const line = takeLine(remainder, maxEms);
    lines.push(line.trimEnd());
    remainder = remainder.slice(line.length).trimStart();
  }
  return remainder ? [...lines, truncateText(remainder, maxEms)] : lines;
}

/** Uses the first of `sizes` that shows all of `text` with no word broken, or else the last. */
export function fitText(
  text: string,
  maxWidth: number,
  sizes: TextSizes,
): { lines: string[]; fontSize: number } {
  const [size, nextSize, ...otherSizes] = sizes;
  const lines = wrapText(text, { ...size, maxWidth });
  const singleLine = toSingleLine(text);
  const isComplete = lines.join('').replaceAll(' ', '') === singleLine.replaceAll(' ', '');
  const hasBrokenWord = singleLine
    .match(WORD_PATTERN)
    ?.some((word) => measureText(word) * size.fontSize > maxWidth);
  if ((isComplete && !hasBrokenWord) || !nextSize) return { lines, fontSize: size.fontSize };
  return fitText(text, maxWidth, [nextSize, ...otherSizes]);
}
