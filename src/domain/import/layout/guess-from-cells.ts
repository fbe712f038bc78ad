import type { BlendSearch } from '../../catalog/search/blend-search';
import { listCatalogBlends } from '../../catalog/catalog';
import { listHouseNameTerms } from '../../catalog/search/house-names';
import { foldText } from '../../text/fold-text';
import { splitBlendCell } from '../cells/split-blend-cell';
import { findContainer, findStatus } from '../cells/vocabulary';
import type { Field, ImportKind } from './fields';
import { findHeaderUnit, foldHeader } from './match-header';

export const WEIGHT_PATTERN = /^[\d\s.,/x×½¼¾]+(g|gr|grams?|kg|oz|ounces?|lbs?)\b/i;
const MONEY_PATTERN = /^[$€£] ?\d|\d ?[$€£]$/;
const CURRENCY_HEADER_PATTERN = /^(total )?[$€£]( each)?$/i;
const DATE_PATTERN = /^\d{1,4}[./-]\d{1,2}[./-]\d{2,4}\b/;

let houseTerms: Set<string> | undefined;

export function isCatalogHouse(text: string): boolean {
  houseTerms ??= new Set(
    [...new Set(listCatalogBlends().map(({ house }) => house))].flatMap(listHouseNameTerms),
  );
  return houseTerms.has(foldText(text).replaceAll(' ', ''));
}

function isMostly(cells: string[], test: RegExp | ((cell: string) => unknown)): boolean {
  const matches = cells.filter((cell) => (test instanceof RegExp ? test.test(cell) : test(cell)));
  return matches.length > cells.length / 2;
}

export function hasOnlyCounts(cells: string[]): boolean {
  return cells.length > 0 && cells.every((cell) => /^\d{1,3}$/.test(cell));
}

/**
 * Corrects a cellar header that has several meanings: a Quantity of "50 g", a Type of "tin", an Open of "2".
 * Returns null when `cells` rule out `field` and point to no other.
 */
export function refineCellarField(field: Field, cells: string[]): Field | null {
  const hasCounts = hasOnlyCounts(cells);
  if (field === 'purchasedAt' && hasCounts) return null;
  if (field === 'count' && cells.length > 0 && cells.every((cell) => WEIGHT_PATTERN.test(cell)))
    return 'weight';
  if (field === 'count' && isMostly(cells, MONEY_PATTERN)) return 'cost';
  if (field === 'count' && isMostly(cells, /^(g|oz|lbs?)$/i)) return 'weightUnit';
  if (field === 'totalBulkWeight' && !isMostly(cells, /\d/)) return 'extra';
  if (field === 'disposedAt' && hasCounts) return 'extra';
  if (field === 'openedAt' && hasCounts) return 'openCount';
  // A 1 may be a yes or a count, so it is asked about like a status word.
  if (field === 'finishedAt' && hasCounts) return 'status';
  if (field === 'cellaredAt' && hasCounts) return 'sealedCount';
  if (field === 'cellaredAt' && isMostly(cells, /^\D+$/)) return 'status';
  const mayHoldContainers = field === 'style' || field === 'location' || field === 'weightUnit';
  return mayHoldContainers && isMostly(cells, (cell) => findContainer(cell) ?? /^bulk$/i.test(cell))
    ? 'container'
    : field;
}

/** Guesses a column whose `header` is missing or unknown. */
export function guessField(kind: ImportKind, header: string, cells: string[]): Field | null {
  if (kind !== 'cellarItems') return kind === 'pages' && isMostly(cells, DATE_PATTERN) ? 'tastedAt' : null;
  const words = foldHeader(header).split(' ');
  if (words.includes('per') && !words.includes('tin')) return null;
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
