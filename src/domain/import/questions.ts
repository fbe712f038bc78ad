import type { ParseResult } from '../quantities/parse-result';
import type { Field, ImportKind } from './layout/fields';

/** Everything that the collector has chosen about one table. */
export interface ImportAnswers {
  kind: ImportKind | null;
  /** Corrected fields by column index. */
  fields: Record<number, Field>;
  /** A choice's value or typed text, by question id. */
  replies: Record<string, string | null>;
}

export const NO_ANSWERS: ImportAnswers = { kind: null, fields: {}, replies: {} };

export interface Choice {
  value: string;
  label: string;
}

export interface Question {
  /** Rows that raise the same id share one question. */
  id: string;
  prompt: string;
  /**
   * `required` blocks the import until answered. `optional` has a `fallback` that invents nothing. `settled` was
   * answered by the file itself, and the collector may still correct it.
   */
  mode: 'required' | 'optional' | 'settled';
  choices: Choice[];
  /** The reply that applies until there is one. */
  fallback: string;
  /** The only plausible choice, if there is one. Such questions can be answered all at once. */
  suggestion?: string;
  /** Present when the collector may type a reply. */
  input?: { label: string; parse: (text: string) => ParseResult<unknown> };
}

export interface AskedQuestion extends Question {
  rowNumbers: number[];
  reply: string | null;
}

export function isBlocking({ mode, reply }: AskedQuestion): boolean {
  return mode === 'required' && reply === null;
}

/** Lists each question once, with the rows that raised it. */
export function mergeQuestions(
  rows: { rowNumber: number; questions: Question[] }[],
  { replies }: ImportAnswers,
): AskedQuestion[] {
  const questionsById = new Map<string, AskedQuestion>();
  for (const { rowNumber, questions } of rows) {
    for (const question of questions) {
      const merged = questionsById.get(question.id) ?? {
        ...question,
        rowNumbers: [],
        reply: replies[question.id] ?? null,
      };
      if (merged.rowNumbers.at(-1) !== rowNumber) merged.rowNumbers.push(rowNumber);
      questionsById.set(question.id, merged);
    }
  }
  return [...questionsById.values()];
}
