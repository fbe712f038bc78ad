// Usage: <script> write|read BYTE_COUNT. Prints the outcome as JSON.
import { gzipSync } from 'node:zlib';
import { validateBackup } from '../../../src/data/backup/validate-backup';
import { createArchiveWriter } from '../../../src/domain/backup/archive-writer';
import { BackupRefusedError } from '../../../src/domain/backup/backup-format';
import { buildBackupFile, computeDigest, editBackupFile } from './backup-helpers';
import { COMPLETE_JOURNAL } from './complete-journal';

const PHOTO_COUNT = 400;
const [operation, byteCount] = process.argv.slice(2);

const formatPart = (record: object) => `[\n${JSON.stringify(record)}\n]\n`;
const emptyPhoto = { ...COMPLETE_JOURNAL.photos[0], base64: '' };
const partBytes = Number(byteCount) / PHOTO_COUNT;
const photo = { ...emptyPhoto, base64: 'A'.repeat(partBytes - formatPart(emptyPhoto).length) };

// Every part has the same text, so it is hashed once.
const partDigest = computeDigest(formatPart(photo));
const HASHER = {
  hashText: async (text: string) => (text.length === partBytes ? partDigest : computeDigest(text)),
};

async function writeFile() {
  const writer = createArchiveWriter(HASHER);
  await writer.addRecords('photos', Array(PHOTO_COUNT).fill(photo));
  return writer.finish(new Date().toISOString());
}

/** A small file that unpacks to the requested size. */
async function craftCompressedFile() {
  const entry = gzipSync(formatPart(photo));
  return editBackupFile(await buildBackupFile({}), (entries, { parts }) => {
    for (let index = 0; index < PHOTO_COUNT; index += 1) {
      const name = `photos/${index}.json.gz`;
      entries[name] = entry;
      parts.push({ name, collection: 'photos', byteCount: partBytes, sha256: partDigest });
    }
  });
}

async function printOutcome() {
  const outcome = { fileBytes: 0, validatedPartCount: 0, refusalReason: null as string | null };
  try {
    const file = await (operation === 'write' ? writeFile() : craftCompressedFile());
    outcome.fileBytes = file.length;
    await validateBackup(file, HASHER, () => (outcome.validatedPartCount += 1));
  } catch (error) {
    if (!(error instanceof BackupRefusedError)) throw error;
    outcome.refusalReason = error.reason;
  }
  console.log(JSON.stringify({ ...outcome, peakMemoryBytes: process.resourceUsage().maxRSS * 1024 }));
}

void printOutcome();
