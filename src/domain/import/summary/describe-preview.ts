import { formatCount, joinDetails } from '../../text/format-text';
import { ALREADY_IMPORTED_REASON, type ImportPreview } from '../preview-import';
import type { ImportTotals } from '../totals';

/** "15 containers", "7 pages and 2 pipes". */
export function describeTotals({ containerCount, pageCount, pipeCount }: ImportTotals): string {
  return Object.entries({ container: containerCount, page: pageCount, pipe: pipeCount })
    .flatMap(([noun, count]) => (count > 0 ? formatCount(count, noun) : []))
    .join(' and ');
}

export function describeStates({ sealedCount, openCount, goneCount, unweighedCount }: ImportTotals): string {
  const countsByState = {
    sealed: sealedCount,
    open: openCount,
    'finished or gone': goneCount,
    'without a weight': unweighedCount,
  };
  return joinDetails(Object.entries(countsByState).map(([state, count]) => count > 0 && `${count} ${state}`));
}

export function describeEmptyPreview({ skippedRows }: ImportPreview): string {
  return skippedRows.some(({ reason }) => reason === ALREADY_IMPORTED_REASON)
    ? 'Everything here is already in your journal.'
    : 'No row has anything to add. Check the columns below, or choose another file.';
}

/** "Row 12", "Rows 2–4, 6, 9", or past `maxRangeCount` "40 rows, from row 2". */
export function describeRowNumbers(rowNumbers: number[], maxRangeCount = 3): string {
  const ranges: { first: number; last: number }[] = [];
  for (const rowNumber of rowNumbers) {
    const range = ranges.at(-1);
    if (range?.last === rowNumber - 1) range.last = rowNumber;
    else ranges.push({ first: rowNumber, last: rowNumber });
  }
  if (ranges.length === 0) return '';
  if (ranges.length > maxRangeCount)
    return `${formatCount(rowNumbers.length, 'row')}, from row ${rowNumbers[0]}`;
  const labels = ranges.map(({ first, last }) => (first === last ? first : `${first}–${last}`));
  return `${rowNumbers.length === 1 ? 'Row' : 'Rows'} ${labels.join(', ')}`;
}
