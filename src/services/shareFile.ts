import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { MEDIA_TYPES, type TextFile } from '@/lib/exports/textFile';

const APPLE_TYPES = { ics: 'com.apple.ical.ics', csv: 'public.comma-separated-values-text' };

export type FileShared = 'offered' | 'downloaded';

/** Offers a file in the share sheet. It stays in the cache, since the receiver may read it late. */
export async function shareFile({ name, format, text }: TextFile): Promise<FileShared> {
  const file = new File(Paths.cache, `${name}.${format}`);
  file.create({ overwrite: true });
  file.write(text);
  await shareAsync(file.uri, { mimeType: MEDIA_TYPES[format], UTI: APPLE_TYPES[format] });
  return 'offered';
}
