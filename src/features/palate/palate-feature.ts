import type { Feature } from '../../widgets/navigation/feature';

declare global {
  interface StackParams {
    FlavorFamily: { familyId: string };
  }
}

export const palateFeature: Feature = {
  routes: {
    FlavorFamily: { path: 'palate/:familyId', title: 'Flavor family', tab: 'Palate' },
  },
};
