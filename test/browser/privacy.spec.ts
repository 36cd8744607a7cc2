import { expect, test } from '@playwright/test';
import { openApp } from '../../scripts/browser/openApp';
import { performInteraction, ROUTES, waitForText } from '../support/routes';
import { createFamilyStores } from '../support/sampleFamily';

const STATIC_FILE_PATH = /\.(html|js|css|ttf|png|ico|webmanifest)$/;

test.use({ serviceWorkers: 'allow' });

test('outside the board, the app requests only its own static files', async ({
  page,
  context,
  baseURL,
}) => {
  test.slow();
  const requests = [];
  const webSocketUrls = [];
  context.on('request', (request) => requests.push(request));
  page.on('websocket', (socket) => webSocketUrls.push(socket.url()));

  for (const { path, entry, mainAction } of ROUTES) {
    await openApp(page, path, { stored: createFamilyStores(1) });
    await waitForText(page, entry.expectedText);
    if (!mainAction) continue;
    await performInteraction(page, mainAction);
    await waitForText(page, mainAction.expectedText);
  }

  const unexpectedRequests = requests.filter((request) => {
    const { origin, pathname, search } = new URL(request.url());
    const isStatic = request.isNavigationRequest() || STATIC_FILE_PATH.test(pathname);
    return origin !== baseURL || request.method() !== 'GET' || search !== '' || !isStatic;
  });
  expect(requests.length).toBeGreaterThan(ROUTES.length);
  expect(unexpectedRequests.map((request) => request.url())).toEqual([]);
  expect(webSocketUrls).toEqual([]);
});
