import type { PartialDate } from '../dates/calendar-date';
import { DISPOSAL_LABELS } from '../disposal';
import { UNDATED, type CellarItem, type Disposal } from '../records/schemas';

export type CellarState = 'sealed' | 'open' | 'finished' | Disposal['kind'];

export const CELLAR_STATE_LABELS: Record<CellarState, string> = {
  sealed: 'Sealed',
  open: 'Open',
  finished: 'Finished',
  ...DISPOSAL_LABELS,
};

export function getCellarState(item: Pick<CellarItem, 'openedAt' | 'finishedAt' | 'disposal'>): CellarState {
  if (item.disposal) return item.disposal.kind;
  if (item.finishedAt) return 'finished';
  return item.openedAt ? 'open' : 'sealed';
}

/** True while `item` is sealed or open. Any other item belongs to the history. */
export function isInCellar(item: CellarItem): boolean {
  return !item.disposal && !item.finishedAt;
}

/** Maps the `UNDATED` value of `openedAt` or `finishedAt` to null. */
export function toKnownDate(eventDate: string | null): PartialDate | null {
  return eventDate === UNDATED ? null : eventDate;
}

/** The date on which `item` was finished or disposed of, if known. */
export function getRemovalDate(item: CellarItem): PartialDate | null {
  return item.disposal ? item.disposal.date : toKnownDate(item.finishedAt);
}

/** The answer to "Buy again?", which counts only while `item` is finished. */
export function getVerdict(item: CellarItem): boolean | null {
  return item.finishedAt ? item.buyAgain : null;
}
