/** Bounds the time that the parsers' patterns can take. No number or date is this long. */
const MAX_INPUT_LENGTH = 80;
/** The Arabic, Persian, Devanagari, Bengali and Myanmar digits, which their locales print by default. */
const ZERO_CODE_POINTS = [0x660, 0x6f0, 0x966, 0x9e6, 0x1040];
/** Without spaces. Most cells of a sheet match, and need none of the replacements. */
const PLAIN_ASCII_PATTERN = /^[!-~]*$/;

function toAsciiDigit(character: string): string {
  const codePoint = character.charCodeAt(0);
  const zero = ZERO_CODE_POINTS.find((start) => codePoint >= start && codePoint <= start + 9);
  return zero === undefined ? character : String(codePoint - zero);
}

/** Reduces digits, fractions, dashes and spaces to ASCII. Returns '' when `text` exceeds MAX_INPUT_LENGTH. */
export function normalizeInput(text: string): string {
  if (text.trim().length > MAX_INPUT_LENGTH) return '';
  if (PLAIN_ASCII_PATTERN.test(text)) return text;
  return text
    .replace(/[¼-¾⅐-⅞]/g, ' $&') // Without the space, NFKC turns 1½ into 11/2.
    .normalize('NFKC')
    .replace(/[\u200b-\u200f\u061c]/g, '')
    .replace(/[\u0660-\u1049]/g, toAsciiDigit)
    .replace(/\u066b/g, '.')
    .replace(/\u2044/g, '/')
    .replace(/[\u2010-\u2015\u2212]/g, '-')
    .replace(/[‘’]/g, "'")
    .replace(/\s+/g, ' ')
    .trim();
}
