import type { BlendSearch } from '../../catalog/search/blend-search';
import { isDittoMark, isUnknown } from '../cells/vocabulary';
import { cleanCell, type TableRow } from '../files/table';
import type { ImportAnswers } from '../questions';
import type { Field, ImportKind } from './fields';
import { guessField, guessNameField } from './guess-from-cells';
import { HEADER_WORDS } from './header-words';
import { createHeaderMatcher, findKeywordMatch, type HeaderMatch } from './match-header';
import type { Format } from './known-formats';
import { refineByOtherFields, refineCellarField } from './refine-field';

export interface Column {
  index: number;
  /** The heading, or "Column C" when there is none. */
  header: string;
  field: Field;
  /** What the heading, the cells or the collector said it holds, even if a closer column got that field. */
  claimedField: Field | null;
  /** The first filled cells. */
  samples: string[];
}

interface MappingOptions {
  kind: ImportKind;
  format: Format;
  /** The collector's corrections, by column index. */
  chosenFields: Record<number, Field>;
  matchBlend: BlendSearch['matchBlend'];
}

const SAMPLE_COUNT = 30;
const EXPORT_ONLY_FIELDS: Field[] = ['recordId', 'pipeId', 'cellarItemId', 'stampCode'];
const CHOSEN_RANK = -1;
const GUESSED_RANK = 100;
/** The fields that several columns may share. */
const REPEATABLE_FIELDS: Field[] = ['headedCount', 'notes', 'extra', 'ignored'];

function getColumnLetters(index: number): string {
  const letter = String.fromCharCode('A'.charCodeAt(0) + (index % 26));
  return index < 26 ? letter : getColumnLetters(Math.floor(index / 26) - 1) + letter;
}

/** The first filled cells of each column, by column index. */
function collectSamples(headers: string[], rows: TableRow[]): string[][] {
  const samples = headers.map((): string[] => []);
  for (const { cells } of rows) {
    cells.forEach((cell, index) => {
      const columnSamples = (samples[index] ??= []);
      if (columnSamples.length < SAMPLE_COUNT && !isUnknown(cell.trim()) && !isDittoMark(cell))
        columnSamples.push(cleanCell(cell));
    });
  }
  return samples;
}

function toMatch(field: Field | null, rank: number): HeaderMatch | null {
  return field && { field, rank };
}

/** Gives each column a field. Where several columns claim one field, all but the closest go to the notes. */
export function mapColumns(headers: string[], rows: TableRow[], options: MappingOptions): Column[] {
  const { kind, format, chosenFields, matchBlend } = options;
  const headerWords = { ...HEADER_WORDS[kind], ...format.headerWords };
  const matchHeader = createHeaderMatcher(headerWords);
  const hasNameHeader = kind === 'pipes' || headers.some((header) => matchHeader(header)?.field === 'blend');
  const samplesByIndex = collectSamples(headers, rows);

  function matchColumn(samples: string[], index: number): HeaderMatch | null {
    const header = headers[index] ?? '';
    if (chosenFields[index]) return { field: chosenFields[index], rank: CHOSEN_RANK };
    const match = matchHeader(header) ?? findKeywordMatch(header, headerWords);
    const guessName = (): Field | null => (hasNameHeader ? null : guessNameField(samples, matchBlend));
    if (!match) return toMatch(guessField(kind, header, samples) ?? guessName(), GUESSED_RANK);
    // A shop's invoice names its products under Description, and a plain list may be titled Cellar or Open.
    if (match.field === 'notes' || samplesByIndex.length === 1)
      return toMatch(guessName(), GUESSED_RANK) ?? match;
    return kind === 'cellarItems'
      ? toMatch(refineCellarField(match.field, header, samples), match.rank)
      : match;
  }

  const initialMatches = samplesByIndex.map(matchColumn);
  const sheetFields = initialMatches.flatMap((match) => match?.field ?? []);
  const matches = initialMatches.map((match, index) =>
    match && match.rank !== CHOSEN_RANK
      ? toMatch(refineByOtherFields(match.field, headers[index] ?? '', sheetFields), match.rank)
      : match,
  );
  const closestColumns = new Map<Field, { index: number; rank: number }>();
  matches.forEach((match, index) => {
    if (match && match.rank < (closestColumns.get(match.field)?.rank ?? Infinity))
      closestColumns.set(match.field, { index, rank: match.rank });
  });

  return samplesByIndex.flatMap((samples, index) => {
    const match = matches[index];
    if (!headers[index] && samples.length === 0) return [];
    const isUsed =
      match && (REPEATABLE_FIELDS.includes(match.field) || closestColumns.get(match.field)?.index === index);
    const header = headers[index] || `Column ${getColumnLetters(index)}`;
    return {
      index,
      header,
      field: isUsed ? match.field : 'extra',
      claimedField: match?.field ?? null,
      samples,
    };
  });
}

/** The fields that the collector may give a column. */
export function listAssignableFields(kind: ImportKind, format: Format): Field[] {
  const fields = Object.keys({ ...HEADER_WORDS[kind], ...format.headerWords }) as Field[];
  return fields.filter((field) => format.id === 'own' || !EXPORT_ONLY_FIELDS.includes(field));
}

/** Records a corrected column. An earlier correction that gave `field` to another column is withdrawn. */
export function assignField(answers: ImportAnswers, index: number, field: Field): ImportAnswers {
  const otherEntries = Object.entries(answers.fields).filter(
    ([, other]) => other !== field || REPEATABLE_FIELDS.includes(field),
  );
  return { ...answers, fields: { ...Object.fromEntries(otherEntries), [index]: field } };
}
