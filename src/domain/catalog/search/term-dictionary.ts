import { distance } from 'fastest-levenshtein';

const MIN_LENGTH_FOR_ONE_EDIT = 4;
const MIN_LENGTH_FOR_TWO_EDITS = 6;
const SHORT_YEAR_PATTERN = /^\d\d$/;
const CONSONANTS_PATTERN = /^[b-df-hj-np-tv-z]{3,6}$/;
const DIMINUTIVE_PATTERN = /^([a-z]{4,})(?:y|ie)$/;

/** Maps terms to values, for lookup by exact text, by prefix and by edit distance. */
export class TermDictionary<Value> {
  private readonly valuesByTerm = new Map<string, Value[]>();
  private readonly termsByInitial = new Map<string, string[]>();

  addTerm(term: string, value: Value): void {
    if (!this.valuesByTerm.has(term)) appendValue(this.termsByInitial, term.charAt(0), term);
    appendValue(this.valuesByTerm, term, value);
  }

  hasTerm(term: string): boolean {
    return this.valuesByTerm.has(term);
  }

  getValues(term: string): Value[] {
    return this.valuesByTerm.get(term) ?? [];
  }

  /** The terms that extend `prefix`, shortest first. */
  findCompletions(prefix: string): string[] {
    return this.getTermsWithInitial(prefix)
      .filter((term) => term.length > prefix.length && term.startsWith(prefix))
      .sort((left, right) => left.length - right.length);
  }

  /** The terms that `text` may abbreviate: "98" for 1998, "sqdn" for Squadron, "stoney" for Stonehaven. */
  findExpansions(text: string): string[] {
    if (SHORT_YEAR_PATTERN.test(text)) return [`19${text}`, `20${text}`];
    if (this.hasTerm(text)) return [];
    if (CONSONANTS_PATTERN.test(text)) {
      const subsequencePattern = new RegExp(`^${[...text].join('.*')}`);
      return this.getTermsWithInitial(text).filter((term) => subsequencePattern.test(term));
    }
    const stem = DIMINUTIVE_PATTERN.exec(text)?.[1];
    return stem ? this.findCompletions(stem) : [];
  }

  /** The terms that have the first letter of `text` and are exactly `editCount` edits from it. */
  findSimilarTerms(text: string, editCount: 1 | 2): string[] {
    const minLength = editCount === 1 ? MIN_LENGTH_FOR_ONE_EDIT : MIN_LENGTH_FOR_TWO_EDITS;
    return this.getTermsWithInitial(text).filter(
      (term) =>
        Math.abs(term.length - text.length) <= editCount &&
        Math.max(term.length, text.length) >= minLength &&
        countEdits(text, term) === editCount,
    );
  }

  private getTermsWithInitial(text: string): string[] {
    return this.termsByInitial.get(text.charAt(0)) ?? [];
  }
}

export function appendValue<Value>(valuesByKey: Map<string, Value[]>, key: string, value: Value): void {
  const values = valuesByKey.get(key);
  if (values) values.push(value);
  else valuesByKey.set(key, [value]);
}

function sortLetters(text: string): string {
  return [...text].sort().join('');
}

/** The Levenshtein distance, except that one misplaced letter ("falke", "yatch") is one edit. */
function countEdits(left: string, right: string): number {
  const editCount = distance(left, right);
  return editCount === 2 && sortLetters(left) === sortLetters(right) ? 1 : editCount;
}
