import type { TextHasher } from '../../domain/backup/backup-format';
import type { CollectionName } from '../../domain/records/collections';
import type { BaseRecord } from '../../domain/records/record';
import type { Database, Table } from '../database';
import type { DeviceStore } from '../device-store';

export interface BackupContext {
  database: Database;
  deviceStore: DeviceStore;
  hasher: TextHasher;
}

/** Receives the completed fraction of the work, from 0 to 1. */
export type ProgressListener = (fraction: number) => void;

/** The table of `collection` without its record type. It still validates every record that it writes. */
export function getUntypedTable(database: Database, collection: CollectionName): Table<BaseRecord> {
  return database[collection] as unknown as Table<BaseRecord>;
}
