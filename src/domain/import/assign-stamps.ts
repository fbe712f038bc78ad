import { getYear } from '../dates/calendar-date';
import { createStampCode, getNextStampSequence, getStampCode, parseStampCode } from '../journal/stamp';
import { compareText } from '../lists';
import type { RecordInput } from '../records/edit';
import type { Stored } from '../records/record';
import type { Page } from '../records/schemas';
import { omitTombstones } from './import-context';

/** The sequence in a draft's stamp code until `assignStamps` numbers it. */
export const UNASSIGNED_SEQUENCE = 0;

/** Numbers `inputs` in place, in date order. An exported page keeps its stamp unless the journal has it already. */
export function assignStamps(inputs: RecordInput<Page>[], storedPages: readonly Stored<Page>[]): void {
  const takenCodes = new Set(omitTombstones(storedPages).map(({ stampCode }) => stampCode));
  const spentCodes = storedPages.map(getStampCode);
  const allCodes = spentCodes.concat(inputs.map(({ stampCode }) => stampCode));
  const unnumberedInputs = inputs
    .filter(
      ({ stampCode }) =>
        takenCodes.has(stampCode) || parseStampCode(stampCode).sequence === UNASSIGNED_SEQUENCE,
    )
    .sort((left, right) => compareText(left.tastedAt, right.tastedAt));

  const nextSequenceByYear = new Map<number, number>();
  for (const input of unnumberedInputs) {
    const year = getYear(input.tastedAt);
    const sequence = nextSequenceByYear.get(year) ?? getNextStampSequence(allCodes, year);
    nextSequenceByYear.set(year, sequence + 1);
    input.stampCode = createStampCode(parseStampCode(input.stampCode).letters, year, sequence);
  }
}
