import type { Feature } from '../../widgets/navigation/feature';

export const accountFeature: Feature = { screens: {} };
