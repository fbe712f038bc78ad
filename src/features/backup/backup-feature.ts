import type { Feature } from '../../widgets/navigation/feature';
import { UnfinishedRestoreBanner } from './unfinished-restore-banner';

declare global {
  interface StackParams {
    Backup: undefined;
  }
}

export const backupFeature: Feature = {
  routes: { Backup: { path: 'settings/backup', title: 'Backup', tab: 'Passport' } },
  Banner: UnfinishedRestoreBanner,
};
