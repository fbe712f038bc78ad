import type { WeightSystem } from './records/schemas';

const IMPERIAL_REGIONS = ['US', 'LR', 'MM'];

export interface Preferences {
  /** English with the region's date and number conventions, such as `en-DE`. */
  locale: string;
  weightSystem: WeightSystem;
  /** The currency of amounts that are typed without one. */
  currency: string;
}

export function resolvePreferences(
  region: string | null,
  weightSystem: WeightSystem | null,
  currency: string,
): Preferences {
  const regionalWeightSystem = IMPERIAL_REGIONS.includes(region ?? '') ? 'imperial' : 'metric';
  return {
    locale: region ? `en-${region}` : 'en',
    weightSystem: weightSystem ?? regionalWeightSystem,
    currency,
  };
}
