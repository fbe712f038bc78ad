import { getLocales } from 'expo-localization';
import { addNetworkStateListener } from 'expo-network';
import { expect, test, vi } from 'vitest';
import { createDevice } from './device';

vi.mock('expo-localization', () => ({ getLocales: vi.fn() }));
vi.mock('expo-network', () => ({ addNetworkStateListener: vi.fn() }));

test.each([
  ['DE', 'CHF', 'CHF'],
  ['DE', null, 'EUR'],
  [null, null, 'USD'],
])('region %s with currencyCode %s gives %s', (regionCode, currencyCode, expected) => {
  getLocales.mockReturnValue([{ regionCode, currencyCode }]);
  expect(createDevice().getCurrency()).toBe(expected);
});

test('a group of countries is no region', () => {
  getLocales.mockReturnValue([{ regionCode: '419' }]);
  expect(createDevice().getRegion()).toBeNull();
});

test('reports each return of the network once', () => {
  const listener = vi.fn();
  createDevice().subscribeToReconnect(listener);
  const [emitState] = addNetworkStateListener.mock.lastCall;
  for (const isInternetReachable of [false, true, true, false, true])
    emitState({ isConnected: true, isInternetReachable });
  expect(listener).toHaveBeenCalledTimes(2);
});
