import { formatDate } from './dates/format-date';
import type { Disposal } from './records/schemas';

export const DISPOSAL_LABELS: Record<Disposal['kind'], string> = {
  sold: 'Sold',
  traded: 'Traded',
  given: 'Given away',
};

/** "Sold Nov 2019", or "Sold" when the date is unknown. */
export function describeDisposal({ kind, date }: Disposal, locale: string): string {
  return date ? `${DISPOSAL_LABELS[kind]} ${formatDate(date, locale)}` : DISPOSAL_LABELS[kind];
}
