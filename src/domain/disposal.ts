import * as z from 'zod';
import { isCertainlyBefore, type PartialDate } from './dates/calendar-date';
import { formatDate } from './dates/format-date';
import type { TypedField } from './forms/typed-fields';
import { DISPOSAL_KINDS, type Disposal } from './records/schemas';

export const DISPOSAL_LABELS: Record<Disposal['kind'], string> = {
  sold: 'Sold',
  traded: 'Traded',
  given: 'Given away',
};

export function createDisposalFormSchema(
  dateField: TypedField<PartialDate>,
  acquiredAt: PartialDate | null,
): z.ZodType<Disposal, { kind: Disposal['kind']; date: string }> {
  const dateSchema = dateField.schema.refine(
    (date) => !date || !acquiredAt || !isCertainlyBefore(date, acquiredAt),
    'That is before you had it',
  );
  return z.object({ kind: z.enum(DISPOSAL_KINDS), date: dateSchema });
}

/** "Sold Nov 2019", or "Sold" when the date is unknown. */
export function describeDisposal({ kind, date }: Disposal, locale: string): string {
  return date ? `${DISPOSAL_LABELS[kind]} ${formatDate(date, locale)}` : DISPOSAL_LABELS[kind];
}
