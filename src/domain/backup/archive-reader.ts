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

/** Both methods unpack one part, so that no more than one is in memory. */
export interface BackupArchive extends Manifest {
  /** Verifies the digest and the records of `part`. Rejects with `BackupRefusedError`. */
  validatePart(part: BackupPart): Promise<Stored[]>;
  /** Verifies nothing, so `part` must have passed `validatePart`. */
  readPart(part: BackupPart): Stored[];
}

type EntryReader = (entryName: string) => Uint8Array;

/** Runs a ZIP, UTF-8, JSON or schema parser, any error of which means that the file is damaged. */
function parseOrRefuse<T>(parse: () => T): T {
  try {
    return parse();
  } catch {
    throw new BackupRefusedError('damaged');
  }
}

function startsWithHeaderEntry(bytes: Uint8Array): boolean {
  const nameBytes = bytes.subarray(FIRST_NAME_OFFSET, FIRST_NAME_OFFSET + HEADER_ENTRY_NAME.length);
  return strFromU8(nameBytes, true) === HEADER_ENTRY_NAME;
}

function listEntryNames(bytes: Uint8Array): string[] {
  const names = new Set<string>();
  try {
    unzipSync(bytes, {
      filter({ name }) {
        if (names.has(name)) throw new Error(`Entry ${name} is repeated`);
        if (names.size === MAX_ENTRY_COUNT)
          throw new Error(`The archive has over ${MAX_ENTRY_COUNT} entries`);
        names.add(name);
        return false;
      },
    });
  } catch {
    throw new BackupRefusedError(startsWithHeaderEntry(bytes) ? 'damaged' : 'foreign');
  }
  return [...names];
}

/** A backup that was unpacked and zipped again may have its entries compressed, and inside a directory. */
function createEntryReader(bytes: Uint8Array): EntryReader {
  const headerPath = listEntryNames(bytes).find((name) => name.split('/').at(-1) === HEADER_ENTRY_NAME);
  if (!headerPath) throw new BackupRefusedError('foreign');
  const directory = headerPath.slice(0, -HEADER_ENTRY_NAME.length);
  return (entryName) => {
    const path = directory + entryName;
    // `unzipSync` allocates no more than the `originalSize` that an entry declares.
    const { [path]: entry } = unzipSync(bytes, {
      filter: ({ name, size, originalSize }) =>
        name === path && Math.max(size, originalSize) <= MAX_ENTRY_BYTES,
    });
    if (!entry) throw new Error(`Entry ${path} is missing or over ${MAX_ENTRY_BYTES} bytes`);
    return entry;
  };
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

function readPartText(readEntry: EntryReader, { name, byteCount }: BackupPart): string {
  const entry = readEntry(name);
  return strFromU8(name.endsWith(GZIP_SUFFIX) ? gunzipEntry(entry, byteCount) : entry.subarray(0, byteCount));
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

  const readEntry = createEntryReader(bytes);
  const readEntryText = (entryName: string): string => parseOrRefuse(() => strFromU8(readEntry(entryName)));

  const { formatVersion } = parseJson(readEntryText(HEADER_ENTRY_NAME), headerSchema);
  if (formatVersion > BACKUP_FORMAT_VERSION) throw new BackupRefusedError('newer-version');

  const manifestText = readEntryText(MANIFEST_ENTRY_NAME);
  await verifyDigest(manifestText, readEntryText(MANIFEST_DIGEST_ENTRY_NAME));
  const manifest = parseJson(manifestText, manifestSchema);
  if (isOversized(manifest)) throw new BackupRefusedError('too-large');

  return {
    ...manifest,
    async validatePart(part) {
      const text = parseOrRefuse(() => readPartText(readEntry, part));
      await verifyDigest(text, part.sha256);
      return parseJson(
        text,
        z.array(z.custom<Stored>((record) => !findRecordError(part.collection, record))),
      );
    },
    readPart: (part) => JSON.parse(readPartText(readEntry, part)) as Stored[],
  };
}
