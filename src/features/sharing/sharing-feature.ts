import type { Feature } from '../../widgets/navigation/feature';

declare global {
  interface StackParams {
    SharePage: { pageId: string };
  }
}

export const sharingFeature: Feature = { screens: {} };
