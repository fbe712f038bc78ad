import { getDateOrder } from './dates/parse-date';
import { getDecimalSeparator } from './quantities/format-number';
import type { WeightSystem } from './records/schemas';

const IMPERIAL_REGIONS = ['US', 'LR', 'MM'];

/** English locales that every engine has, by date order and decimal separator. */
const ENGLISH_LOCALES = {
  dmy: { '.': 'en-GB', ',': 'en-DE' },
  ymd: { '.': 'en-CA', ',': 'en-SE' },
  mdy: { '.': 'en-US', ',': 'en-US' },
};

export interface Preferences {
  /** English with the region's date and number conventions, such as `en-DE`. */
  locale: string;
  weightSystem: WeightSystem;
  /** The currency of amounts that are typed without one. */
  currency: string;
}

/** `languageTag` is the device's own, such as `pt-BR`. */
export function resolveLocale(region: string | null, languageTag: string): string {
  const regionalLocale = `en-${region}`;
  // For a region that has no English data, such as Brazil, Intl would fall back to the conventions of the US.
  if (region && new Intl.DateTimeFormat(regionalLocale).resolvedOptions().locale === regionalLocale)
    return regionalLocale;
  if (region && languageTag.startsWith('en')) return ENGLISH_LOCALES.dmy['.'];
  return ENGLISH_LOCALES[getDateOrder(languageTag)][getDecimalSeparator(languageTag)];
}

export function getRegionalWeightSystem(region: string | null): WeightSystem {
  return IMPERIAL_REGIONS.includes(region ?? '') ? 'imperial' : 'metric';
}
