import countryToCurrency from 'country-to-currency';
import { getLocales } from 'expo-localization';
import { addNetworkStateListener } from 'expo-network';
import type { Device } from '../ports/device';

const DEFAULT_CURRENCY = 'USD';
const CURRENCY_BY_REGION: Record<string, string> = countryToCurrency;

function getRegion(): string | null {
  const [{ regionCode }] = getLocales();
  // A numeric code, as in es-419, names a group of countries.
  return regionCode && /^[A-Z]{2}$/.test(regionCode) ? regionCode : null;
}

function getCurrency(): string {
  // currencyCode is always null in browsers.
  const [{ currencyCode }] = getLocales();
  return currencyCode ?? CURRENCY_BY_REGION[getRegion() ?? ''] ?? DEFAULT_CURRENCY;
}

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
  return { getRegion, getLanguageTag: () => getLocales()[0].languageTag, getCurrency, subscribeToReconnect };
}
