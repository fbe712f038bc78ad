import { lazy } from 'react';
import type { Feature } from '../../widgets/navigation/feature';
import { UnfinishedRestoreBanner } from './unfinished-restore-banner';

declare global {
  interface StackParams {
    Backup: undefined;
  }
}

const BackupScreen = lazy(async () => ({ default: (await import('./backup-screen')).BackupScreen }));

export const backupFeature: Feature = {
  screens: { Backup: { path: 'settings/backup', title: 'Backup', component: BackupScreen } },
  Banner: UnfinishedRestoreBanner,
};
