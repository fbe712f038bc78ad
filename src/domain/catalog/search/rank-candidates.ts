import type { Blend, BlendName } from '../blend-facts';
import type { IndexEntry, Posting, SearchIndex } from './search-index';
import { listTermMatches, MIN_PREFIX_LENGTH, type TermMatch } from './term-matches';
import { sumWordWeights } from './words';

const QUERY_COVERAGE_POINTS = 10;
const NAME_COVERAGE_POINTS = 2;
/** Subtracted for each unit of the natural logarithm of a blend's rank. */
const RANK_POINTS = 0.25;
/** More than the rank can subtract, so that a house and name typed in full always come first. */
const VERBATIM_POINTS = 3;
const FRAGMENT_COVERAGE_FACTOR = 0.4;
const MIN_QUERY_COVERAGE = 0.4;
/** A candidate whose `queryCoverage` is further than this below the best is dropped. */
const MAX_QUERY_COVERAGE_GAP = 0.25;
const FLOAT_TOLERANCE = 1e-9;

export interface BlendMatch {
  blend: Blend;
  /** Set only when the query used a former name of `blend`. */
  formerName: BlendName | null;
}

export interface Candidate {
  entry: IndexEntry;
  matches: TermMatch[];
  /** The matched words of the query and of `entry.nameWords`, as bit masks. */
  queryMask: number;
  nameMask: number;
  /** The matched share of the query's weight, discounted by match quality. */
  queryCoverage: number;
  /** The matched share of the name's weight. */
  nameCoverage: number;
  score: number;
}

function createCandidate(entry: IndexEntry): Candidate {
  return { entry, matches: [], queryMask: 0, nameMask: 0, queryCoverage: 0, nameCoverage: 0, score: 0 };
}

/** Whether the typed text is a prefix or only two initials, either of which fits many names by chance. */
function isFragment({ field, kind, phrase }: TermMatch): boolean {
  return kind === 'prefix' || (field === 'initials' && phrase.text.length === 2);
}

/** Each word of the query and of the name is used once, by the first match that reaches it. */
function applyMatch(candidate: Candidate, match: TermMatch, posting: Posting, queryShare: number): void {
  if (candidate.queryMask & match.phrase.wordMask || candidate.nameMask & posting.nameMask) return;
  candidate.matches.push(match);
  candidate.queryMask |= match.phrase.wordMask;
  candidate.nameMask |= posting.nameMask;
  candidate.queryCoverage += queryShare * match.quality;
  candidate.nameCoverage += posting.nameShare * (isFragment(match) ? FRAGMENT_COVERAGE_FACTOR : 1);
}

function collectCandidates(queryWords: string[], indexes: SearchIndex[]): Candidate[] {
  const queryWeight = sumWordWeights(queryWords);
  const candidatesByEntry = new Map<IndexEntry, Candidate>();
  for (const match of indexes.flatMap((index) => listTermMatches(queryWords, index))) {
    const queryShare = sumWordWeights(match.phrase.words) / queryWeight;
    for (const posting of match.postings) {
      for (const entry of posting.entries) {
        const candidate = candidatesByEntry.get(entry) ?? createCandidate(entry);
        candidatesByEntry.set(entry, candidate);
        applyMatch(candidate, match, posting, queryShare);
      }
    }
  }
  return [...candidatesByEntry.values()];
}

/** Whether `queryText` is the start of the name of `entry`, with or without its house. */
function isNamePrefix(queryText: string, entry: IndexEntry): boolean {
  return (
    queryText.length >= MIN_PREFIX_LENGTH &&
    (entry.nameText.startsWith(queryText) || entry.fullText.startsWith(queryText))
  );
}

function computeScore({ entry, queryCoverage, nameCoverage }: Candidate, queryText: string): number {
  // A prefix counts as a full match, so "night" matches Nightcap as well as it matches Bayou Night.
  const coverage = isNamePrefix(queryText, entry) ? 1 : queryCoverage;
  return (
    QUERY_COVERAGE_POINTS * coverage +
    NAME_COVERAGE_POINTS * nameCoverage * coverage -
    RANK_POINTS * Math.log(entry.rank) +
    (queryText === entry.fullText ? VERBATIM_POINTS : 0)
  );
}

/** Compares two names of one blend. A former name wins only by matching more of the query. */
function isBetterName(candidate: Candidate, other: Candidate): boolean {
  const isFormerName = candidate.entry.formerName !== null;
  if (isFormerName === (other.entry.formerName !== null)) return candidate.score > other.score;
  const coverageGain = candidate.queryCoverage - other.queryCoverage;
  return coverageGain > (isFormerName ? FLOAT_TOLERANCE : -FLOAT_TOLERANCE);
}

/** One candidate for each blend that matches `queryWords`, best first. */
export function rankCandidates(queryWords: string[], indexes: SearchIndex[]): Candidate[] {
  const queryText = queryWords.join(' ');
  const candidates = collectCandidates(queryWords, indexes);
  const bestCoverage = candidates.reduce((best, candidate) => Math.max(best, candidate.queryCoverage), 0);
  const minCoverage = Math.max(MIN_QUERY_COVERAGE, bestCoverage - MAX_QUERY_COVERAGE_GAP);
  const candidatesByBlend = new Map<Blend, Candidate>();
  for (const candidate of candidates) {
    if (candidate.queryCoverage < minCoverage) continue;
    candidate.score = computeScore(candidate, queryText);
    const other = candidatesByBlend.get(candidate.entry.blend);
    if (!other || isBetterName(candidate, other)) candidatesByBlend.set(candidate.entry.blend, candidate);
  }
  return [...candidatesByBlend.values()].sort((left, right) => right.score - left.score);
}

export function toBlendMatch({ entry }: Candidate): BlendMatch {
  return { blend: entry.blend, formerName: entry.formerName };
}
