/** Each line lists spellings of one word or phrase, folded and without inner spaces. */
const SYNONYM_GROUPS = [
  '1 one',
  '2 two ii',
  '3 three iii',
  '4 four iv',
  '5 five',
  '6 six vi',
  '7 seven vii',
  '8 eight viii',
  '9 nine ix',
  '10 ten',
  '11 eleven',
  '12 twelve',
  '20 twenty',
  '1st first',
  '2nd second',
  '3rd third',
  '4th fourth',
  'black blk',
  'brothers bros',
  'captain capt cpt',
  'christmas xmas',
  'doctor dr',
  'father fr',
  'flake flakes flk',
  'gray grey',
  'kentucky ky',
  'limited ltd',
  'mister mr',
  'mixture mix',
  'mount mt',
  'mountain mtn mt',
  'number no nr',
  'old ol ole olde',
  'saint st',
  'street st',
  'virginia va',
  'virginiaperique vaperique vaper',
  'whiskey whisky',
].map((group) => group.split(' '));

/** Playful spellings that are common on tins ("Kake", "DeLite"), and "and" inside "halfandhalf". */
const RESPELLINGS: [RegExp, string][] = [
  [/^c(?=[aour]..)/, 'k'],
  [/^k(?=[aour]..)/, 'c'],
  [/ight/, 'ite'],
  [/ite/, 'ight'],
  [/(...)and(?=...)/, '$1'],
];

/** The other spellings of `text`. */
export function listSynonyms(text: string): string[] {
  return [
    ...SYNONYM_GROUPS.filter((group) => group.includes(text)).flat(),
    ...RESPELLINGS.map(([pattern, replacement]) => text.replace(pattern, replacement)),
  ].filter((synonym) => synonym !== text);
}
