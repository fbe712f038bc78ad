import { lazy } from 'react';
import type { Feature } from '../../widgets/navigation/feature';
import { ImportRecoveryProvider, InterruptedImportBanner } from './import-recovery';

declare global {
  interface StackParams {
    Import: undefined;
    Export: undefined;
  }
}

// Loaded on first use, to keep the file readers out of the first download.
const ImportScreen = lazy(async () => ({ default: (await import('./import-screen')).ImportScreen }));
const ExportScreen = lazy(async () => ({ default: (await import('./export-screen')).ExportScreen }));

export const transferFeature: Feature = {
  screens: {
    Import: { path: 'import', title: 'Import', component: ImportScreen },
    Export: { path: 'export', title: 'Export', component: ExportScreen },
  },
  Provider: ImportRecoveryProvider,
  Banner: InterruptedImportBanner,
};
