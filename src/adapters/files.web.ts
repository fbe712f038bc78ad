import type { Files, PickFileResult, SharedFile, ShareFileResult } from '../ports/files';
import { pickBrowserFile } from './pick-browser-file';

/** Safari reads the object URL only after the user confirms the download. */
const OBJECT_URL_LIFETIME_MS = 300_000;

async function pickFile({ maxBytes }: { maxBytes: number }): Promise<PickFileResult> {
  const file = await pickBrowserFile('*/*');
  if (!file) return { kind: 'cancelled' };
  if (file.size > maxBytes) return { kind: 'too-large', name: file.name };
  return { kind: 'picked', name: file.name, bytes: new Uint8Array(await file.arrayBuffer()) };
}

function downloadFile(file: File): ShareFileResult {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(file);
  link.download = file.name;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), OBJECT_URL_LIFETIME_MS);
  return { kind: 'downloaded' };
}

async function shareFile({ name, mimeType, bytes }: SharedFile): Promise<ShareFileResult> {
  const file = new File([bytes as Uint8Array<ArrayBuffer>], name, { type: mimeType });
  const isShareable = mimeType.startsWith('image/') && navigator.canShare?.({ files: [file] });
  if (!isShareable) return downloadFile(file);
  try {
    await navigator.share({ files: [file] });
    return { kind: 'shared' };
  } catch (error) {
    const isCancelled = error instanceof DOMException && error.name === 'AbortError';
    return isCancelled ? { kind: 'cancelled' } : downloadFile(file);
  }
}

/** A browser shares from memory, so it has no copies to delete. */
function deleteSharedFiles(): void {}

export function createFiles(): Files {
  return { pickFile, shareFile, deleteSharedFiles };
}
