import type { Feature } from '../../widgets/navigation/feature';

export const backupFeature: Feature = { screens: {} };
