import { type ReactElement, type ReactNode, useEffect } from 'react';
import { logError } from '../../data/error-log';
import { useDeviceStore } from '../../data/hooks/app-context';
import { useDeviceValue } from '../../data/hooks/use-device-value';
import { WAS_IMPORT_INTERRUPTED } from '../../data/import/import-log';
import { undoInterruptedImport } from '../../data/import/undo-import';
import { Banner } from '../../widgets/navigation/banner';
import { useImportStorage } from './use-import-storage';

export function ImportRecoveryProvider({ children }: { children: ReactNode }): ReactNode {
  const storage = useImportStorage();
  useEffect(() => {
    undoInterruptedImport(storage).catch((error) => logError(storage.deviceStore, 'Import recovery', error));
  }, [storage]);
  return children;
}

export function InterruptedImportBanner(): ReactElement | null {
  const deviceStore = useDeviceStore();
  if (!useDeviceValue(WAS_IMPORT_INTERRUPTED)) return null;
  return (
    <Banner
      message="Your last import was interrupted, so it has been undone. You can import the file again."
      action={{ label: 'Dismiss', onPress: () => deviceStore.remove(WAS_IMPORT_INTERRUPTED) }}
    />
  );
}
