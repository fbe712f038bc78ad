import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { Files, PickFileResult, SharedFile, ShareFileResult } from '../ports/files';

const SHARE_DIRECTORY_NAME = 'shared-files';
/** Characters that are special in a path or a file URI. */
const RESERVED_CHARACTERS = /[/\\:*?"<>|%#]/g;
const READ_CHUNK_BYTES = 1024 * 1024;

/** On Android, `File.bytes` holds the file twice in the Java heap, which a backup with many photos exceeds. */
function readInChunks(file: File): Uint8Array {
  const bytes = new Uint8Array(file.size);
  const handle = file.open(FileMode.ReadOnly);
  try {
    for (let offset = 0; offset < bytes.length; offset += READ_CHUNK_BYTES)
      bytes.set(handle.readBytes(READ_CHUNK_BYTES), offset);
    return bytes;
  } finally {
    handle.close();
  }
}

async function pickFile({ maxBytes }: { maxBytes: number }): Promise<PickFileResult> {
  // No type filter: Android providers label CSV files with many different MIME types.
  const { assets } = await getDocumentAsync({ copyToCacheDirectory: true });
  const asset = assets?.[0];
  if (!asset) return { kind: 'cancelled' };
  const cachedCopy = new File(asset.uri);
  try {
    if (cachedCopy.size > maxBytes) return { kind: 'too-large', name: asset.name };
    return { kind: 'picked', name: asset.name, bytes: readInChunks(cachedCopy) };
  } finally {
    cachedCopy.delete();
  }
}

async function shareFile({ name, mimeType, bytes }: SharedFile): Promise<ShareFileResult> {
  const file = new File(Paths.cache, SHARE_DIRECTORY_NAME, name.replace(RESERVED_CHARACTERS, '-'));
  file.create({ intermediates: true, overwrite: true });
  file.write(bytes);
  await shareAsync(file.uri, { mimeType });
  return { kind: 'shared' };
}

function deleteSharedFiles(): void {
  const shareDirectory = new Directory(Paths.cache, SHARE_DIRECTORY_NAME);
  if (shareDirectory.exists) shareDirectory.delete();
}

/** Deletes the files shared in earlier runs. A receiving app may still read one after `shareAsync` resolves. */
export function createFiles(): Files {
  deleteSharedFiles();
  return { pickFile, shareFile, deleteSharedFiles };
}
