import { isKnownBlend } from '../blend-matcher';
import type { Tables } from '../files/read-tables';
import { cleanCell, listFilledCells, type Table, type TableRow } from '../files/table';
import type { ImportContext } from '../import-context';
import { type Field, IMPORT_KINDS, type ImportKind } from './fields';
import { guessField } from './guess-from-cells';
import { HEADER_WORDS } from './header-words';
import { restorePipeKeeperHeaders } from './known-formats';
import { createHeaderMatcher } from './match-header';

interface HeaderCandidate {
  kind: ImportKind;
  rowNumber: number;
  headers: string[];
  score: number;
}

const MAX_TITLE_ROW_COUNT = 30;
const MAX_SCORED_COLUMN_COUNT = 100;
const MAX_HEADER_LENGTH = 120;
const MIN_CERTAIN_SCORE = 2;
/** How strongly a heading points to its kind of sheet. Any other known heading scores 1. */
const SCORES_BY_FIELD: Partial<Record<Field, number>> = {
  count: 4,
  container: 4,
  cellaredAt: 4,
  openedAt: 4,
  material: 4,
  pipe: 4,
  time: 4,
  stampCode: 4,
  shape: 3,
  weight: 2,
  cost: 2,
  extra: 0,
};
/** A cell of a second heading row, such as "(g)". */
const UNIT_CELL_PATTERN = /^([([].*[)\]]|g|grams|oz|lbs?|[$€£-]|USD|EUR|GBP)$/;
/** "Pipe" as the first heading, or a pipe's part as any. Such a sheet may still have a weight and a tobacco. */
const RACK_HEADERS_PATTERN = /^pipe\t|\t(stem|chamber|stamping)\b/i;
const RACK_HEADERS_SCORE = 3;
/** After such a first cell, "50g" is a heading too. */
const BLEND_HEADER_PATTERN = /^(blend|tobacco|name)( name)?$/i;

function scoreFields(kind: ImportKind, fields: Set<Field>): number {
  const score = [...fields].reduce((sum, field) => sum + (SCORES_BY_FIELD[field] ?? 1), 0);
  const hasLogFields = fields.has('tastedAt') && (fields.has('blend') || fields.has('rating'));
  if (kind === 'pages' && !hasLogFields) return 0;
  // One known word may as well be a title or a cell.
  if (fields.size === 1) return Math.min(score, 1);
  return kind !== 'pipes' && !fields.has('blend') ? score / 2 : score;
}

/** Each of the first rows read as the headings of each kind, best first. `preferredKind` wins a tie. */
function listHeaderCandidates(rows: TableRow[], preferredKind: ImportKind): HeaderCandidate[] {
  const candidates = [...new Set([preferredKind, ...IMPORT_KINDS])].flatMap((kind) => {
    const matchHeader = createHeaderMatcher(HEADER_WORDS[kind]);
    return rows.slice(0, MAX_TITLE_ROW_COUNT).map(({ rowNumber, cells }, index) => {
      const cleanedCells = cells.map((cell) => cleanCell(cell).slice(0, MAX_HEADER_LENGTH));
      const headers = restorePipeKeeperHeaders(cleanedCells, rows[index + 1]);
      const words = headers.slice(0, MAX_SCORED_COLUMN_COUNT).filter((header) => /^\D/.test(header));
      const fields = words.flatMap(
        (header) => matchHeader(header)?.field ?? guessField(kind, header, []) ?? [],
      );
      const isRack = kind === 'pipes' && fields.length > 1 && RACK_HEADERS_PATTERN.test(words.join('\t'));
      const score = scoreFields(kind, new Set(fields)) + (isRack ? RACK_HEADERS_SCORE : 0);
      return { kind, rowNumber, headers, score };
    });
  });
  return candidates.sort((left, right) => right.score - left.score);
}

/** Headings in unknown words: the first row about as full as any, unless it holds a number or a blend. */
function findUnknownHeader(
  candidates: HeaderCandidate[],
  context: ImportContext,
): HeaderCandidate | undefined {
  const countCells = ({ headers }: HeaderCandidate): number => listFilledCells(headers).length;
  const maxCellCount = Math.max(...candidates.map(countCells));
  const [candidate] = candidates
    .filter((other) => countCells(other) > maxCellCount / 2)
    .sort((left, right) => left.rowNumber - right.rowNumber);
  const cells = listFilledCells(candidate?.headers ?? []);
  const names = [cells.slice(0, 1), cells.slice(0, 2)].map((words) => words.join(' '));
  const hasBlend = names.some((name) => isKnownBlend(name, context.matchBlend));
  const isPlainList = maxCellCount === 1 && candidate?.score === 0;
  const hasNumber =
    !BLEND_HEADER_PATTERN.test(cells[0] ?? '') && cells.some((cell) => /^[$€£]?\d/.test(cell));
  return hasBlend || isPlainList || hasNumber ? undefined : candidate;
}

/** Joins a row of units under the headings to those headings. */
function includeUnitRow(header: HeaderCandidate, rows: TableRow[]): HeaderCandidate {
  const cells = rows.find(({ rowNumber }) => rowNumber === header.rowNumber + 1)?.cells.map(cleanCell);
  if (!cells || !listFilledCells(cells).every((cell) => UNIT_CELL_PATTERN.test(cell))) return header;
  const headers = header.headers.map((text, index) =>
    cells[index] ? `${text} (${cells[index].replace(/[()[\]]/g, '')})` : text,
  );
  return { ...header, headers, rowNumber: header.rowNumber + 1 };
}

/** The table's row of headings, or undefined when it has none. */
export function findHeader(rows: TableRow[], context: ImportContext): HeaderCandidate | undefined {
  const candidates = listHeaderCandidates(rows, context.preferredKind);
  const header =
    candidates.find(({ score }) => score >= MIN_CERTAIN_SCORE) ?? findUnknownHeader(candidates, context);
  return header && includeUnitRow(header, rows);
}

/** The sheet of a workbook to show first: the first of `preferredKind`, else the first with known headings. */
export function chooseTable(tables: Tables, preferredKind: ImportKind): Table {
  const knownTables = tables.flatMap((table) => {
    const [header] = listHeaderCandidates(table.rows, preferredKind);
    return header && header.score >= MIN_CERTAIN_SCORE ? { table, kind: header.kind } : [];
  });
  return (knownTables.find(({ kind }) => kind === preferredKind) ?? knownTables[0])?.table ?? tables[0];
}
