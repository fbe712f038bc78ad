import type * as z from 'zod';
import { isCertainlyBefore } from '../dates/calendar-date';
import type { CellarItem } from '../records/schemas';
import { toKnownDate } from './cellar-state';

const DATE_NAMES = {
  tinDate: 'tin date',
  purchasedAt: 'purchase date',
  openedAt: 'opened date',
  finishedAt: 'finished date',
};
type DateField = keyof typeof DATE_NAMES;
type ItemDates = Partial<Pick<CellarItem, DateField>>;

/** `cellaredAt` is unconstrained: a tin can be cellared by its previous owner, or jarred after it was opened. */
const ORDERED_PAIRS: [earlier: DateField, later: DateField][] = [
  ['purchasedAt', 'openedAt'],
  ['tinDate', 'openedAt'],
  ['openedAt', 'finishedAt'],
  ['purchasedAt', 'finishedAt'],
  ['tinDate', 'finishedAt'],
];

/**
 * Returns a refinement that rejects certainly impossible orders of dates in a form. Only dates that differ from
 * `base` are checked, so that inconsistent imported dates never block an unrelated edit.
 */
export function createDateRefinement(
  base: CellarItem | undefined,
): (formDates: ItemDates, context: z.RefinementCtx) => void {
  return (formDates, context) => {
    const dates: ItemDates = { ...base, ...formDates };
    const getDate = (field: DateField): string | null => toKnownDate(dates[field] ?? null);
    const isChanged = (field: DateField): boolean => dates[field] !== base?.[field];
    const addError = (field: DateField, message: string): void =>
      context.addIssue({ code: 'custom', path: [field], message });

    for (const [earlier, later] of ORDERED_PAIRS.filter((pair) => pair.some(isChanged))) {
      const [earlierDate, laterDate] = [getDate(earlier), getDate(later)];
      if (!earlierDate || !laterDate || !isCertainlyBefore(laterDate, earlierDate)) continue;
      if (later in formDates) addError(later, `That is before the ${DATE_NAMES[earlier]}`);
      else addError(earlier, `That is after the ${DATE_NAMES[later]}`);
    }
  };
}
