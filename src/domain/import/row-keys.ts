import { getDatePart, type WallClockTime } from '../dates/calendar-date';
import { groupBy } from '../lists';
import { diffRecord } from '../records/edit';
import { recordIdSchema } from '../records/record';
import { foldText } from '../text/fold-text';
import { hashText } from '../text/hash-text';
import { listInputs } from './drafts';
import { type ImportContext, type ImportedRecord, omitTombstones, toIdKey } from './import-context';
import type { Field, ImportKind } from './layout/fields';
import type { Question } from './questions';
import type { ReadRow } from './read-row';

// A row key is `subject.content.occurrence`: hashes of what the row names and of all its cells, then a number that
// tells twin containers apart. A row from our own export is keyed by its record's id instead.

const SUBJECT_FIELDS: Field[] = ['house', 'blend', 'maker', 'name', 'shape'];

const CHANGED_ROWS_QUESTION: Question = {
  id: 'changedRows',
  prompt: 'Some rows name things that you imported before, but with other details. Are they the same ones?',
  mode: 'required',
  choices: [
    { value: 'skip', label: 'Yes, skip them' },
    { value: 'add', label: 'No, add them as new' },
  ],
  fallback: 'skip',
};

function getSubject(rowKey: string): string {
  return rowKey.slice(0, rowKey.indexOf('.'));
}

/** The same for either order of day and month, since a key must not depend on an answer. */
function getOrderFreeDate({ tastedAt }: { tastedAt: WallClockTime }): string {
  return getDatePart(tastedAt).split('-').sort().join(' ');
}

function hashRow({ reader, drafts }: ReadRow): string {
  const subject = [
    ...SUBJECT_FIELDS.map(reader.getText),
    ...listInputs(drafts, 'pages').map(getOrderFreeDate),
  ].join(' ');
  const cells = reader.layout.columns
    .filter(({ field }) => field !== 'ignored')
    .map(({ index }) => foldText(reader.cells[index] ?? ''));
  return `${hashText(foldText(subject))}.${hashText(cells.filter(Boolean).sort().join('\n'))}`;
}

/** For each exported id, the row that it belongs to. A copy of that row, made in a spreadsheet, is a new record. */
function findIdKeys(rows: ReadRow[], context: ImportContext): Map<ReadRow, string> {
  const idKeys = new Map<ReadRow, string>();
  for (const [recordId, group] of groupBy(rows, ({ reader }) => reader.getText('recordId'))) {
    if (!recordIdSchema.safeParse(recordId).success) continue;
    const record = context.findRecord(toIdKey(recordId));
    const isUnchanged = ({ drafts }: ReadRow): boolean =>
      drafts.some(({ input }) => record && Object.keys(diffRecord(record, input, '')).length === 0);
    idKeys.set(group.find(isUnchanged) ?? group[0], toIdKey(recordId));
  }
  return idKeys;
}

export function assignRowKeys(rows: ReadRow[], context: ImportContext): ReadRow[] {
  const idKeys = findIdKeys(rows, context);
  const occurrenceCounts = new Map<string, number>();
  return rows.map((row) => {
    const hash = hashRow(row);
    const firstOccurrence = occurrenceCounts.get(hash) ?? 0;
    occurrenceCounts.set(hash, firstOccurrence + row.drafts.length);
    const drafts = row.drafts.map((draft, index) => {
      const idKey = index === 0 ? idKeys.get(row) : undefined;
      return { ...draft, rowKey: idKey ?? `${hash}.${firstOccurrence + index}` };
    });
    return { ...row, drafts };
  });
}

/** Removes the drafts that the journal has, and asks about those that may be edited rows of an earlier import. */
export function omitImportedDrafts(rows: ReadRow[], kind: ImportKind, context: ImportContext): ReadRow[] {
  const matchedRecords = new Set(
    rows.flatMap(({ drafts }) => drafts.map(({ rowKey }) => context.findRecord(rowKey))),
  );
  const unmatchedRecords = omitTombstones<ImportedRecord>(context.journal[kind]).filter(
    (record) => !matchedRecords.has(record),
  );
  const unmatchedBySubject = groupBy(unmatchedRecords, ({ importSource }) =>
    getSubject(importSource?.rowKey ?? ''),
  );
  return rows.map((row) => {
    const drafts = row.drafts.filter(({ rowKey }) => {
      if (context.findRecord(rowKey)) return false;
      const similarRecord = !row.reader.isExported && unmatchedBySubject.get(getSubject(rowKey))?.pop();
      return !similarRecord || row.reader.askQuestion(CHANGED_ROWS_QUESTION) === 'add';
    });
    return { ...row, drafts };
  });
}
