import { getDocumentAsync } from 'expo-document-picker';

/** Opens the browser's file chooser for `mimeType` and returns the unread file, or null on cancel. */
export async function pickBrowserFile(mimeType: string): Promise<File | null> {
  const { assets } = await getDocumentAsync({ type: mimeType, base64: false });
  const asset = assets?.[0];
  if (!asset?.file) return null;
  URL.revokeObjectURL(asset.uri);
  return asset.file;
}
