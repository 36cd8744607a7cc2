import { expect } from '@playwright/test';
import { codeMailedTo, mailsTo } from '../emulator/support/backend';
import { cards, dropNextResponse, field, newAccount, tap, test, text } from './boardFixtures';

const POST_TITLE = '請教入厝的供品';
const POST_BODY = '下個月搬新家，拜地基主要準備什麼？';
const CONNECTION_ERROR = /連不上伺服器|沒有網路/;

test('a new user signs up and posts once on an unreliable connection', async ({
  page,
  context,
  admin,
}) => {
  test.slow();
  const { email, password, nickname } = newAccount({ nickname: '蘭姨' });
  const connectionAlert = page.getByRole('alert').filter({ hasText: CONNECTION_ERROR }).first();

  async function openBoard() {
    await page.getByRole('tab', { name: '更多' }).click();
    await page.getByRole('button', { name: /留言板.*分享擇日/ }).click();
  }

  /** Taps `buttonName` while offline, waits for the error, then restores the connection. */
  async function submitOffline(buttonName: string) {
    await context.setOffline(true);
    await tap(page, buttonName);
    await expect(connectionAlert).toBeVisible();
    await context.setOffline(false);
  }

  await test.step('open the board from a fresh install', async () => {
    await page.goto('/');
    await tap(page, '關閉歡迎卡');
    await openBoard();
    await expect(text(page, '還沒有留言')).toBeVisible();
  });

  await test.step('retry an offline sign-up without retyping', async () => {
    await tap(page, '寫留言');
    await field(page, '暱稱').fill(nickname);
    await field(page, '電子信箱').fill(email);
    await field(page, '密碼').fill(password);
    await submitOffline('註冊');
    await tap(page, '註冊');
    // The first call waits for a cold start of the Functions emulator.
    await expect(text(page, '已寄出')).toBeVisible({ timeout: 60_000 });
  });

  await test.step('retry an offline verification with the same code', async () => {
    await field(page, '驗證碼').fill(codeMailedTo(email));
    await submitOffline('確認');
    await tap(page, '確認');
    await expect(field(page, '標題')).toBeVisible({ timeout: 60_000 });
    expect(mailsTo(email)).toHaveLength(1);
  });

  await test.step('keep the draft when posting offline fails', async () => {
    await field(page, '標題').fill(POST_TITLE);
    await field(page, '內容').fill(POST_BODY);
    await submitOffline('發表');
    await expect(field(page, '內容')).toHaveValue(POST_BODY);
  });

  await test.step('lose the connection after the server stores the post', async () => {
    await dropNextResponse(page, 'createPost', () => context.setOffline(true));
    await Promise.all([
      page.waitForEvent('requestfailed', (request) => request.url().endsWith('/createPost')),
      tap(page, '發表'),
    ]);
    await expect(connectionAlert).toBeVisible();
  });

  await test.step('restart and learn that the post went through', async () => {
    await page.goto('about:blank');
    await context.setOffline(false);
    await page.goto('/');
    await openBoard();
    await expect(page.getByRole('status')).toHaveText(/已經發表，不用再送/);
    await expect(cards(page)).toHaveText([new RegExp(`${POST_TITLE}.*${nickname}`)]);
    await tap(page, '寫留言');
    await expect(field(page, '標題')).toHaveValue('');
    await expect(field(page, '內容')).toHaveValue('');
    const storedPosts = await admin.db.collection('posts').where('title', '==', POST_TITLE).get();
    expect(storedPosts.size).toBe(1);
  });
});
