import type { ReactElement } from 'react';
import { DetailScreen } from '../../widgets/navigation/detail-screen';
import { BackupSection } from './backup-section';
import { RestoreSection } from './restore-section';

export function BackupScreen(): ReactElement {
  return (
    <DetailScreen title="Backup">
      <BackupSection />
      <RestoreSection />
    </DetailScreen>
  );
}
