import { useMemo } from 'react';
import { getRegionalWeightSystem, resolveLocale, type Preferences } from '../../domain/preferences';
import type { Device } from '../../ports/device';
import { useServices } from './app-context';
import { useProfile } from './use-profile';

// Every row of a list asks, and resolving a locale constructs Intl formatters.
const localeCache = new Map<string, string>();

function getDeviceLocale(device: Device): string {
  const [region, languageTag] = [device.getRegion(), device.getLanguageTag()];
  const cacheKey = `${region}/${languageTag}`;
  const locale = localeCache.get(cacheKey) ?? resolveLocale(region, languageTag);
  localeCache.set(cacheKey, locale);
  return locale;
}

export function usePreferences(): Preferences {
  const { device } = useServices();
  const { weightSystem, currency } = useProfile();
  return useMemo(
    () => ({
      locale: getDeviceLocale(device),
      weightSystem: weightSystem ?? getRegionalWeightSystem(device.getRegion()),
      currency: currency ?? device.getCurrency(),
    }),
    [device, weightSystem, currency],
  );
}
