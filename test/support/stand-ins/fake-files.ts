import type { Files, SharedFile } from '../../../src/ports/files';

export interface FakeFiles extends Files {
  /** The file that the user selects, or null if they cancel. */
  selectedFile: { name: string; bytes: Uint8Array } | null;
  sharedFiles: SharedFile[];
}

export function createFakeFiles(): FakeFiles {
  const files: FakeFiles = {
    selectedFile: null,
    sharedFiles: [],
    async pickFile({ maxBytes }) {
      if (!files.selectedFile) return { kind: 'cancelled' };
      const { name, bytes } = files.selectedFile;
      return bytes.length > maxBytes ? { kind: 'too-large', name } : { kind: 'picked', name, bytes };
    },
    async shareFile(file) {
      files.sharedFiles.push(file);
      return { kind: 'shared' };
    },
    deleteSharedFiles() {
      files.sharedFiles = [];
    },
  };
  return files;
}
