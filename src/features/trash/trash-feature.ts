import type { Feature } from '../../widgets/navigation/feature';
import { RecentlyDeletedScreen } from './recently-deleted-screen';

declare global {
  interface StackParams {
    RecentlyDeleted: undefined;
  }
}

export const trashFeature: Feature = {
  screens: {
    RecentlyDeleted: {
      path: 'recently-deleted',
      title: 'Recently deleted',
      component: RecentlyDeletedScreen,
    },
  },
};
