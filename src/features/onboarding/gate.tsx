import type { ReactNode } from 'react';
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
  const ageCheck = useDeviceValue(AGE_CHECK);
  const { signature } = useProfile();
  const today = useToday();

  if (!ageCheck) return <AgeGateScreen />;
  if (!ageCheck.isAdmitted && !isOfLegalAge(ageCheck.birthDate, ageCheck.region, today))
    return <RefusalScreen />;
  return signature ? children : <SignatureSetupScreen />;
}
