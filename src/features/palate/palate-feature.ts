import type { Feature } from '../../widgets/navigation/feature';
import { FamilyScreen } from './family-screen';

declare global {
  interface StackParams {
    FlavorFamily: { familyId: string };
  }
}

export const palateFeature: Feature = {
  screens: {
    FlavorFamily: { path: 'palate/:familyId', title: 'Flavor family', component: FamilyScreen },
  },
};
