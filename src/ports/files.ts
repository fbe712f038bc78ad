export type PickFileResult =
  | { kind: 'picked'; name: string; bytes: Uint8Array }
  | { kind: 'cancelled' }
  /** The file exceeds `maxBytes` and was not read. */
  | { kind: 'too-large'; name: string };

export interface SharedFile {
  /** The file name with its extension. */
  name: string;
  mimeType: string;
  bytes: Uint8Array;
}

/** Only browsers report `cancelled`: a phone's share sheet does not say how it was closed. */
export type ShareFileResult = { kind: 'shared' } | { kind: 'downloaded' } | { kind: 'cancelled' };

/** Browsers allow picking and sharing only in response to a tap. Both reject on an I/O error. */
export interface Files {
  pickFile(options: { maxBytes: number }): Promise<PickFileResult>;
  /** Opens the system share sheet or, where there is none, downloads the file. */
  shareFile(file: SharedFile): Promise<ShareFileResult>;
  /** Deletes the temporary copies that `shareFile` made. */
  deleteSharedFiles(): void;
}
