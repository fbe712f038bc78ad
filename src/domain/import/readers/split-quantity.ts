import type { CellarItem } from '../../records/schemas';
import { findStatedUnit } from '../cells/read-amount';
import type { RowReader } from '../cells/row-reader';
import { type BlendCell, splitBlendCell } from '../cells/split-blend-cell';
import { findContainer, findInWords, WEIGHT_UNITS } from '../cells/vocabulary';
import { cleanCell } from '../files/table';
import { findColumn } from '../layout/detect-layout';
import { findHeaderSize, findHeaderUnit } from '../layout/match-header';

export interface Quantity {
  countText: string;
  weightText: string;
  /** The field of the column that `weightText` came from. */
  weightField: 'weight' | 'count';
  /** True when the weight is per container whatever the column says, as in "2 x 50g" or a product's name. */
  isEach: boolean;
  container: CellarItem['container'];
}

const CONTAINER_WORD_PATTERN =
  /[()]|\b(tins?|cans?|jars?|pouch(es)?|bags?|tubs?|box(es)?|pack(et)?s?|mason|mylar|bulk|loose|each|ea|pcs?|dosen?|beutel|glas)\b/gi;
const COUNT_FIRST_PATTERN = /^(\d+) *(?:[x×@*]|of) *(\S.*)$/i;
const COUNT_LAST_PATTERN = /^(\d.*[a-z]) *[x×*] *(\d+)$/i;
const TIMES_SIGN_PATTERN = /^[x×] ?(?=\d)|(?<=\d) ?[x×]$/i;
const POSITIVE_NUMBER_PATTERN = /^[0.,]*[1-9][\d.,]*$/;
const POUNDS_AND_OUNCES_PATTERN = /^\d+ lb (\d|1[0-5])([.,]\d+)? oz$/;
const UNIT_PATTERN = new RegExp(`[\\d½¼¾] ?${WEIGHT_UNITS}\\b`, 'i');

function omitContainerWords(text: string): string {
  return text.replace(CONTAINER_WORD_PATTERN, '').trim();
}

/** Only in a home-made sheet may the blend's cell hold more than its name. */
export function readBlendCell(row: RowReader): BlendCell {
  const cell = row.getText('blend');
  if (row.layout.format.id !== 'sheet') return { name: cell, count: '', size: '', year: '' };
  return splitBlendCell(cell, {
    mayHoldCount: row.layout.kind === 'cellarItems' && row.getHeader('count') === '',
  });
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
  const [, leadingWeight, trailingCount] = COUNT_LAST_PATTERN.exec(text) ?? [];
  if (leadingWeight && trailingCount) return { countText: trailingCount, weightText: leadingWeight };
  const [, countText, weightText] = COUNT_FIRST_PATTERN.exec(text) ?? [];
  return countText && weightText ? { countText, weightText } : null;
}

/** A container cell such as "50g tin", unless the row has a total weight, which says how full the containers are. */
function findContainerSize(row: RowReader): string {
  const text = row.getText('container');
  return UNIT_PATTERN.test(text) && row.getText('totalWeight') === '' ? text : '';
}

/** Beside a weight, only a header such as "Quantity (oz)" makes the count one too. "Qty (tins/oz)" does not. */
function isCountAWeight(row: RowReader, countCell: string, weightCell: string): boolean {
  if (countCell === '') return false;
  const header = row.getHeader('count');
  if (findHeaderUnit(header)) return weightCell === '' || !/\/| or /.test(header);
  if (weightCell !== '') return false;
  const hasBareWeights = findColumn(row.layout, 'weight')?.samples.some((cell) => /\d$/.test(cell));
  return UNIT_PATTERN.test(countCell) || (!hasBareWeights && findStatedUnit(row, 'count') !== null);
}

/** Sorts out count and weight cells that hold more than their own part: "3 tins", "8 oz jar", "2 x 50g". */
export function splitQuantity(row: RowReader): Quantity {
  const blendCell = readBlendCell(row);
  const statedWeight = joinWeightCells(row);
  const cells = [
    row.getText('count') || blendCell.count,
    statedWeight || blendCell.size || findHeaderSize(row.getHeader('count')),
  ];
  const countHeader = row.getHeader('container') ? '' : row.getHeader('count');
  const container = findInWords([...cells, countHeader].join(' '), findContainer);
  const [countCell = '', weightCell = ''] = cells.map(omitContainerWords);

  const isWeighed = isCountAWeight(row, countCell, weightCell);
  if (isWeighed) row.keepInNotes('weight');
  const quantity: Quantity = isWeighed
    ? { countText: '', weightText: countCell, weightField: 'count', isEach: false, container }
    : {
        countText: countCell.replace(TIMES_SIGN_PATTERN, ''),
        weightText: weightCell || omitContainerWords(findContainerSize(row)),
        weightField: 'weight',
        isEach: statedWeight === '',
        container,
      };
  const product = splitProduct(quantity.weightText);
  // A product beside a different count is left whole, and so becomes a question.
  const isProductUsable = product && ['', '1', product.countText].includes(quantity.countText);
  return isProductUsable ? { ...quantity, ...product, isEach: true } : quantity;
}
