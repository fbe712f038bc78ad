import fc from 'fast-check';
import { gzipSync, strToU8, unzipSync, zipSync } from 'fflate';
import { describe, expect, it } from 'vitest';
import { validateBackup } from '../../src/data/backup/validate-backup';
import {
  BackupRefusedError,
  HEADER_ENTRY_NAME,
  MAX_ENTRY_COUNT,
} from '../../src/domain/backup/backup-format';
import { buildPage } from '../support/record-builders';
import {
  buildBackupFile,
  computeDigest,
  editBackupFile,
  HASHER,
  restoreFile,
} from './support/backup-helpers';
import { COMPLETE_JOURNAL } from './support/complete-journal';
import { openSqliteDevice } from './support/sqlite-device';
import { readStoredRecords, sortRecords } from './support/stored-records';

const FILE = await buildBackupFile(COMPLETE_JOURNAL);

/** Resolves to the file's content, or to the reason for which it is refused. */
async function readOutcome(bytes: Uint8Array) {
  try {
    const { createdAt, parts, readPart } = await validateBackup(bytes, HASHER);
    return { createdAt, records: parts.map(readPart) };
  } catch (error) {
    if (error instanceof BackupRefusedError) return error.reason;
    throw error;
  }
}

describe('a backup that was unpacked and zipped again', () => {
  it.each(['', 'My backup/'])('reads the same from the directory "%s"', async (directory) => {
    const entries = Object.entries(unzipSync(FILE)).map(([name, entry]) => [directory + name, entry]);
    const bytes = zipSync({
      [`__MACOSX/._${HEADER_ENTRY_NAME}`]: new Uint8Array(4),
      ...Object.fromEntries(entries.reverse()),
    });
    expect(await readOutcome(bytes)).toEqual(await readOutcome(FILE));
  });
});

describe('a foreign file', () => {
  it.each([
    ['an empty file', new Uint8Array()],
    ['a CSV file', strToU8('Blend,Grams\nNightcap,50\n')],
    ['another ZIP file', zipSync({ 'manifest.json': strToU8('{}') })],
  ])('is refused: %s', async (_, bytes) => {
    expect(await readOutcome(bytes)).toBe('foreign');
  });
});

describe('a file of a newer version', () => {
  it('is refused whatever else it holds', async () => {
    const bytes = zipSync({ [HEADER_ENTRY_NAME]: strToU8('{"formatVersion":2}') }, { level: 0 });
    expect(await readOutcome(bytes)).toBe('newer-version');
  });
});

describe('a damaged file', () => {
  it('is refused when it is cut short anywhere after its first entry name', async () => {
    await fc.assert(
      fc.asyncProperty(fc.integer({ min: 64, max: FILE.length - 1 }), async (length) => {
        expect(await readOutcome(FILE.slice(0, length))).toBe('damaged');
      }),
    );
  });

  it('is refused, or reads the same, when any byte is changed', async () => {
    const content = await readOutcome(FILE);
    const change = fc.tuple(fc.noBias(fc.nat(FILE.length - 1)), fc.integer({ min: 1, max: 255 }));
    await fc.assert(
      fc.asyncProperty(change, async ([index, mask]) => {
        const outcome = await readOutcome(FILE.with(index, FILE[index] ^ mask));
        expect(outcome).toBeOneOf([content, 'damaged', 'foreign', 'newer-version']);
      }),
      { numRuns: 500 },
    );
  });

  it('is refused when a part is missing', async () => {
    const bytes = editBackupFile(FILE, (entries, { parts }) => delete entries[parts[2].name]);
    expect(await readOutcome(bytes)).toBe('damaged');
  });

  it('is refused when a record is invalid, although every digest matches', async () => {
    expect(await readOutcome(await buildBackupFile({ pages: [buildPage({ rating: 9 })] }))).toBe('damaged');
  });

  it('is refused when a part unpacks to more than it declares', async () => {
    const bytes = editBackupFile(FILE, (entries, { parts: [part] }) => {
      entries[part.name] = gzipSync(strToU8(`[]${' '.repeat(1_000_000)}`));
      Object.assign(part, { byteCount: 2, sha256: computeDigest('[]') });
    });
    expect(await readOutcome(bytes)).toBe('damaged');
  });

  it('is refused when it has more entries than any backup', async () => {
    const bytes = editBackupFile(FILE, (entries) => {
      for (let index = 0; index < MAX_ENTRY_COUNT; index += 1) entries[`extra-${index}`] = new Uint8Array();
    });
    expect(await readOutcome(bytes)).toBe('damaged');
  });

  it('changes nothing, even when only its last part is damaged', async () => {
    const device = await openSqliteDevice();
    const bytes = editBackupFile(FILE, (entries, { parts }) => entries[parts.at(-1)!.name].fill(32, 20, 21));
    await expect(restoreFile(device, bytes)).rejects.toThrow(BackupRefusedError);
    expect(await readStoredRecords(device.database)).toEqual(sortRecords({}));
  });
});
