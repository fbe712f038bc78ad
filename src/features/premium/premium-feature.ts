import type { Feature } from '../../widgets/navigation/feature';
import { PremiumProvider } from './premium-provider';

declare global {
  interface StackParams {
    Paywall: undefined;
    PremiumTerms: undefined;
  }
}

export const premiumFeature: Feature = {
  routes: {
    Paywall: { path: 'premium', title: 'Premium' },
    PremiumTerms: { path: 'premium/terms', title: 'Terms of use' },
  },
  Provider: PremiumProvider,
};
