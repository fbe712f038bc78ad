import { getFirstDay, type PartialDate } from '../../dates/calendar-date';
import { DISPOSAL_LABELS } from '../../disposal';
import { type Disposal, DISPOSAL_KINDS, UNDATED } from '../../records/schemas';
import { foldText } from '../../text/fold-text';
import { quoteCell } from '../cells/read-cell';
import { readDate } from '../cells/read-date';
import type { RowReader } from '../cells/row-reader';
import { findBoolean, findStatus, isUnknown, type Status } from '../cells/vocabulary';
import type { Choice } from '../questions';

const DISPOSAL_CHOICES: Choice[] = [
  ...DISPOSAL_KINDS.map((kind) => ({ value: kind, label: DISPOSAL_LABELS[kind] })),
  { value: 'skip', label: 'Skip these rows' },
];
const TIN_CHOICES: Choice[] = [
  { value: 'sealed', label: 'Sealed' },
  { value: 'open', label: 'Open' },
  { value: 'finished', label: 'Finished' },
  ...DISPOSAL_CHOICES,
];
const PIPE_CHOICES: Choice[] = [{ value: 'sealed', label: 'In my rack' }, ...DISPOSAL_CHOICES];

export const SKIPPED_STATUS_REASON = 'You chose to skip this status';

function guessStatus(row: RowReader, word: string): Status | null {
  const isSealed = findStatus(row.getHeader('status')) === 'sealed' ? findBoolean(word) : null;
  if (isSealed !== null) return isSealed ? 'sealed' : 'open';
  const status = findStatus(word);
  return row.layout.kind === 'pipes' && status === 'open' ? 'sealed' : status;
}

export function readStatus(row: RowReader): Status | 'skip' {
  const word = row.getText('status');
  if (isUnknown(word)) return 'sealed';
  const guess = guessStatus(row, word);
  if (!guess) row.keepInNotes('status');
  const reply = row.askQuestion({
    id: `status:${foldText(word) || word}`,
    prompt: `What does ${quoteCell(word)} under ${row.getHeader('status')} mean?`,
    mode: guess ? 'settled' : 'required',
    choices: row.layout.kind === 'pipes' ? PIPE_CHOICES : TIN_CHOICES,
    fallback: guess ?? 'sealed',
  });
  return findStatus(reply) ?? 'skip';
}

export function readDisposal(row: RowReader, status: Status): Disposal | null {
  const kind = DISPOSAL_KINDS.find((disposalKind) => disposalKind === status);
  return kind ? { kind, date: readDate(row, 'disposedAt') } : null;
}

/** Reads a date, or a yes or no. Returns UNDATED when the event happened on an unknown date. */
export function readEventDate(row: RowReader, field: 'openedAt' | 'finishedAt'): PartialDate | null {
  const text = row.getText(field);
  const hasHappened = findBoolean(text);
  if (hasHappened !== null) return hasHappened ? UNDATED : null;
  const status = findStatus(text);
  if (status) return status === 'finished' || (status === 'open' && field === 'openedAt') ? UNDATED : null;

  const date = readDate(row, field);
  if (!date) return /\d/.test(text) ? UNDATED : null;
  const isPlanned = !row.isExported && getFirstDay(date) > row.context.today;
  if (isPlanned) row.keepInNotes(field);
  return isPlanned ? null : date;
}
