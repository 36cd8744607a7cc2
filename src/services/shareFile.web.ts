import { MEDIA_TYPES, type TextFile } from '@/lib/exports/textFile';
import type { FileShared } from './shareFile';

/** Safari asks before it downloads, and reads the file only after the answer. */
const KEEP_MS = 60_000;

export async function shareFile({ name, format, text }: TextFile): Promise<FileShared> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(
    new Blob([text], { type: `${MEDIA_TYPES[format]};charset=utf-8` }),
  );
  link.download = `${name}.${format}`;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), KEEP_MS);
  return 'downloaded';
}
