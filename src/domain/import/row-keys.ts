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

// A row key is `subject.content.occurrence`: a hash of what the row names, a hash of all its cells and its sheet's
// name, and a number that tells twin containers apart. A row from our own export is keyed by its record's id instead.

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

function splitRowKey(rowKey = ''): { subject: string; content: string } {
  const [subject = '', content = ''] = rowKey.split('.');
  return { subject, content };
}

/** The same for either order of day and month, since a key must not depend on an answer. */
function getOrderFreeDate({ tastedAt }: { tastedAt: WallClockTime }): string {
  return getDatePart(tastedAt).split('-').sort().join(' ');
}

function hashRow({ reader, drafts }: ReadRow, sheetName: string): string {
  const subject = [
    ...SUBJECT_FIELDS.map(reader.getText),
    ...listInputs(drafts, 'pages').map(getOrderFreeDate),
  ].join(' ');
  const cells = reader.layout.columns
    .filter(({ field }) => field !== 'ignored')
    .map(({ index }) => foldText(reader.cells[index] ?? ''));
  const content = [...cells, sheetName].filter(Boolean).sort().join('\n');
  return `${hashText(foldText(subject))}.${hashText(content)}`;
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

export function assignRowKeys(rows: ReadRow[], sheetName: string, context: ImportContext): ReadRow[] {
  const idKeys = findIdKeys(rows, context);
  const occurrenceCounts = new Map<string, number>();

  function createHashKeys(row: ReadRow, keyCount: number): string[] {
    if (keyCount <= 0) return [];
    const hash = hashRow(row, sheetName);
    const firstOccurrence = occurrenceCounts.get(hash) ?? 0;
    occurrenceCounts.set(hash, firstOccurrence + keyCount);
    return Array.from({ length: keyCount }, (_value, index) => `${hash}.${firstOccurrence + index}`);
  }

  return rows.map((row) => {
    const idKey = idKeys.get(row);
    const rowKeys = idKey
      ? [idKey, ...createHashKeys(row, row.drafts.length - 1)]
      : createHashKeys(row, row.drafts.length);
    return { ...row, drafts: row.drafts.map((draft, index) => ({ ...draft, rowKey: rowKeys[index] ?? '' })) };
  });
}

/**
 * Removes the drafts that the journal has. Asks about those that share only their subject with an imported record,
 * as an edited row does, or only their content, as a row does whose columns were mapped differently.
 */
export function omitImportedDrafts(rows: ReadRow[], kind: ImportKind, context: ImportContext): ReadRow[] {
  const matchedRecords = new Set(
    rows.flatMap(({ drafts }) => drafts.map(({ rowKey }) => context.findRecord(rowKey))),
  );
  const unmatchedKeys = omitTombstones<ImportedRecord>(context.journal[kind])
    .filter((record) => !matchedRecords.has(record))
    .map(({ importSource }) => splitRowKey(importSource?.rowKey));
  const keysBySubject = groupBy(unmatchedKeys, ({ subject }) => subject);
  const keysByContent = groupBy(unmatchedKeys, ({ content }) => content);

  /** Uses up the record that it finds, so that a count that grew still adds its new containers. */
  function takeSimilarRecord(rowKey: string): boolean {
    const { subject, content } = splitRowKey(rowKey);
    return (keysBySubject.get(subject) ?? keysByContent.get(content))?.pop() !== undefined;
  }

  return rows.map((row) => {
    const drafts = row.drafts.filter(({ rowKey }) => {
      if (context.findRecord(rowKey)) return false;
      const mayBeImported = !row.reader.isExported && takeSimilarRecord(rowKey);
      return !mayBeImported || row.reader.askQuestion(CHANGED_ROWS_QUESTION) === 'add';
    });
    return { ...row, drafts };
  });
}
