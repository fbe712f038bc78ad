import { useEffect, type ReactNode } from 'react';
import { useDeviceStore } from '../../data/hooks/app-context';
import { useDeviceValue } from '../../data/hooks/use-device-value';
import { useProfile } from '../../data/hooks/use-profile';
import { useToday } from '../../data/hooks/use-today';
import { isOfLegalAge } from '../../domain/onboarding/age-rules';
import { AGE_CHECK } from './age-check';
import { AgeGateScreen } from './age-gate-screen';
import { RefusalScreen } from './refusal-screen';
import { SignatureSetupScreen } from './signature-setup-screen';

/** Renders `children` only for an adult who has signed. It wraps the navigator, so no URL gets past it. */
export function Gate({ children }: { children: ReactNode }): ReactNode {
  const deviceStore = useDeviceStore();
  const ageCheck = useDeviceValue(AGE_CHECK);
  const { signature } = useProfile();
  const today = useToday();

  useEffect(() => {
    const hasComeOfAge =
      ageCheck?.isAdmitted === false && isOfLegalAge(ageCheck.birthDate, ageCheck.region, today);
    if (hasComeOfAge) deviceStore.set(AGE_CHECK, { ...ageCheck, isAdmitted: true });
  }, [deviceStore, ageCheck, today]);

  if (!ageCheck) return <AgeGateScreen />;
  if (!ageCheck.isAdmitted) return <RefusalScreen />;
  return signature ? children : <SignatureSetupScreen />;
}
