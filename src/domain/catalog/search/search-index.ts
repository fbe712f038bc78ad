import type { Blend, BlendName } from '../blend-facts';
import { isCatalogBlend } from '../catalog';
import { listHouseNameTerms, listHouseOwners, listHouseWordTerms } from './house-names';
import { appendValue, TermDictionary } from './term-dictionary';
import { getInitials, listPhrases, listShortInitials, splitWords, sumWordWeights } from './words';

/** The owner's own blends rank beside the best-known catalog blends. */
const CUSTOM_BLEND_RANK = 10;
/** Below 1, so that the initials of every word of a name rank before any other kind of initials. */
const SECONDARY_INITIALS_NAME_SHARE = 0.7;

/** One name of a blend: its present name, an alias or a former name. */
export interface IndexEntry {
  blend: Blend;
  formerName: BlendName | null;
  house: string;
  nameWords: string[];
  /** The words of the name, and those of the house and name, joined by spaces. */
  nameText: string;
  fullText: string;
  rank: number;
}

/** The entries in which a term occurs. */
export interface Posting {
  entries: IndexEntry[];
  /** The `nameWords` that the term stands for, and their share of the name's weight; 0 for a house. */
  nameMask: number;
  nameShare: number;
}

/** `related` holds a blend's maker, brand owners, series and other names. */
export type IndexField = 'name' | 'initials' | 'house' | 'houseWord' | 'related';
export type SearchIndex = Record<IndexField, TermDictionary<Posting>>;

function createEntry(blend: Blend, { house, name }: BlendName, formerName: BlendName | null): IndexEntry {
  const nameWords = splitWords(name);
  return {
    blend,
    formerName,
    house,
    nameWords,
    nameText: nameWords.join(' '),
    fullText: [...splitWords(house), ...nameWords].join(' '),
    rank: isCatalogBlend(blend) ? blend.rank : CUSTOM_BLEND_RANK,
  };
}

function listEntries(blend: Blend): IndexEntry[] {
  if (!isCatalogBlend(blend)) return [createEntry(blend, blend, null)];
  return [
    createEntry(blend, blend, null),
    ...blend.aliases.map((name) => createEntry(blend, { house: blend.house, name }, null)),
    ...blend.formerNames.map((formerName) => createEntry(blend, formerName, formerName)),
  ];
}

function listRelatedNames({ blend, house }: IndexEntry): string[] {
  if (!isCatalogBlend(blend)) return [];
  const names = [blend.house, blend.madeBy, ...listHouseOwners(blend.house), ...blend.aliases];
  if (blend.series) names.push(blend.series);
  return names.filter((name) => name !== house);
}

function addNameTerms(index: SearchIndex, entry: IndexEntry): void {
  const entries = [entry];
  const nameWeight = sumWordWeights(entry.nameWords);
  for (const { words, text, wordMask } of listPhrases(entry.nameWords)) {
    const posting = { entries, nameMask: wordMask, nameShare: sumWordWeights(words) / nameWeight };
    index.name.addTerm(text, posting);
    if (words.length > 1) index.initials.addTerm(getInitials(words), posting);
  }
  for (const term of listShortInitials(entry.nameWords)) {
    index.initials.addTerm(term, { entries, nameMask: ~0, nameShare: SECONDARY_INITIALS_NAME_SHARE });
  }
}

/** Adds the initials of house and name together: "OGS" for Orlik Golden Sliced. */
function addCombinedInitials(index: SearchIndex, house: string, entries: IndexEntry[]): void {
  const houseInitials = getInitials(splitWords(house));
  for (const entry of entries) {
    const posting = { entries: [entry], nameMask: ~0, nameShare: SECONDARY_INITIALS_NAME_SHARE };
    const term = houseInitials + getInitials(entry.nameWords);
    if (term.length > 2) index.initials.addTerm(term, posting);
  }
}

function addSharedTerms(dictionary: TermDictionary<Posting>, terms: string[], entries: IndexEntry[]): void {
  for (const term of terms) dictionary.addTerm(term, { entries, nameMask: 0, nameShare: 0 });
}

export function buildSearchIndex(blends: readonly Blend[]): SearchIndex {
  const index: SearchIndex = {
    name: new TermDictionary(),
    initials: new TermDictionary(),
    house: new TermDictionary(),
    houseWord: new TermDictionary(),
    related: new TermDictionary(),
  };
  const entriesByHouse = new Map<string, IndexEntry[]>();
  const entriesByRelatedName = new Map<string, IndexEntry[]>();
  for (const entry of blends.flatMap(listEntries)) {
    addNameTerms(index, entry);
    appendValue(entriesByHouse, entry.house, entry);
    for (const name of listRelatedNames(entry)) appendValue(entriesByRelatedName, name, entry);
  }
  for (const [house, entries] of entriesByHouse) {
    addSharedTerms(index.house, listHouseNameTerms(house), entries);
    addSharedTerms(index.houseWord, listHouseWordTerms(house), entries);
    addCombinedInitials(index, house, entries);
  }
  for (const [name, entries] of entriesByRelatedName) {
    addSharedTerms(index.related, listHouseNameTerms(name), entries);
  }
  return index;
}
