import { WEIGHT_UNITS } from './vocabulary';

/** A part that the cell lacks is ''. */
export interface BlendCell {
  name: string;
  count: string;
  size: string;
  year: string;
}

const LEADING_COUNT_PATTERN = /^(\d{1,3}(?: ?[x×]| tins?| jars?| pouch(?:es)?| bags?)) (?:of )?/;
const TRAILING_COUNT_PATTERN = /(?:,| -)? \(?([x×] ?\d{1,3}|\d{1,2} (?:tins?|jars?))\)?$/;
/** "50g", "1 1/2 lb bag", "2 x 50g". */
const SIZE = String.raw`(?:\d{1,3} ?[x×] ?)?(?:(?:\d )?\d/\d|\d[\d.,]{0,5}) ?${WEIGHT_UNITS}\.?(?: [a-z]{3,5})?`;
/** A year counts only after a size, since it may otherwise be part of the name. */
const TRAILING_SIZE_PATTERN = new RegExp(
  String.raw`(?:,| -)? \(?(${SIZE})\)?(?:,? \(?((?:19|20)\d\d)\)?)?$`,
  'i',
);

function splitCount(text: string): [name: string, count: string] {
  const [countPhrase = '', count = ''] =
    LEADING_COUNT_PATTERN.exec(text) ?? TRAILING_COUNT_PATTERN.exec(text) ?? [];
  return [text.replace(countPhrase, ''), count];
}

/** Takes apart a shop's product name or a line of a plain list: "Nightcap 50g tin", "3 x Escudo 50g (2019)". */
export function splitBlendCell(cell: string, { mayHoldCount = true } = {}): BlendCell {
  const [text, count] = mayHoldCount ? splitCount(cell) : [cell, ''];
  const match = TRAILING_SIZE_PATTERN.exec(text);
  return { name: text.slice(0, match?.index), count, size: match?.[1] ?? '', year: match?.[2] ?? '' };
}
