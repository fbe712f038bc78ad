import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { crc32, deflateRawSync } from 'node:zlib';
import { unzipSync, Zip, type ZipInputFile } from 'fflate';
import { afterAll, describe, expect, it } from 'vitest';
import { previewLines, readImportFixture } from '../support/import-previews';
import {
  MAX_CELL_COUNT,
  MAX_IMPORT_BYTES,
  MAX_IMPORT_RECORD_COUNT,
  TOO_LARGE_MESSAGE,
  TOO_MANY_CELLS_MESSAGE,
  TOO_MANY_RECORDS_MESSAGE,
} from '../../src/domain/import/limits';
import { bundleScript } from './support/bundle-script';

const HEAP_LIMIT_MEGABYTES = 512;
const DEFLATE_METHOD = 8;
const TIMEOUT_MS = 300_000;
const scriptPath = bundleScript('../../../scripts/import-preview.ts');
const directory = mkdtempSync(join(tmpdir(), 'import-limits-'));

afterAll(() => rmSync(directory, { recursive: true }));

/** Runs the preview command under a heap limit. Returns the number of containers, or the error message. */
function runPreview(content) {
  const path = join(directory, 'import');
  writeFileSync(path, content);
  const nodeArguments = [`--max-old-space-size=${HEAP_LIMIT_MEGABYTES}`, scriptPath, path];
  const { status, stdout, stderr } = spawnSync(process.execPath, nodeArguments, {
    encoding: 'utf8',
    maxBuffer: Infinity,
  });
  return status === 0 ? JSON.parse(stdout).containers : stderr.trim();
}

/** Compresses with Node's zlib, which is several times as fast as fflate's own. */
function zipParts(parts: Record<string, Uint8Array>) {
  const chunks: Uint8Array[] = [];
  const zip = new Zip((_error, chunk) => chunks.push(chunk));
  for (const [filename, bytes] of Object.entries(parts)) {
    const entry: ZipInputFile = {
      filename,
      size: bytes.length,
      crc: crc32(bytes),
      compression: DEFLATE_METHOD,
    };
    zip.add(entry);
    entry.ondata!(null, deflateRawSync(bytes, { level: 1 }), true);
  }
  zip.end();
  return Buffer.concat(chunks);
}

function buildPaddedWorkbook(unpackedByteCount) {
  const parts = unzipSync(readImportFixture('workbook.xlsx'));
  const paddingLength = Object.values(parts).reduce(
    (length, part) => length - part.length,
    unpackedByteCount,
  );
  const sheetPath = 'xl/worksheets/sheet1.xml';
  return zipParts({
    ...parts,
    [sheetPath]: Buffer.concat([parts[sheetPath], Buffer.alloc(paddingLength, ' ')]),
  });
}

describe('import limits', { timeout: TIMEOUT_MS }, () => {
  it.each([
    [MAX_IMPORT_BYTES, 2],
    [MAX_IMPORT_BYTES + 1, TOO_LARGE_MESSAGE],
  ])('a file of %d bytes gives: %s', (byteCount, expected) => {
    expect(runPreview('Blend,Qty\nEscudo,2\n'.padEnd(byteCount))).toBe(expected);
  });

  it.each([
    [MAX_IMPORT_BYTES, 3],
    [MAX_IMPORT_BYTES + 1, TOO_LARGE_MESSAGE],
  ])('a small workbook that unpacks to %d bytes gives: %s', (byteCount, expected) => {
    expect(runPreview(buildPaddedWorkbook(byteCount))).toBe(expected);
  });

  it.each([
    [MAX_IMPORT_RECORD_COUNT, MAX_IMPORT_RECORD_COUNT],
    [MAX_IMPORT_RECORD_COUNT + 1, TOO_MANY_RECORDS_MESSAGE],
    [2_000_000, TOO_MANY_RECORDS_MESSAGE],
  ])('a sheet of %d rows gives: %s', (rowCount, expected) => {
    expect(runPreview(`Blend,Qty\n${'Escudo,1\n'.repeat(rowCount)}`)).toBe(expected);
  });

  it('refuses one row of millions of empty cells', () => {
    expect(runPreview(`Blend,Qty\nEscudo,1\n${','.repeat(MAX_CELL_COUNT)}`)).toBe(TOO_MANY_CELLS_MESSAGE);
  });

  it.each([
    [500, []],
    [501, [{ rowNumber: 2, reason: 'More than 500 containers in one row' }]],
  ])('a row of %d containers skips %j', (count, expected) => {
    expect(previewLines(['Blend,Qty', `Escudo,${count}`]).skippedRows).toEqual(expected);
  });

  it('skips a row whose notes are too long instead of cutting them', () => {
    expect(previewLines(['Blend,Notes', `Escudo,${'a'.repeat(4001)}`]).skippedRows[0].reason).toMatch(
      /^Notes of over 4000/,
    );
  });
});
