import { File, Paths } from 'expo-file-system';
import { reportCrash } from './crashReports';

/** The name of every file passed to `shareFile` starts with this. */
const FILE_NAME_PREFIX = 'sinan-';
/** A receiving app may read the file after the share sheet has closed, for example to upload it. */
const RETENTION_MS = 10 * 60_000;

function isExpiredSharedFile({ name, lastModified }: File): boolean {
  // Math.abs: the clock may have been set back since the file was written.
  const ageMs = Math.abs(Date.now() - (lastModified ?? 0));
  return name.startsWith(FILE_NAME_PREFIX) && ageMs >= RETENTION_MS;
}

function deleteExpiredFiles(): void {
  try {
    for (const entry of Paths.cache.list()) {
      if (entry instanceof File && isExpiredSharedFile(entry)) entry.delete();
    }
  } catch (error) {
    reportCrash(error);
  }
}

/** Shared files can contain birth data, so they are deleted after `RETENTION_MS`. */
export function scheduleShareCacheCleanup(): void {
  setTimeout(deleteExpiredFiles, RETENTION_MS);
}

/** Cleans up the files whose timers were lost when the app was terminated. */
export function resumeShareCacheCleanup(): void {
  deleteExpiredFiles();
  scheduleShareCacheCleanup();
}
