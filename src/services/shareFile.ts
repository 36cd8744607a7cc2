import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { scheduleShareCacheCleanup } from './shareFileCache';
import { FILE_TYPES, type SharedFile } from './shareFileTypes';

export type FileShared = 'offered' | 'downloaded';

/** Offers a temporary file in the share sheet. Neither platform reports whether it was sent. */
export async function shareFile({ name, format, text }: SharedFile): Promise<FileShared> {
  try {
    const file = new File(Paths.cache, `${name}.${format}`);
    file.create({ overwrite: true });
    file.write(text);
    await shareAsync(file.uri, FILE_TYPES[format]);
    return 'offered';
  } finally {
    scheduleShareCacheCleanup();
  }
}
