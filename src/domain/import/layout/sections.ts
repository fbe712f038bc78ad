import type { BlendSearch } from '../../catalog/search/blend-search';
import { isCatalogHouse, isKnownBlend } from '../blend-matcher';
import { findStatus, type Status } from '../cells/vocabulary';
import { cleanCell, listFilledCells, type TableRow } from '../files/table';
import { findNameColumn, getCell, type Layout } from './detect-layout';

/** What a home-made sheet states once for the rows that follow. */
export interface Section {
  /** The heading, title or sheet name that gives the rows a status, or ''. */
  statusHeading: string;
  /** The last house named in a house cell or as a heading. */
  house: string;
  /** The last filled date cell of a tasting log. */
  tastedAt: string;
  /** True in a second table, whose columns the layout does not describe. */
  hasOtherHeaders: boolean;
}

/** The status that a heading such as "Open tins" or "SOLD" gives its rows. */
export function findHeadingStatus(heading: string): Status | null {
  return findStatus(heading.replace(/\b(tins|jars|blends|tobaccos?|pipes|currently)\b/gi, ''));
}

export function createSection(heading: string): Section {
  const statusHeading = findHeadingStatus(heading) ? heading : '';
  return { statusHeading, house: '', tastedAt: '', hasOtherHeaders: false };
}

/** The only filled cell of `row`, unless it names a known blend. */
export function findHeading({ cells }: TableRow, matchBlend: BlendSearch['matchBlend']): string | null {
  const filledCells = listFilledCells(cells);
  if (filledCells.length !== 1) return null;
  const text = cleanCell(filledCells[0]);
  return isKnownBlend(text, matchBlend) ? null : text;
}

/** Whether `row` repeats the header of the name column and, if the layout has more columns, one other. */
export function isHeaderRow({ cells }: TableRow, layout: Layout): boolean {
  const nameHeader = findNameColumn(layout)?.header;
  if (!cells.some((cell) => cell.trim() === nameHeader)) return false;
  const texts = new Set(cells.map(cleanCell));
  const repeatedCount = layout.columns.filter(({ header }) => texts.has(header)).length;
  return repeatedCount >= Math.min(2, layout.columns.length);
}

/** The section that `row` belongs to, given the `section` of the row above. */
export function updateSection(
  section: Section,
  row: TableRow,
  layout: Layout,
  matchBlend: BlendSearch['matchBlend'],
): Section {
  const isPlainList = layout.columns.length === 1;
  if (row.rowNumber === layout.headerRowNumber && !isPlainList) return section;
  if (row.rowNumber <= layout.headerRowNumber) {
    const titleSection = createSection(cleanCell(row.cells.join(' ')));
    return titleSection.statusHeading ? titleSection : section;
  }
  if (isHeaderRow(row, layout)) {
    // A header may end in the unit from a second header row.
    const isSameHeader = layout.columns.every(({ index, header }) =>
      header.startsWith(cleanCell(row.cells[index])),
    );
    return { ...section, hasOtherHeaders: !isSameHeader };
  }
  const heading = findHeading(row, matchBlend);
  if (heading && isCatalogHouse(heading)) return { ...section, house: heading };
  const { statusHeading, house, tastedAt } = heading ? createSection(heading) : section;
  // In a plain list or a wish list, a name alone is a blend, so only another status ends the section.
  const isStatusKept =
    statusHeading === '' && (isPlainList || findHeadingStatus(section.statusHeading) === 'skip');
  return {
    statusHeading: isStatusKept ? section.statusHeading : statusHeading,
    house: getCell(layout, row, 'house') || house,
    tastedAt: getCell(layout, row, 'tastedAt') || tastedAt,
    hasOtherHeaders: section.hasOtherHeaders,
  };
}
