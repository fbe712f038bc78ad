import type { CellarItem } from '../../records/schemas';
import { findStatedUnit } from '../cells/read-amount';
import type { RowReader } from '../cells/row-reader';
import { findContainer, findInWords } from '../cells/vocabulary';

export interface Quantity {
  countText: string;
  weightText: string;
  /** The field of the column that `weightText` came from. */
  weightField: 'weight' | 'count';
  /** True when the cell itself says that the weight is per container. */
  isEach: boolean;
  container: CellarItem['container'];
}

const CONTAINER_WORD_PATTERN = /[()]|\b(tins?|cans?|jars?|pouch(es)?|bags?|bulk|each|ea|pcs?)\b/gi;
const COUNT_FIRST_PATTERN = /^(\d+) *(?:[x×@*]|of) *(\S.*)$/i;
const COUNT_LAST_PATTERN = /^(\d.*[a-z]) *[x×*] *(\d+)$/i;
const TRAILING_SIZE_PATTERN = /(?:,| -)? \(?(\d[\d.,]{0,5} ?(?:g|oz|lb)(?: [a-z]{3,5})?)\)?$/i;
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

function splitProduct(text: string): { countText: string; weightText: string } | null {
  const [, leadingCount, trailingWeight] = COUNT_FIRST_PATTERN.exec(text) ?? [];
  const [, weightText = trailingWeight, countText = leadingCount] = COUNT_LAST_PATTERN.exec(text) ?? [];
  return countText && weightText ? { countText, weightText } : null;
}

/** Sorts out count and weight cells that hold more than their own part: "3 tins", "8 oz jar", "2 x 50g". */
export function splitQuantity(row: RowReader): Quantity {
  const cells = [row.getText('count'), row.getText('weight') || splitBlendCell(row).size];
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
  return { countText, weightText, weightField, isEach: false, container };
}
