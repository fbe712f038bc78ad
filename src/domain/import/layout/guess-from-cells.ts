import type { BlendSearch } from '../../catalog/search/blend-search';
import { isCatalogHouse } from '../blend-matcher';
import { splitBlendCell } from '../cells/split-blend-cell';
import { findContainer, findStatus, WEIGHT_UNITS } from '../cells/vocabulary';
import type { Field, ImportKind } from './fields';
import { findHeaderUnit, foldHeader, PER_CONTAINER_PATTERN } from './match-header';

export const WEIGHT_PATTERN = new RegExp(`^[\\d\\s.,/x×½¼¾]+${WEIGHT_UNITS}\\b`, 'i');
export const MONEY_PATTERN = /^[$€£] ?\d|\d ?[$€£]$/;
const CURRENCY_HEADER_PATTERN = /^(total )?[$€£]( each)?$/i;
const DATE_PATTERN = /^\d{1,4}[./-]\d{1,2}[./-]\d{2,4}\b/;

export function isMostly(cells: string[], test: RegExp | ((cell: string) => unknown)): boolean {
  const matches = cells.filter((cell) => (test instanceof RegExp ? test.test(cell) : test(cell)));
  return matches.length > cells.length / 2;
}

export function hasOnlyCounts(cells: string[]): boolean {
  return cells.length > 0 && cells.every((cell) => /^\d{1,3}$/.test(cell));
}

/** Guesses a column whose `header` is missing or unknown. */
export function guessField(kind: ImportKind, header: string, cells: string[]): Field | null {
  if (kind !== 'cellarItems') return kind === 'pages' && isMostly(cells, DATE_PATTERN) ? 'tastedAt' : null;
  const words = foldHeader(header).replace(PER_CONTAINER_PATTERN, '').split(' ');
  if (words.includes('per')) return null;
  const isTotal = words.includes('total');
  if (CURRENCY_HEADER_PATTERN.test(header) || isMostly(cells, MONEY_PATTERN))
    return isTotal ? 'totalCost' : 'cost';
  if (findHeaderUnit(header) ?? isMostly(cells, WEIGHT_PATTERN)) return isTotal ? 'totalWeight' : 'weight';
  if (isMostly(cells, findContainer)) return 'container';
  return isMostly(cells, findStatus) ? 'status' : null;
}

/** Guesses whether a column names houses or blends, by looking its cells up in the catalog. */
export function guessNameField(cells: string[], matchBlend: BlendSearch['matchBlend']): Field | null {
  if (isMostly(cells, isCatalogHouse)) return 'house';
  const isBlendName = (cell: string): boolean =>
    /\p{L}{3}/u.test(cell) && matchBlend({ house: '', name: splitBlendCell(cell).name }).kind !== 'unknown';
  return isMostly(cells, isBlendName) ? 'blend' : null;
}
