import { captureException, init, type ErrorEvent } from '@sentry/react-native';

export { captureException };

/**
 * Names what may leave the phone: the error's type, its stack, and the app's and system's
 * versions. Messages, addresses and breadcrumbs can quote what a person entered.
 */
function withoutPersonalData(event: ErrorEvent): ErrorEvent {
  const { event_id, timestamp, platform, level, release, dist, environment, sdk } = event;
  return {
    ...{ event_id, timestamp, platform, level, release, dist, environment, sdk },
    type: undefined,
    debug_meta: event.debug_meta,
    contexts: { os: event.contexts?.os },
    exception: {
      values: event.exception?.values?.map(({ type, stacktrace, mechanism }) => ({
        type,
        stacktrace,
        mechanism: mechanism && { type: mechanism.type, handled: mechanism.handled },
      })),
    },
  };
}

export function startSentry(dsn: string): void {
  init({
    dsn,
    // The native SDKs queue events while offline, and send theirs without `beforeSend`.
    enableNative: false,
    sendDefaultPii: false,
    sendClientReports: false,
    enableAutoSessionTracking: false,
    maxBreadcrumbs: 0,
    beforeSend: withoutPersonalData,
  });
}
