import { getFirstDay, type PartialDate } from '../../dates/calendar-date';
import { DISPOSAL_LABELS } from '../../disposal';
import { type Disposal, DISPOSAL_KINDS, UNDATED } from '../../records/schemas';
import { foldText } from '../../text/fold-text';
import { quoteCell } from '../cells/read-cell';
import { readDate } from '../cells/read-date';
import type { RowReader } from '../cells/row-reader';
import { findBoolean, findInWords, findStatus, isUnknown, type Status } from '../cells/vocabulary';
import { findHeadingStatus } from '../layout/sections';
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

const STATUS_COUNTS_PATTERN = /^(?:(\d+) sealed\W+)?(\d+) open(?:ed)?(?:\W+(\d+) sealed)?$/i;

type EventField = 'openedAt' | 'finishedAt' | 'disposedAt';
/** The status words that, in place of an event's date, say that it happened. */
const STATUSES_BY_EVENT: Record<EventField, readonly Status[]> = {
  openedAt: ['open', 'finished'],
  finishedAt: ['finished'],
  disposedAt: DISPOSAL_KINDS,
};

export const SKIPPED_STATUS_REASON = 'Not in your collection, going by its status';

function guessStatus(row: RowReader, word: string): Status | null {
  const isSealed = findStatus(row.getHeader('status')) === 'sealed' ? findBoolean(word) : null;
  if (isSealed !== null) return isSealed ? 'sealed' : 'open';
  return findStatus(word);
}

function askStatus(row: RowReader, word: string, guess: Status | null): Status {
  const source = word === row.getText('status') ? `under ${row.getHeader('status')}` : 'as a heading';
  const choices = row.layout.kind === 'pipes' ? PIPE_CHOICES : TIN_CHOICES;
  const reply = row.askQuestion({
    id: `status:${foldText(word) || word}`,
    prompt: `What does ${quoteCell(word)} ${source} mean?`,
    mode: guess ? 'settled' : 'required',
    choices,
    fallback: choices.find(({ value }) => value === guess)?.value ?? 'sealed',
  });
  return findStatus(reply) ?? 'skip';
}

/** The counts in a status such as "1 open" or "3 sealed, 1 open". */
export function findStatusCounts(row: RowReader): { open: number; sealed: number | null } | null {
  const [, sealedBefore, open, sealed = sealedBefore] =
    STATUS_COUNTS_PATTERN.exec(row.getText('status')) ?? [];
  return open ? { open: Number(open), sealed: sealed ? Number(sealed) : null } : null;
}

/** Reads the status cell or, without one, the section's heading. */
export function readStatus(row: RowReader): Status {
  const { statusHeading } = row.section;
  const word = row.getText('status');
  if (word === '' && statusHeading !== '')
    return askStatus(row, statusHeading, findHeadingStatus(statusHeading));
  if (isUnknown(word) || findStatusCounts(row)) return 'sealed';
  const guess = guessStatus(row, word);
  if (!guess) row.keepInNotes('status');
  return askStatus(row, word, guess);
}

function toDisposalKind(status: string | null): Disposal['kind'] | undefined {
  return DISPOSAL_KINDS.find((kind) => kind === status);
}

/** The kind is the row's `status`, or else the header of a filled cell such as Date sold. */
export function readDisposal(row: RowReader, status: Status): Disposal | null {
  const date = readEventDate(row, 'disposedAt');
  const headerStatus = date && findInWords(row.getHeader('disposedAt'), findStatus);
  const kind = toDisposalKind(status) ?? toDisposalKind(headerStatus);
  return kind ? { kind, date: date === UNDATED ? null : date } : null;
}

/** Reads a date, or a yes or no. Returns UNDATED when the event happened on an unknown date. */
export function readEventDate(row: RowReader, field: EventField): PartialDate | null {
  const text = row.getText(field);
  const hasHappened = findBoolean(text);
  if (hasHappened !== null) return hasHappened ? UNDATED : null;
  const status = findStatus(text);
  if (status) return STATUSES_BY_EVENT[field].includes(status) ? UNDATED : null;

  const date = readDate(row, field);
  if (!date) return /[1-9]/.test(text) ? UNDATED : null;
  const isPlanned = !row.isExported && getFirstDay(date) > row.context.today;
  if (isPlanned) row.keepInNotes(field);
  return isPlanned ? null : date;
}
