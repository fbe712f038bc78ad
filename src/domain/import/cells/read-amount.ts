import { findCurrency } from '../../quantities/currencies';
import { getDecimalSeparator } from '../../quantities/format-number';
import { parseMoney } from '../../quantities/money';
import { type DecimalSeparator, parseNumber } from '../../quantities/parse-number';
import { acceptValue, rejectInput } from '../../quantities/parse-result';
import { findWeightUnit, parseWeight, type WeightUnit } from '../../quantities/weight';
import type { Money } from '../../records/schemas';
import { findColumn } from '../layout/detect-layout';
import type { Field } from '../layout/fields';
import { findHeaderUnit } from '../layout/match-header';
import { type AmountField, type Basis, TOTAL_FIELDS } from './detect-basis';
import { quoteCell, readCell } from './read-cell';
import type { RowReader } from './row-reader';
import { findInWords } from './vocabulary';

/** "1,250" or "1.250", with nothing else to say which separator it uses. */
const AMBIGUOUS_NUMBER_PATTERN = /^\D*([1-9]\d{0,2})([.,])(\d{3})[^\d.,]*$/;
/** Grouped in any file: dollars and pounds have no decimal comma, and no tin weighs under 10 g. */
const GROUPED_NUMBER_PATTERN = /^[$£] ?\d+,|^\d[.,]\d{3} ?g/i;
export const ZERO_WEIGHT_PATTERN = /^0+([.,]0+)?(e\+?0+)? ?[a-z]*$/i;
const BASIS_WORD_PATTERN = /(each|ea\.?|(?:\/|per )tin|total)$/i;
const NO_COST_PATTERN = /^(a )?(gift|gifted|free|present|geschenk|gratis)$/i;
/** Bare weights on either side are asked about separately, as one sheet may mix 2 (ounces) and 50 (grams). */
const MIN_LIKELY_GRAMS = 20;
const USUAL_GRAMS_PATTERN = /^(25|40|50|100|125|200|250|500|1000)$/;
const OUNCES_OF_50_GRAMS_PATTERN = /^1[.,]76$/;
const UNIT_CHOICES = [
  { value: 'g', label: 'Grams' },
  { value: 'oz', label: 'Ounces' },
  { value: 'lb', label: 'Pounds' },
  { value: 'kg', label: 'Kilograms' },
];

function chooseSeparator(row: RowReader, text: string, isTyped: boolean): DecimalSeparator {
  if (isTyped) return getDecimalSeparator(row.context.locale);
  const [, whole, separator, digits] = AMBIGUOUS_NUMBER_PATTERN.exec(text) ?? [];
  if (!separator) return '.';
  const otherSeparator = separator === '.' ? ',' : '.';
  if (GROUPED_NUMBER_PATTERN.test(text)) return otherSeparator;
  const { decimalSeparator } = row.conventions;
  const reply = row.askQuestion({
    id: 'decimalSeparator',
    prompt: `How much is ${quoteCell(text)}? Numbers like it are read the same way.`,
    mode: decimalSeparator ? 'settled' : 'required',
    choices: [
      { value: otherSeparator, label: `${whole}${digits}` },
      { value: separator, label: `About ${Math.round(Number(`${whole}.${digits}`))}` },
    ],
    fallback: decimalSeparator ?? getDecimalSeparator(row.context.locale),
  });
  return reply === ',' ? ',' : '.';
}

export function readCount(row: RowReader, field: Field, text?: string): number | null {
  return readCell(
    row,
    field,
    (cell, isTyped) => {
      const count = parseNumber(cell, chooseSeparator(row, cell, isTyped));
      return count.isValid && Number.isInteger(count.value) ? count : rejectInput('Enter a whole number');
    },
    text,
  );
}

/** In a sheet without weights, a Quantity of 50, 100, 250 or of 1.76, 8 is unlikely to count containers. */
function askCountUnit(row: RowReader): WeightUnit | null {
  if (row.layout.format.id !== 'sheet' || row.getHeader('weight') || row.getHeader('totalWeight'))
    return null;
  const samples = findColumn(row.layout, 'count')?.samples ?? [];
  const hasGramSizes = samples.every((cell) => /(25|50|00)$/.test(cell)) && new Set(samples).size > 1;
  if (!hasGramSizes && !samples.some((cell) => /^\d+[.,]\d?[1-9]$/.test(cell))) return null;
  const reply = row.askQuestion({
    id: 'countUnit',
    prompt: `What do the numbers under ${row.getHeader('count')} count?`,
    mode: 'required',
    choices: [{ value: '', label: 'Containers' }, ...UNIT_CHOICES],
    fallback: '',
  });
  return findWeightUnit(reply);
}

export function findStatedUnit(row: RowReader, field: Field): WeightUnit | null {
  if (row.layout.format.id === 'pipeKeeperTobacco') return 'oz';
  const unit = findInWords(row.getText('weightUnit'), findWeightUnit) ?? findHeaderUnit(row.getHeader(field));
  return unit ?? (field === 'count' ? askCountUnit(row) : null);
}

/** The unit of bare weights that are all usual metric sizes, or of which one is 50 g written in ounces. */
function inferUnit(samples: string[], isSmall: boolean): WeightUnit | null {
  if (isSmall) return samples.some((cell) => OUNCES_OF_50_GRAMS_PATTERN.test(cell)) ? 'oz' : null;
  return samples.length > 0 && samples.every((cell) => USUAL_GRAMS_PATTERN.test(cell)) ? 'g' : null;
}

function askUnit(row: RowReader, field: Field, text: string): WeightUnit | null {
  const amount = parseNumber(text, row.conventions.decimalSeparator ?? '.');
  if (!amount.isValid) return null;
  const isSmall = amount.value < MIN_LIKELY_GRAMS;
  const unit = field === 'weight' ? inferUnit(findColumn(row.layout, field)?.samples ?? [], isSmall) : null;
  const reply = row.askQuestion({
    id: `unit:${field}:${isSmall ? 'small' : 'large'}`,
    prompt: `What unit is ${quoteCell(text)} under ${row.getHeader(field)} in?`,
    mode: unit ? 'settled' : 'optional',
    choices: [...UNIT_CHOICES, { value: '', label: 'Not sure' }],
    fallback: unit ?? '',
  });
  return findWeightUnit(reply);
}

/** Reads grams. Other apps export an unknown weight as 0. */
export function readWeight(row: RowReader, field: Field, text = row.getText(field)): number | null {
  if (text === '' || ZERO_WEIGHT_PATTERN.test(text)) return null;
  const defaultUnit = findStatedUnit(row, field) ?? askUnit(row, field, text);
  if (!defaultUnit && parseNumber(text, '.').isValid) {
    row.keepInNotes(field);
    return null;
  }
  return readCell(
    row,
    field,
    (cell, isTyped) => {
      const cellWithUnit = defaultUnit && /\d$/.test(cell) ? `${cell} ${defaultUnit}` : cell;
      const decimalSeparator = chooseSeparator(row, cellWithUnit, isTyped);
      return parseWeight(cell.replace(/^~/, ''), { defaultUnit, decimalSeparator });
    },
    text,
  );
}

/** The currency of a bare amount: the row's currency cell, else the one in the heading, else the collector's. */
function getColumnCurrency(row: RowReader, field: Field): string {
  const { defaultCurrency } = row.context;
  const currencyField = field === 'value' && row.getText('valueCurrency') ? 'valueCurrency' : 'currency';
  const rowCurrency = readCell(row, currencyField, (text) => {
    const currency = findCurrency(text, defaultCurrency);
    return currency
      ? acceptValue(currency)
      : rejectInput(`Enter a currency code, such as ${defaultCurrency}`);
  });
  const headerSymbols = row.getHeader(field).match(/[A-Z]{0,2}[$€£¥]|\b[A-Z]{3}\b|\b(usd|eur|gbp)\b/g) ?? [];
  return (
    rowCurrency ??
    headerSymbols.map((symbol) => findCurrency(symbol, defaultCurrency)).find(Boolean) ??
    defaultCurrency
  );
}

export function readMoney(row: RowReader, field: Field): Money | null {
  return readCell(row, field, (text, isTyped) =>
    parseMoney(NO_COST_PATTERN.test(text) ? '0' : text.replace(/^~/, '').replace(BASIS_WORD_PATTERN, ''), {
      defaultCurrency: getColumnCurrency(row, field),
      decimalSeparator: chooseSeparator(row, text, isTyped),
    }),
  );
}

/** Whether the amount under `field` is for each of the row's `count` containers or for all of them. */
export function askBasis(
  row: RowReader,
  field: AmountField,
  count: number,
  text = row.getText(field),
): Basis {
  if (count === 1 || row.layout.format.id !== 'sheet') return 'each';
  const [basisWord] = BASIS_WORD_PATTERN.exec(row.getText(field)) ?? [];
  if (basisWord) return basisWord.toLowerCase() === 'total' ? 'row' : 'each';
  const basis = row.conventions.bases[field];
  const reply = row.askQuestion({
    id: `basis:${field}`,
    prompt: `Is ${quoteCell(text)} under ${row.getHeader(field)} for one container, or for all ${count} in its row?`,
    mode: basis ? 'settled' : 'required',
    choices: [
      { value: 'each', label: 'One container' },
      { value: 'row', label: 'The whole row' },
    ],
    fallback: basis ?? 'each',
  });
  return reply === 'row' ? 'row' : 'each';
}

/** Asks which is right where the amounts under `field` do not add up to the row's total. */
export function isTotalPreferred(row: RowReader, field: AmountField): boolean {
  const totalField = TOTAL_FIELDS[field];
  const reply = row.askQuestion({
    id: `totalConflict:${field}`,
    prompt: `${quoteCell(row.getText(field))} for each container does not add up to ${quoteCell(row.getText(totalField))}. Which column is right in such rows?`,
    mode: 'required',
    choices: [
      { value: 'each', label: quoteCell(row.getHeader(field)) },
      { value: 'total', label: quoteCell(row.getHeader(totalField)) },
    ],
    fallback: 'each',
  });
  row.keepInNotes(reply === 'total' ? field : totalField);
  return reply === 'total';
}
