/** A browser downloads from memory, so there are no cached files to delete. */
export function resumeShareCacheCleanup(): void {}
