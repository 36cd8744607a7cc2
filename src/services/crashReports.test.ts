import * as Sentry from '@sentry/react-native';
import { APP_CONFIG } from './appConfig';
import { reportCrash, startCrashReports } from './crashReports';

jest.mock('@sentry/react-native', () => ({ init: jest.fn(), captureException: jest.fn() }));

const settle = () => new Promise((resolve) => setTimeout(resolve));

async function start(dsn) {
  jest.clearAllMocks();
  APP_CONFIG.sentryDsn = dsn;
  startCrashReports();
  reportCrash(new Error('lost'));
  await settle();
}

it('leaves Sentry alone without a DSN', async () => {
  await start(undefined);
  expect(Sentry.init).not.toHaveBeenCalled();
  expect(Sentry.captureException).not.toHaveBeenCalled();
});

it('starts Sentry with no offline queue, and reports to it', async () => {
  await start('https://key@sentry.invalid/1');
  expect(Sentry.init).toHaveBeenCalledWith(
    expect.objectContaining({
      dsn: 'https://key@sentry.invalid/1',
      enableNative: false,
      sendDefaultPii: false,
    }),
  );
  expect(Sentry.captureException).toHaveBeenCalledTimes(1);
});

it('sends the stack, and nothing that could hold birth data', async () => {
  await start('https://key@sentry.invalid/1');
  const birth = '1948-11-21';
  const stacktrace = { frames: [{ filename: 'app.js', lineno: 7 }] };
  const sent = Sentry.init.mock.calls[0][0].beforeSend({
    message: birth,
    transaction: `/day/${birth}`,
    request: { url: `/day/${birth}` },
    breadcrumbs: [{ message: birth }],
    extra: { birth },
    contexts: { state: { birth } },
    exception: {
      values: [
        {
          type: 'TypeError',
          value: birth,
          stacktrace,
          mechanism: { type: 'generic', data: { birth } },
        },
      ],
    },
  });
  expect(JSON.stringify(sent)).not.toContain(birth);
  expect(sent.exception.values).toMatchObject([{ type: 'TypeError', stacktrace }]);
});
