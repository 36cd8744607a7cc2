import { expect } from '@playwright/test';
import { isForBackend } from '../emulator/support/backend';
import { auditScreen } from '../support/auditScreen';
import { waitForText } from '../support/routes';
import { dropNextResponse, newAccount, open, post, signIn, tap, test } from './boardFixtures';

const POST = {
  title: '入宅那天的流程，整理給大家參考',
  body: '辰時進門，先開燈，再煮一鍋湯圓。'.repeat(6),
};

/** Signs a moderator in, with the longest allowed nickname and one reported post. */
async function signInWithPost(page, admin) {
  const account = newAccount({ nickname: 'Great-aunt Wilhelmin', isModerator: true });
  const member = await admin.addMember(account);
  const postId = await admin.addPost(member, { ...POST, reportCount: 2, needsReview: true });
  await admin.addComment(member, postId, { body: '謝謝分享。' });
  await open(page, '/board/compose');
  await signIn(page, member);
  return postId;
}

const EXPECTED_TEXT_BY_PATH = {
  '/board': POST.title,
  '/board/:postId': '謝謝分享',
  '/board/compose': '草稿會自動',
  '/board/mine': POST.title,
  '/board/review': POST.title,
  '/board/blocked': '沒有封鎖任何人',
  '/board/rules': '和氣相待',
  '/account': '登出',
};

for (const [path, expectedText] of Object.entries(EXPECTED_TEXT_BY_PATH)) {
  test(`${path} passes the screen audit`, async ({ page, admin }) => {
    const postId = await signInWithPost(page, admin);
    await page.goto(path.replace(':postId', postId));
    await waitForText(page, expectedText);
    expect(await auditScreen(page)).toEqual({});
  });
}

test('the empty board passes the screen audit', async ({ page }) => {
  await open(page, '/board');
  await waitForText(page, '還沒有留言');
  expect(await auditScreen(page)).toEqual({});
});

test('the unreachable board passes the screen audit', async ({ page }) => {
  await page.route(isForBackend, (route) => route.abort());
  await open(page, '/board');
  await waitForText(page, '暫時連不上留言板');
  expect(await auditScreen(page)).toEqual({});
});

test('the sign-in form with errors passes the screen audit', async ({ page }) => {
  await open(page, '/sign-in');
  await tap(page, '登入');
  await waitForText(page, '還沒填');
  expect(await auditScreen(page)).toEqual({});
});

test('the sign-up form passes the screen audit', async ({ page }) => {
  await open(page, '/board/compose');
  await waitForText(page, '暱稱');
  expect(await auditScreen(page)).toEqual({});
});

test('the notice of a recovered post passes the screen audit', async ({ page, admin }) => {
  await signInWithPost(page, admin);
  await dropNextResponse(page, 'createPost');
  await post(page, '請教入厝的供品');
  await waitForText(page, '已經發表');
  expect(await auditScreen(page)).toEqual({});
});
