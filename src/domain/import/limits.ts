/** Applies to the file and, for a workbook, to its unpacked sheets. */
export const MAX_IMPORT_BYTES = 100_000_000;
export const MAX_IMPORT_RECORD_COUNT = 50_000;
/** Leaves room for titles, headings and totals. */
export const MAX_FILLED_ROW_COUNT = MAX_IMPORT_RECORD_COUNT + 1000;
/** Counts empty cells too, since reading them takes as much memory. */
export const MAX_CELL_COUNT = 5_000_000;

export const TOO_LARGE_MESSAGE =
  'This file holds more than 100 MB. Split it into smaller files and import them one by one.';
export const TOO_MANY_RECORDS_MESSAGE =
  'This file has more than 50,000 tins, pipes or pages. Split it into smaller files and import them one by one.';
export const TOO_MANY_CELLS_MESSAGE =
  'This sheet has more than 5 million cells. Copy the filled ones into a new sheet and import that.';
