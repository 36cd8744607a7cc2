import { getDocumentAsync } from 'expo-document-picker';
import { assertBackupSize } from '@/lib/backup';

export async function pickBackupFile(): Promise<Uint8Array | null> {
  // With `base64`, the picker would read the file before its size can be checked.
  const { assets } = await getDocumentAsync({ base64: false });
  const asset = assets?.at(0);
  if (!asset?.file) return null;
  URL.revokeObjectURL(asset.uri);
  assertBackupSize(asset.file.size);
  return new Uint8Array(await asset.file.arrayBuffer());
}
