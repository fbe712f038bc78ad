import { createHash } from 'node:crypto';
import { strFromU8, strToU8, unzipSync, zipSync, type Unzipped } from 'fflate';
import type { BackupContext } from '../../../src/data/backup/backup-context';
import { restoreBackup } from '../../../src/data/backup/restore-backup';
import { validateBackup } from '../../../src/data/backup/validate-backup';
import { createArchiveWriter } from '../../../src/domain/backup/archive-writer';
import {
  MANIFEST_DIGEST_ENTRY_NAME,
  MANIFEST_ENTRY_NAME,
  type Manifest,
} from '../../../src/domain/backup/backup-format';
import { COLLECTION_NAMES } from '../../../src/domain/records/collections';
import type { StoredRecords } from './stored-records';

export function computeDigest(text: string) {
  return createHash('sha256').update(text).digest('hex');
}

export const HASHER = { hashText: async (text: string) => computeDigest(text) };

/** A well-formed file that holds exactly `records`, valid or not. */
export async function buildBackupFile(records: StoredRecords) {
  const writer = createArchiveWriter(HASHER);
  for (const collection of COLLECTION_NAMES) await writer.addRecords(collection, records[collection] ?? []);
  return writer.finish('2025-07-01T12:00:00.000Z');
}

/** Repacks a backup after `edit`, with a manifest digest that matches. */
export function editBackupFile(bytes: Uint8Array, edit: (entries: Unzipped, manifest: Manifest) => void) {
  const entries = unzipSync(bytes);
  const manifest = JSON.parse(strFromU8(entries[MANIFEST_ENTRY_NAME]));
  edit(entries, manifest);
  entries[MANIFEST_ENTRY_NAME] = strToU8(JSON.stringify(manifest));
  entries[MANIFEST_DIGEST_ENTRY_NAME] = strToU8(computeDigest(JSON.stringify(manifest)));
  return zipSync(entries, { level: 0 });
}

export async function restoreFile(
  context: BackupContext,
  bytes: Uint8Array,
  { shouldUndelete = false } = {},
) {
  await restoreBackup(context, await validateBackup(bytes, context.hasher), { shouldUndelete });
}
