import type { Feature } from '../../widgets/navigation/feature';

declare global {
  interface StackParams {
    RecentlyDeleted: undefined;
  }
}

export const trashFeature: Feature = {
  routes: {
    RecentlyDeleted: { path: 'recently-deleted', title: 'Recently deleted' },
  },
};
