import type { Feature } from '../../widgets/navigation/feature';

export const cellarFeature: Feature = { screens: {} };
