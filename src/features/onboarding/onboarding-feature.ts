import type { Feature } from '../../widgets/navigation/feature';
import { RedrawSignatureScreen } from './redraw-signature-screen';

declare global {
  interface StackParams {
    Signature: undefined;
  }
}

export const onboardingFeature: Feature = {
  screens: {
    Signature: { path: 'settings/signature', title: 'Your signature', component: RedrawSignatureScreen },
  },
};
