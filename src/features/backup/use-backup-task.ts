import { useState } from 'react';
import type { BackupContext, ProgressListener } from '../../data/backup/backup-context';
import { useDatabase, useDeviceStore, useServices } from '../../data/hooks/app-context';
import { useAction } from '../../data/hooks/use-action';
import { BackupRefusedError, type RefusalReason } from '../../domain/backup/backup-format';

interface BackupTask<Arguments extends unknown[]> {
  run: (...parameters: Arguments) => void;
  /** From 0 to 1. Null unless the task is running and has reported progress. */
  progress: number | null;
  refusalReason: RefusalReason | null;
  /** Why the last run failed, if not by a refusal. */
  error: string | null;
}

/** Like `useAction`, with progress, and with a refused file as an outcome rather than a logged failure. */
export function useBackupTask<Arguments extends unknown[]>(
  source: string,
  perform: (context: BackupContext, onProgress: ProgressListener, ...parameters: Arguments) => Promise<void>,
): BackupTask<Arguments> {
  const context = {
    database: useDatabase(),
    deviceStore: useDeviceStore(),
    hasher: useServices().persistence,
  };
  const [progress, setProgress] = useState<number | null>(null);
  const [refusalReason, setRefusalReason] = useState<RefusalReason | null>(null);

  const { run, error } = useAction(source, async (...parameters: Arguments) => {
    setRefusalReason(null);
    try {
      await perform(context, setProgress, ...parameters);
    } catch (caught) {
      if (!(caught instanceof BackupRefusedError)) throw caught;
      setRefusalReason(caught.reason);
    } finally {
      setProgress(null);
    }
  });
  return { run, progress, refusalReason, error };
}
