import { Gunzip, strFromU8, unzipSync } from 'fflate';
import * as z from 'zod';
import { findRecordError } from '../records/collections';
import type { Stored } from '../records/record';
import {
  BACKUP_FORMAT_VERSION,
  BackupRefusedError,
  GZIP_SUFFIX,
  HEADER_ENTRY_NAME,
  headerSchema,
  MANIFEST_DIGEST_ENTRY_NAME,
  MANIFEST_ENTRY_NAME,
  manifestSchema,
  MAX_ENTRY_BYTES,
  MAX_ENTRY_COUNT,
  MAX_UNPACKED_BYTES,
  type BackupPart,
  type Manifest,
  type TextHasher,
} from './backup-format';

/** Where a ZIP file holds the name of its first entry. */
const FIRST_NAME_OFFSET = 30;
/** Deflate expands data at most 1,032 times, so one slice yields about 8 MB at worst. */
const GUNZIP_SLICE_BYTES = 8192;

export interface BackupArchive extends Manifest {
  /** Unpacks and validates one part, so that no more than one is in memory. Rejects with `BackupRefusedError`. */
  readPart(part: BackupPart): Promise<Stored[]>;
}

/** Runs a ZIP, UTF-8, JSON or schema parser, any error of which means that the file is damaged. */
function parseOrRefuse<T>(parse: () => T): T {
  try {
    return parse();
  } catch {
    throw new BackupRefusedError('damaged');
  }
}

function hasHeaderEntry(bytes: Uint8Array): boolean {
  const nameBytes = bytes.subarray(FIRST_NAME_OFFSET, FIRST_NAME_OFFSET + HEADER_ENTRY_NAME.length);
  return strFromU8(nameBytes, true) === HEADER_ENTRY_NAME;
}

/** Accepts uncompressed entries alone, because `unzipSync` goes on inflating past the size that an entry declares. */
function readEntry(bytes: Uint8Array, entryName: string): Uint8Array {
  let entryCount = 0;
  let matchCount = 0;
  const { [entryName]: entry } = unzipSync(bytes, {
    filter({ name, size, compression }) {
      entryCount += 1;
      if (entryCount > MAX_ENTRY_COUNT) throw new Error(`The archive has over ${MAX_ENTRY_COUNT} entries`);
      if (name !== entryName) return false;
      matchCount += 1;
      return matchCount === 1 && compression === 0 && size <= MAX_ENTRY_BYTES;
    },
  });
  if (!entry) throw new Error(`Entry ${entryName} is missing, compressed or over ${MAX_ENTRY_BYTES} bytes`);
  return entry;
}

/** Throws a `RangeError` as soon as the output exceeds `byteCount`. */
function gunzipEntry(entry: Uint8Array, byteCount: number): Uint8Array {
  const output = new Uint8Array(byteCount);
  let outputOffset = 0;
  const gunzip = new Gunzip((chunk) => {
    output.set(chunk, outputOffset);
    outputOffset += chunk.length;
  });
  for (let start = 0; start < entry.length; start += GUNZIP_SLICE_BYTES) {
    const end = start + GUNZIP_SLICE_BYTES;
    gunzip.push(entry.subarray(start, end), end >= entry.length);
  }
  return output;
}

function readEntryText(bytes: Uint8Array, entryName: string): string {
  return parseOrRefuse(() => strFromU8(readEntry(bytes, entryName)));
}

function readPartText(bytes: Uint8Array, { name, byteCount }: BackupPart): string {
  return parseOrRefuse(() => {
    const entry = readEntry(bytes, name);
    return strFromU8(
      name.endsWith(GZIP_SUFFIX) ? gunzipEntry(entry, byteCount) : entry.subarray(0, byteCount),
    );
  });
}

function parseJson<T>(text: string, schema: z.ZodType<T>): T {
  return parseOrRefuse(() => schema.parse(JSON.parse(text)));
}

function isOversized({ parts }: Manifest): boolean {
  const unpackedBytes = parts.reduce((total, { byteCount }) => total + byteCount, 0);
  return unpackedBytes > MAX_UNPACKED_BYTES || parts.some(({ byteCount }) => byteCount > MAX_ENTRY_BYTES);
}

/** Checks the file's kind, version, size and manifest, and unpacks no part. Rejects with `BackupRefusedError`. */
export async function openArchive(bytes: Uint8Array, hasher: TextHasher): Promise<BackupArchive> {
  async function verifyDigest(text: string, expectedDigest: string): Promise<void> {
    if ((await hasher.hashText(text)) !== expectedDigest) throw new BackupRefusedError('damaged');
  }

  if (!hasHeaderEntry(bytes)) throw new BackupRefusedError('foreign');
  const { formatVersion } = parseJson(readEntryText(bytes, HEADER_ENTRY_NAME), headerSchema);
  if (formatVersion > BACKUP_FORMAT_VERSION) throw new BackupRefusedError('newer-version');

  const manifestText = readEntryText(bytes, MANIFEST_ENTRY_NAME);
  await verifyDigest(manifestText, readEntryText(bytes, MANIFEST_DIGEST_ENTRY_NAME));
  const manifest = parseJson(manifestText, manifestSchema);
  if (isOversized(manifest)) throw new BackupRefusedError('too-large');

  return {
    ...manifest,
    async readPart(part) {
      const text = readPartText(bytes, part);
      await verifyDigest(text, part.sha256);
      const recordSchema = z.custom<Stored>((candidate) => !findRecordError(part.collection, candidate));
      return parseJson(text, z.array(recordSchema));
    },
  };
}
