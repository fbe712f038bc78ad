import type { Volume } from '../../../domain/journal/volumes';
import type { Page } from '../../../domain/records/schemas';

const PAGE_ROW_HEIGHT = 86;
const VOLUME_HEADER_HEIGHT = 60;

export type JournalRow = Volume | Page;

interface JournalRows {
  rows: JournalRow[];
  /** At the default text size. */
  getRowLayout: (index: number) => { length: number; offset: number };
}

export function isVolume(row: JournalRow): row is Volume {
  return !('id' in row);
}

/** Flattens volumes into one list: each volume's header, then its pages unless it is collapsed. */
export function buildJournalRows(volumes: Volume[], collapsedYears: number[]): JournalRows {
  const headerIndexes: number[] = [];
  const sections: JournalRow[][] = [];
  let rowCount = 0;
  for (const volume of volumes) {
    const pages = collapsedYears.includes(volume.year) ? [] : volume.pages;
    headerIndexes.push(rowCount);
    sections.push([volume], pages);
    rowCount += 1 + pages.length;
  }
  return {
    rows: new Array<JournalRow>().concat(...sections),
    getRowLayout(index) {
      const headersAbove = headerIndexes.filter((headerIndex) => headerIndex < index).length;
      return {
        length: headerIndexes[headersAbove] === index ? VOLUME_HEADER_HEIGHT : PAGE_ROW_HEIGHT,
        offset: headersAbove * VOLUME_HEADER_HEIGHT + (index - headersAbove) * PAGE_ROW_HEIGHT,
      };
    },
  };
}
