import { randomUUID } from 'node:crypto';
import { test as base, expect } from '@playwright/test';
import { Admin } from '../../dev/backend/admin';
import { openApp } from '../../scripts/browser/openApp';
import {
  routeToTestBackend,
  startTestBackend,
  testProject,
  testUrlOf,
} from '../emulator/support/backend';

/** One backend serves all the board's tests, and each starts on an empty board. */
export const test = base.extend({
  admin: [
    async ({ playwright: _ }, provide) => {
      const backend = await startTestBackend();
      await provide(new Admin(testProject));
      await backend.stop();
    },
    { scope: 'worker', timeout: 300_000 },
  ],
  page: async ({ page, admin }, provide) => {
    // Hidden, not deleted: the emulator would start a process for each deletion's trigger.
    const { docs } = await admin.db.collection('posts').get();
    await Promise.all(docs.map(({ ref }) => ref.update({ status: 'hidden', needsReview: false })));
    await routeToTestBackend(page);
    await provide(page);
  },
});

export const newAccount = (traits = {}) => ({
  email: `${randomUUID()}@example.test`,
  password: randomUUID(),
  nickname: '阿誠',
  ...traits,
});

export const open = (page, path) => openApp(page, path, { now: null });
export const button = (page, name) => page.getByRole('button', { name, exact: true });
export const tap = (page, name) => button(page, name).click();
export const field = (page, label) => page.getByLabel(label, { exact: true });
export const text = (page, words) => page.getByText(words).filter({ visible: true });
export const cards = (page) => page.getByRole('article');

export const selectMode = (page, name) => page.getByRole('radio', { name }).click();

export async function signIn(page, { email, password }) {
  await selectMode(page, '已有帳號');
  await field(page, '電子信箱').fill(email);
  await field(page, '密碼').fill(password);
  await tap(page, '登入');
  await expect(field(page, '密碼')).toHaveCount(0);
}

export async function post(page, title, body = '辰時進門。') {
  await field(page, '標題').fill(title);
  await field(page, '內容').fill(body);
  await tap(page, '發表');
}

/** Lets the next request to `endpoint` reach the server, runs `onStored`, then drops the response. */
export function dropNextResponse(page, endpoint, onStored = async () => {}) {
  return page.route(
    `**/${endpoint}*`,
    async (route) => {
      await route.fetch({ url: testUrlOf(route.request().url()) });
      await onStored();
      await route.abort();
    },
    { times: 1 },
  );
}

/** Picks an action from the ⋯ menu of `name`, and confirms it. */
export async function act(page, name, action) {
  await tap(page, `更多操作：${name}`);
  await tap(page, action);
  await expect(page.getByRole('heading', { name: action })).toBeVisible();
  await tap(page, action);
}
