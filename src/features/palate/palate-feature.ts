import type { Feature } from '../../widgets/navigation/feature';

export const palateFeature: Feature = { screens: {} };
