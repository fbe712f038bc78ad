import type { Feature } from '../../widgets/navigation/feature';

declare global {
  interface StackParams {
    Blend: { blendId: string };
    CustomBlendEditor: { blendId: string };
    CustomBlends: undefined;
  }
}

export const blendsFeature: Feature = {
  routes: {
    Blend: { path: 'blends/:blendId', title: 'Blend' },
    CustomBlendEditor: { path: 'blends/:blendId/edit', title: 'Edit blend' },
    CustomBlends: { path: 'settings/custom-blends', title: 'Custom blends', tab: 'Passport' },
  },
};
