import type { Blend, BlendName } from '../blend-facts';
import { isCatalogBlend } from '../catalog';
import { listHouseOwners } from './house-names';
import {
  isVerbatimMatch,
  rankCandidates,
  toBlendMatch,
  type BlendMatch,
  type Candidate,
} from './rank-candidates';
import type { SearchIndex } from './search-index';
import { parseQuery, type TermMatch } from './term-matches';
import { isFillerWord, isGenericWord, isNumber, omitWords, splitWords } from './words';

const MAX_CANDIDATE_COUNT = 5;
const MIN_RELIABLE_INITIALS_LENGTH = 3;
const MIN_RELIABLE_MISSPELLING_LENGTH = 6;
const YEAR_PATTERN = /^(19|20)\d\d$/;

export type BlendMatchResult =
  | { kind: 'certain'; match: BlendMatch }
  | { kind: 'doubtful'; candidates: BlendMatch[] }
  | { kind: 'unknown' };

function isReliableMatch({ field, kind, phrase }: TermMatch, indexes: SearchIndex[]): boolean {
  if (phrase.words.every(isFillerWord)) return true;
  if (field === 'initials') return phrase.text.length >= MIN_RELIABLE_INITIALS_LENGTH;
  if (field === 'houseWord') return false;
  if (kind !== 'oneEdit') return kind === 'exact' || kind === 'synonym';
  // A word that occurs in another blend's name is probably meant as typed.
  const isKnownWord = field === 'name' && indexes.some((index) => index.name.hasTerm(phrase.text));
  return !isKnownWord && phrase.text.length >= MIN_RELIABLE_MISSPELLING_LENGTH;
}

/** Whether `word` only restates the cut of `blend`, as in "Stonehaven Flake". */
function isCutOfBlend(word: string, blend: Blend): boolean {
  return word === blend.cut || (word === 'mixture' && blend.cut === 'ribbon');
}

function hasExtraWords({ entry, queryMask }: Candidate, queryWords: string[]): boolean {
  return omitWords(queryWords, queryMask).some(
    (word) => !isFillerWord(word) && !isCutOfBlend(word, entry.blend),
  );
}

function listMissingWords({ entry, nameMask }: Candidate): string[] {
  return omitWords(entry.nameWords, nameMask).filter((word) => !isFillerWord(word));
}

function hasHouse({ matches }: Candidate): boolean {
  return matches.some(({ field }) => field === 'house' || field === 'related');
}

/** Whether the query has the name apart from its cut, its series or a leading stock number. */
function hasDistinctiveWords(candidate: Candidate): boolean {
  const { blend, nameWords } = candidate.entry;
  const optionalWords = isCatalogBlend(blend) ? splitWords(blend.series ?? '') : [];
  if (nameWords[0] === 'no') optionalWords.push(...nameWords.slice(1, 2));
  const missingWords = listMissingWords(candidate);
  return (
    missingWords.every((word) => isGenericWord(word) || optionalWords.includes(word)) &&
    nameWords.some((word) => !isGenericWord(word) && !missingWords.includes(word))
  );
}

/** Whether the query is a usual short form: "Best Brown", "McClelland 5100" or the brand "Escudo". */
function isShortForm(candidate: Candidate): boolean {
  const nameMatches = candidate.matches.filter(({ field }) => field === 'name');
  const hasStockNumber = nameMatches.some(({ phrase }) =>
    phrase.words.some((word) => isNumber(word) && !YEAR_PATTERN.test(word)),
  );
  const isBrandAlone =
    candidate.matches.every(({ field }) => field === 'house') &&
    listHouseOwners(candidate.entry.house).length > 0;
  return hasDistinctiveWords(candidate) || (hasStockNumber && hasHouse(candidate)) || isBrandAlone;
}

/** The candidates that pass `isPreferred`, or all of `candidates` when none does. */
function preferCandidates(
  candidates: Candidate[],
  isPreferred: (candidate: Candidate) => boolean,
): Candidate[] {
  const preferredCandidates = candidates.filter(isPreferred);
  return preferredCandidates.length > 0 ? preferredCandidates : candidates;
}

/** The only one of `candidates`, each of which matches all of `queryWords`, that the query can mean. */
function findUnambiguousCandidate(candidates: Candidate[], queryWords: string[]): Candidate | undefined {
  let finalists = preferCandidates(candidates, (candidate) => listMissingWords(candidate).length === 0);
  finalists = preferCandidates(finalists, ({ matches }) => matches.every(({ quality }) => quality === 1));
  finalists = preferCandidates(finalists, ({ entry }) => entry.nameWords.join(' ') === queryWords.join(' '));
  const [finalist] = finalists;
  if (!finalist || finalists.length > 1) return undefined;
  if (listMissingWords(finalist).length > 0 && !isShortForm(finalist)) return undefined;
  // "Balkan" is one blend's whole name, but without a house it may be short for a better-known one.
  const hasBetterKnownRival = candidates.some(
    ({ entry, queryCoverage }) => entry.rank < finalist.entry.rank && queryCoverage >= finalist.queryCoverage,
  );
  return hasHouse(finalist) || !hasBetterKnownRival ? finalist : undefined;
}

/** Resolves an imported name, which nobody reviews when the result is 'certain'. */
export function matchBlendName({ house, name }: BlendName, indexes: SearchIndex[]): BlendMatchResult {
  const queryWords = parseQuery(`${house} ${name}`, indexes);
  const candidates = rankCandidates(queryWords, indexes);
  const verbatimCandidate = candidates.find((candidate) => isVerbatimMatch(candidate, queryWords));
  if (verbatimCandidate) return { kind: 'certain', match: toBlendMatch(verbatimCandidate) };

  const fullCandidates = candidates.filter((candidate) => !hasExtraWords(candidate, queryWords));
  const finalist = findUnambiguousCandidate(fullCandidates, queryWords);
  if (finalist?.matches.every((match) => isReliableMatch(match, indexes))) {
    return { kind: 'certain', match: toBlendMatch(finalist) };
  }

  const plausibleCandidates = candidates.filter(
    (candidate) => !hasExtraWords(candidate, queryWords) || hasDistinctiveWords(candidate),
  );
  if (plausibleCandidates.length === 0) return { kind: 'unknown' };
  return {
    kind: 'doubtful',
    candidates: plausibleCandidates.slice(0, MAX_CANDIDATE_COUNT).map(toBlendMatch),
  };
}
