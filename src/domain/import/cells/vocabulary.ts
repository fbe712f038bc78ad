import { CUTS, STYLES } from '../../catalog/blend-facts';
import { COUNTRY_CODES, getCountryName } from '../../catalog/countries';
import { FLAVORINGS } from '../../catalog/flavorings';
import { LEAVES } from '../../catalog/leaves';
import { CONTAINERS, DISPOSAL_KINDS, MATERIALS, PROVENANCES } from '../../records/schemas';
import { foldText } from '../../text/fold-text';

export type WordFinder<T> = (text: string) => T | null;

/** The units that mark a number as a weight, as a group for use in a pattern. */
export const WEIGHT_UNITS = '(?:g|gr|grams?|kg|oz|ounces?|lbs?|pounds?)';

/** Finds one of `values` by its own name or by one of its comma-separated `synonyms`. */
function createWordFinder<T extends string>(
  values: readonly T[],
  synonyms: Partial<Record<NoInfer<T>, string>> = {},
): WordFinder<T> {
  const valuesByWord = new Map(
    values.flatMap((value) =>
      [value, ...(synonyms[value]?.split(',') ?? [])].map((word) => [foldText(word), value]),
    ),
  );
  return (text) => (text === '' ? null : (valuesByWord.get(foldText(text)) ?? null));
}

/** A row whose status is `skip` was never part of the collection. */
const STATUSES = ['sealed', 'open', 'finished', ...DISPOSAL_KINDS, 'skip'] as const;
export type Status = (typeof STATUSES)[number];

export const findStatus = createWordFinder(STATUSES, {
  sealed:
    'unopened, not opened, closed, cellared, cellar, aging, ageing, jarred, new, in stock, own, owned, zu, ungeöffnet, verschlossen',
  open: 'opened, in use, in rotation, rotation, smoking, offen, geöffnet, angebrochen',
  finished: 'empty, gone, smoked, done, used up, consumed, leer, aufgeraucht',
  sold: 'verkauft',
  traded: 'swapped, getauscht',
  given: 'given away, gave away, verschenkt',
  skip: 'wishlist, wish list, want, wants, wanted, want list, to buy, to try, want to try, shopping list, wunschliste',
});

export const findContainer = createWordFinder(CONTAINERS, {
  tin: 'tins, original tin, can, cans, dose, dosen',
  jar: 'jars, mason, mason jar, glas, gläser, bügelglas',
  pouch: 'pouches',
  bag: 'bags, mylar, mylar bag, beutel',
});

export const findMaterial = createWordFinder(MATERIALS, {
  briar: 'bruyère, briarwood',
  meerschaum: 'meer',
  cob: 'corncob, corn cob, maiskolben',
  clay: 'ton',
});

export const findProvenance = createWordFinder(PROVENANCES, {
  new: 'bought new, brand new, neu',
  estate: 'estate find, used, second hand, gebraucht',
  gift: 'present, geschenk',
  show: 'pipe show',
  trade: 'traded, swap',
});

export const findCut = createWordFinder(CUTS, {
  coin: 'coins, curly, curly cut, medallion',
  crumble: 'crumble cake, krumble kake, cake',
  cube: 'cube cut',
  rope: 'twist',
});

export const findStyle = createWordFinder(STYLES, {
  Virginia: 'va, straight virginia',
  VaPer: 'virginia perique, va per',
  Aromatic: 'aro',
});

export const findLeaf = createWordFinder(LEAVES, {
  Oriental: 'orient, orientals, turkish',
  Kentucky: 'dark fired, dark fired kentucky',
});
export const findFlavoring = createWordFinder(FLAVORINGS);

export const findCountry = createWordFinder(COUNTRY_CODES, {
  ...Object.fromEntries(COUNTRY_CODES.map((code) => [code, getCountryName(code)])),
  GB: 'United Kingdom, UK, England, Scotland',
  US: 'United States, USA',
});

const findStrengthDigit = createWordFinder(['1', '2', '3', '4', '5'], {
  1: 'mild',
  2: 'mild medium, mild to medium',
  3: 'medium',
  4: 'medium full, medium to full, medium strong, medium to strong',
  5: 'full, strong',
});

export function findStrength(text: string): number | null {
  const digit = findStrengthDigit(text);
  return digit === null ? null : Number(digit);
}

/** Excel rewrites true and false in its own language. */
export function findBoolean(text: string): boolean | null {
  if (/^(yes|y|true|x|1|ja|wahr|vrai|verdadei?ro|vero|waar|san[td]|[✓✔☑✅]\ufe0f?)$/iu.test(text))
    return true;
  return /^(no|n|false|0|not yet|nein|falsch|faux|falso|onwaar|falskt?|☐)$/i.test(text) ? false : null;
}

/** Finds the first word of `text` that `find` knows: "large jar", "Block meerschaum". */
export function findInWords<T>(text: string, find: WordFinder<T>): T | null {
  return (
    foldText(text)
      .split(' ')
      .map(find)
      .find((value) => value !== null) ?? null
  );
}

/** Whether `text` is empty or says that the value is not known. */
export function isUnknown(text: string): boolean {
  return /^([?\-–—]*|[$€£] *-|- *[$€£]|n\/?a|unknown|unk|none|tbd|null|unbekannt)$/i.test(text);
}

export function isDittoMark(cell: string): boolean {
  return /^(["”“〃„]|''|-"-|-do-|ditto|dito|do\.|same|same as above)$/i.test(cell.trim());
}
