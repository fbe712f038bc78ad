import { useMemo } from 'react';
import { useDatabase, useDeviceStore, useServices } from '../../data/hooks/app-context';
import type { ImportStorage } from '../../data/import/undo-import';

export function useImportStorage(): ImportStorage {
  const database = useDatabase();
  const deviceStore = useDeviceStore();
  const { persistence } = useServices();
  return useMemo(() => ({ database, deviceStore, persistence }), [database, deviceStore, persistence]);
}
