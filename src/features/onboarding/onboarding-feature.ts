import type { Feature } from '../../widgets/navigation/feature';

declare global {
  interface StackParams {
    Signature: undefined;
  }
}

export const onboardingFeature: Feature = {
  routes: {
    Signature: { path: 'settings/signature', title: 'Your signature', tab: 'Passport' },
  },
};
