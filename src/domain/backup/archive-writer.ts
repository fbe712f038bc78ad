import { gzipSync, strToU8, Zip, ZipPassThrough } from 'fflate';
import type { CollectionName } from '../records/collections';
import type { Stored } from '../records/record';
import {
  BACKUP_FORMAT_VERSION,
  BackupRefusedError,
  GZIP_SUFFIX,
  HEADER_ENTRY_NAME,
  MANIFEST_DIGEST_ENTRY_NAME,
  MANIFEST_ENTRY_NAME,
  MAX_ENTRY_BYTES,
  MAX_UNPACKED_BYTES,
  type BackupPart,
  type Manifest,
  type TextHasher,
} from './backup-format';

/** The JSON lengths at which a part is cut. Compressing or validating one is a single task on the UI thread. */
const RECORD_PART_LENGTH = 250_000;
const PHOTO_PART_LENGTH = 1_000_000;

/** Both methods reject with `BackupRefusedError` rather than build a file that the reader would refuse. */
interface ArchiveWriter {
  /** Add all the records of one collection before those of the next. */
  addRecords(collection: CollectionName, records: Stored[]): Promise<void>;
  finish(createdAt: string): Promise<Uint8Array>;
}

interface ZipBuilder {
  addEntry(name: string, bytes: Uint8Array): void;
  finish(): Uint8Array;
}

function concatenateChunks(chunks: Uint8Array[]): Uint8Array {
  const bytes = new Uint8Array(chunks.reduce((byteCount, chunk) => byteCount + chunk.length, 0));
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
}

function createZipBuilder(): ZipBuilder {
  const chunks: Uint8Array[] = [];
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    chunks.push(chunk);
  });
  return {
    addEntry(name, bytes) {
      const entry = new ZipPassThrough(name);
      zip.add(entry);
      entry.push(bytes, true);
    },
    finish() {
      zip.end();
      return concatenateChunks(chunks.splice(0));
    },
  };
}

export function createArchiveWriter(hasher: TextHasher): ArchiveWriter {
  const zip = createZipBuilder();
  const parts: BackupPart[] = [];
  let unpackedBytes = 0;
  let pending: { collection: CollectionName; lines: string[]; length: number } | null = null;

  async function flushPart(): Promise<void> {
    if (!pending) return;
    const { collection, lines } = pending;
    pending = null;
    const text = `[\n${lines.join(',\n')}\n]\n`;
    const bytes = strToU8(text);
    unpackedBytes += bytes.length;
    if (bytes.length > MAX_ENTRY_BYTES || unpackedBytes > MAX_UNPACKED_BYTES)
      throw new BackupRefusedError('too-large');

    // Compressing JPEGs in JavaScript is slow and saves little.
    const isCompressed = collection !== 'photos';
    const partNumber = String(parts.length + 1).padStart(4, '0');
    const name = `${collection}/${partNumber}.json${isCompressed ? GZIP_SUFFIX : ''}`;
    zip.addEntry(name, isCompressed ? gzipSync(bytes, { level: 1 }) : bytes);
    parts.push({ name, collection, byteCount: bytes.length, sha256: await hasher.hashText(text) });
  }

  zip.addEntry(HEADER_ENTRY_NAME, strToU8(JSON.stringify({ formatVersion: BACKUP_FORMAT_VERSION })));
  return {
    async addRecords(collection, records) {
      if (pending?.collection !== collection) await flushPart();
      const partLength = collection === 'photos' ? PHOTO_PART_LENGTH : RECORD_PART_LENGTH;
      for (const record of records) {
        const line = JSON.stringify(record);
        pending ??= { collection, lines: [], length: 0 };
        pending.lines.push(line);
        pending.length += line.length;
        if (pending.length >= partLength) await flushPart();
      }
    },
    async finish(createdAt) {
      await flushPart();
      const manifestText = JSON.stringify({ createdAt, parts } satisfies Manifest, null, 2);
      zip.addEntry(MANIFEST_ENTRY_NAME, strToU8(manifestText));
      zip.addEntry(MANIFEST_DIGEST_ENTRY_NAME, strToU8(await hasher.hashText(manifestText)));
      return zip.finish();
    },
  };
}
