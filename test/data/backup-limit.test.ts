import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { describe, expect, it } from 'vitest';
import { MAX_BACKUP_FILE_BYTES } from '../../src/domain/backup/backup-format';
import { bundleScript } from './support/bundle-script';

const HEAP_LIMIT_MEGABYTES = 96;
const JUST_UNDER_BYTES = 499_999_600;
const JUST_OVER_BYTES = 500_000_400;
const TIMEOUT_MS = 300_000;
const scriptPath = bundleScript('backup-limit-script.ts');

async function runScript(operation: 'write' | 'read', byteCount: number) {
  const scriptArguments = [
    `--max-old-space-size=${HEAP_LIMIT_MEGABYTES}`,
    scriptPath,
    operation,
    String(byteCount),
  ];
  return JSON.parse((await promisify(execFile)(process.execPath, scriptArguments)).stdout);
}

describe(`the 500 MB limit, with a heap of ${HEAP_LIMIT_MEGABYTES} MB`, { timeout: TIMEOUT_MS }, () => {
  it('lets a backup just under it be written and read', async () => {
    const outcome = await runScript('write', JUST_UNDER_BYTES);
    expect(outcome).toMatchObject({ refusalReason: null, validatedPartCount: 400 });
    expect(outcome.fileBytes).toBeLessThanOrEqual(MAX_BACKUP_FILE_BYTES);
  });

  it('stops a backup just over it from being written', async () => {
    expect(await runScript('write', JUST_OVER_BYTES)).toMatchObject({
      refusalReason: 'too-large',
      fileBytes: 0,
    });
  });

  it('refuses a file that unpacks to just over it without unpacking a part', async () => {
    const outcome = await runScript('read', JUST_OVER_BYTES);
    expect(outcome).toMatchObject({ refusalReason: 'too-large', validatedPartCount: 0 });
    // Byte arrays lie outside the heap, so the heap limit alone would not notice them.
    expect(outcome.peakMemoryBytes).toBeLessThan(300_000_000);
  });
});
