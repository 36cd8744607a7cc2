import { Directory, File, Paths } from 'expo-file-system';
import { reportCrash } from './crashReports';

const DIRECTORY_NAME = 'shared';
/** A receiving app may read the file after the share sheet has closed, for example to upload it. */
const RETENTION_MS = 10 * 60_000;

/** Each file has its own directory, named with its creation time in epoch milliseconds. */
export function createCachedFile(fileName: string): File {
  const file = new File(Paths.cache, DIRECTORY_NAME, String(Date.now()), fileName);
  file.create({ intermediates: true, overwrite: true });
  return file;
}

function deleteExpiredFiles(): void {
  try {
    const directory = new Directory(Paths.cache, DIRECTORY_NAME);
    if (!directory.exists) return;
    for (const entry of directory.list()) {
      // Math.abs: the clock may have been set back since the file was created.
      if (Math.abs(Date.now() - Number(entry.name)) >= RETENTION_MS) entry.delete();
    }
  } catch (error) {
    reportCrash(error);
  }
}

/** Shared files can contain birth data. Deletes expired ones now, and the rest when they expire. */
export function scheduleShareCacheCleanup(): void {
  deleteExpiredFiles();
  setTimeout(deleteExpiredFiles, RETENTION_MS);
}
