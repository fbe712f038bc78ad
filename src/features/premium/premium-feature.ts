import type { Feature } from '../../widgets/navigation/feature';

export const premiumFeature: Feature = { screens: {} };
