import { getYear } from '../dates/calendar-date';
import type { Page } from '../records/schemas';
import { joinDetails } from '../text/format-text';
import { parseStampCode } from './stamp';

export interface Volume {
  year: number;
  /** "Volume III" for the third year that has pages. */
  label: string;
  /** Newest first. */
  pages: Page[];
}

const ROMAN_NUMERALS = Object.entries({ C: 100, XC: 90, L: 50, XL: 40, X: 10, IX: 9, V: 5, IV: 4, I: 1 });

function toRomanNumeral(value: number): string {
  const [numeral, numeralValue] = ROMAN_NUMERALS.find(([, candidate]) => candidate <= value) ?? ['', 0];
  return numeral && numeral + toRomanNumeral(value - numeralValue);
}

/** The index of the first page from before `year`, by binary search. */
function findYearEnd(pages: readonly Page[], year: number): number {
  let [low, high] = [0, pages.length];
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (getYear((pages[middle] as Page).tastedAt) < year) high = middle;
    else low = middle + 1;
  }
  return low;
}

/** Splits `pages`, which must be sorted newest first, into one volume a year, newest first. */
export function listVolumes(pages: readonly Page[]): Volume[] {
  const years: Omit<Volume, 'label'>[] = [];
  for (let start = 0; start < pages.length;) {
    const year = getYear((pages[start] as Page).tastedAt);
    const end = findYearEnd(pages, year);
    years.push({ year, pages: pages.slice(start, end) });
    start = Math.max(end, start + 1);
  }
  return years.map((volume, index) => ({
    ...volume,
    label: `Volume ${toRomanNumeral(years.length - index)}`,
  }));
}

export function findVolume(pages: readonly Page[], year: number): Volume | undefined {
  return listVolumes(pages).find((volume) => volume.year === year);
}

/** "Volume III · Page 14". The number is that of the stamp, so it stays when the page's date changes. */
export function getPageLabel(pages: readonly Page[], page: Page): string {
  return joinDetails([
    findVolume(pages, getYear(page.tastedAt))?.label,
    `Page ${parseStampCode(page.stampCode).sequence}`,
  ]);
}
