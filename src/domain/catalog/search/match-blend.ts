import type { BlendName } from '../blend-facts';
import {
  hasDistinctiveWords,
  hasExtraWords,
  hasHouse,
  isReliableMatch,
  isShortForm,
  listMissingWords,
} from './match-evidence';
import { rankCandidates, toBlendMatch, type BlendMatch, type Candidate } from './rank-candidates';
import type { SearchIndex } from './search-index';
import { parseQuery } from './term-matches';
import { isGenericWord } from './words';

const MAX_CANDIDATE_COUNT = 5;

export type BlendMatchResult =
  | { kind: 'certain'; match: BlendMatch }
  | { kind: 'doubtful'; candidates: BlendMatch[] }
  | { kind: 'unknown' };

/** The candidates that pass `isPreferred`, or all of `candidates` when none does. */
function preferCandidates(
  candidates: Candidate[],
  isPreferred: (candidate: Candidate) => boolean,
): Candidate[] {
  const preferredCandidates = candidates.filter(isPreferred);
  return preferredCandidates.length > 0 ? preferredCandidates : candidates;
}

/** The only one of `candidates`, each of which matches all of `queryText`, that the query can mean. */
function findUnambiguousCandidate(candidates: Candidate[], queryText: string): Candidate | undefined {
  let finalists = preferCandidates(candidates, (candidate) => listMissingWords(candidate).length === 0);
  finalists = preferCandidates(
    finalists,
    (candidate) => hasDistinctiveWords(candidate) && !listMissingWords(candidate).some(isGenericWord),
  );
  finalists = preferCandidates(finalists, ({ matches }) => matches.every(({ quality }) => quality === 1));
  finalists = preferCandidates(finalists, ({ entry }) => entry.nameText === queryText);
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
  const queryText = queryWords.join(' ');
  const verbatimCandidate = candidates.find(({ entry }) => entry.fullText === queryText);
  if (verbatimCandidate) return { kind: 'certain', match: toBlendMatch(verbatimCandidate) };

  const fullCandidates = candidates.filter((candidate) => !hasExtraWords(candidate, queryWords));
  const finalist = findUnambiguousCandidate(fullCandidates, queryText);
  if (finalist?.matches.every((match) => isReliableMatch(match, finalist, indexes))) {
    return { kind: 'certain', match: toBlendMatch(finalist) };
  }

  const topCoverage = candidates[0]?.queryCoverage ?? 0;
  const plausibleCandidates = candidates.filter(
    (candidate) =>
      !hasExtraWords(candidate, queryWords) ||
      (hasDistinctiveWords(candidate) && candidate.queryCoverage >= topCoverage),
  );
  if (plausibleCandidates.length === 0) return { kind: 'unknown' };
  return {
    kind: 'doubtful',
    candidates: plausibleCandidates.slice(0, MAX_CANDIDATE_COUNT).map(toBlendMatch),
  };
}
