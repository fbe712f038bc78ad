import { unescapeFormula } from '../../export/formula-escape';
import type { Draft } from '../drafts';
import { cleanCell } from '../files/table';
import type { ImportContext } from '../import-context';
import { findColumn, getCell, type Layout } from '../layout/detect-layout';
import type { Field } from '../layout/fields';
import type { Column } from '../layout/map-columns';
import type { DataRow } from '../layout/select-rows';
import type { ImportAnswers, Question } from '../questions';
import type { Conventions } from './conventions';

/** What every row of one table is read with. */
export interface Sheet {
  layout: Layout;
  conventions: Conventions;
  context: ImportContext;
  answers: ImportAnswers;
}

/** Reads one row's cells by field, and collects the questions, notes and related records that come of them. */
export interface RowReader extends Sheet, DataRow {
  /** True for a row that our own export wrote, whose cells are exact and complete. */
  isExported: boolean;
  questions: Question[];
  /** Custom blends and pipes that the row names and that the journal lacks. */
  relatedDrafts: Draft[];
  getText: (field: Field) => string;
  getHeader: (field: Field) => string;
  /** Records `question` and returns the reply to it, or its fallback. */
  askQuestion: (question: Question) => string;
  /** Returns the id by which the row's records name `draft`. One that an earlier import made is used again. */
  addRelatedDraft: (draft: Draft) => string;
  /** Marks a cell that its field could not hold in full. */
  keepInNotes: (field: Field) => void;
  /** The notes, then each cell without a field or marked by `keepInNotes`. Call it after reading the other fields. */
  buildNotes: () => string;
}

/** Flags that other apps export on every row, at their default values. */
const DEFAULT_FLAG_PATTERN = /^(((is )?favorite|disliked): (false|no)|production status: true)$/i;

export function createRowReader(sheet: Sheet, row: DataRow): RowReader {
  const { layout, answers } = sheet;
  const isExported = getCell(layout, row, 'recordId') !== '';
  const questions: Question[] = [];
  const relatedDrafts: Draft[] = [];
  const keptFields = new Set<Field>(['extra']);

  function readColumn(column: Column | undefined): string {
    const cell = column && row.cells[column.index];
    if (!cell) return '';
    return unescapeFormula(isExported ? cell : cleanCell(cell));
  }

  function buildNotes(): string {
    const notes = layout.columns.filter(({ field }) => field === 'notes').map(readColumn);
    const labelledCells = layout.columns
      .filter((column) => keptFields.has(column.field) && readColumn(column) !== '')
      .map((column) => `${column.header}: ${readColumn(column)}`)
      .filter((line) => !DEFAULT_FLAG_PATTERN.test(line));
    return [...notes, ...labelledCells].filter(Boolean).join('\n');
  }

  return {
    isExported,
    questions,
    relatedDrafts,
    getText: (field) => readColumn(findColumn(layout, field)),
    getHeader: (field) => findColumn(layout, field)?.header ?? '',
    askQuestion: (question) => {
      questions.push(question);
      return answers.replies[question.id] ?? question.fallback;
    },
    addRelatedDraft: (draft) => {
      const record = sheet.context.findRecord(draft.rowKey);
      if (record && !record.isDeleted) return record.id;
      relatedDrafts.push(draft);
      return draft.rowKey;
    },
    keepInNotes: (field) => keptFields.add(field),
    buildNotes,
    ...sheet,
    ...row,
  };
}
