import Papa from 'papaparse';
import { groupBy } from '../../lists';
import { acceptValue, type ParseResult, rejectInput } from '../../quantities/parse-result';
import {
  MAX_CELL_COUNT,
  MAX_FILLED_ROW_COUNT,
  TOO_MANY_CELLS_MESSAGE,
  TOO_MANY_RECORDS_MESSAGE,
} from '../limits';
import { listFilledCells, type Table, type TableRow } from './table';

/** The earlier delimiter wins a tie. */
const DELIMITERS = ['\t', ';', '; ', ',', ', ', '|'];
const SAMPLE_LENGTH = 200_000;
const SAMPLE_ROW_COUNT = 50;
/** Below this, the text is one column that happens to contain the delimiter. */
const MIN_SPLIT_ROW_SHARE = 0.25;
/** Excel's hint, which it does not show as a row. */
const SEPARATOR_LINE_PATTERN = /^"?sep=."?\n/i;
/** A tab-separated cell that starts with a quote; group 2 is set when it is quoted properly. */
const LEADING_QUOTE_PATTERN = /(^|\t)(?:("(?!\t)[^"]*(?:""[^"]*)*"(?=\t|$))|"[^\t\n]*)/gm;

/** The number of rows that `delimiter` splits cleanly into the same number of cells. That number breaks a tie. */
function scoreDelimiter(sample: string, delimiter: string): number {
  const { data } = Papa.parse<string[]>(sample, {
    delimiter,
    newline: '\n',
    preview: SAMPLE_ROW_COUNT,
    skipEmptyLines: true,
  });
  const splitRows = data.filter((cells) => cells.length > 1);
  if (splitRows.length < data.length * MIN_SPLIT_ROW_SHARE) return 0;
  const cleanRows = splitRows.filter((cells) => !cells.some((cell) => cell.startsWith(' "')));
  const rowsByWidth = [...groupBy(cleanRows, (cells) => cells.length)];
  return Math.max(0, ...rowsByWidth.map(([width, rows]) => rows.length - 1 / width));
}

/** Papa Parse's own guess averages the first ten rows, so title rows mislead it. */
function chooseDelimiter(sample: string): string {
  const scores = DELIMITERS.map((delimiter) => scoreDelimiter(sample, delimiter));
  return DELIMITERS[scores.indexOf(Math.max(...scores))] ?? ',';
}

/** Spreadsheets copy a ditto mark, or any cell that starts with a quote, to the clipboard unescaped. */
function escapeLiteralQuotes(text: string): string {
  return text.replace(LEADING_QUOTE_PATTERN, (match, tab: string, quotedCell?: string) =>
    quotedCell ? match : `${tab}"${match.slice(tab.length).replaceAll('"', '""')}"`,
  );
}

function hasTooManyCells(text: string, delimiter: string): boolean {
  const cellEndPattern = new RegExp(`[${delimiter.charAt(0)}\r\n]\n?`, 'g');
  let cellCount = 0;
  while (cellCount <= MAX_CELL_COUNT && cellEndPattern.test(text)) cellCount += 1;
  return cellCount > MAX_CELL_COUNT;
}

/** Reads CSV, TSV or pasted cells. */
export function readDelimitedText(source: string): ParseResult<Table[]> {
  const normalizeLines = (text: string): string =>
    text.replace(/\r\n?/g, '\n').replace(SEPARATOR_LINE_PATTERN, '');
  const delimiter = chooseDelimiter(normalizeLines(source.slice(0, SAMPLE_LENGTH)));
  if (hasTooManyCells(source, delimiter)) return rejectInput(TOO_MANY_CELLS_MESSAGE);

  const text = normalizeLines(source);
  const rows: TableRow[] = [];
  let rowNumber = 0;
  let errorMessage = '';
  Papa.parse<string[]>(delimiter === '\t' ? escapeLiteralQuotes(text) : text, {
    delimiter,
    newline: '\n',
    fastMode: false, // Fast mode splits every line before the first `step`.
    step: ({ data: cells, errors }, parser) => {
      rowNumber += 1;
      if (listFilledCells(cells).length > 0) rows.push({ rowNumber, cells });
      if (rows.length > MAX_FILLED_ROW_COUNT) errorMessage = TOO_MANY_RECORDS_MESSAGE;
      if (errors.length > 0) {
        errorMessage = `Row ${rowNumber} has a quotation mark (") that is never closed. Remove it and try again.`;
      }
      if (errorMessage) parser.abort();
    },
  });
  return errorMessage
    ? rejectInput(errorMessage)
    : acceptValue([{ name: '', rows, isDelimited: delimiter !== '\t' }]);
}
