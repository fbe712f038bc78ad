import * as z from 'zod';
import { COLLECTION_NAMES } from '../records/collections';

/** Raise with any change that an older release would misread. An added optional field needs none. */
export const BACKUP_FORMAT_VERSION = 1;
export const BACKUP_FILE_EXTENSION = 'pipejournal';

/** The first entry of the archive, so that its name identifies even a truncated file. */
export const HEADER_ENTRY_NAME = 'tobacco-pipe-tasting-journal.json';
export const MANIFEST_ENTRY_NAME = 'manifest.json';
export const MANIFEST_DIGEST_ENTRY_NAME = 'manifest.sha256';
export const GZIP_SUFFIX = '.gz';

export const MAX_UNPACKED_BYTES = 500_000_000;
/** Allows for the manifest and the ZIP headers around uncompressed parts. */
export const MAX_BACKUP_FILE_BYTES = MAX_UNPACKED_BYTES + 1_000_000;
/** Bounds the memory that reading one entry takes. */
export const MAX_ENTRY_BYTES = 8_000_000;
/** More than `MAX_UNPACKED_BYTES` of the smallest parts need. */
export const MAX_ENTRY_COUNT = 2500;

export const headerSchema = z.object({ formatVersion: z.int().positive() });

const partSchema = z.object({
  name: z.string(),
  collection: z.enum(COLLECTION_NAMES),
  /** The size of the unpacked JSON, which `sha256` also describes. */
  byteCount: z.int().nonnegative(),
  sha256: z.string(),
});

export const manifestSchema = z.object({
  createdAt: z.iso.datetime(),
  parts: z.array(partSchema).refine((parts) => new Set(parts.map(({ name }) => name)).size === parts.length),
});

/** An entry that holds a JSON array of records from one collection. */
export type BackupPart = z.infer<typeof partSchema>;
export type Manifest = z.infer<typeof manifestSchema>;

/** fflate verifies no checksum when it reads, so the manifest carries a SHA-256 digest of each part. */
export interface TextHasher {
  hashText(text: string): Promise<string>;
}

export type RefusalReason = 'foreign' | 'damaged' | 'newer-version' | 'too-large';

export class BackupRefusedError extends Error {
  override name = 'BackupRefusedError';

  constructor(readonly reason: RefusalReason) {
    super(`Backup refused with reason ${reason}`);
  }
}
