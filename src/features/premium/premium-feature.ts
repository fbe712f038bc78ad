import type { Feature } from '../../widgets/navigation/feature';
import { PaywallScreen } from './paywall-screen';
import { PremiumProvider } from './premium-provider';
import { TermsScreen } from './terms-screen';

declare global {
  interface StackParams {
    Paywall: undefined;
    PremiumTerms: undefined;
  }
}

export const premiumFeature: Feature = {
  screens: {
    Paywall: { path: 'premium', title: 'Premium', component: PaywallScreen },
    PremiumTerms: { path: 'premium/terms', title: 'Terms of use', component: TermsScreen },
  },
  Provider: PremiumProvider,
};
