import { getDocumentAsync } from 'expo-document-picker';
import { shareAsync } from 'expo-sharing';
import { beforeEach, expect, test, vi } from 'vitest';
import {
  fileSystemMock,
  JAVA_HEAP_BYTES,
  resetMediaMocks,
  storedFiles,
} from '../../test/support/expo-media-mocks';
import { createFiles } from './files';

vi.mock('expo-file-system', () => fileSystemMock);
vi.mock('expo-document-picker', () => ({ getDocumentAsync: vi.fn() }));
vi.mock('expo-sharing', () => ({ shareAsync: vi.fn() }));

const BYTES = Buffer.from('a,b');

beforeEach(resetMediaMocks);

function pickCsv(maxBytes, bytes = BYTES) {
  storedFiles.set('cache/copy.csv', bytes);
  getDocumentAsync.mockResolvedValue({
    canceled: false,
    assets: [{ uri: 'cache/copy.csv', name: 'cellar.csv' }],
  });
  return createFiles().pickFile({ maxBytes });
}

test('reads a file of exactly maxBytes', async () => {
  expect(await pickCsv(3)).toEqual({ kind: 'picked', name: 'cellar.csv', bytes: new Uint8Array(BYTES) });
});

test('reads a file that exceeds the Java heap on Android', async () => {
  const largeBytes = Buffer.alloc(JAVA_HEAP_BYTES + 1, BYTES);
  const { bytes } = await pickCsv(Infinity, largeBytes);
  expect(largeBytes.equals(bytes)).toBe(true);
});

test('refuses a file over maxBytes', async () => {
  expect(await pickCsv(2)).toEqual({ kind: 'too-large', name: 'cellar.csv' });
});

test('leaves no copy of a picked file in the cache', async () => {
  await pickCsv(3);
  expect(storedFiles.size).toBe(0);
});

test('shares a file whose name has path characters', async () => {
  await createFiles().shareFile({ name: '50/50 #1.png', mimeType: 'image/png', bytes: BYTES });
  const expectedUri = 'cache/shared-files/50-50 -1.png';
  expect(shareAsync).toHaveBeenCalledWith(expectedUri, { mimeType: 'image/png' });
  expect(storedFiles.get(expectedUri)).toEqual(BYTES);
});

test('deletes shared files at the next start', async () => {
  await createFiles().shareFile({ name: 'cellar.csv', mimeType: 'text/csv', bytes: BYTES });
  createFiles();
  expect(storedFiles.size).toBe(0);
});
