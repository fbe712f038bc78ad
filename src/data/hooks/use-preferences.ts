import { useMemo } from 'react';
import { resolvePreferences, type Preferences } from '../../domain/preferences';
import { useServices } from './app-context';
import { useProfile } from './use-profile';

export function usePreferences(): Preferences {
  const { device } = useServices();
  const { weightSystem, currency } = useProfile();
  return useMemo(
    () => resolvePreferences(device.getRegion(), weightSystem, currency ?? device.getCurrency()),
    [device, weightSystem, currency],
  );
}
