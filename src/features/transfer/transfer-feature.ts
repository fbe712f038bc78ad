import type { Feature } from '../../widgets/navigation/feature';
import { ImportRecoveryProvider, InterruptedImportBanner } from './import-recovery';

declare global {
  interface StackParams {
    Import: undefined;
    Export: undefined;
  }
}

export const transferFeature: Feature = {
  routes: {
    Import: { path: 'import', title: 'Import' },
    Export: { path: 'export', title: 'Export', tab: 'Passport' },
  },
  Provider: ImportRecoveryProvider,
  Banner: InterruptedImportBanner,
};
