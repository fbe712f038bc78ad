import { getCountryName } from '../../domain/catalog/countries';
import type { WallClockTime } from '../../domain/dates/calendar-date';
import { getStampDateParts } from '../../domain/dates/format-date';
import { hashText } from '../../domain/text/hash-text';
import { STAMP_INKS, type StampInk } from '../theme/themes';
import { joinSubpaths, roundCoordinate } from './geometry';
import { measureMonoCharacter, measureText, toSingleLine, truncateText } from './text-layout';

export const STAMP_BOX_SIZE = 200;
/** How far a tilted corner may extend past the box, as a fraction of its size. */
export const STAMP_OVERFLOW_RATIO = 0.05;
export const STAMP_CAPTION = 'ENTERED';

const MAX_HOUSE_LENGTH = 18;
const MAX_COUNTRY_LENGTH = 14;
const SPECK_COUNT = 420;

/** A linear congruential generator of numbers in [0, 1). */
function createRandomGenerator(seed: number): () => number {
  let state = seed;
  return () => {
    state = (Math.imul(state, 1664525) + 1013904223) >>> 0;
    return state / 2 ** 32;
  };
}

export function getStampInk(house: string): StampInk {
  return STAMP_INKS[hashText(house.toUpperCase()) % STAMP_INKS.length] ?? STAMP_INKS[0];
}

/** From 3 to 8 degrees in either direction; positive is clockwise. */
export function getStampTilt(code: string): number {
  const hash = hashText(code);
  const isClockwise = (hash & 256) !== 0;
  const degrees = 8 - (hash % 6);
  return isClockwise ? degrees : -degrees;
}

/** The specks without ink, as one path of circles. The same `code` always gives the same path. */
export function buildWearPath(code: string): string {
  const getRandom = createRandomGenerator(hashText(code));
  return joinSubpaths(SPECK_COUNT, () => {
    const x = roundCoordinate((getRandom() - 0.5) * STAMP_BOX_SIZE);
    const y = roundCoordinate((getRandom() - 0.5) * STAMP_BOX_SIZE);
    const radius = roundCoordinate(0.4 + 0.8 * getRandom() ** 2);
    const arc = `a${radius} ${radius} 0 1 0`;
    return `M${x} ${y}${arc} 0 ${2 * radius}${arc} 0 ${-2 * radius}z`;
  });
}

function formatStampName(name: string, maxLength: number): string {
  const maxEms = measureText('X'.repeat(maxLength), measureMonoCharacter);
  return truncateText(toSingleLine(name).toUpperCase(), maxEms, measureMonoCharacter);
}

export function formatStampHouse(house: string): string {
  return formatStampName(house, MAX_HOUSE_LENGTH) || 'TASTING JOURNAL';
}

export function formatStampCountry(country: string | null): string {
  return country ? formatStampName(getCountryName(country), MAX_COUNTRY_LENGTH) : STAMP_CAPTION;
}

/** "18 NOV 2027", "NOV 2027" or "2027". */
export function formatStampDate(time: WallClockTime): string {
  const { day, month, year } = getStampDateParts(time);
  return [day, month, year].filter(Boolean).join(' ');
}
