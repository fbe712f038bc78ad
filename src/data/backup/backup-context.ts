import type { TextHasher } from '../../domain/backup/backup-format';
import type { Database } from '../database';
import type { DeviceStore } from '../device-store';

export interface BackupContext {
  database: Database;
  deviceStore: DeviceStore;
  hasher: TextHasher;
}

/** Receives the completed fraction of the work, from 0 to 1. */
export type ProgressListener = (fraction: number) => void;
