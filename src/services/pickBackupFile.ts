import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { Platform } from 'react-native';
import { assertBackupSize } from '@/lib/backup';

/** Resolves to the picked file's bytes, or to null if the user cancels. */
export async function pickBackupFile(): Promise<Uint8Array | null> {
  // No `type` filter: messaging apps often store a .json attachment under another MIME type.
  const { assets } = await getDocumentAsync({ copyToCacheDirectory: false });
  if (!assets) return null;
  const [{ uri, size }] = assets;
  const file = new File(uri);
  try {
    assertBackupSize(size ?? file.size);
    return await file.bytes();
  } finally {
    // iOS always returns a temporary copy (`asCopy: true`). Android returns the user's original.
    if (Platform.OS === 'ios' && file.exists) file.delete();
  }
}
