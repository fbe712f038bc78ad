import type { Feature } from '../../widgets/navigation/feature';
import { BlendScreen } from './blend-screen';
import { CustomBlendEditorScreen } from './custom-blend-editor-screen';
import { CustomBlendsScreen } from './custom-blends-screen';

declare global {
  interface StackParams {
    Blend: { blendId: string };
    CustomBlendEditor: { blendId: string };
    CustomBlends: undefined;
  }
}

export const blendsFeature: Feature = {
  screens: {
    Blend: { path: 'blends/:blendId', title: 'Blend', component: BlendScreen },
    CustomBlendEditor: {
      path: 'blends/:blendId/edit',
      title: 'Edit blend',
      component: CustomBlendEditorScreen,
    },
    CustomBlends: { path: 'settings/custom-blends', title: 'Custom blends', component: CustomBlendsScreen },
  },
};
