import type { BlendName } from '../catalog/blend-facts';
import { getCountryAlpha3 } from '../catalog/countries';
import { getDatePart, type WallClockTime } from '../dates/calendar-date';
import type { Page } from '../records/schemas';
import { foldText } from '../text/fold-text';

const FILLER = '<';
const MAX_RECAP_COUNTRIES = 7;

export type ZoneLines = [string, string];

interface PageZoneFacts {
  page: Pick<Page, 'stampCode' | 'tastedAt' | 'country' | 'cut' | 'strength' | 'rating'>;
  blendName: BlendName;
}

interface RecapZoneFacts {
  year: number;
  volumeLabel: string;
  /** ISO 3166-1 alpha-2 codes, which may repeat. */
  countries: string[];
  leafCount: number;
  houseCount: number;
}

/** Reduces `text` to the zone's alphabet: A to Z, digits, and a filler between words. */
function encodeText(text: string): string {
  const words = foldText(text).match(/[a-z\d]+/g) ?? [];
  return words.join(FILLER).toUpperCase();
}

/** YYMMDD, with fillers for an unknown month or day. */
function encodeDate(time: WallClockTime): string {
  return getDatePart(time).replaceAll('-', '').slice(2).padEnd('YYMMDD'.length, FILLER);
}

function encodeCount(prefix: string, count: number): string {
  return prefix + String(count).padStart(2, '0');
}

function fitLine(line: string, lineLength: number): string {
  return line.slice(0, lineLength).padEnd(lineLength, FILLER);
}

/** The two passport-style lines at the foot of a page, each `lineLength` characters long. */
export function buildPageZoneLines({ page, blendName }: PageZoneFacts, lineLength: number): ZoneLines {
  const country = page.country ? getCountryAlpha3(page.country) : '';
  const nameLine = `P<${fitLine(country, 3)}${encodeText(blendName.house)}<<${encodeText(blendName.name)}`;
  const fields = [
    page.stampCode.replaceAll('-', ''),
    encodeDate(page.tastedAt),
    page.cut && encodeText(page.cut),
    page.strength && `S${page.strength}`,
    page.rating && `R${page.rating}`,
  ];
  return [fitLine(nameLine, lineLength), fitLine(fields.filter(Boolean).join(FILLER), lineLength)];
}

/** The two passport-style lines at the foot of a year recap, each `lineLength` characters long. */
export function buildRecapZoneLines(recap: RecapZoneFacts, lineLength: number): ZoneLines {
  const countries = [...new Set(recap.countries)].slice(0, MAX_RECAP_COUNTRIES).map(getCountryAlpha3);
  const counts = [encodeCount('L', recap.leafCount), encodeCount('H', recap.houseCount)];
  return [
    fitLine(`${encodeText(recap.volumeLabel)}<${recap.year}<<YEAR<RECAP`, lineLength),
    fitLine(`${countries.join(FILLER)}<<${counts.join(FILLER)}`, lineLength),
  ];
}
