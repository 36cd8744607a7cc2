import { APP_CONFIG } from './appConfig';

let sentry: Promise<typeof import('./sentry') | undefined> | undefined;

/** Loads Sentry only when the app's config names a project. Nothing waits for it. */
export function startCrashReports(): void {
  const dsn = APP_CONFIG.sentryDsn;
  if (!dsn) return;
  sentry = import('./sentry')
    .then((loaded) => {
      loaded.startSentry(dsn);
      return loaded;
    })
    .catch(() => undefined);
}

export function reportCrash(error: unknown): void {
  void sentry?.then((loaded) => loaded?.captureException(error));
}
