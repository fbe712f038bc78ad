import { distance } from 'fastest-levenshtein';

const MIN_LENGTH_FOR_ONE_EDIT = 4;
const MIN_LENGTH_FOR_TWO_EDITS = 6;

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

/** The Levenshtein distance, except that a lone transposition ("falke") is one edit. */
function countEdits(left: string, right: string): number {
  const editCount = distance(left, right);
  if (editCount !== 2 || left.length !== right.length) return editCount;
  const index = left.split('').findIndex((letter, letterIndex) => letter !== right[letterIndex]);
  return left[index] === right[index + 1] &&
    left[index + 1] === right[index] &&
    left.endsWith(right.slice(index + 2))
    ? 1
    : 2;
}
