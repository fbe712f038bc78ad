import countryToCurrency from 'country-to-currency';
import { getLocales } from 'expo-localization';
import { addNetworkStateListener } from 'expo-network';
import type { Device } from '../ports/device';

const DEFAULT_CURRENCY = 'USD';
const CURRENCY_BY_REGION: Record<string, string> = countryToCurrency;

function subscribeToReconnect(listener: () => void): () => void {
  let wasOnline = false;
  const subscription = addNetworkStateListener(({ isConnected, isInternetReachable }) => {
    // Android emits an event for every change in the capabilities of a connected network.
    const isOnline = isConnected === true && isInternetReachable !== false;
    if (isOnline && !wasOnline) listener();
    wasOnline = isOnline;
  });
  return () => subscription.remove();
}

export function createDevice(): Device {
  // Read once, because it is a native call and every row of a list asks.
  const [{ regionCode, currencyCode, languageTag }] = getLocales();
  // A numeric code, as in es-419, names a group of countries.
  const region = regionCode && /^[A-Z]{2}$/.test(regionCode) ? regionCode : null;
  return {
    getRegion: () => region,
    getLanguageTag: () => languageTag,
    // currencyCode is always null in browsers.
    getCurrency: () => currencyCode ?? CURRENCY_BY_REGION[region ?? ''] ?? DEFAULT_CURRENCY,
    subscribeToReconnect,
  };
}
