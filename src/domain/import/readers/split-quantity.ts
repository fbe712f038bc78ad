import type { CellarItem } from '../../records/schemas';
import { findStatedUnit } from '../cells/read-amount';
import type { RowReader } from '../cells/row-reader';
import { findContainer, findInWords } from '../cells/vocabulary';
import { cleanCell } from '../files/table';
import { findHeaderUnit } from '../layout/match-header';

export interface Quantity {
  countText: string;
  weightText: string;
  /** The field of the column that `weightText` came from. */
  weightField: 'weight' | 'count';
  /** True when the weight is per container whatever the column says, as in "2 x 50g" or a product's name. */
  isEach: boolean;
  container: CellarItem['container'];
}

const CONTAINER_WORD_PATTERN = /[()]|\b(tins?|cans?|jars?|pouch(es)?|bags?|bulk|each|ea|pcs?)\b/gi;
const COUNT_FIRST_PATTERN = /^(\d+) *(?:[x×@*]|of) *(\S.*)$/i;
const COUNT_LAST_PATTERN = /^(\d.*[a-z]) *[x×*] *(\d+)$/i;
const TRAILING_SIZE_PATTERN = /(?:,| -)? \(?(\d[\d.,]{0,5} ?(?:g|oz|lb)(?: [a-z]{3,5})?)\)?$/i;
const POSITIVE_NUMBER_PATTERN = /^[0.,]*[1-9][\d.,]*$/;
const POUNDS_AND_OUNCES_PATTERN = /^\d+ lb (\d|1[0-5])([.,]\d+)? oz$/;
const UNIT_PATTERN = /[\d½¼¾] ?(g|gr|grams?|kg|oz|ounces?|lbs?|pounds?)\b/i;

export function omitContainerWords(text: string): string {
  return text.replace(CONTAINER_WORD_PATTERN, '').trim();
}

/** Separates a shop's product name, such as "Nightcap 50g tin", into the blend and its size. */
export function splitBlendCell(row: RowReader): { name: string; size: string } {
  const text = row.getText('blend');
  const match = row.layout.format.id === 'sheet' ? TRAILING_SIZE_PATTERN.exec(text) : null;
  return { name: text.slice(0, match?.index), size: match?.[1] ?? '' };
}

/** A sheet with a weight column per unit fills either one, or both as whole pounds and further ounces. */
function joinWeightCells(row: RowReader): string {
  const columns = row.layout.columns.filter(({ claimedField }) => claimedField === 'weight');
  if (columns.length < 2) return row.getText('weight');
  const weights = columns.flatMap(({ index, header }) => {
    const cell = cleanCell(row.cells[index]);
    const unit = findHeaderUnit(header);
    return unit && POSITIVE_NUMBER_PATTERN.test(cell) ? `${cell} ${unit}` : [];
  });
  if (POUNDS_AND_OUNCES_PATTERN.test(weights.join(' '))) return weights.join(' ');
  return /[1-9]/.test(row.getText('weight')) ? row.getText('weight') : (weights[0] ?? row.getText('weight'));
}

function splitProduct(text: string): { countText: string; weightText: string } | null {
  const [, leadingCount, trailingWeight] = COUNT_FIRST_PATTERN.exec(text) ?? [];
  const [, weightText = trailingWeight, countText = leadingCount] = COUNT_LAST_PATTERN.exec(text) ?? [];
  return countText && weightText ? { countText, weightText } : null;
}

/** Sorts out count and weight cells that hold more than their own part: "3 tins", "8 oz jar", "2 x 50g". */
export function splitQuantity(row: RowReader): Quantity {
  const statedWeight = joinWeightCells(row);
  const cells = [row.getText('count'), statedWeight || splitBlendCell(row).size];
  const countHeader = row.getHeader('container') ? '' : row.getHeader('count');
  const container = findInWords([...cells, countHeader].join(' '), findContainer);
  const [countCell = '', weightCell = ''] = cells.map(omitContainerWords);

  const hasUnit =
    UNIT_PATTERN.test(countCell) || (!row.getHeader('weight') && findStatedUnit(row, 'count') !== null);
  const weightField = hasUnit && weightCell === '' ? 'count' : 'weight';
  const weightText = weightField === 'count' ? countCell : weightCell;
  const countText = weightField === 'count' ? '' : countCell.replace(/^[x×] ?(?=\d)|(?<=\d) ?[x×]$/i, '');
  // A product beside a different count is left whole, and so becomes a question.
  const product = splitProduct(weightText);
  if (product && ['', '1', product.countText].includes(countText))
    return { ...product, weightField, isEach: true, container };
  return {
    countText,
    weightText,
    weightField,
    isEach: weightField === 'weight' && statedWeight === '',
    container,
  };
}
