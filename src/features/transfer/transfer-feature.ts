import type { Feature } from '../../widgets/navigation/feature';

declare global {
  interface StackParams {
    Import: undefined;
    Export: undefined;
  }
}

export const transferFeature: Feature = { screens: {} };
