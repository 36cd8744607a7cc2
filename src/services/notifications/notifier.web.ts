import type { Notifier } from './types';

/** A browser cannot hold a notification for a page that is closed. */
export const notifier: Notifier | null = null;
