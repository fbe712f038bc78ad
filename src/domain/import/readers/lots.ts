import { getDecimalSeparator } from '../../quantities/format-number';
import type { ParseResult } from '../../quantities/parse-result';
import { parseWeight } from '../../quantities/weight';
import type { CellarItem } from '../../records/schemas';
import type { RowReader } from '../cells/row-reader';

/** A row's identical containers in one state. */
export interface Lot extends Pick<CellarItem, 'grams' | 'container' | 'cellaredAt'> {
  count: number;
  isOpen: boolean;
  /** True for stock from a bulk column, which is given by weight alone. */
  isBulk?: boolean;
}

interface Counts {
  total: number | null;
  open: number;
  sealed: number | null;
}

const USUAL_SIZES = ['50 g', '100 g', '1.75 oz', '2 oz', '8 oz'];

export function askMissingWeight(row: RowReader): number | null {
  if (row.isExported) return null;
  const decimalSeparator = getDecimalSeparator(row.context.locale);
  const parse = (text: string): ParseResult<number> =>
    parseWeight(text, { defaultUnit: null, decimalSeparator });
  const advice =
    row.layout.format.id === 'tobaccoCellarBlends'
      ? ' For exact sizes and dates, export your tins from Tobacco Cellar instead.'
      : '';
  const grams = parse(
    row.askQuestion({
      id: 'missingWeight',
      prompt: `Some tins have no weight. What size are they?${advice}`,
      mode: 'optional',
      choices: [
        ...USUAL_SIZES.map((size) => ({ value: size, label: size })),
        { value: '', label: 'Leave it unknown' },
      ],
      fallback: '',
      input: { label: 'Another size', parse },
    }),
  );
  return grams.isValid ? grams.value : null;
}

/** The number of sealed containers: the total less the open ones, unless the row's own numbers contradict that. */
export function countSealed(row: RowReader, { total, open, sealed }: Counts): number {
  if (total === null) return sealed ?? (open ? 0 : 1);
  const remainder = Math.max(total - open, 0);
  if ((sealed ?? 0) <= remainder) return remainder;
  const reply = row.askQuestion({
    id: 'countConflict',
    prompt: 'Open and sealed add up to more than the total. Which is right?',
    mode: 'required',
    choices: [
      { value: 'total', label: 'The total' },
      { value: 'parts', label: 'Open plus sealed' },
    ],
    fallback: 'total',
  });
  return reply === 'parts' ? (sealed ?? 0) : remainder;
}
