import type { FileShared } from './shareFile';
import { FILE_TYPES, type SharedFile } from './shareFileTypes';

/** Safari asks before it downloads, and reads the file only after the answer. */
const KEEP_MS = 60_000;

export async function shareFile({ name, format, text }: SharedFile): Promise<FileShared> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(
    new Blob([text], { type: `${FILE_TYPES[format].mimeType};charset=utf-8` }),
  );
  link.download = `${name}.${format}`;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), KEEP_MS);
  return 'downloaded';
}
